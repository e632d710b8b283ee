import {
  balancesSchema,
  dealerSchema,
  termsFor,
  type dealerChangeInput,
  type dealerInput,
  type Lot,
  type Terms,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { useSession } from '@/store/session';
import { patch, post } from './client';
import { SLOW_POLL_MS, useScreenQuery, wholeList } from './queries';

/** All of them by name, inactive ones too. A Dealer gets their own alone. */
export const useDealers = () =>
  useScreenQuery({ ...wholeList('/dealers', dealerSchema), refetchInterval: SLOW_POLL_MS });

export const useDealerBalances = () => useScreenQuery(wholeList('/balances', balancesSchema.shape.items.element));

/** What a new arrival of this dealer, or else of the signed-in one, would get. Undefined while that is not known. */
export function useTermsFor(lot: Pick<Lot, 'terms'>, dealerId?: string): Terms | undefined {
  const ownId = useSession(({ session }) => session?.me.member?.dealerId);
  const id = dealerId || ownId;
  const dealer = useDealers().data?.find((one) => one.id === id);
  return id ? dealer && termsFor(dealer, lot) : lot.terms;
}

export const createDealer = (input: z.output<typeof dealerInput>) => post('/dealers', dealerSchema, input);

export const changeDealer = (id: string, input: z.output<typeof dealerChangeInput>) =>
  patch(`/dealers/${id}`, dealerSchema, input);
