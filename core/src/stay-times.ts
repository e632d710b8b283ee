import { LIMITS } from './limits';
import { DAY_MS } from './time';

/** Why an arrival cannot be, or null. Forms and the server both ask. */
export function arrivalProblem(arrivalMs: number, nowMs: number): string | null {
  if (arrivalMs > nowMs) return 'The arrival cannot be in the future';
  if (arrivalMs < nowMs - LIMITS.backdateDays * DAY_MS) return 'The arrival cannot be over 10 years ago';
  return null;
}

export function departureProblem(departureMs: number, arrivalMs: number, nowMs: number): string | null {
  if (departureMs > nowMs) return 'The departure cannot be in the future';
  if (departureMs < arrivalMs) return 'The departure cannot be before the arrival';
  return null;
}
