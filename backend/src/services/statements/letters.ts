import {
  closingOf,
  dateInWords,
  isolate,
  periodInWords,
  replacesInWords,
  subtotalsOf,
  toCents,
  type Statement,
  type StatementHead,
} from '@lotkeeper/core';
import { moneyText, type Block, type Letter } from '../mail/letter';

export const topicOf = ({ id }: { id: string }) => `statement:${id}`;

export function statementLetter(statement: Statement): Letter {
  const { id, number, dealerName, currency, details, dueOn, replaces } = statement;
  const [label, cents] = closingOf(statement);
  const owes = toCents(statement.closing) > 0;
  const blocks: (Block | false)[] = [
    `Statement ${number} for ${isolate(dealerName)} is attached.`,
    replaces.length > 0 && `${replacesInWords(replaces)}.`,
    { facts: subtotalsOf(statement).map(([sort, sum]) => [sort, moneyText(sum, currency)]) },
    { label: owes ? `${label} by ${dateInWords(dueOn)}` : label, total: moneyText(cents, currency) },
    owes && details !== '' && { note: details },
    { button: { label: 'Open the statement', path: `/app/statements/${id}` } },
  ];
  return {
    subject: `Statement ${number}: ${periodInWords(statement)}`,
    blocks: blocks.filter((block) => block !== false),
    enclosure: { kind: 'statement', id },
    topic: topicOf(statement),
  };
}

export function withdrawalLetter(statement: StatementHead): Letter {
  const { number, dealerName, issuedOn, withdrawnReason } = statement;
  return {
    subject: `Statement ${number} is withdrawn`,
    tone: 'warning',
    blocks: [
      `Statement ${number} for ${isolate(dealerName)}, issued on ${dateInWords(issuedOn)}, no longer counts. The reason:`,
      { note: withdrawnReason ?? '' },
      'Please do not pay from it. What you have already paid stays on your account, and shows on your next statement.',
    ],
  };
}
