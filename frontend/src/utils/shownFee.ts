import { feeAt, stayOf, toCents, type Assignment, type Cents, type Phase, type Stay } from '@lotkeeper/core';

/** The parts of a fee that change only at a step, flat so that two of them compare cheaply. */
export interface ShownFee {
  phase: Phase;
  chargedDays: number;
  amountCents: Cents;
  nextAfterMs: number | null;
  nextAmountCents: Cents;
}

// A tick asks about every card on show, so each reply's dates and amounts are read once.
const readReplies = new WeakMap<Assignment, { stay: Stay; asOfMs: number; agrees: boolean }>();

function read(assignment: Assignment) {
  let reply = readReplies.get(assignment);
  if (!reply) {
    const [stay, asOfMs] = [stayOf(assignment), Date.parse(assignment.fee.asOf)];
    reply = { stay, asOfMs, agrees: feeAt(stay, asOfMs).amountCents === toCents(assignment.fee.amount) };
    readReplies.set(assignment, reply);
  }
  return reply;
}

/** Whether the server's amount is what this app works out from the same start, terms and instant. */
export function agreesWithServer(assignment: Assignment): boolean {
  return read(assignment).agrees;
}

/** The app's own fee now. It never shows an instant earlier than the server has already answered for. */
export function ownFee(assignment: Assignment, nowMs: number) {
  const { stay, asOfMs } = read(assignment);
  return feeAt(stay, Math.max(nowMs, asOfMs));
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
  const heldCents = feeAt(read(held).stay, read(reply).asOfMs).amountCents;
  return heldCents === toCents(reply.fee.amount) ? null : heldCents;
}

/** Whether a reply only repeats what was held, at a later instant. Most polls do. */
export function saysTheSame(held: Assignment, reply: Assignment): boolean {
  const timeless = (assignment: Assignment) => ({ ...assignment, fee: { ...assignment.fee, asOf: '', elapsedMs: 0 } });
  return JSON.stringify(timeless(held)) === JSON.stringify(timeless(reply)) && read(held).agrees === read(reply).agrees;
}
