import { toDecimal, type Undo, type undoInput } from '@lotkeeper/core';
import { sql } from 'kysely';
import type * as z from 'zod';
import { isAnyOf } from '../../db/many-rows';
import { idsOf } from '../assignments/store';
import { voidAssignments } from '../assignments/void';
import type { Reader, Transaction } from '../context';
import { allDealers } from '../dealers/dealers';
import { balancesOf } from '../ledger/balances';
import { takeBackOpeningBalances } from '../ledger/opening';
import { found } from '../refusals';
import { selectNamedStays, selectStandingOpenings, wasImported } from './imported';

/** The dealers who have paid for one of these stays, or had one on a statement. The others never heard of them. */
async function dealersWhoKnow({ db, actor }: Reader, stayIds: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ dealerId: string }>`
    select e.dealer_id from allocations p join ledger_entries e on e.id = p.source_id
    where e.payment_id is not null and ${isAnyOf('p.assignmentId', stayIds)}
    group by e.dealer_id having sum(p.amount_cents) > 0
    union
    select s.dealer_id from statements s, json_array_elements(s.lines::json) line
    where s.org_id = ${actor.orgId} and s.withdrawn_at is null and line ->> 'assignmentId' = any (${stayIds}::text[])
  `.execute(db);
  return new Set(rows.map(({ dealerId }) => dealerId));
}

/** Voids the import's running stays. Those that have ended were charged, and are left for staff to look at. */
export async function undoImport(work: Transaction, id: string, input: z.output<typeof undoInput>): Promise<Undo> {
  const { db, nowMs } = work;
  const undone = await db
    .updateTable('imports')
    .set({ undoneAt: sql`coalesce(undone_at, ${new Date(nowMs)})` })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  found(undone, 'The import');

  const ofImport = await wasImported(db, sql`i.import_id = ${id}`);
  const stays = await selectNamedStays(work).where(ofImport).execute();
  const openings = input.openingBalances
    ? await selectStandingOpenings(db).select(['e.id', 'e.dealerId']).where('o.importId', '=', id).execute()
    : [];
  const running = stays.filter(({ endedAt }) => endedAt === null);
  const keptStays = stays.flatMap(({ dealerId, endedAt, ...stay }) =>
    endedAt ? [{ ...stay, endedAt: endedAt.toISOString() }] : [],
  );

  const dealerIds = new Set([...running, ...openings].map(({ dealerId }) => dealerId));
  const before = await balancesOf(work, [...dealerIds]);
  const toTell = await dealersWhoKnow(work, idsOf(running));
  // First, so that the balance in a dealer's letter is the one that they end with.
  if (openings.length > 0) await takeBackOpeningBalances(work, idsOf(openings), input.reason);
  if (running.length > 0) {
    await voidAssignments(work, idsOf(running), { reason: input.reason, mailTo: (dealerId) => toTell.has(dealerId) });
  }
  const after = await balancesOf(work, [...dealerIds]);

  const balances = (await allDealers(work))
    .filter((dealer) => dealerIds.has(dealer.id))
    .map(({ id: dealerId, name }) => ({
      dealerId,
      name,
      before: toDecimal(before.get(dealerId) ?? 0),
      after: toDecimal(after.get(dealerId) ?? 0),
    }));
  return { voided: idsOf(running), kept: idsOf(keptStays), keptStays, balances };
}
