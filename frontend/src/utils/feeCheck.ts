import { SECOND_MS, type Assignment } from '@lotkeeper/core';
import { recentTime } from './formatTime';
import { agreesWithServer } from './shownFee';

const CONFIRMED_FOR_MS = 30 * SECOND_MS;
/** Longer than a poll takes, so the seconds count, and repaint the page, only when an answer is late. */
const JUST_NOW_MS = 15 * SECOND_MS;

/** What the server last said about the figures on show. */
export interface ServerAnswer {
  asOfMs: number;
  /** The last instant at which every figure still holds. */
  stepAtMs: number;
  agrees: boolean;
  /** Live fees keep running offline, totals stand still, and a posted charge is final. */
  kind: 'live' | 'total' | 'final';
}

export interface CheckConditions {
  nowMs: number;
  offlineSinceMs: number | null;
  /** The app has resumed, its clock has jumped or something was saved since the answer came. */
  doubted: boolean;
  /** The server answered the latest check with a fault of its own. */
  serverFault?: boolean;
}

export interface FeeCheck {
  verdict: 'confirmed' | 'estimate' | 'server';
  text: string;
}

export function answerForAssignments(assignments: Assignment[]): ServerAnswer {
  const running = assignments.filter(({ endedAt }) => endedAt === null);
  const earliest = (instantOf: (assignment: Assignment) => string | undefined) =>
    running.reduce((soonestMs, assignment) => {
      const instant = instantOf(assignment);
      return instant ? Math.min(soonestMs, Date.parse(instant)) : soonestMs;
    }, Infinity);
  return {
    asOfMs: earliest(({ fee }) => fee.asOf),
    stepAtMs: earliest(({ fee }) => fee.next?.after),
    agrees: assignments.every(agreesWithServer),
    kind: running.length > 0 ? 'live' : 'final',
  };
}

export function answerForTotals({ asOf, nextStepAt }: { asOf: string; nextStepAt: string | null }): ServerAnswer {
  const stepAtMs = nextStepAt ? Date.parse(nextStepAt) : Infinity;
  return { asOfMs: Date.parse(asOf), stepAtMs, agrees: true, kind: 'total' };
}

export function checkFee(answer: ServerAnswer, conditions: CheckConditions): FeeCheck {
  const { nowMs, offlineSinceMs, doubted, serverFault } = conditions;
  if (!answer.agrees) {
    const asOf = answer.kind === 'final' ? '' : ` at ${recentTime(answer.asOfMs, nowMs)}`;
    return { verdict: 'server', text: `Server's figure${asOf}. This app's own sum differs` };
  }
  if (answer.kind === 'final') return { verdict: 'confirmed', text: 'Confirmed by the server, final' };
  if (offlineSinceMs !== null) {
    const text =
      answer.kind === 'total'
        ? `Estimate, offline: as it stood at ${recentTime(answer.asOfMs, nowMs)}`
        : `Estimate, offline since ${recentTime(offlineSinceMs, nowMs)}`;
    return { verdict: 'estimate', text };
  }
  if (serverFault) return { verdict: 'estimate', text: 'Estimate, server error' };
  const ageMs = Math.max(0, nowMs - answer.asOfMs);
  if (doubted || ageMs >= CONFIRMED_FOR_MS || nowMs > answer.stepAtMs) {
    return { verdict: 'estimate', text: 'Estimate, checking…' };
  }
  const when = ageMs < JUST_NOW_MS ? 'just now' : `${Math.floor(ageMs / SECOND_MS)} s ago`;
  return { verdict: 'confirmed', text: `Confirmed by the server, ${when}` };
}
