import { randomUUID } from 'node:crypto';
import { ROW_STATUSES, toCents, type Import, type ImportDealer, type ImportInput } from '@lotkeeper/core';
import { insertRows } from '../../db/many-rows';
import { startAssignments } from '../assignments/start';
import { authorship, type Transaction } from '../context';
import { createDealers } from '../dealers/dealers';
import { addOpeningBalances } from '../ledger/opening';
import { found, Refusal, ruleRefuses } from '../refusals';
import { toImport } from './present';
import { planNow } from './preview';
import type { ReadFile } from './read-file';

function requireAgreed({ counts, rows }: Import, { skipBad, expectedCounts = counts }: ImportInput): void {
  if (ROW_STATUSES.some((status) => counts[status] !== expectedCounts[status])) {
    const message = 'The lot has changed since this preview, so nothing was imported. Read the new one';
    throw new Refusal(409, { code: 'state_changed', message });
  }
  const firstBad = skipBad ? undefined : rows.find(({ status }) => status === 'bad');
  if (firstBad) {
    const howMany = counts.bad === 1 ? '1 row is bad' : `${counts.bad} rows are bad`;
    throw ruleRefuses('bad_rows', `${howMany}, so nothing was imported. Line ${firstBad.line}: ${firstBad.problem}`);
  }
}

/** Stores the plan in a few statements, however long the file is. */
export async function storeImport(work: Transaction, file: ReadFile, input: ImportInput): Promise<Import> {
  const plan = await planNow(work, file, input);
  const reply = toImport(file, plan);
  requireAgreed(reply, input);
  const openings = plan.totals.filter(({ openingCents }) => openingCents !== 0);
  if (reply.counts.new === 0 && openings.length === 0) return reply;

  const made = new Map((await createDealers(work, reply.newDealers)).map(({ name, id }) => [name, id]));
  const idOf = ({ id, name }: ImportDealer) => found(id ?? made.get(name), 'The dealer');
  const { billedThrough = null } = input;
  const ofImport = { importId: randomUUID(), orgId: work.actor.orgId };

  await work.db
    .insertInto('imports')
    .values({
      id: ofImport.importId,
      fileName: input.fileName,
      counts: JSON.stringify(reply.counts),
      newDealers: JSON.stringify(reply.newDealers),
      dueCents: toCents(reply.due),
      billedThrough,
      ...authorship(work),
    })
    .execute();

  const rows = plan.rows.flatMap((row) => (row.status === 'new' ? [{ id: randomUUID(), ...row }] : []));
  const stays = rows.map(({ id, car, stay }) => ({
    id,
    lotId: stay.lot.id,
    spaceId: stay.space.id,
    dealerId: idOf(stay.dealer),
    startedAtMs: stay.startedAtMs,
    endedAtMs: stay.endedAtMs,
    includedDays: stay.includedDays,
    graceHours: stay.graceHours,
    rateCents: stay.rateCents,
    vehicle: car.vehicle,
    stockNumber: car.stockNumber,
    description: car.description,
    billedThrough,
    billedThroughMs: plan.billedThroughMs,
  }));
  const asImported = rows.map(({ id, car: { dealerName, vin, stockNumber }, stay: { dealer, arrivalDate } }) => {
    return { assignmentId: id, dealerId: idOf(dealer), dealerName, arrivalDate, vin, stockNumber, ...ofImport };
  });

  // Opening balances come first, since they are what any credit pays first.
  const balances = openings.map(({ dealer, openingCents }) => ({ dealerId: idOf(dealer), cents: openingCents }));
  const entryIds = balances.length > 0 ? await addOpeningBalances(work, balances, input.billedThrough) : [];
  const importedOpenings = entryIds.map((entryId) => ({ entryId, ...ofImport }));
  await insertRows(work.db, 'importedOpenings', importedOpenings);
  if (stays.length > 0) await startAssignments(work, stays, { kind: 'imported' });
  await insertRows(work.db, 'importedStays', asImported);

  const dealers = reply.dealers.map((total) => ({
    ...total,
    dealerId: total.dealerId ?? made.get(total.name) ?? null,
  }));
  return { ...reply, id: ofImport.importId, dealers };
}
