import type { List, Statement } from '@lotkeeper/core';
import { dealerScope, type Reader } from '../context';
import { pageOf, readCursor, toCursor, type PageQuery } from '../paging';
import { found } from '../refusals';
import { selectHeads, toStatement } from './rows';

export interface StatementFilters extends PageQuery {
  id?: string;
  dealerId?: string;
  month?: string;
  /** Leaves out those that were withdrawn. */
  standing?: boolean;
}

/** Newest first, with one row more than the limit. */
export function selectPage(work: Reader, { id, month, standing, limit, cursor, ...filters }: StatementFilters) {
  const dealerId = dealerScope(work, filters.dealerId);
  const [before] = readCursor(cursor, 1);
  let rows = selectHeads(work.db).where('orgId', '=', work.actor.orgId);
  if (id) rows = rows.where('id', '=', id);
  if (dealerId) rows = rows.where('dealerId', '=', dealerId);
  if (month) rows = rows.where('month', '=', month);
  if (standing) rows = rows.where('withdrawnAt', 'is', null);
  if (before !== undefined) rows = rows.where('number', '<', before);
  return rows.orderBy('number', 'desc').limit(limit + 1);
}

export const cursorAfter = ({ number }: { number: number }) => toCursor(number);

export async function pageOfStatements(work: Reader, filters: StatementFilters): Promise<List<Statement>> {
  return pageOf(await selectPage(work, filters).select('lines').execute(), filters.limit, toStatement, cursorAfter);
}

export async function findStatement({ db }: Reader, id: string): Promise<Statement> {
  const row = await selectHeads(db).select('lines').where('id', '=', id).executeTakeFirst();
  return toStatement(found(row, 'The statement'));
}
