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
import { asImported, selectNamedStays, wasImported } from './imported';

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

/** What a file can touch. */
interface Reach {
  sinceMs: number;
  /** All, where a row names its own. */
  lotId: string | undefined;
  arrivalDates: string[];
  vins: string[];
}

/** Every stay that a row could be or could run into: one of its time, its lot or its VIN, or one imported with its date. */
async function staysWithin(work: Reader, { sinceMs, lotId, arrivalDates, vins }: Reach) {
  const since = new Date(sinceMs);
  const stays = selectNamedStays(work)
    .select(['a.seq', 'a.startedAt', 'a.stockNumber', asImported<KnownStay['imported']>(FIRST_MARKS).as('imported')])
    .select(sql<string | null>`(select vin from vehicles where id = a.vehicle_id)`.as('vin'));
  const withVin = sql`select id from vehicles where org_id = ${work.actor.orgId} and vin = any (${vins}::text[])`;
  const near = lotId
    ? sql<boolean>`(a.lot_id = ${lotId} or a.started_at >= ${since} or a.vehicle_id in (${withVin}))`
    : sql<boolean>`true`;
  const recent = sql<boolean>`((a.ended_at is null or a.ended_at >= ${since}) and ${near})`;
  const importedThen = await wasImported(work.db, sql`i.arrival_date = any (${arrivalDates}::date[])`);
  return [
    ...(await stays.where(recent).execute()),
    ...(await stays
      .where(importedThen)
      .where(sql<boolean>`${recent} is not true`)
      .execute()),
  ].sort((a, b) => a.seq - b.seq);
}
type StayRow = Awaited<ReturnType<typeof staysWithin>>[number];

function toKnownStay(row: StayRow, zone: string): KnownStay {
  const { id, dealerId, lotName, spaceLabel, vin, stockNumber, imported } = row;
  const arrivalDate = dateAt(row.startedAt.getTime(), zone);
  return { id, dealerId, lotName, spaceLabel, vin, stockNumber, imported, arrivalDate, running: row.endedAt === null };
}

async function lotsOf(work: Reader, stays: StayRow[], { sinceMs, lotId }: Reach): Promise<ImportSite['lots']> {
  const { db, actor } = work;
  const lots = await db
    .selectFrom('lots')
    .select(['id', 'name', 'includedDays', 'graceHours', 'rateCents'])
    .where((where) => where.and({ orgId: actor.orgId, archived: false, id: lotId }))
    .execute();
  const rows = await db
    .selectFrom('spaces')
    .select(['id', 'lotId', 'label', 'state'])
    .where((where) => where.and({ orgId: actor.orgId, archived: false, lotId }))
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
  return lots.map(({ id, name, ...terms }) => ({ id, name, terms, spaces: all.filter((one) => one.lotId === id) }));
}

function parkedVin({ vin, startedAt, endedAt, dealerName, spaceLabel, lotName }: StayRow) {
  if (vin === null || endedAt !== null) return [];
  const by = `the car of ${isolate(dealerName)} in ${spaceLabel}, ${isolate(lotName)}`;
  return [{ vin, fromMs: startedAt.getTime(), untilMs: Infinity, by }];
}

/** What the plan for these cars needs to know of the organisation. */
export async function loadSite(work: Reader, cars: ListedCar[], chosenLotId: string): Promise<ImportSite> {
  const { nowMs, actor } = work;
  const earliestMs = cars.reduce((ms, { arrival }) => Math.min(ms, arrival?.atMs ?? ms), nowMs);
  // A stay of the same date can have begun a long day sooner. No lot's records reach back twice the longest stay.
  const sinceMs = Math.max(earliestMs, nowMs - 2 * LIMITS.backdateDays * DAY_MS) - 2 * DAY_MS;
  const reach = {
    sinceMs,
    lotId: cars.some(({ lotName }) => lotName) ? undefined : chosenLotId,
    arrivalDates: [...new Set(cars.flatMap(({ arrival }) => arrival?.date ?? []))],
    vins: cars.flatMap(({ vin }) => vin ?? []),
  };
  const rows = await staysWithin(work, reach);
  const stays = rows.map((row) => toKnownStay(row, actor.timeZone));
  return {
    nowMs,
    today: dateAt(nowMs, actor.timeZone),
    lots: await lotsOf(work, rows, reach),
    dealers: await dealersOf(work),
    stays,
    parkedVins: rows.flatMap(parkedVin),
  };
}
