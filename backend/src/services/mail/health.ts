import { DAY_MS, type MailHealth } from '@lotkeeper/core';
import { sql } from 'kysely';
import type { Reader } from '../context';
import { organisationOf } from '../organisation';
import { dealerAddresses } from './addresses';
import { linkableUrl } from './message';

const FAILURE_SHOWS_MS = 7 * DAY_MS;

const latestFailing = ({ db, actor, nowMs }: Reader) =>
  db
    .selectFrom('mails as m')
    .select(['error', sql<number>`count(*) over ()`.as('count')])
    .where('orgId', '=', actor.orgId)
    .where(sql<boolean>`status in ('waiting', 'failed') and error is not null and not outdated`)
    .where('triedAt', '>', new Date(nowMs - FAILURE_SHOWS_MS))
    .where(
      sql<boolean>`(status = 'waiting' or not exists (
        select from mails where status = 'sent' and address = m.address and tried_at > m.tried_at))`,
    )
    .orderBy('triedAt', 'desc')
    .limit(1)
    .executeTakeFirst();

async function dealersWithoutAddress({ db, actor }: Reader) {
  const reachable = await dealerAddresses(db, actor.orgId);
  return db
    .selectFrom('dealers as d')
    .select(['id', 'name'])
    .where('orgId', '=', actor.orgId)
    .where('id', '!=', sql<string>`all (${[...reachable.keys()]}::uuid[])`)
    .where(sql<boolean>`(active or exists (select from assignments where dealer_id = d.id and ended_at is null))`)
    .orderBy(sql`lower(name)`)
    .execute();
}

export async function mailHealth(reader: Reader): Promise<MailHealth> {
  const failing = await latestFailing(reader);
  return {
    hasServer: reader.settings.smtpUrl !== undefined,
    hasLinks: linkableUrl(reader.settings) !== null,
    hasTimeZone: (await organisationOf(reader)).timeZoneChosen,
    failing: failing?.count ?? 0,
    latestError: failing?.error ?? null,
    withoutAddress: await dealersWithoutAddress(reader),
  };
}
