import { isolate, toDecimal, type Statement, type StatementHead } from '@lotkeeper/core';
import type { InferResult } from 'kysely';
import type { ReadingDb } from '../../db/database';
import type { StoredLine } from '../../db/tables/statements';

export const selectHeads = (db: ReadingDb) =>
  db
    .selectFrom('statements')
    .select(['id', 'number', 'month', 'fromMonth', 'dealerId', 'dealerName', 'dealerEmail', 'organisationName'])
    .select(['details', 'currency', 'issuedOn', 'dueOn', 'openingCents', 'closingCents', 'replaces'])
    .select(['withdrawnAt', 'withdrawnReason']);
export type HeadRow = InferResult<ReturnType<typeof selectHeads>>[number];

export const toHead = ({ fromMonth, openingCents, closingCents, withdrawnAt, ...row }: HeadRow): StatementHead => ({
  ...row,
  from: fromMonth,
  opening: toDecimal(openingCents),
  closing: toDecimal(closingCents),
  withdrawnAt: withdrawnAt?.toISOString() ?? null,
});

export const toStatement = ({ lines, ...head }: HeadRow & { lines: StoredLine[] }): Statement => ({
  ...toHead(head),
  lines: lines.map((line) => ({ ...line, description: [line.title, ...line.notes].map(isolate).join(' · ') })),
});
