import { isSalesLine, toCents, type Statement, type statementsExportQuery } from '@lotkeeper/core';
import type * as z from 'zod';
import { reading, type Call } from '../context';
import { pageOfStatements } from '../statements/list';
import { csvStream, type CsvColumns } from './csv';

/** One statement can have thousands of lines. */
const STATEMENTS_A_PAGE = 10;

/** Accounting programs multiply for themselves, so a line that is not exactly days × rate goes as one of its amount. */
function salesOf(statement: Statement) {
  return statement.lines.filter(isSalesLine).map(({ description, days, rate, amount }) => {
    const byTheDay = days !== null && rate !== null && days * toCents(rate) === toCents(amount);
    return { statement, description, amount, ...(byTheDay ? { count: days, each: rate } : { count: 1, each: amount }) };
  });
}

const COLUMNS: CsvColumns<ReturnType<typeof salesOf>[number]> = {
  Dealer: ({ statement }) => statement.dealerName,
  Email: ({ statement }) => statement.dealerEmail,
  Number: ({ statement }) => statement.number,
  Date: ({ statement }) => statement.issuedOn,
  'Due date': ({ statement }) => statement.dueOn,
  Description: ({ description }) => description,
  Quantity: ({ count }) => count,
  'Unit amount': ({ each }) => ({ amount: each }),
  Amount: ({ amount }) => ({ amount }),
};

export const exportStatements = (call: Call, filters: z.output<typeof statementsExportQuery>) =>
  csvStream(COLUMNS, async ({ cursor }) => {
    const query = { ...filters, cursor, limit: STATEMENTS_A_PAGE, standing: true };
    const { items, nextCursor } = await reading(call, (work) => pageOfStatements(work, query));
    return { items: items.flatMap(salesOf), nextCursor };
  });
