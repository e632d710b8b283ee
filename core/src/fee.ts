import type { Cents } from './money';
import { DAY_MS, HOUR_MS } from './time';

export const PHASES = ['included', 'grace', 'overtime'] as const;
export type Phase = (typeof PHASES)[number];

/** All that a fee depends on: the terms frozen at the start, and when the car came and went. */
export interface Stay {
  includedDays: number;
  graceHours: number;
  rateCents: Cents;
  startedAtMs: number;
  endedAtMs: number | null;
}

export interface FeeStep {
  /** The last instant at which the present amount holds. */
  afterMs: number;
  chargedDays: number;
  amountCents: Cents;
}

export interface FeeState {
  asOfMs: number;
  phase: Phase;
  elapsedMs: number;
  includedEndsAtMs: number;
  graceEndsAtMs: number;
  chargedDays: number;
  amountCents: Cents;
  next: FeeStep | null;
}

/** The only fee formula. Charges, balances, live figures, previews and reminders all call it. */
export function feeAt(stay: Stay, atMs: number): FeeState {
  const { startedAtMs, endedAtMs, rateCents } = stay;
  const asOfMs = Math.max(startedAtMs, Math.min(atMs, endedAtMs ?? Infinity));
  const includedEndsAtMs = startedAtMs + stay.includedDays * DAY_MS;
  const graceEndsAtMs = includedEndsAtMs + stay.graceHours * HOUR_MS;
  const phase = asOfMs <= includedEndsAtMs ? 'included' : asOfMs <= graceEndsAtMs ? 'grace' : 'overtime';
  const chargedDays = phase === 'overtime' ? startedDays(includedEndsAtMs, asOfMs) : 0;

  let next: FeeStep | null = null;
  if (endedAtMs === null && rateCents > 0) {
    const afterMs = phase === 'overtime' ? includedEndsAtMs + chargedDays * DAY_MS : graceEndsAtMs;
    const nextDays = startedDays(includedEndsAtMs, afterMs + 1);
    next = { afterMs, chargedDays: nextDays, amountCents: nextDays * rateCents };
  }

  return {
    asOfMs,
    phase,
    elapsedMs: asOfMs - startedAtMs,
    includedEndsAtMs,
    graceEndsAtMs,
    chargedDays,
    amountCents: chargedDays * rateCents,
    next,
  };
}

/** The fee now, or the one that was charged: that holds also where a wrong clock put the departure in the future. */
export const standingFee = (stay: Stay, nowMs: number): FeeState => feeAt(stay, stay.endedAtMs ?? nowMs);

/** Days count from the end of the included days, so a missed grace period is charged too. */
function startedDays(includedEndsAtMs: number, atMs: number): number {
  return Math.ceil((atMs - includedEndsAtMs) / DAY_MS);
}

/** When charged day `day`, counted from 1, began. */
export function chargedDayStartMs(fee: FeeState, day: number): number {
  return fee.includedEndsAtMs + (day - 1) * DAY_MS;
}

/** What is left of a fee after what was paid, waived and billed before. */
export function dueCents(feeCents: Cents, ...covered: Cents[]): Cents {
  return Math.max(0, feeCents - covered.reduce((sum, cents) => sum + cents, 0));
}
