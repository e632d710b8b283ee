import { MINUTE_MS, toDecimal, type Notice } from '@lotkeeper/core';
import type { Reader } from '../context';

/** The notices of a stay that a mail server took, oldest first. Copies that went together read as one. */
export async function noticesOf({ db }: Reader, assignmentId: string): Promise<Notice[]> {
  const copies = await db
    .selectFrom('notices')
    .select(['sentAt', 'sentTo', 'freeUntil', 'amountCents'])
    .where('assignmentId', '=', assignmentId)
    .where('sentAt', 'is not', null)
    .$narrowType<{ sentAt: Date; sentTo: string }>()
    .orderBy('sentAt')
    .orderBy('seq')
    .execute();

  const notices: Notice[] = [];
  for (const { sentAt, sentTo, freeUntil, amountCents } of copies) {
    const [after, amount] = [freeUntil.toISOString(), toDecimal(amountCents)];
    const last = notices.at(-1);
    if (last?.after === after && last.amount === amount && sentAt.getTime() - Date.parse(last.at) < MINUTE_MS) {
      last.to = [...last.to, sentTo].sort();
    } else notices.push({ at: sentAt.toISOString(), to: [sentTo], after, amount });
  }
  return notices;
}
