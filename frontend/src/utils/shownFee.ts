import { feeAt, stayOf, toCents, type Assignment, type Cents, type Phase } from '@lotkeeper/core';

/** The parts of a fee that change only at a step, flat so that two of them compare cheaply. */
export interface ShownFee {
  phase: Phase;
  chargedDays: number;
  amountCents: Cents;
  nextAfterMs: number | null;
  nextAmountCents: Cents;
}

/** Whether the server's amount is what this app works out from the same start, terms and instant. */
export function agreesWithServer(assignment: Assignment): boolean {
  const { asOf, amount } = assignment.fee;
  return feeAt(stayOf(assignment), Date.parse(asOf)).amountCents === toCents(amount);
}

/** The app's own fee now. It never shows an instant earlier than the server has already answered for. */
export function ownFee(assignment: Assignment, nowMs: number) {
  return feeAt(stayOf(assignment), Math.max(nowMs, Date.parse(assignment.fee.asOf)));
}

/** The live fee, or the server's figure where the two disagree: that is the one that would be charged. */
export function shownFee(assignment: Assignment, nowMs: number): ShownFee {
  if (agreesWithServer(assignment)) {
    const { phase, chargedDays, amountCents, next } = ownFee(assignment, nowMs);
    return {
      phase,
      chargedDays,
      amountCents,
      nextAfterMs: next?.afterMs ?? null,
      nextAmountCents: next?.amountCents ?? amountCents,
    };
  }
  const { phase, chargedDays, amount, next } = assignment.fee;
  return {
    phase,
    chargedDays,
    amountCents: toCents(amount),
    nextAfterMs: next && Date.parse(next.after),
    nextAmountCents: toCents(next?.amount ?? amount),
  };
}

/** The amount that was on show, if the reply changes it and the reply's own start and terms explain why. */
export function amountReplaced(held: Assignment, reply: Assignment): Cents | null {
  if (held.id !== reply.id || !agreesWithServer(reply)) return null;
  const heldCents = feeAt(stayOf(held), Date.parse(reply.fee.asOf)).amountCents;
  return heldCents === toCents(reply.fee.amount) ? null : heldCents;
}
