import { randomUUID } from 'node:crypto';
import { termsFor } from '@lotkeeper/core';
import { hasVehicle, type AssignmentRow } from '../../db/assignment-rows';
import type { Reader, Transaction } from '../context';
import { findDealer, requireActiveDealer } from '../dealers/dealers';
import { findLot } from '../lots/lots';
import { toTerms, toTermsColumns } from '../terms';
import { endedBySale } from './cars';
import { recordEvents, type NewEvent } from './events';
import type { Plan } from './plan';
import { enterStays } from './start';
import { strikeOut } from './void';

/** All that either dealer reads of it. */
export const WRONG_DEALER = 'Entered for the wrong dealer';

async function findEach<Row>(ids: string[], find: (id: string) => Promise<Row>): Promise<Map<string, Row>> {
  const rows = new Map<string, Row>();
  for (const id of new Set(ids)) rows.set(id, await find(id));
  return rows;
}

/** Gives what each stay becomes under a dealer. It keeps its terms, unless either dealer has its own. */
export async function underDealer(work: Reader, stays: readonly AssignmentRow[], dealerId: string) {
  const leaving = stays.filter((stay) => stay.dealerId !== dealerId);
  if (leaving.length === 0) return (stay: AssignmentRow) => stay;
  const dealer = await requireActiveDealer(work, dealerId);
  const [formerIds, lotIds] = [leaving.map((stay) => stay.dealerId), leaving.map((stay) => stay.lotId)];
  const formerDealers = await findEach(formerIds, (id) => findDealer(work, id));
  const lots = await findEach(lotIds, (id) => findLot(work, id));

  return (stay: AssignmentRow): AssignmentRow => {
    const [former, lot] = [formerDealers.get(stay.dealerId), lots.get(stay.lotId)];
    if (!former || !lot) return stay;
    const terms = toTermsColumns(termsFor(dealer, { terms: toTerms(former.terms ? lot : stay) }));
    return { ...stay, ...terms, dealerId, dealerName: dealer.name };
  };
}

/** Voids each stay, and enters a like one that takes over its space, car and moves. Gives the new ids by the old. */
export async function replaceStays(work: Transaction, plans: Plan[], typedReason?: string) {
  if (plans.length === 0) return;
  const former = plans.map(({ before }) => before);
  const sold = await endedBySale(work, former);
  const pairs = plans.map((plan) => {
    const { before, after } = plan;
    const vehicle = hasVehicle(before) ? { ...before, sold: sold.has(before.id) } : null;
    return { ...plan, after: { ...after, id: randomUUID(), originalId: before.originalId ?? before.id, vehicle } };
  });
  const heirs = pairs.map(({ after }) => after);
  await strikeOut(work, former, WRONG_DEALER);
  await enterStays(work, heirs, { kind: 'assigned', reason: WRONG_DEALER });

  const events = pairs.flatMap(({ before, after, moves }): NewEvent[] => {
    const names = { from: before.dealerName, to: after.dealerName };
    return [
      ...moves.map((move) => ({ on: after, kind: 'moved' as const, from: move.from, to: move.to, move })),
      ...[before, after].map((on) => ({ on, kind: 'dealer_corrected' as const, ...names, reason: typedReason })),
    ];
  });
  await recordEvents(work, events);
  return new Map(pairs.map(({ before, after }) => [before.id, after.id]));
}
