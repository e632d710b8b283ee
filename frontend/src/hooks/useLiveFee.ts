import type { Assignment, Cents } from '@lotkeeper/core';
import { useState } from 'react';
import { amountReplaced, shownFee } from '@/utils/shownFee';
import { useTick } from './useTick';

export const useLiveFee = (assignment: Assignment) => useTick((nowMs) => shownFee(assignment, nowMs));

/** The amount that a correction replaced on this screen, until the fee next moves on. */
export function useReplacedAmount(assignment: Assignment): Cents | null {
  const [held, setHeld] = useState({ assignment, replacedCents: null as Cents | null });
  if (held.assignment !== assignment) {
    const unchanged = held.assignment.id === assignment.id && held.assignment.fee.amount === assignment.fee.amount;
    const replacedCents = amountReplaced(held.assignment, assignment) ?? (unchanged ? held.replacedCents : null);
    setHeld({ assignment, replacedCents });
  }
  return held.replacedCents;
}
