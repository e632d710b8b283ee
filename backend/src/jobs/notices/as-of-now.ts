import { feeAt, firstFeeOf, noticeDueAtMs, toCents } from '@lotkeeper/core';
import { sql } from 'kysely';
import { selectAssignments, type AssignmentRow } from '../../db/assignment-rows';
import { insertRows } from '../../db/many-rows';
import { withOwnerRights } from '../../db/restricted';
import type { Transaction } from '../../services/context';
import { findDealer } from '../../services/dealers/dealers';
import { balanceOf } from '../../services/ledger/balances';
import type { Letter } from '../../services/mail/letter';
import type { MailRow } from '../../services/mail/queue';
import { organisationOf } from '../../services/organisation';
import { ageingOf } from '../../services/statements/ageing';
import { noticeLetter, type Account } from './letter';
import { noticeRow } from './round';
import { watchedStays } from './watched-stays';

/** Keeps the mail's cars that are still parked and still news to its address, at their present figures. */
function renewNotices({ db }: Transaction, { id, orgId, address }: MailRow) {
  return withOwnerRights(db, async () => {
    const queued = await watchedStays(db, sql`a.id in (select assignment_id from notices where mail_id = ${id})`);
    const stays = queued
      .map((stay) => {
        const told = stay.tellings.findLast((telling) => telling.status === 'sent' && telling.address === address);
        return { ...stay, told: told ?? null };
      })
      .filter((stay) => noticeDueAtMs(stay, Infinity) < Infinity);
    await db.deleteFrom('notices').where('mailId', '=', id).execute();
    const notices = stays.map((stay) => noticeRow(orgId, id, stay));
    await insertRows(db, 'notices', notices);
    return new Map(stays.map((stay) => [stay.id, stay.told]));
  });
}

async function accountOf(work: Transaction, dealerId: string, parked: AssignmentRow[]): Promise<Account | null> {
  const [ageing] = await ageingOf(work, dealerId);
  const overdueCents = ageing ? toCents(ageing.overdue) : 0;
  const running = parked.filter((stay) => feeAt(stay, work.nowMs).amountCents > 0);
  if (running.length === 0 && overdueCents === 0) return null;
  const { details } = await organisationOf(work);
  return { running, overdueCents, balanceCents: await balanceOf(work, dealerId), howToPay: details };
}

/** Writes a timed mail at the moment of its sending, since it may have waited for days. Null if nothing is left to say. */
export async function noticeAsOfNow(work: Transaction, mail: MailRow): Promise<{ letter: Letter | null }> {
  const dealer = await findDealer(work, mail.dealerId as string);
  const told = await renewNotices(work, mail);
  const parked = await selectAssignments(work.db)
    .where('a.dealerId', '=', dealer.id)
    .where('a.endedAt', 'is', null)
    .execute();
  parked.sort((one, other) => firstFeeOf(one).afterMs - firstFeeOf(other).afterMs || one.seq - other.seq);

  const cars = parked.filter(({ id }) => told.has(id)).map((car) => ({ ...car, told: told.get(car.id) ?? null }));
  const account = mail.kind === 'weekly' ? await accountOf(work, dealer.id, parked) : null;
  if (cars.length === 0 && !account) return { letter: null };

  const letter = noticeLetter(work, dealer.name, cars, account);
  await withOwnerRights(work.db, () =>
    work.db.updateTable('mails').set({ subject: letter.subject }).where('id', '=', mail.id).execute(),
  );
  return { letter };
}
