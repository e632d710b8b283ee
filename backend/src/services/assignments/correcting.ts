// What all corrections share: the ledger is made to agree, the effect is measured, and the dealers are told.
import { feeAt, standingFee, toDecimal, type Cents, type Corrected, type Effect } from '@lotkeeper/core';
import type { AssignmentRow } from '../../db/assignment-rows';
import type { Transaction } from '../context';
import { balancesOf } from '../ledger/balances';
import { addOpeningBalances } from '../ledger/opening';
import { reconcileStays } from '../ledger/reconcile';
import { mailDealers } from '../mail/queue';
import { detailOf, findAssignments } from './detail';
import { correctionLetter, type ChangedAccount, type ChangedStay } from './letters';

export interface Circumstances {
  /** Dealers read it. */
  reason?: string;
  /** The dealer that the stays are going to. */
  dealerId?: string;
  adjustOldBill?: boolean;
  /** Who is told, in place of those whose balance changed. */
  mailTo?: (dealerId: string) => boolean;
}

/** Writes the change. Where it replaces stays, it gives each one's new id by its old. */
type Change = () => Promise<Map<string, string> | void>;

const sum = <Item>(items: readonly Item[], centsOf: (item: Item) => Cents) =>
  items.reduce((total, item) => total + centsOf(item), 0);

/** A corrected billed-through date says that our record of the old bill was wrong, and not the bill. */
const oldBillDifference = (stays: ChangedStay[]) =>
  sum(stays, ({ before, after: { billedBeforeCents, billedThroughMs } }) =>
    before && billedThroughMs !== null
      ? billedBeforeCents - feeAt(before, billedThroughMs).amountCents
      : billedBeforeCents,
  );

const toStanding = (cents: Cents) => ({
  outstanding: toDecimal(Math.max(0, cents)),
  credit: toDecimal(Math.max(0, -cents)),
});

function byDealer(before: readonly AssignmentRow[], touched: AssignmentRow[]) {
  const formerly = new Map(before.map((row) => [row.id, row]));
  const dealers = new Map<string, Pick<ChangedAccount, 'dealerId' | 'dealerName' | 'stays'>>();
  for (const after of touched) {
    const { dealerId, dealerName } = after;
    const dealer = dealers.get(dealerId) ?? { dealerId, dealerName, stays: [] };
    dealer.stays.push({ before: formerly.get(after.id), after });
    dealers.set(dealerId, dealer);
  }
  return [...dealers.values()];
}

async function tellDealers(work: Transaction, accounts: ChangedAccount[], { reason, mailTo }: Circumstances) {
  const letters = accounts
    .filter(({ dealerId, beforeCents, afterCents }) => mailTo?.(dealerId) ?? beforeCents !== afterCents)
    .map((account) => ({ dealerId: account.dealerId, letter: correctionLetter(work, account, reason) }));
  if (letters.length > 0) await mailDealers(work, letters);
}

/** Gives the stays as they now stand, or those that replace them, in the order of `before`. */
export async function correcting(
  work: Transaction,
  before: readonly AssignmentRow[],
  circumstances: Circumstances,
  change: Change,
): Promise<{ stays: AssignmentRow[]; effect: Effect }> {
  const { reason = '', dealerId, adjustOldBill } = circumstances;
  const dealerIds = [...new Set(before.map((row) => row.dealerId).concat(dealerId ?? []))];
  const balancesBefore = await balancesOf(work, dealerIds);

  const replacements = (await change()) ?? new Map<string, string>();
  const touchedIds = [...before.map(({ id }) => id), ...replacements.values()];
  await reconcileStays(work, touchedIds, { reason, before });
  const touched = await findAssignments(work, touchedIds);
  const dealers = byDealer(before, touched);
  if (adjustOldBill) {
    const differences = dealers.map((dealer) => ({
      dealerId: dealer.dealerId,
      cents: oldBillDifference(dealer.stays),
    }));
    await addOpeningBalances(work, differences, undefined, 'Correction of an earlier bill');
  }

  const balancesAfter = await balancesOf(work, dealerIds);
  const accounts = dealers.map((dealer) => ({
    ...dealer,
    beforeCents: balancesBefore.get(dealer.dealerId) ?? 0,
    afterCents: balancesAfter.get(dealer.dealerId) ?? 0,
  }));
  await tellDealers(work, accounts, circumstances);

  const withId = new Map(touched.map((row) => [row.id, row]));
  const stays = before.flatMap(({ id }) => withId.get(replacements.get(id) ?? id) ?? []);
  const feesOf = (rows: readonly AssignmentRow[]) => sum(rows, (row) => standingFee(row, work.nowMs).amountCents);
  const balances = accounts.map((account) => ({
    dealerId: account.dealerId,
    dealerName: account.dealerName,
    before: toStanding(account.beforeCents),
    after: toStanding(account.afterCents),
    oldBillDifference: toDecimal(oldBillDifference(account.stays)),
  }));
  return { stays, effect: { feeBefore: toDecimal(feesOf(before)), feeAfter: toDecimal(feesOf(stays)), balances } };
}

export async function correctingOne(
  work: Transaction,
  before: AssignmentRow,
  circumstances: Circumstances,
  change: Change,
): Promise<Corrected> {
  const { stays, effect } = await correcting(work, [before], circumstances, change);
  return { ...(await detailOf(work, stays[0] ?? before)), effect };
}
