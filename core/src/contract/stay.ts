import type { FeeState, Stay } from '../fee';
import { toCents, toDecimal } from '../money';
import { toInstant } from '../time';
import type { Assignment, Fee } from './assignments';

/** From the API's form of an assignment to what the fee function takes. */
export function stayOf({ terms, startedAt, endedAt }: Pick<Assignment, 'terms' | 'startedAt' | 'endedAt'>): Stay {
  return {
    includedDays: terms.includedDays,
    graceHours: terms.graceHours,
    rateCents: toCents(terms.rate),
    startedAtMs: Date.parse(startedAt),
    endedAtMs: endedAt === null ? null : Date.parse(endedAt),
  };
}

/** From what the fee function returns to the API's form. */
export function toFee(state: FeeState): Fee {
  return {
    asOf: toInstant(state.asOfMs),
    phase: state.phase,
    elapsedMs: state.elapsedMs,
    includedEndsAt: toInstant(state.includedEndsAtMs),
    graceEndsAt: toInstant(state.graceEndsAtMs),
    chargedDays: state.chargedDays,
    amount: toDecimal(state.amountCents),
    next: state.next && { after: toInstant(state.next.afterMs), amount: toDecimal(state.next.amountCents) },
  };
}
