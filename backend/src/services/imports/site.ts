import {
  DAY_MS,
  isolate,
  LIMITS,
  toCents,
  type ImportDealer,
  type ImportSite,
  type KnownStay,
  type ListedCar,
} from '@lotkeeper/core';
import { sql } from 'kysely';
import { spaceUses } from '../assignments/space-use';
import { dateAt, momentInWords } from '../calendar';
import type { Reader } from '../context';
import { allDealers } from '../dealers/dealers';
import { openingBalancesOf } from '../ledger/opening';
import { asImported, selectNamedStays } from './imported';

async function dealersOf(work: Reader): Promise<ImportDealer[]> {
  const dealers = await allDealers(work);
  const openings = new Map<string, number>();
  const ids = dealers.map(({ id }) => id);
  for (const { dealerId, cents } of await openingBalancesOf(work, ids)) {
    openings.set(dealerId, (openings.get(dealerId) ?? 0) + cents);
  }
  return dealers.map(({ id, name, active, terms }) => ({
    id,
    name,
    active,
    terms: terms && { ...terms, rateCents: toCents(terms.rate) },
    openingCents: openings.get(id) ?? null,
  }));
}

const FIRST_MARKS = `json_build_object('dealerId', i.dealer_id, 'dealerName', i.dealer_name,
  'arrivalDate', i.arrival_date, 'vin', i.vin, 'stockNumber', i.stock_number)`;

/** Every stay that a row could be or could run into: those not over by `sinceMs`, and all that were imported. */
function staysSince(work: Reader, sinceMs: number) {
  return selectNamedStays(work)
    .select(['a.startedAt', 'a.stockNumber', asImported<KnownStay['imported']>(FIRST_MARKS).as('imported')])
    .select(sql<string | null>`(select vin from vehicles where id = a.vehicle_id)`.as('vin'))
    .where(sql<boolean>`(a.ended_at is null or a.ended_at >= ${new Date(sinceMs)} or ${asImported('true')})`)
    .execute();
}
type StayRow = Awaited<ReturnType<typeof staysSince>>[number];

function toKnownStay(row: StayRow, zone: string): KnownStay {
  const { id, dealerId, lotName, spaceLabel, vin, stockNumber, imported } = row;
  const arrivalDate = dateAt(row.startedAt.getTime(), zone);
  return { id, dealerId, lotName, spaceLabel, vin, stockNumber, imported, arrivalDate, running: row.endedAt === null };
}

async function lotsOf(work: Reader, stays: StayRow[], sinceMs: number): Promise<ImportSite['lots']> {
  const { db, actor } = work;
  const lots = await db
    .selectFrom('lots')
    .select(['id', 'name', 'includedDays', 'graceHours', 'rateCents'])
    .where((where) => where.and({ orgId: actor.orgId, archived: false }))
    .execute();
  const rows = await db
    .selectFrom('spaces')
    .select(['id', 'lotId', 'label', 'state'])
    .where((where) => where.and({ orgId: actor.orgId, archived: false }))
    .orderBy('row')
    .orderBy('col')
    .execute();

  const request = { fromMs: work.nowMs, untilMs: Infinity, by: 'a request that is waiting for an answer' };
  const spaces = new Map(rows.map((row) => [row.id, { ...row, bookings: row.state === 'requested' ? [request] : [] }]));
  const dealerNames = new Map(stays.map(({ id, dealerName }) => [id, dealerName]));
  for (const { spaceId, assignmentId, fromMs, untilMs } of await spaceUses(work, [...spaces.keys()], sinceMs)) {
    spaces.get(spaceId)?.bookings.push({
      fromMs,
      untilMs,
      // Put into words only for a row that runs into it.
      get by() {
        const until = untilMs === Infinity ? '' : ` until ${momentInWords(untilMs, actor.timeZone)}`;
        return `a car of ${isolate(dealerNames.get(assignmentId) ?? 'another dealer')}${until}`;
      },
    });
  }
  const all = [...spaces.values()];
  return lots.map(({ id, name, ...terms }) => ({ id, name, terms, spaces: all.filter(({ lotId }) => lotId === id) }));
}

function parkedVin({ vin, startedAt, endedAt, dealerName, spaceLabel, lotName }: StayRow) {
  if (vin === null || endedAt !== null) return [];
  const by = `the car of ${isolate(dealerName)} in ${spaceLabel}, ${isolate(lotName)}`;
  return [{ vin, fromMs: startedAt.getTime(), untilMs: Infinity, by }];
}

/** What the plan for these cars needs to know of the organisation. */
export async function loadSite(work: Reader, cars: ListedCar[]): Promise<ImportSite> {
  const { nowMs, actor } = work;
  const earliestMs = cars.reduce((ms, { arrival }) => Math.min(ms, arrival?.atMs ?? ms), nowMs);
  // A stay of the same date can have begun a long day sooner. No lot's records reach back twice the longest stay.
  const sinceMs = Math.max(earliestMs, nowMs - 2 * LIMITS.backdateDays * DAY_MS) - 2 * DAY_MS;
  const rows = await staysSince(work, sinceMs);
  const stays = rows.map((row) => toKnownStay(row, actor.timeZone));
  return {
    nowMs,
    today: dateAt(nowMs, actor.timeZone),
    lots: await lotsOf(work, rows, sinceMs),
    dealers: await dealersOf(work),
    stays,
    parkedVins: rows.flatMap(parkedVin),
  };
}
