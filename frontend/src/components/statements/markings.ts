import type { StatementSummary } from '@lotkeeper/core';
import { kindInWords, orUnknown } from '@/utils/unknownKinds';
import { plainMarking, type Marking } from '@/utils/wording';

export const STATEMENT_MARKINGS: Record<StatementSummary['status'], Marking> = orUnknown(plainMarking, {
  due: { label: 'Due', tone: 'amber' },
  overdue: { label: 'Overdue', tone: 'red' },
  paid: { label: 'Paid', tone: 'green' },
  nothing_due: { label: 'Nothing due', tone: 'green' },
  withdrawn: { label: 'Withdrawn', tone: 'grey' },
});

const MAIL_WORDS = orUnknown(kindInWords, {
  waiting: 'Waiting to be sent',
  sent: 'Sent',
  failed: 'Could not be sent',
  filed: 'Not sent: no mail server',
});

export const mailInWords = ({ mail }: StatementSummary) => (mail ? MAIL_WORDS[mail] : 'Not sent');
