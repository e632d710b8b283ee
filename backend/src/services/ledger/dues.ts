import { dueCents, feeAt, type Cents } from '@lotkeeper/core';
import { sql } from 'kysely';
import { selectStays, type StayRow } from '../../db/assignment-rows';
import type { Reader } from '../context';

export const dueOn = (stay: StayRow, nowMs: number): Cents =>
  dueCents(feeAt(stay, nowMs).amountCents, stay.paidCents, stay.waivedCents);

export const totalDue = (stays: StayRow[], nowMs: number): Cents =>
  stays.reduce((total, stay) => total + dueOn(stay, nowMs), 0);

/** A dealer's assignments that are running, or ended and not yet covered, oldest first. */
export async function openStaysOf({ db }: Reader, dealerId: string): Promise<StayRow[]> {
  const theirs = selectStays(db).where('a.dealerId', '=', dealerId);
  // Each half has its own partial index, so neither reads the dealer's settled past.
  const stays = await theirs
    .where('a.endedAt', 'is', null)
    .unionAll(theirs.where(sql<boolean>`a.unpaid`))
    .execute();
  return stays.sort((a, b) => a.startedAtMs - b.startedAtMs || a.seq - b.seq);
}
