import type { StatementHead } from '../contract/statements';
import { monthInWords } from '../dates';
import { toCents, type Cents } from '../money';

export function periodInWords({ from, month }: Pick<StatementHead, 'from' | 'month'>): string {
  if (from === month) return monthInWords(month);
  return `${from ? monthInWords(from) : 'Up'} to ${monthInWords(month)}`;
}

/** The closing balance as a payer reads it, never under zero. */
export function closingOf({ closing }: Pick<StatementHead, 'closing'>): [label: string, cents: Cents] {
  const cents = toCents(closing);
  return cents < 0 ? ['In credit', -cents] : ['Amount due', cents];
}

export const replacesInWords = (numbers: number[]) =>
  `It replaces ${numbers.length === 1 ? 'statement' : 'statements'} ${numbers.join(' and ')}`;
