import type { FirstFee, MailStatus, WatchedStay } from '@lotkeeper/core';
import { sql, type Expression } from 'kysely';
import { epochMs, selectStays } from '../../db/assignment-rows';
import type { ReadingDb } from '../../db/database';

/** What one mail says of a stay, and what became of that mail. */
interface Telling extends FirstFee {
  address: string;
  status: MailStatus;
  refused: boolean;
}

export interface StayWithTellings extends Omit<WatchedStay, 'told'> {
  id: string;
  dealerId: string;
  /** Oldest first. */
  tellings: Telling[];
}

const latestEventMs = (kinds: string[]) => sql<number | null>`(
  select max(${epochMs('e.createdAt')}) from assignment_events e where e.assignment_id = a.id and e.kind = any (${kinds}))`;

const broughtInAtMs = sql<number | null>`case when a.seq <= r.upgraded_seq
  then ${epochMs('r.upgradedAt')} else ${latestEventMs(['imported'])} end`;

/** The running stays that `chosen` picks, as `a`. It needs the owner's rights. */
export async function watchedStays(db: ReadingDb, chosen: Expression<boolean>): Promise<StayWithTellings[]> {
  const stays = await selectStays(db)
    .leftJoin('noticeRounds as r', 'r.orgId', 'a.orgId')
    .select(broughtInAtMs.as('broughtInAtMs'))
    .select(latestEventMs(['arrival_corrected', 'terms_corrected']).as('correctedAtMs'))
    .where('a.endedAt', 'is', null)
    .where(chosen)
    .execute();
  const tellings = await db
    .selectFrom('assignments as a')
    .innerJoin('notices as n', 'n.assignmentId', 'a.id')
    .innerJoin('mails as m', 'm.id', 'n.mailId')
    .select([
      'a.id',
      'm.address',
      'm.status',
      'm.refused',
      'n.amountCents',
      epochMs<number>('n.freeUntil').as('afterMs'),
    ])
    .where('a.endedAt', 'is', null)
    .where(chosen)
    .orderBy('n.seq')
    .execute();

  const byId = new Map(stays.map((stay): [string, StayWithTellings] => [stay.id, { ...stay, tellings: [] }]));
  for (const telling of tellings) byId.get(telling.id)?.tellings.push(telling);
  return [...byId.values()];
}

/** One of a dealer's addresses, with their stays as a mail to it must take them. */
export interface Mailbox {
  dealerId: string;
  address: string;
  stays: (StayWithTellings & WatchedStay)[];
}

export function mailboxesOf(stays: StayWithTellings[], book: Map<string, string[]>, onlyFiles = false): Mailbox[] {
  const byDealer = new Map([...book.keys()].map((dealerId): [string, StayWithTellings[]] => [dealerId, []]));
  for (const stay of stays) byDealer.get(stay.dealerId)?.push(stay);

  return [...book].flatMap(([dealerId, addresses]) =>
    addresses.map((address) => {
      // A file tells nobody, so it counts only until there is a mail server. A refusal counts only for its address.
      const counts = (telling: Telling) =>
        ({
          sent: true,
          waiting: addresses.includes(telling.address),
          filed: onlyFiles,
          failed: telling.refused && telling.address === address,
        })[telling.status];
      const own = byDealer.get(dealerId) ?? [];
      return {
        dealerId,
        address,
        stays: own.map((stay) => ({ ...stay, told: stay.tellings.findLast(counts) ?? null })),
      };
    }),
  );
}
