import { DAY_MS } from '@lotkeeper/core';
import type { WritingDb } from '../db/database';
import { ruleRefuses } from './refusals';

/** One intent of one account, however often it is sent. */
export interface IdempotencyKey {
  accountId: string;
  key: string;
  requestHash: string;
}

const KEPT_MS = 7 * DAY_MS;
// Each lets its holder sign in, so none is stored.
const WITHOUT_SECRETS = { inviteUrl: undefined, url: undefined, token: undefined };

export async function firstReply<Reply>(owner: WritingDb, sent: IdempotencyKey, nowMs: number) {
  const stored = await owner
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('accountId', '=', sent.accountId)
    .where('key', '=', sent.key)
    .where('expiresAt', '>', new Date(nowMs))
    .executeTakeFirst();
  if (!stored) return undefined;
  if (stored.requestHash === sent.requestHash) return JSON.parse(stored.reply) as Reply;
  throw ruleRefuses('id_reused', 'This Idempotency-Key was used for another request. Send a new one');
}

export async function storeReply(owner: WritingDb, sent: IdempotencyKey, reply: object, nowMs: number) {
  await owner.deleteFrom('idempotencyKeys').where('expiresAt', '<=', new Date(nowMs)).execute();
  await owner
    .insertInto('idempotencyKeys')
    .values({ ...sent, reply: JSON.stringify({ ...reply, ...WITHOUT_SECRETS }), expiresAt: new Date(nowMs + KEPT_MS) })
    .execute();
}
