import { dateInWords, entryTitle, toDecimal, type AccountPlan, type StayLine } from '@lotkeeper/core';
import { sql } from 'kysely';
import type { BilledStay } from '../../db/billed-stays';
import type { StoredLine } from '../../db/tables/statements';
import { correctionReasons } from '../assignments/events';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import type { DatedEntry } from './activity';

export type Plan = AccountPlan<BilledStay, DatedEntry>;

const NO_CORRECTION = 'Entered after its month was closed';

async function carsOf({ db }: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('assignments as a')
    .innerJoin('spaces as s', 's.id', 'a.spaceId')
    .innerJoin('lots as l', 'l.id', 'a.lotId')
    .leftJoin('vehicles as v', 'v.id', 'a.vehicleId')
    .select(['a.id', 'a.description', 'a.stockNumber', 's.label', 'l.name as lotName'])
    .select(['v.vin', 'v.year', 'v.make', 'v.model'])
    // The select hides how many ids there are. Told of hundreds, the planner would read every stay and vehicle.
    .where(sql<boolean>`a.id = any ((select ${ids}::uuid[])::uuid[])`)
    .execute();
  return new Map(
    rows.map(({ id, description, stockNumber, label, lotName, vin, year, make, model }) => {
      const marks = [vin && `VIN ${vin}`, stockNumber && `Stock ${stockNumber}`, `${lotName}, space ${label}`];
      const name = vin ? `${year} ${make} ${model}` : (description ?? `car in ${label}`);
      return [id, { name, marks: marks.filter(Boolean).join(' · ') }];
    }),
  );
}

function entryLine(entry: DatedEntry): StoredLine {
  const { kind, date, reference, signedCents, paymentId, reversedKind, opening } = entry;
  const words = { title: entryTitle(entry), notes: reference ? [reference] : [] };
  const figures = { days: null, rate: null, amount: toDecimal(signedCents) };
  return { kind, assignmentId: null, date, ...words, ...figures, paymentId, reversedKind, opening };
}

/** Looks up the cars and reasons of these plans, and returns what puts one of them into words. */
export async function wordingFor(work: Reader, plans: Plan[], lastDate: string) {
  const stays = plans.flatMap((plan) => plan.stays);
  const idsOf = (some: typeof stays) => some.map(({ stay }) => stay.id);
  const cars = await carsOf(work, idsOf(stays));
  const adjusted = stays.filter(({ lines }) => lines.some(({ kind }) => kind === 'adjustment'));
  const reasons = await correctionReasons(work, idsOf(adjusted));

  function wordsFor(stay: BilledStay, line: StayLine): { label: string; note?: string; date?: string } {
    if (line.kind === 'overtime') {
      const first = dateAt(line.firstDayMs, work.actor.timeZone);
      const date = dateAt(line.lastDayMs, work.actor.timeZone);
      const days = line.days === 1 ? '1 day,' : `${line.days} days, ${dateInWords(first)} to`;
      return { label: 'Overtime', note: `${days} ${dateInWords(date)}`, date };
    }
    if (line.kind === 'waiver') return { label: line.amountCents < 0 ? 'Waived' : 'Waiver taken back' };
    return { label: stay.voidedAtMs === null ? 'Adjusted' : 'Voided', note: reasons.get(stay.id) ?? NO_CORRECTION };
  }

  function stayLine(stay: BilledStay, line: StayLine): StoredLine {
    const car = cars.get(stay.id);
    if (!car) throw new Error(`Assignment ${stay.id} has no space`);
    const { label, note, date = lastDate } = wordsFor(stay, line);
    return {
      kind: line.kind,
      assignmentId: stay.id,
      date,
      title: `${label}: ${car.name}`,
      notes: note ? [car.marks, note] : [car.marks],
      days: line.kind === 'overtime' ? line.days : null,
      rate: line.kind === 'overtime' ? toDecimal(stay.rateCents) : null,
      amount: toDecimal(line.amountCents),
      paymentId: null,
      reversedKind: null,
      opening: false,
    };
  }

  return (plan: Plan): StoredLine[] => [
    ...plan.stays.flatMap(({ stay, lines }) => lines.map((line) => stayLine(stay, line))),
    ...plan.movements.map(entryLine),
  ];
}
