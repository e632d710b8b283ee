import { chargedDayStartMs, feeAt, type Stay } from '../fee';
import type { Cents } from '../money';

export interface BillableStay extends Stay {
  billedBeforeCents: Cents;
}

/** What this lot may bill for a stay up to an instant: its fee, less what was billed before the lot moved in. */
export function billableAt(stay: BillableStay, atMs: number): Cents {
  return Math.max(0, feeAt(stay, atMs).amountCents - stay.billedBeforeCents);
}

/** The sums of all that statements have said of a stay. */
export interface Given {
  feeCents: Cents;
  waivedCents: Cents;
}

export interface StayOnAccount extends BillableStay {
  waivedCents: Cents;
  given: Given;
}

/** From the last closed month's end, or from -Infinity where there is none. */
export interface Period {
  startMs: number;
  endMs: number;
}

export type StayLine =
  | { kind: 'overtime'; amountCents: Cents; days: number; firstDayMs: number; lastDayMs: number }
  | { kind: 'adjustment' | 'waiver'; amountCents: Cents };

export function givenBy(stay: StayOnAccount, endMs: number): Given {
  const feeCents = billableAt(stay, endMs);
  return { feeCents, waivedCents: Math.min(stay.waivedCents, feeCents) };
}

function overtimeLine(stay: Stay, amountCents: Cents, endMs: number): StayLine {
  const fee = feeAt(stay, endMs);
  const days = Math.ceil(amountCents / stay.rateCents);
  return {
    kind: 'overtime',
    amountCents,
    days,
    firstDayMs: chargedDayStartMs(fee, fee.chargedDays - days + 1),
    lastDayMs: chargedDayStartMs(fee, fee.chargedDays),
  };
}

/** The lines that bring what was given for a stay up to what is now known of it. None is of 0.00. */
export function linesOfStay(stay: StayOnAccount, { startMs, endMs }: Period): StayLine[] {
  const atStartCents = billableAt(stay, startMs);
  const atEnd = givenBy(stay, endMs);
  const lines: StayLine[] = [
    { kind: 'adjustment', amountCents: atStartCents - stay.given.feeCents },
    overtimeLine(stay, atEnd.feeCents - atStartCents, endMs),
    { kind: 'waiver', amountCents: stay.given.waivedCents - atEnd.waivedCents },
  ];
  return lines.filter(({ amountCents }) => amountCents !== 0);
}
