import { daysBetween } from '../dates';
import type { Cents } from '../money';

export const AGES = ['notBilled', 'notDue', 'overdue1to30', 'overdue31to60', 'overdueOver60'] as const;
export type Age = (typeof AGES)[number];

/** Bills that are overdue by more days than this are all of one age. */
export const OLDEST_AGE_DAYS = 60;

/** A statement or an opening charge. */
export interface Bill {
  dueOn: string;
  chargesCents: Cents;
}

export interface Debt {
  outstandingCents: Cents;
  /** The charges since the last statement. */
  newChargesCents: Cents;
  /** Newest first. */
  statements: (Bill & { number: number })[];
  /** Newest first. */
  openingCharges: Bill[];
}

function ageOf({ dueOn }: Bill, today: string): Age {
  const daysLate = daysBetween(dueOn, today);
  if (daysLate <= 0) return 'notDue';
  if (daysLate <= 30) return 'overdue1to30';
  return daysLate <= OLDEST_AGE_DAYS ? 'overdue31to60' : 'overdueOver60';
}

/** Payments pay the oldest first, so what is outstanding is the newest of what was charged. */
export function ageDebt(debt: Debt, today: string): Record<Age, Cents> {
  const parts = { notBilled: 0, notDue: 0, overdue1to30: 0, overdue31to60: 0, overdueOver60: 0 };
  let leftCents = debt.outstandingCents;
  function hold(age: Age, upToCents: Cents) {
    const cents = Math.min(leftCents, upToCents);
    parts[age] += cents;
    leftCents -= cents;
  }

  hold('notBilled', debt.newChargesCents);
  for (const bill of [...debt.statements, ...debt.openingCharges]) hold(ageOf(bill, today), bill.chargesCents);
  const oldest = debt.statements[debt.statements.length - 1];
  hold(oldest ? ageOf(oldest, today) : 'notBilled', leftCents);
  return parts;
}

/** What is still to pay of a statement's closing balance, once all that was charged after it is set aside. */
export function unpaidOf({ number, closingCents }: { number: number; closingCents: Cents }, debt: Debt): Cents {
  const olderCents = debt.statements
    .filter((later) => later.number > number)
    .reduce((cents, { chargesCents }) => cents - chargesCents, debt.outstandingCents - debt.newChargesCents);
  return Math.max(0, Math.min(closingCents, olderCents));
}
