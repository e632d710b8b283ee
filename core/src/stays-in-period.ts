import { billableAt, type BillableStay } from './statements/lines';

/** What stays came to from one instant up to another, as far as `nowMs`. */
export function staysInPeriod(stays: readonly BillableStay[], startMs: number, endMs: number, nowMs: number) {
  const untilMs = Math.min(endMs, nowMs);
  const isWithin = (atMs: number | null) => atMs !== null && startMs <= atMs && atMs < endMs && atMs <= nowMs;
  const sums = { earnedCents: 0, arrivals: 0, departures: 0, parkedMs: 0 };
  for (const stay of stays) {
    const parkedMs = Math.min(stay.endedAtMs ?? Infinity, untilMs) - Math.max(stay.startedAtMs, startMs);
    if (parkedMs < 0) continue;
    sums.earnedCents += billableAt(stay, untilMs) - billableAt(stay, startMs);
    sums.arrivals += Number(isWithin(stay.startedAtMs));
    sums.departures += Number(isWithin(stay.endedAtMs));
    sums.parkedMs += parkedMs;
  }
  return sums;
}
