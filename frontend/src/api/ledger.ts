import {
  balancesSchema,
  entrySchema,
  ledgerPageSchema,
  paymentSchema,
  reversalSchema,
  type settlementInput,
  type waiverInput,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { get, post } from './client';
import { useScreenList, useScreenQuery } from './queries';

export const useBalances = (dealerId?: string) => useScreenList('/balances', balancesSchema, { dealerId });

export const useLedger = (filters: { dealerId?: string; spaceId?: string }, pollMs?: number) =>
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

export const settle = (input: z.output<typeof settlementInput>) => post('/settlements', paymentSchema, input);

export const waive = (assignmentId: string, input: z.output<typeof waiverInput>) =>
  post(`/assignments/${assignmentId}/waivers`, entrySchema, input);

export const reverseEntry = (id: string, reason: string) => post(`/ledger/${id}/reverse`, reversalSchema, { reason });
