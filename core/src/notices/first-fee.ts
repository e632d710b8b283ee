import { feeAt, type Stay } from '../fee';
import type { Cents } from '../money';
import { HOUR_MS } from '../time';

/** Every dealer should know of a first fee by this long before it, on the phone and by mail. */
export const FAIR_WARNING_MS = 24 * HOUR_MS;

export interface FirstFee {
  /** The last instant at which the car can leave for nothing. */
  afterMs: number;
  /** Zero where the space is free of charge. */
  amountCents: Cents;
}

/** The first step of a running stay's fee, whether it has come or not. */
export function firstFeeOf(stay: Stay): FirstFee {
  const { graceEndsAtMs, next } = feeAt(stay, stay.startedAtMs);
  return { afterMs: graceEndsAtMs, amountCents: next?.amountCents ?? 0 };
}
