import type { Statement, StatementLine } from '../contract/statements';
import { toCents, type Cents } from '../money';

/** What an accounting program books as a sale: not money that changed hands, nor what stood when the lot moved in. */
export const isSalesLine = ({ kind, reversedKind, paymentId, opening }: StatementLine) =>
  !opening && paymentId === null && (reversedKind ?? kind) !== 'refund';

const GROUPS = {
  overtime: 'Overtime',
  adjustment: 'Adjustments',
  waiver: 'Waivers',
  other: 'Other charges and credits',
  payment: 'Payments',
  refund: 'Refunds',
};

function groupOf(line: StatementLine): string {
  const kind = line.reversedKind ?? line.kind;
  if (line.paymentId !== null) return 'payment';
  return kind in GROUPS ? kind : 'other';
}

/** The opening and the lines of each sort, which add up to the closing. */
export function subtotalsOf({ opening, lines }: Pick<Statement, 'opening' | 'lines'>): [label: string, cents: Cents][] {
  const sums = new Map<string, Cents>();
  for (const line of lines) sums.set(groupOf(line), (sums.get(groupOf(line)) ?? 0) + toCents(line.amount));
  const subtotals: [string, Cents][] = [['Opening balance', toCents(opening)]];
  for (const [group, label] of Object.entries(GROUPS)) {
    const cents = sums.get(group);
    if (cents !== undefined) subtotals.push([label, cents]);
  }
  return subtotals;
}
