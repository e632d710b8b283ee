import { HOUR_MS, MINUTE_MS } from '@lotkeeper/core';
import type { WritingDb } from '../../db/database';
import { Refusal } from '../refusals';
import { digest } from '../secrets';

export interface Limit {
  keyHash: string;
  strikes: number;
  windowMs: number;
}

// Hashed, since people sometimes type a password into the e-mail field.
const limit = (strikes: number, windowMs: number, ...key: string[]): Limit => ({
  keyHash: digest(JSON.stringify(key)),
  strikes,
  windowMs,
});

/** Many phones share a lot's address, so one person's mistakes count against that person alone. */
export const failedSignIns = (email: string, address: string) => limit(10, 15 * MINUTE_MS, 'sign-in', email, address);
export const wrongSetupCodes = (address: string) => limit(10, 15 * MINUTE_MS, 'setup code', address);
export const resetMails = (email: string) => limit(5, HOUR_MS, 'reset', email);

/** How long until the limit allows one more, or 0 if it does now. */
export async function waitMs(db: WritingDb, { keyHash, strikes }: Limit, nowMs: number): Promise<number> {
  const blocking = await db
    .selectFrom('strikes')
    .select('expiresAt')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', new Date(nowMs))
    .orderBy('expiresAt', 'desc')
    .offset(strikes - 1)
    .executeTakeFirst();
  return blocking ? blocking.expiresAt.getTime() - nowMs : 0;
}

export async function requireUnder(db: WritingDb, limit: Limit, nowMs: number): Promise<void> {
  const wait = await waitMs(db, limit, nowMs);
  if (wait === 0) return;
  const message = `Too many attempts. Try again in ${Math.ceil(wait / MINUTE_MS)} min`;
  throw new Refusal(429, { code: 'too_many_attempts', message }, wait);
}

export async function addStrike(db: WritingDb, { keyHash, windowMs }: Limit, nowMs: number): Promise<void> {
  await db.deleteFrom('strikes').where('expiresAt', '<=', new Date(nowMs)).execute();
  await db
    .insertInto('strikes')
    .values({ keyHash, expiresAt: new Date(nowMs + windowMs) })
    .execute();
}
