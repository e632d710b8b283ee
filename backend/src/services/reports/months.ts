import { addMonths, toDecimal, type MonthsReport } from '@lotkeeper/core';
import { sql } from 'kysely';
import type { MonthOfStays } from '../../db/month-sums/stays';
import { monthAt, monthEndMs, monthStartMs } from '../calendar';
import type { Reader, Snapshot } from '../context';
import { findLot } from '../lots/lots';

const MONTHS = 12;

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

export async function reportMonths(work: Snapshot, lotId?: string): Promise<MonthsReport> {
  const { db, nowMs, actor } = work;
  if (lotId) await findLot(work, lotId);
  const first = addMonths(monthAt(nowMs, actor.timeZone), 1 - MONTHS);
  const months = Array.from({ length: MONTHS }, (_, index) => {
    const month = addMonths(first, index);
    return { month, startMs: monthStartMs(month, actor.timeZone), endMs: monthEndMs(month, actor.timeZone) };
  });
  const { stays, money } = await work.copies.monthSums.sumsIn(db, { orgId: actor.orgId, lotId, months, nowMs });
  const lots = await spacesByLot(work, lotId);

  const items = months.map(({ month, startMs, endMs }, index) => {
    const inLots = lots.map((lot) => ({ ...lot, ...stays.get(lot.id)?.[index] }));
    const sumOf = (figure: keyof MonthOfStays) => inLots.reduce((sum, lot) => sum + (lot[figure] ?? 0), 0);
    const inUse = inLots.filter((lot) => !lot.archived || lot.parkedMs);
    const roomMs = inUse.reduce((sum, lot) => sum + lot.spaces, 0) * (Math.min(endMs, nowMs) - startMs);
    return {
      month,
      earned: toDecimal(sumOf('earnedCents')),
      waived: toDecimal(money.get(index)?.waivedCents ?? 0),
      received: toDecimal(money.get(index)?.receivedCents ?? 0),
      arrivals: sumOf('arrivals'),
      departures: sumOf('departures'),
      occupancy: roomMs > 0 ? Number(Math.min(1, sumOf('parkedMs') / roomMs).toFixed(4)) : 0,
    };
  });
  return { items };
}
