import {
  closingOf,
  dateInWords,
  periodInWords,
  subtotalsOf,
  toCents,
  type Cents,
  type Decimal,
  type Statement,
} from '@lotkeeper/core';
import { dateAt } from '../calendar';
import type { Reader } from '../context';
import { findEntry } from '../ledger/entries';
import { organisationOf } from '../organisation';
import { notFound } from '../refusals';
import { findStatement } from './list';
import { printPdf } from './pdf/printer';
import type { Sheet, SheetRow } from './pdf/sheet';

export interface Document {
  /** The file's, without its ending. */
  name: string;
  sheet: Sheet;
}

const figures = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });
const figure = (amount: Cents | Decimal) =>
  figures.format((typeof amount === 'string' ? toCents(amount) : amount) / 100);

const paperFor = (currency: string) => (['USD', 'CAD', 'MXN'].includes(currency) ? 'LETTER' : 'A4');
const AMOUNT_COLUMN = { heading: 'Amount', width: 66 };

function howToPay({ number, closing, dueOn, details }: Statement): string[] {
  const request = `Please pay by ${dateInWords(dueOn)}, and quote statement ${number}.`;
  return [toCents(closing) > 0 ? request : 'There is nothing to pay.', details].filter(Boolean);
}

export async function statementDocument(work: Reader, id: string): Promise<Document> {
  const statement = await findStatement(work, id);
  const { number, currency, withdrawnAt } = statement;
  const [totalLabel, totalCents] = closingOf(statement);
  const balanceRow = (label: string, amount: Decimal): SheetRow => ({
    cells: ['', label, '', '', figure(amount)],
    notes: [],
    strong: true,
  });
  const withdrawnOn = withdrawnAt && dateInWords(dateAt(Date.parse(withdrawnAt), work.actor.timeZone));
  const sheet: Sheet = {
    kind: 'Statement',
    title: `Statement ${number} · ${periodInWords(statement)}${withdrawnOn ? ' · Withdrawn' : ''}`,
    paper: paperFor(currency),
    from: statement.organisationName,
    to: { label: 'To', name: statement.dealerName, address: statement.dealerEmail },
    facts: [
      ['Number', String(number)],
      ['Period', periodInWords(statement)],
      ['Issued', dateInWords(statement.issuedOn)],
      ['Due', dateInWords(statement.dueOn)],
      [totalLabel, `${currency} ${figure(totalCents)}`],
    ],
    warning: withdrawnOn && `Withdrawn on ${withdrawnOn}. Do not pay from this statement. ${statement.withdrawnReason}`,
    columns: [
      { heading: 'Date', width: 56 },
      { heading: 'Description' },
      { heading: 'Days', width: 24 },
      { heading: 'Rate', width: 42 },
      AMOUNT_COLUMN,
    ],
    rows: [
      balanceRow('Opening balance', statement.opening),
      ...statement.lines.map(({ date, title, notes, days, rate, amount }) => ({
        cells: [dateInWords(date), title, String(days ?? ''), rate ? figure(rate) : '', figure(amount)],
        notes,
      })),
      balanceRow('Closing balance', statement.closing),
    ],
    subtotals: subtotalsOf(statement).map(([label, cents]) => [label, figure(cents)]),
    total: [totalLabel, `${currency} ${figure(totalCents)}`],
    closingWords: { heading: 'How to pay', paragraphs: howToPay(statement) },
  };
  if (statement.replaces.length > 0) sheet.facts.push(['Replaces', `Statement ${statement.replaces.join(', ')}`]);
  return { name: `statement-${number}`, sheet };
}

/** For a payment, any part of one, or its excess. */
export async function receiptDocument(work: Reader, entryId: string): Promise<Document> {
  const entry = await findEntry(work, entryId);
  if (!entry.paymentId || entry.reversesId) throw notFound('The payment');
  const payment = entry.kind === 'settlement' ? entry : await findEntry(work, entry.paymentId);
  const { name, currency, details } = await organisationOf(work);
  const number = payment.id.slice(0, 8).toUpperCase();
  const excessCents = toCents(payment.excess ?? '0.00');
  const totalCents = toCents(payment.amount) + excessCents;
  const row = (title: string, amount: Cents | Decimal, ...notes: (string | null)[]): SheetRow => ({
    cells: [title, figure(amount)],
    notes: notes.filter((note) => note !== null),
  });

  const rows = [
    ...payment.allocations.map(({ car, vin, lotName, spaceLabel, amount }) =>
      row(
        `Overtime: ${car ?? `car in ${spaceLabel}`}`,
        amount,
        `${vin ? `VIN ${vin} · ` : ''}${lotName}, space ${spaceLabel}`,
      ),
    ),
    ...payment.otherAllocations.map(({ kind, reference, amount }) =>
      row(kind === 'refund' ? 'Refunded' : 'Other charge', amount, reference),
    ),
  ];
  const unusedCents = [...payment.allocations, ...payment.otherAllocations].reduce(
    (left, { amount }) => left - toCents(amount),
    totalCents,
  );
  if (unusedCents > 0) rows.push(row(payment.reversed ? 'Taken back' : 'Credit on the account', unusedCents));

  const sheet: Sheet = {
    kind: 'Receipt',
    title: `Receipt ${number}${payment.reversed ? ' · Reversed' : ''}`,
    paper: paperFor(currency),
    from: name,
    to: { label: 'Received from', name: payment.dealerName, address: null },
    facts: [
      ['Number', number],
      ['Paid on', dateInWords(payment.date)],
      ['Reference', payment.reference ?? 'None'],
      ['Recorded by', payment.createdByName],
    ],
    warning: payment.reversed ? 'This payment was reversed, and no longer counts.' : null,
    columns: [{ heading: 'What it paid' }, AMOUNT_COLUMN],
    rows,
    subtotals: [['Payment', figure(payment.amount)]],
    total: ['Received', `${currency} ${figure(totalCents)}`],
    closingWords: { heading: 'Thank you', paragraphs: details ? [details] : [] },
  };
  if (excessCents > 0) sheet.subtotals.push(['Overpayment', figure(excessCents)]);
  return { name: `receipt-${payment.date}-${number}`, sheet };
}

/** Call it outside a transaction: on the embedded engine, one that is open holds up every other request. */
export const printDocument = async ({ name, sheet }: Document) => ({
  name,
  type: 'pdf' as const,
  fileName: `${name}.pdf`,
  content: await printPdf(sheet),
});
