import type { Stay } from '../fee';
import { HOUR_MS } from '../time';
import { FAIR_WARNING_MS, firstFeeOf, type FirstFee } from './first-fee';

const MORNING_LOOKS_AHEAD_MS = 48 * HOUR_MS;

/** A running stay, with what decides whether its dealer must hear of it. */
export interface WatchedStay extends Stay {
  /** What the latest notice gave. */
  told: FirstFee | null;
  /** When an import or an upgrade brought it in. */
  broughtInAtMs: number | null;
  /** When its arrival or terms were last corrected. */
  correctedAtMs: number | null;
}

export interface NoticeTime {
  nowMs: number;
  /** The 08:00 that was last, and the one that comes next. */
  lastMorningMs: number;
  nextMorningMs: number;
  /** Whether this is the 08:00 mail. */
  isMorning: boolean;
}

export const isSameFee = (one: FirstFee, other: FirstFee) =>
  one.afterMs === other.afterMs && one.amountCents === other.amountCents;

/** When a stay gets a notice without waiting for a morning. Infinity where it is owed none, or must wait. */
export function noticeDueAtMs(stay: WatchedStay, lastMorningMs: number): number {
  const { told, broughtInAtMs, correctedAtMs } = stay;
  const fee = firstFeeOf(stay);
  if (told) {
    const wasStillToCome = Math.max(fee.afterMs, told.afterMs) >= (correctedAtMs ?? -Infinity);
    return wasStillToCome && !isSameFee(fee, told) ? -Infinity : Infinity;
  }
  if (fee.amountCents === 0) return Infinity;
  if (broughtInAtMs !== null && (fee.afterMs < broughtInAtMs || lastMorningMs < broughtInAtMs)) return Infinity;
  return fee.afterMs - FAIR_WARNING_MS;
}

/** Which of one dealer's stays a mail announces now. With none, there is no notice. */
export function staysToAnnounce<Watched extends WatchedStay>(stays: Watched[], time: NoticeTime): Watched[] {
  const dueBy = (atMs: number) => stays.filter((stay) => noticeDueAtMs(stay, time.lastMorningMs) <= atMs);
  if (time.isMorning) return dueBy(time.nowMs + MORNING_LOOKS_AHEAD_MS - FAIR_WARNING_MS);
  // A mail that must go anyway takes along the cars that would each need their own before morning.
  return dueBy(time.nowMs).length > 0 ? dueBy(time.nextMorningMs) : [];
}
