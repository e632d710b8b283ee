// Mail is a row in the transaction that causes it. No member's role can write one, whoever it is for.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lotkeeper/core';
import { sql, type Selectable } from 'kysely';
import { insertRows } from '../../db/many-rows';
import { withOwnerRights } from '../../db/restricted';
import type { Tables } from '../../db/tables';
import type { Transaction } from '../context';
import { dealerAddresses, staffAddresses } from './addresses';
import type { Letter } from './letter';

export type MailRow = Selectable<Tables['mails']>;

export const KEEP_TRYING_MS = 3 * DAY_MS;
export const NO_LONGER_TRUE = 'It was no longer true when its turn came';

type Envelope = Pick<MailRow, 'orgId' | 'kind' | 'audience' | 'dealerId'>;

/** The rows of a letter, one an address. */
export function copiesOf(letter: Letter, envelope: Envelope, addresses: readonly string[], nowMs: number) {
  const shared = {
    ...envelope,
    letterId: randomUUID(),
    subject: letter.subject.replace(/\s+/g, ' '),
    topic: letter.topic ?? null,
    letter: envelope.kind === 'letter' ? letter : null,
    createdAt: new Date(nowMs),
    dueAt: new Date(nowMs),
    giveUpAt: new Date(nowMs + KEEP_TRYING_MS),
  };
  return addresses.map((address) => ({ ...shared, id: randomUUID() as string, address }));
}

const envelopeFor = ({ actor }: Transaction, audience: MailRow['audience'], dealerId: string | null = null) =>
  ({ orgId: actor.orgId, kind: 'letter', audience, dealerId }) as const;

/** Gives the number of copies of each letter: none for a dealer with no address. */
export function mailDealers(work: Transaction, letters: { dealerId: string; letter: Letter }[]): Promise<number[]> {
  return withOwnerRights(work.db, async () => {
    const dealerIds = letters.map(({ dealerId }) => dealerId);
    const addresses = await dealerAddresses(work.db, work.actor.orgId, dealerIds);
    const copies = letters.map(({ dealerId, letter }) =>
      copiesOf(letter, envelopeFor(work, 'dealer', dealerId), addresses.get(dealerId) ?? [], work.nowMs),
    );
    await insertRows(work.db, 'mails', copies.flat());
    return copies.map(({ length }) => length);
  });
}

export async function mailDealer(work: Transaction, dealerId: string, letter: Letter): Promise<number> {
  const [copies = 0] = await mailDealers(work, [{ dealerId, letter }]);
  return copies;
}

export function mailStaff(work: Transaction, letter: Letter): Promise<void> {
  return withOwnerRights(work.db, async () => {
    const addresses = await staffAddresses(work.db, work.actor.orgId);
    await insertRows(work.db, 'mails', copiesOf(letter, envelopeFor(work, 'staff'), addresses, work.nowMs));
  });
}

/** Goes whether or not that person has mail on. Gives the mail's id. */
export function mailPerson(work: Transaction, address: string, letter: Letter): Promise<string> {
  return withOwnerRights(work.db, async () => {
    const copies = copiesOf(letter, envelopeFor(work, 'person'), [address], work.nowMs);
    return (await work.db.insertInto('mails').values(copies).returning('id').executeTakeFirstOrThrow()).id;
  });
}

/** What has not been sent on these topics is no longer true, and never goes. */
export async function withdrawMail(work: Transaction, topics: readonly string[]): Promise<void> {
  if (topics.length === 0) return;
  await withOwnerRights(work.db, () =>
    work.db
      .updateTable('mails')
      .set({
        outdated: true,
        error: NO_LONGER_TRUE,
        status: sql`case status when 'filed' then status else 'failed' end`,
      })
      .where('orgId', '=', work.actor.orgId)
      .where('topic', '=', sql<string>`any (${topics}::text[])`)
      .where('status', '!=', 'sent')
      .execute(),
  );
}
