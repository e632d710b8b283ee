import { MINUTE_MS } from '@lotkeeper/core';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../services/context';
import { dealerAddresses } from '../../services/mail/addresses';
import { writing } from '../../services/writing';
import { anAdminOf } from '../as-admin';
import { isMorningDue, morningsAround } from './mornings';
import { runRound, soonestDueMs } from './round';
import { mailboxesOf, watchedStays } from './watched-stays';

/** Time for staff to enter a dealer's other cars, or to mend a slip, before one mail goes for all. */
const GATHERING_MS = 10 * MINUTE_MS;

/** What this server saw when it last looked. */
interface Look {
  atMs: number;
  revision: number;
  /** All that can make a notice due, other than a stay and the clock. */
  circumstances: string;
  dueMs: number;
}

const selectOrganisations = ({ db }: Context) =>
  db
    .selectFrom('organisations as o')
    .leftJoin('noticeRounds as r', 'r.orgId', 'o.id')
    .select(['o.id', 'o.timeZone', 'r.morningOn'])
    .select(sql`(select max(tried_at) from mails where org_id = o.id and status = 'failed')`.as('lastGivenUpAt'))
    .select(sql<number>`(select coalesce(max(revision), 0) from assignments where org_id = o.id)`.as('revision'));
type Organisation = InferResult<ReturnType<typeof selectOrganisations>>[number];

async function look(context: Context, organisation: Organisation, last: Look | undefined): Promise<Look> {
  const { db, clock, mailer } = context;
  const { id, timeZone, morningOn, lastGivenUpAt, revision } = organisation;
  const atMs = clock.now();
  const { date, lastMorningMs } = morningsAround(atMs, timeZone ?? 'UTC');
  const book = await dealerAddresses(db, id);
  const seen = { atMs, revision, circumstances: JSON.stringify([timeZone, date, lastGivenUpAt, ...book]) };

  if (last && last.atMs <= atMs && morningOn && !isMorningDue(date, morningOn)) {
    let dueMs = seen.circumstances === last.circumstances ? last.dueMs : Math.min(last.dueMs, last.atMs);
    if (revision !== last.revision) {
      const changed = await watchedStays(db, sql`a.org_id = ${id} and a.revision > ${last.revision}`);
      const stays = mailboxesOf(changed, book, mailer.onlyFiles).flatMap((mailbox) => mailbox.stays);
      dueMs = Math.min(dueMs, Math.max(last.atMs, soonestDueMs(stays, lastMorningMs)));
    }
    if (atMs < dueMs + GATHERING_MS) return { ...seen, dueMs };
  }

  const admin = await anAdminOf(context, id);
  const { nextDueMs } = await writing(context, admin, {}, (work) => runRound(work, mailer.onlyFiles));
  return { ...seen, dueMs: nextDueMs };
}

/**
 * Starts a round when one may be due. Only a round reads every stay: a look reads those that changed since the last, so
 * its cost does not grow with the lot. A new server has seen nothing, and begins with a round.
 */
export function watchFirstFees(context: Context): () => Promise<void> {
  const looks = new Map<string, Look>();
  return async () => {
    for (const organisation of await selectOrganisations(context).execute()) {
      looks.set(organisation.id, await look(context, organisation, looks.get(organisation.id)));
    }
  };
}
