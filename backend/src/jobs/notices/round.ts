import { randomUUID } from 'node:crypto';
import { feeAt, firstFeeOf, noticeDueAtMs, staysToAnnounce, toCents, type NoticeTime } from '@lotkeeper/core';
import { sql } from 'kysely';
import { insertRows, recordsOf } from '../../db/many-rows';
import { withOwnerRights } from '../../db/restricted';
import type { Transaction } from '../../services/context';
import { dealerAddresses } from '../../services/mail/addresses';
import { mailRow } from '../../services/mail/queue';
import { ageingOf } from '../../services/statements/ageing';
import { noticeSubject } from './letter';
import { isMorningDue, mondayOf, morningsAround } from './mornings';
import { mailboxesOf, watchedStays, type Mailbox, type StayWithTellings } from './watched-stays';

interface RoundTime extends NoticeTime {
  isWeekly: boolean;
}

/** Notes that this morning is dealt with. Null until the zone is chosen, when mornings pass with no mail. */
async function beginRound({ db, actor: { orgId, timeZone }, nowMs }: Transaction): Promise<RoundTime | null> {
  const last = await db
    .selectFrom('organisations as o')
    .leftJoin('noticeRounds as r', 'r.orgId', 'o.id')
    .select(['o.createdAt', 'o.timeZone', 'r.morningOn', 'r.upgradedSeq', 'r.upgradedAt'])
    .where('o.id', '=', orgId)
    .executeTakeFirstOrThrow();
  const upgradedAt = last.upgradedSeq ? (last.upgradedAt ?? new Date(nowMs)) : null;
  const doneOn = last.morningOn ?? morningsAround((upgradedAt ?? last.createdAt).getTime(), timeZone).date;
  const { date, ...mornings } = morningsAround(nowMs, timeZone);

  if (!last.morningOn || isMorningDue(date, doneOn)) {
    const done = { morningOn: date, upgradedAt };
    await db
      .insertInto('noticeRounds')
      .values({ orgId, ...done })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet(done))
      .execute();
  }
  if (last.timeZone === null) return null;
  return { nowMs, ...mornings, isMorning: doneOn < date, isWeekly: doneOn < mondayOf(date) };
}

async function dealersOwedWeekly(work: Transaction, stays: StayWithTellings[]): Promise<Set<string>> {
  const overdue = (await ageingOf(work)).filter((dealer) => toCents(dealer.overdue) > 0);
  const running = stays.filter((stay) => feeAt(stay, work.nowMs).amountCents > 0);
  return new Set([...overdue, ...running].map(({ dealerId }) => dealerId));
}

export function noticeRow(orgId: string, mailId: string, stay: StayWithTellings) {
  const { afterMs, amountCents } = firstFeeOf(stay);
  return { orgId, mailId, dealerId: stay.dealerId, assignmentId: stay.id, freeUntil: new Date(afterMs), amountCents };
}

/** A notice that is still waiting takes on the new one's cars, so that an outage leaves no backlog. */
async function queueNotices({ db, actor: { orgId }, nowMs }: Transaction, due: Mailbox[], weekly: Set<string>) {
  const waiting = await db
    .selectFrom('mails')
    .select(['id', 'dealerId', 'address'])
    .where((eb) => eb.and({ orgId, status: 'waiting', claimed: false }))
    .where('kind', 'in', ['notice', 'weekly'])
    .forNoKeyUpdate()
    .execute();

  const letterIds = new Map<string, string>();
  const mails: ReturnType<typeof mailRow>[] = [];
  const notices: ReturnType<typeof noticeRow>[] = [];
  for (const { dealerId, address, stays } of due) {
    const kind = weekly.has(dealerId) ? 'weekly' : 'notice';
    let mailId = waiting.find((mail) => mail.dealerId === dealerId && mail.address === address)?.id;
    if (!mailId) {
      const letter = { subject: noticeSubject(stays, nowMs), blocks: [] };
      const letterId = letterIds.get(dealerId) ?? randomUUID();
      const mail = mailRow(letter, { orgId, letterId, kind, audience: 'dealer', dealerId, address }, nowMs);
      letterIds.set(dealerId, letterId);
      mails.push(mail);
      mailId = mail.id;
    } else if (kind === 'weekly') await db.updateTable('mails').set({ kind }).where('id', '=', mailId).execute();
    for (const stay of stays) notices.push(noticeRow(orgId, mailId, stay));
  }

  await insertRows(db, 'mails', mails);
  await sql`delete from notices where (mail_id, assignment_id) in
    (select mail_id, assignment_id from ${recordsOf('notices', notices).source})`.execute(db);
  await insertRows(db, 'notices', notices);
}

export const soonestDueMs = (stays: Mailbox['stays'], lastMorningMs: number) =>
  stays.reduce((soonestMs, stay) => Math.min(soonestMs, noticeDueAtMs(stay, lastMorningMs)), Infinity);

/** Queues every timed mail that is due. It runs under the write lock, so a second server finds nothing left to do. */
export function runRound(work: Transaction, onlyFiles?: boolean): Promise<{ nextDueMs: number }> {
  const { db, actor } = work;
  return withOwnerRights(db, async () => {
    const time = await beginRound(work);
    if (!time) return { nextDueMs: Infinity };

    const stays = await watchedStays(db, sql`a.org_id = ${actor.orgId}`);
    const weekly = time.isWeekly ? await dealersOwedWeekly(work, stays) : new Set<string>();
    const mailboxes = mailboxesOf(stays, await dealerAddresses(db, actor.orgId), onlyFiles);
    const due = mailboxes
      .map((mailbox) => ({ ...mailbox, stays: staysToAnnounce(mailbox.stays, time) }))
      .filter((mailbox) => mailbox.stays.length > 0 || weekly.has(mailbox.dealerId));
    if (due.length > 0) await queueNotices(work, due, weekly);

    const announced = new Set(due.flatMap((mailbox) => mailbox.stays));
    const others = mailboxes.flatMap((mailbox) => mailbox.stays).filter((stay) => !announced.has(stay));
    return { nextDueMs: soonestDueMs(others, time.lastMorningMs) };
  });
}
