import { isStaff, toDecimal, unpaidOf, type Cents, type List, type StatementSummary } from '@lotkeeper/core';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { mailStatusOf } from '../mail/outcomes';
import { pageOf } from '../paging';
import { debtsOf } from './debts';
import { topicOf } from './letters';
import { cursorAfter, selectPage, type StatementFilters } from './list';
import { toHead, type HeadRow } from './rows';

function statusOf(row: HeadRow, unpaidCents: Cents, today: string): StatementSummary['status'] {
  if (row.withdrawnAt) return 'withdrawn';
  if (row.closingCents <= 0) return 'nothing_due';
  if (unpaidCents === 0) return 'paid';
  return today > row.dueOn ? 'overdue' : 'due';
}

/** What has become of each statement. It is kept apart from the statement itself, which never changes. */
export async function pageOfSummaries(work: Reader, filters: StatementFilters): Promise<List<StatementSummary>> {
  const { actor, nowMs } = work;
  const rows = await selectPage(work, filters).execute();
  const debtOf = await debtsOf(work, [...new Set(rows.map(({ dealerId }) => dealerId))], rows.at(-1)?.number);
  const mails = isStaff(actor.role) ? await mailStatusOf(work, rows.map(topicOf)) : undefined;
  const today = dateAt(nowMs, actor.timeZone);

  function summarise(row: HeadRow): StatementSummary {
    const unpaidCents = row.withdrawnAt ? 0 : unpaidOf(row, debtOf(row.dealerId));
    const mail = mails?.get(topicOf(row)) ?? null;
    return { ...toHead(row), status: statusOf(row, unpaidCents, today), unpaid: toDecimal(unpaidCents), mail };
  }
  return pageOf(rows, filters.limit, summarise, cursorAfter);
}
