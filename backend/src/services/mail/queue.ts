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

type Envelope = Pick<MailRow, 'orgId' | 'letterId' | 'kind' | 'audience' | 'dealerId' | 'address'>;

export const mailRow = (letter: Letter, envelope: Envelope, nowMs: number) => ({
  ...envelope,
  id: randomUUID(),
  subject: letter.subject.replace(/\s+/g, ' '),
  topic: letter.topic ?? null,
  letter: envelope.kind === 'letter' ? letter : null,
  createdAt: new Date(nowMs),
  dueAt: new Date(nowMs),
  giveUpAt: new Date(nowMs + KEEP_TRYING_MS),
});

type Audience = 'staff' | 'person' | { dealerId: string };

function copiesOf({ actor, nowMs }: Transaction, letter: Letter, to: Audience, addresses: readonly string[]) {
  const audience = typeof to === 'string' ? { audience: to, dealerId: null } : { audience: 'dealer' as const, ...to };
  const envelope = { orgId: actor.orgId, letterId: randomUUID(), kind: 'letter' as const, ...audience };
  return addresses.map((address) => mailRow(letter, { ...envelope, address }, nowMs));
}

/** Gives the number of copies of each letter: none for a dealer with no address. */
export function mailDealers(work: Transaction, letters: { dealerId: string; letter: Letter }[]): Promise<number[]> {
  return withOwnerRights(work.db, async () => {
    const dealerIds = letters.map(({ dealerId }) => dealerId);
    const addresses = await dealerAddresses(work.db, work.actor.orgId, dealerIds);
    const copies = letters.map(({ dealerId, letter }) =>
      copiesOf(work, letter, { dealerId }, addresses.get(dealerId) ?? []),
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
    await insertRows(work.db, 'mails', copiesOf(work, letter, 'staff', addresses));
  });
}

/** Goes whether or not that person has mail on. Gives the mail's id. */
export function mailPerson(work: Transaction, address: string, letter: Letter): Promise<string> {
  return withOwnerRights(work.db, async () => {
    const copies = copiesOf(work, letter, 'person', [address]);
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
