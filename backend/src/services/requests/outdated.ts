import { sameTerms, termsFor } from '@lotkeeper/core';
import type { Reader, Transaction } from '../context';
import { allDealers } from '../dealers/dealers';
import { allLots } from '../lots/lots';
import { found } from '../refusals';
import { cancelRequests } from './decisions';
import { pendingRequests } from './requests';

const keyedById = <Item extends { id: string }>(items: Item[]) => new Map(items.map((item) => [item.id, item]));

/** Each waiting request, with its dealer and the terms that approval would give it. */
async function waiting(work: Reader) {
  const requests = await pendingRequests(work);
  if (requests.length === 0) return [];
  const dealers = keyedById(await allDealers(work));
  const lots = keyedById(await allLots(work));
  return requests.map((request) => {
    const dealer = found(dealers.get(request.dealerId), 'The dealer');
    return { ...request, dealer, terms: termsFor(dealer, found(lots.get(request.lotId), 'The lot')) };
  });
}

/** Makes a change to a lot or a dealer, and cancels each request that could no longer be granted as it was made. */
export async function cancellingOutdatedRequests<Reply>(work: Transaction, change: () => Promise<Reply>) {
  const before = keyedById(await waiting(work));
  const reply = await change();
  const after = before.size > 0 ? await waiting(work) : [];

  const ofInactive = after.filter(({ dealer }) => !dealer.active);
  await cancelRequests(work, ofInactive, 'The dealer was made inactive');
  const underOtherTerms = after.filter(
    ({ id, dealer, terms }) => dealer.active && !sameTerms(terms, found(before.get(id), 'The request').terms),
  );
  await cancelRequests(work, underOtherTerms, 'The terms changed. Request the space again if the new ones suit you');
  return reply;
}
