import { readCars, SECOND_MS, settleDateOrder, type CarReading, type DateOrder, type ListedCar } from '@lotkeeper/core';
import { dateAt, instantOn } from '../calendar';
import type { Call } from '../context';
import { Refusal } from '../refusals';
import { decodeVin } from '../vehicles/vin-decoder';
import { readTable, type FileInput, type FileTable } from './read-table';

export interface ReadFile extends FileTable {
  /** One for each of `rows`. */
  cars: ListedCar[];
}

function dateOrderOf(table: FileTable): DateOrder {
  const settled = settleDateOrder(table);
  if ('order' in settled) return settled.order;
  const { rows, ...findings } = table;
  throw new Refusal(422, { code: 'date_order', message: settled.question, ...findings });
}

/** Looking up a zone is slow, and a lot's cars share a few dates. */
function instantsIn(zone: string): CarReading['instantOf'] {
  const known = new Map<string, number>();
  return (date, timeMs) => {
    const key = `${date} ${timeMs}`;
    const atMs = known.get(key) ?? instantOn(date, zone, 0, 0, Math.floor(timeMs / SECOND_MS)) + (timeMs % SECOND_MS);
    known.set(key, atMs);
    return atMs;
  };
}

/** All that can be known of a file without the database. */
export async function readFile({ actor, clock }: Pick<Call, 'actor' | 'clock'>, input: FileInput): Promise<ReadFile> {
  const table = await readTable(input);
  const nowMs = clock.now();
  const cars = readCars(table, {
    order: input.dateOrder ?? dateOrderOf(table),
    instantOf: instantsIn(actor.timeZone),
    dateOf: (atMs) => dateAt(atMs, actor.timeZone),
    decode: (vin) => decodeVin(vin, nowMs),
  });
  return { ...table, cars };
}
