import { arrivalProblem, feeAt, toDecimal } from '@lotkeeper/core';
import type { StayRow } from '../../db/assignment-rows';
import { ruleRefuses } from '../refusals';

type TimeField = 'startedAt' | 'endedAt';

export function refuseTime(problem: string | null, field: TimeField): void {
  if (problem) throw ruleRefuses('bad_time', problem, field);
}

export function checkArrival(arrivalMs: number, earliest: Date | null, nowMs: number): void {
  refuseTime(arrivalProblem(arrivalMs, nowMs), 'startedAt');
  // Another server's clock may run a little ahead, and that must not keep a car from arriving now.
  if (earliest && arrivalMs < Math.min(earliest.getTime(), nowMs)) {
    const leftAt = `${earliest.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
    refuseTime(`Another dealer's car was in this space until ${leftAt}. Choose a later arrival`, 'startedAt');
  }
}

/** What is due is never below zero, so no change of time may take the fee under what covers it. */
export function checkFeeCoversPayments(changed: StayRow, nowMs: number, field: TimeField): void {
  const feeCents = feeAt(changed, nowMs).amountCents;
  const coveredCents = changed.paidCents + changed.waivedCents;
  if (feeCents >= coveredCents) return;
  refuseTime(
    `The fee would be ${toDecimal(feeCents)}, but ${toDecimal(coveredCents)} is already paid or waived. ` +
      'Reverse the payment or waiver first',
    field,
  );
}
