import { addMonths, staysInPeriod, toDecimal, type MonthsReport } from '@lotkeeper/core';
import { sql } from 'kysely';
import { epochMs } from '../../db/assignment-rows';
import { monthAt, monthEndMs, monthStartMs } from '../calendar';
import type { Reader } from '../context';
import { findLot } from '../lots/lots';

const MONTHS = 12;

function staysSince({ db, actor }: Reader, since: Date, lotId?: string) {
  const stays = db
    .selectFrom('assignments as a')
    .select(['lotId', 'includedDays', 'graceHours', 'rateCents', 'billedBeforeCents'])
    .select([epochMs<number>('startedAt').as('startedAtMs'), epochMs<number | null>('endedAt').as('endedAtMs')])
    .where('voidedAt', 'is', null)
    .where('orgId', '=', actor.orgId)
    .where(({ eb, or }) => or([eb('endedAt', 'is', null), eb('endedAt', '>=', since)]));
  return (lotId ? stays.where('lotId', '=', lotId) : stays).execute();
}

/** The lots as they are laid out today. Archiving a lot archives its spaces, so there all of them count. */
function spacesByLot({ db, actor }: Reader, lotId?: string) {
  const lots = db
    .selectFrom('lots as l')
    .innerJoin('spaces as s', 's.lotId', 'l.id')
    .select(['l.id', 'l.archived', sql<number>`count(*) filter (where l.archived or not s.archived)`.as('spaces')])
    .where('l.orgId', '=', actor.orgId)
    .groupBy('l.id');
  return (lotId ? lots.where('l.id', '=', lotId) : lots).execute();
}

/** Waivers, and payments with their excess, that were not taken back. A month's `place` counts from 1. */
function moneyByMonth({ db, actor }: Reader, bounds: Date[], lotId?: string) {
  const cents = lotId
    ? sql`case e.kind
        when 'waiver' then (select e.amount_cents from assignments where id = e.assignment_id and lot_id = ${lotId})
        else (select sum(paid.amount_cents) from allocations paid join assignments a on a.id = paid.assignment_id
          where paid.source_id = e.id and a.lot_id = ${lotId}) end`
    : sql`e.amount_cents`;
  return (
    db
      .selectFrom('ledgerEntries as e')
      .select([
        sql<number>`width_bucket(e.dated_at, ${bounds}::timestamptz[])`.as('place'),
        sql<number | null>`(sum(${cents}) filter (where e.kind = 'waiver'))::bigint`.as('waivedCents'),
        sql<number | null>`(sum(${cents}) filter (where e.kind <> 'waiver'))::bigint`.as('receivedCents'),
      ])
      .where('e.orgId', '=', actor.orgId)
      .where(sql<boolean>`e.dated_at >= ${bounds[0]}`)
      .where(sql<boolean>`(e.kind = 'waiver' or (e.payment_id is not null and e.reverses_id is null))`)
      // A look-up for each row. As `not exists`, the planner may read the reversals of every year.
      .where(sql<boolean>`(select true from ledger_entries r where r.reverses_id = e.id) is null`)
      .groupBy('place')
      .execute()
  );
}

export async function reportMonths(reader: Reader, lotId?: string): Promise<MonthsReport> {
  const { nowMs, actor } = reader;
  if (lotId) await findLot(reader, lotId);
  const first = addMonths(monthAt(nowMs, actor.timeZone), 1 - MONTHS);
  const months = Array.from({ length: MONTHS }, (_, index) => addMonths(first, index));
  const since = new Date(monthStartMs(first, actor.timeZone));
  const ends = months.map((month) => new Date(monthEndMs(month, actor.timeZone)));

  const stays = await staysSince(reader, since, lotId);
  const money = await moneyByMonth(reader, [since, ...ends], lotId);
  const lots = await spacesByLot(reader, lotId);

  const items = months.map((month, index) => {
    const [startMs, endMs] = [monthStartMs(month, actor.timeZone), monthEndMs(month, actor.timeZone)];
    const inMonth = (some: typeof stays) => staysInPeriod(some, startMs, endMs, nowMs);
    const { earnedCents, arrivals, departures, parkedMs } = inMonth(stays);
    const inUse = lots.filter(
      (lot) => !lot.archived || inMonth(stays.filter((stay) => stay.lotId === lot.id)).parkedMs,
    );
    const roomMs = inUse.reduce((sum, lot) => sum + lot.spaces, 0) * (Math.min(endMs, nowMs) - startMs);
    const entries = money.find(({ place }) => place === index + 1);
    return {
      month,
      earned: toDecimal(earnedCents),
      waived: toDecimal(entries?.waivedCents ?? 0),
      received: toDecimal(entries?.receivedCents ?? 0),
      arrivals,
      departures,
      occupancy: roomMs > 0 ? Number(Math.min(1, parkedMs / roomMs).toFixed(4)) : 0,
    };
  });
  return { items };
}
