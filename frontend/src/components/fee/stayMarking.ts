import type { Assignment, Phase } from '@lotkeeper/core';
import { ENDED_MARKING, PHASE_MARKINGS, type Marking } from '@/utils/wording';

export function stayMarking({ endedAt, voidedAt }: Assignment, phase: Phase): Marking {
  if (voidedAt) return { ...ENDED_MARKING, label: 'Void' };
  return endedAt ? ENDED_MARKING : PHASE_MARKINGS[phase];
}
