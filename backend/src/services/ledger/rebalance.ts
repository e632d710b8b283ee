import { allocate, isMoney, standingFee, waivableCents, type EntryKind, type OpenItem } from '@lotkeeper/core';
import { sql } from 'kysely';
import { epochMs, selectStays, type StayRow } from '../../db/assignment-rows';
import type { ReadingDb } from '../../db/database';
import { insertRows, isAnyOf } from '../../db/many-rows';
import type { Reader, Transaction } from '../context';

interface Item extends OpenItem {
  kind: EntryKind | 'stay';
}

/** A payment that was made for one stay, or for one space. */
export interface Earmark {
  paymentId: string;
  assignmentId?: string;
  spaceId?: string;
}

const stayItem = (stay: StayRow, nowMs: number): Item => ({
  id: stay.id,
  dealerId: stay.dealerId,
  kind: 'stay',
  leftCents:
    waivableCents(standingFee(stay, nowMs).amountCents, stay.waivedCents, stay.billedBeforeCents) - stay.paidCents,
  opening: false,
  sinceMs: stay.startedAtMs,
  seq: stay.seq,
});

const selectEntryItems = (db: ReadingDb) =>
  db
    .selectFrom('ledgerEntries as e')
    .select(['e.id', 'e.dealerId', 'e.kind', 'e.opening', 'e.seq', epochMs<number>('e.datedAt').as('sinceMs')]);

/** Each half has its own partial index, so neither reads a dealer's settled past. */
function openStaysOf({ db }: Reader, dealerIds: readonly string[]): Promise<StayRow[]> {
  const theirs = selectStays(db).where(isAnyOf('a.dealerId', dealerIds));
  return theirs
    .where('a.endedAt', 'is', null)
    .unionAll(theirs.where(sql<boolean>`a.unsettled`))
    .execute();
}

const openEntriesOf = ({ db }: Reader, dealerIds: readonly string[]): Promise<Item[]> =>
  selectEntryItems(db)
    .innerJoin('openEntries as o', 'o.entryId', 'e.id')
    .select('o.leftCents')
    .where(isAnyOf('o.dealerId', dealerIds))
    .execute();

async function allocationsTouching({ db }: Reader, ids: string[]) {
  if (ids.length === 0) return [];
  return db
    .selectFrom('allocations')
    .select([
      'sourceId as moneyId',
      sql<string>`coalesce(assignment_id, charge_id)`.as('debtId'),
      sql<number>`sum(amount_cents)::bigint`.as('cents'),
    ])
    .where(({ or }) => or(['sourceId', 'assignmentId', 'chargeId'].map((column) => isAnyOf(column, ids))))
    .groupBy(['sourceId', 'assignmentId', 'chargeId'])
    .having(sql<boolean>`sum(amount_cents) > 0`)
    .orderBy(sql`min(seq)`)
    .execute();
}

/** Stays and entries that have nothing left, until money is freed. */
async function settledItems({ db, nowMs }: Reader, ids: string[]): Promise<Item[]> {
  if (ids.length === 0) return [];
  const stays = await selectStays(db).where(isAnyOf('a.id', ids)).execute();
  const entries = await selectEntryItems(db).where(isAnyOf('e.id', ids)).execute();
  return [...stays.map((stay) => stayItem(stay, nowMs)), ...entries.map((entry) => ({ ...entry, leftCents: 0 }))];
}

/** The named stay. For a space, the car that is in it and then its earlier stays. */
function earmarked(stays: StayRow[], { assignmentId, spaceId }: Earmark): string[] {
  const rank = (stay: StayRow) => Number(stay.endedAtMs !== null);
  return stays
    .filter((stay) => (assignmentId ? stay.id === assignmentId : stay.spaceId === spaceId))
    .sort((a, b) => rank(a) - rank(b) || a.startedAtMs - b.startedAtMs || a.seq - b.seq)
    .map(({ id }) => id);
}

/** Ends each write to an account: frees money above what things now cost, and puts free money on the oldest due. */
export async function rebalance(work: Transaction, dealerIds: readonly string[], earmark?: Earmark): Promise<void> {
  const dealers = [...new Set(dealerIds)];
  const stays = await openStaysOf(work, dealers);
  const open = stays.map((stay) => stayItem(stay, work.nowMs)).concat(await openEntriesOf(work, dealers));
  const byId = new Map(open.map((item) => [item.id, item]));

  const overdrawn = open.filter(({ leftCents }) => leftCents < 0).map(({ id }) => id);
  const standing = await allocationsTouching(work, overdrawn);
  const others = standing.flatMap(({ moneyId, debtId }) => [moneyId, debtId]).filter((id) => !byId.has(id));
  for (const item of await settledItems(work, others)) byId.set(item.id, item);

  const items = [...byId.values()];
  const changes = allocate({
    money: items.filter(({ kind }) => isMoney(kind)),
    debts: items.filter(({ kind }) => !isMoney(kind)),
    standing,
    named: earmark && { moneyId: earmark.paymentId, debtIds: earmarked(stays, earmark) },
  });

  await insertRows(
    work.db,
    'allocations',
    changes.map(({ moneyId, debtId, cents }) => {
      const [money, debt] = [byId.get(moneyId), byId.get(debtId)];
      if (!money || !debt) throw new Error(`An allocation of ${moneyId} is outside the account`);
      return {
        orgId: work.actor.orgId,
        dealerId: money.dealerId,
        sourceId: moneyId,
        assignmentId: debt.kind === 'stay' ? debtId : null,
        chargeId: debt.kind === 'stay' ? null : debtId,
        amountCents: cents,
        sourceReversed: money.leftCents < 0,
      };
    }),
  );
}
