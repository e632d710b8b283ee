import { typedVehicleInput, type DecodedVin, type Vehicle } from '../contract/vehicles';
import { LIMITS } from '../limits';
import { HOUR_MS } from '../time';
import { readVin } from '../vin';
import { quoteCell, shorten } from './cells';
import { readDate, type DateOrder } from './dates';
import type { ImportColumn } from './headings';
import { cellOf, type SheetTable } from './table';

export interface CarTime {
  /** Noon, where the file gave no time. */
  atMs: number;
  /** In the organisation's zone. */
  date: string;
  timed: boolean;
}

/** What one row says, before the lot is asked. */
export interface ListedCar {
  line: number;
  /** Why a cell cannot be read. */
  problem: string | null;
  dealerName: string;
  lotName: string;
  spaceLabel: string;
  arrival: CarTime | null;
  departure: CarTime | null;
  vin: string | null;
  vehicle: Pick<Vehicle, 'vin' | 'make' | 'model' | 'year' | 'verified'> | null;
  stockNumber: string | null;
  description: string | null;
}

export interface CarReading {
  order: DateOrder;
  /** The instant at which the lot's clocks showed a time of day. */
  instantOf(date: string, timeMs: number): number;
  dateOf(atMs: number): string;
  decode(vin: string): DecodedVin | null;
}

const NOON_MS = 12 * HOUR_MS;

function readTime(cell: string, { order, instantOf, dateOf }: CarReading): CarTime | null {
  const written = readDate(cell)[order];
  if (!written) return null;
  const { date, timeMs, offsetMs } = written;
  if (offsetMs === null) return { atMs: instantOf(date, timeMs ?? NOON_MS), date, timed: timeMs !== null };
  const atMs = Date.parse(date) + (timeMs ?? 0) - offsetMs;
  return { atMs, date: dateOf(atMs), timed: true };
}

function whyNoDate(what: 'arrival' | 'departure', cell: string, order: DateOrder): string {
  if (cell === '') return `There is no ${what} date`;
  const start = `The ${what} ${quoteCell(cell)} is not a date`;
  if (Object.values(readDate(cell)).some(Boolean))
    return `${start} with the ${order === 'dmy' ? 'day' : 'month'} first`;
  const orEmpty = what === 'departure' ? ', or leave it empty' : '';
  return `${start}. Give a real day, month and year, like 28 Dec 2026${orEmpty}`;
}

function readVehicle(cell: (column: ImportColumn) => string, { decode }: CarReading) {
  const typedVin = cell('vin');
  const vin = readVin(typedVin).vin ?? null;
  // Some programs write every number with a decimal.
  const said = { year: cell('year').replace(/[.,]0+$/, ''), make: cell('make'), model: cell('model') };
  const decoded = vin ? decode(vin) : null;
  const details = vin ? (decoded ?? typedVehicleInput.safeParse(said).data) : null;
  if (vin && details) {
    const { make, model, year } = details;
    const vehicle = { vin, make, model, year, verified: decoded?.checkDigitOk ?? false };
    return { vin, vehicle, description: cell('description') };
  }
  const name = [said.year, said.make, said.model, cell('description')].filter(Boolean).join(' ');
  const oddVin = /[\p{L}\d]/u.test(typedVin) && `VIN ${typedVin}`;
  return { vin, vehicle: null, description: [name, oddVin].filter(Boolean).join(', ') };
}

export function readCars({ rows, columns }: SheetTable, reading: CarReading): ListedCar[] {
  return rows.map((row) => {
    const cell = (column: ImportColumn) => cellOf(row, columns[column]);
    const arrival = readTime(cell('arrival'), reading);
    const departure = readTime(cell('departure'), reading);
    const { vin, vehicle, description } = readVehicle(cell, reading);

    let problem: string | null = null;
    if (!arrival) problem = whyNoDate('arrival', cell('arrival'), reading.order);
    else if (!departure && cell('departure')) problem = whyNoDate('departure', cell('departure'), reading.order);

    return {
      line: row.line,
      problem,
      dealerName: cell('dealer'),
      lotName: cell('lot'),
      spaceLabel: cell('space'),
      arrival,
      departure,
      vin,
      vehicle,
      stockNumber: cell('stockNumber') || null,
      description: shorten(description, LIMITS.noteLength) || null,
    };
  });
}
