import type { RowStatus } from '@lotkeeper/core';
import type { Marking } from '@/utils/wording';

export const ROW_MARKINGS: Record<RowStatus, Marking> = {
  new: { label: 'New', tone: 'green' },
  known: { label: 'Known', tone: 'blue' },
  left: { label: 'Left', tone: 'grey' },
  bad: { label: 'Bad', tone: 'red' },
};
