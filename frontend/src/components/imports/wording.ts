import type { RowStatus } from '@lotkeeper/core';
import { orUnknown } from '@/utils/unknownKinds';
import { plainMarking, type Marking } from '@/utils/wording';

export const ROW_MARKINGS = orUnknown<RowStatus, Marking>(plainMarking, {
  new: { label: 'New', tone: 'green' },
  known: { label: 'Known', tone: 'blue' },
  left: { label: 'Left', tone: 'grey' },
  bad: { label: 'Bad', tone: 'red' },
});
