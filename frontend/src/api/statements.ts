import {
  ageingSchema,
  closeSchema,
  listOf,
  monthsSchema,
  reopenedMonthSchema,
  statementSchema,
  statementSentSchema,
  statementSummarySchema,
  type Close,
} from '@lotkeeper/core';
import type * as z from 'zod';
import { get, post } from './client';
import { POLL_MS, SLOW_POLL_MS, useScreenList, useScreenQuery } from './queries';

const summariesSchema = listOf(statementSummarySchema);

function useRead<Schema extends z.ZodType>(url: string, schema: Schema, refetchInterval: number, params = {}) {
  return useScreenQuery({
    queryKey: [url, params],
    queryFn: ({ signal }) => get(url, schema, { params, signal }),
    refetchInterval,
  });
}

export const useMonths = () => useRead('/statements/months', monthsSchema, SLOW_POLL_MS);

export const useStatement = (id: string) => useRead(`/statements/${id}`, statementSchema, SLOW_POLL_MS);

export const useStatements = (filters: { id?: string; dealerId?: string; month?: string }) =>
  useScreenList('/statements/summaries', summariesSchema, filters);

export const useAgeing = (dealerId?: string) =>
  useRead('/reports/ageing', ageingSchema, dealerId ? POLL_MS : SLOW_POLL_MS, { dealerId });

/** Undefined while it loads, and where nothing of it is unpaid. */
export function useLastStatementUnpaid(dealerId: string) {
  const last = useAgeing(dealerId).data?.items[0]?.lastStatement;
  return last && last.unpaid !== '0.00' ? last : undefined;
}

export interface MonthsToClose {
  month: string;
  from?: string;
}

export const readDrafts = (months: MonthsToClose) => post('/statements', closeSchema, { ...months, dryRun: true });

export const closeMonth = (months: MonthsToClose, drafts: Close, send: boolean) =>
  post('/statements', closeSchema, {
    ...months,
    send,
    expectedTotal: drafts.total,
    expectedFingerprint: drafts.fingerprint,
  });

export const reopenMonth = (month: string, reason: string) =>
  post('/statements/reopen', reopenedMonthSchema, { month, reason });

export const sendStatement = (id: string) => post(`/statements/${id}/send`, statementSentSchema);
