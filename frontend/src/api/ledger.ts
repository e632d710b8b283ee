import {
  balancesSchema,
  entrySchema,
  ledgerPageSchema,
  paymentSchema,
  reversalSchema,
  type Balances,
  type balancesQuery,
  type ledgerQuery,
  type refundInput,
  type reversalInput,
  type settlementInput,
  type waiverInput,
} from '@lotkeeper/core';
import { useSyncExternalStore } from 'react';
import type * as z from 'zod';
import { get, post } from './client';
import type { Pages } from './pages';
import { useScreenList, useScreenQuery } from './queries';
import { queryClient } from './queryClient';

type FiltersOf<Query extends z.ZodType> = Omit<z.output<Query>, 'limit' | 'cursor'>;
export type BalanceFilters = FiltersOf<typeof balancesQuery>;
export type LedgerFilters = FiltersOf<typeof ledgerQuery>;

export const useBalances = (dealerId?: string) => useScreenList('/balances', balancesSchema, { dealerId });

export const useBalanceSearch = (filters: BalanceFilters) =>
  useScreenList('/balances', balancesSchema, filters, { holdWhileLoading: true });

export const useLedger = (filters: LedgerFilters, pollMs?: number) =>
  useScreenList('/ledger', ledgerPageSchema, filters, { pollMs });

/** Never from a cache, because a payment starts from it. */
export const useFreshBalance = (dealerId: string) =>
  useScreenQuery({
    queryKey: ['balance', dealerId],
    async queryFn({ signal }) {
      const [balance] = (await get('/balances', balancesSchema, { params: { dealerId }, signal })).items;
      if (!balance) throw new Error('There is no such dealer.');
      return balance;
    },
    gcTime: 0,
  });

const watchCache = (onChange: () => void) => queryClient.getQueryCache().subscribe(onChange);

/** Whether credit meets all of a dealer's running fees. It asks nothing: it reads what `useBalances` has loaded. */
export const useIsCovered = (dealerId: string) =>
  useSyncExternalStore(watchCache, () => {
    const [all, own] = [{}, { dealerId }].map(
      (filters) => queryClient.getQueryData<Pages<Balances>>(['/balances', filters])?.pages[0],
    );
    const newest = own && own.loadedAt > (all?.loadedAt ?? 0) ? own : all;
    return newest?.coveredDealerIds.includes(dealerId) ?? false;
  });

export const settle = (input: z.output<typeof settlementInput>) => post('/settlements', paymentSchema, input);

export const addEntry = (
  url: '/charges' | '/credits' | '/refunds',
  input: z.output<typeof refundInput> & { opening?: boolean },
) => post(url, entrySchema, input);

export const waive = (assignmentId: string, input: z.output<typeof waiverInput>) =>
  post(`/assignments/${assignmentId}/waivers`, entrySchema, input);

export const reverseEntry = (id: string, input: z.output<typeof reversalInput>) =>
  post(`/ledger/${id}/reverse`, reversalSchema, input);
