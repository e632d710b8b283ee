import type { List, Mail, mailsQuery, MailStatus } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import type * as z from 'zod';
import { withOwnerRights } from '../../db/restricted';
import { reading, type Call, type Reader, type Transaction } from '../context';
import { pageBySeq } from '../paging';
import { found, Refusal } from '../refusals';
import { KEEP_TRYING_MS, mailPerson } from './queue';

const selectMails = ({ db, actor }: Reader) =>
  db
    .selectFrom('mails as m')
    .leftJoin('dealers as d', 'd.id', 'm.dealerId')
    .select(['m.id', 'm.seq', 'm.kind', 'm.address', 'm.subject', 'm.status', 'm.error', 'm.outdated', 'm.claimed'])
    .select(['m.createdAt', 'm.triedAt', 'm.dueAt', 'm.dealerId', 'd.name as dealerName'])
    .where('m.orgId', '=', actor.orgId);
type Row = InferResult<ReturnType<typeof selectMails>>[number];

function whyNotRetry({ kind, status, outdated }: Row): string | null {
  if (status === 'sent') return 'This mail has been sent';
  if (kind === 'link') return 'A password link is not kept. Make a new one';
  return outdated ? 'This mail is no longer needed' : null;
}

const toMail = (row: Row): Mail => ({
  id: row.id,
  to: row.address,
  subject: row.subject,
  status: row.status,
  error: row.error,
  createdAt: row.createdAt.toISOString(),
  dealerId: row.dealerId,
  dealerName: row.dealerName,
  sentAt: row.status === 'sent' && row.triedAt ? row.triedAt.toISOString() : null,
  nextTryAt: row.status === 'waiting' && !row.claimed ? row.dueAt.toISOString() : null,
  outdated: row.outdated,
  canRetry: whyNotRetry(row) === null,
});

const findRow = async (reader: Reader, id: string) =>
  found(await selectMails(reader).where('m.id', '=', id).executeTakeFirst(), 'The mail');

export const findMail = async (reader: Reader, id: string) => toMail(await findRow(reader, id));

export function listMails(call: Call, { status, ...page }: z.output<typeof mailsQuery>): Promise<List<Mail>> {
  return reading(call, (reader) => {
    const all = selectMails(reader).orderBy('m.seq', 'desc');
    const chosen = status ? all.where('m.status', '=', status) : all;
    const fetch = (seq: number | undefined, count: number) =>
      (seq === undefined ? chosen : chosen.where('m.seq', '<', seq)).limit(count).execute();
    return pageBySeq(page, fetch, toMail);
  });
}

/** Makes it due now, with three new days of tries. One that a server is sending at this moment is left to it. */
export async function retryMail(work: Transaction, id: string): Promise<Mail> {
  const message = whyNotRetry(await findRow(work, id));
  if (message) throw new Refusal(409, { code: 'state_changed', message });
  const times = { dueAt: new Date(work.nowMs), giveUpAt: new Date(work.nowMs + KEEP_TRYING_MS) };
  await withOwnerRights(work.db, () =>
    work.db
      .updateTable('mails')
      .set({ status: 'waiting', error: null, refused: false, ...times })
      .where((eb) => eb.and({ id, claimed: false }))
      .where('status', '!=', 'sent')
      .execute(),
  );
  return findMail(work, id);
}

export async function sendTestMail(work: Transaction): Promise<Mail> {
  const me = work.db.selectFrom('members').select('email').where('id', '=', work.actor.id);
  const id = await mailPerson(work, (await me.executeTakeFirstOrThrow()).email, {
    subject: 'A test mail from Lotkeeper',
    blocks: [
      'You asked for this test. If it is in your inbox, notices and statements can reach your dealers too.',
      { button: { label: 'Open Lotkeeper', path: '/app/mail' } },
    ],
  });
  return findMail(work, id);
}

const WORST_FIRST: MailStatus[] = ['failed', 'filed', 'waiting', 'sent'];

/** The best that became of any copy on each topic. One that was withdrawn on its way may arrive, so it counts as sent. */
export async function mailStatusOf({ db }: Reader, topics: readonly string[]): Promise<Map<string, MailStatus>> {
  const copies = await db
    .selectFrom('mails')
    .select(['topic', sql<MailStatus>`case when outdated then 'sent' else status end`.as('status')])
    .where('topic', '=', sql<string>`any (${topics}::text[])`)
    .where((eb) => eb.or({ outdated: false, claimed: true }))
    .$narrowType<{ topic: string }>()
    .execute();
  copies.sort((one, other) => WORST_FIRST.indexOf(one.status) - WORST_FIRST.indexOf(other.status));
  return new Map(copies.map(({ topic, status }) => [topic, status]));
}
