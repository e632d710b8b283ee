import { HOUR_MS, MINUTE_MS } from '@lotkeeper/core';
import type { WritingDb } from '../../db/database';
import { Refusal } from '../refusals';
import { digest } from '../secrets';

export interface Limit {
  keyHash: string;
  emailHash?: string;
  strikes: number;
  windowMs: number;
}

const LONGEST_WINDOW_MS = HOUR_MS;
// Servers' clocks may differ by this much. A strike from further ahead was made under a wrong clock, and does not count.
const CLOCK_SLACK_MS = MINUTE_MS;

// Hashed, since people sometimes type a password into the e-mail field.
const limit = (strikes: number, windowMs: number, ...key: string[]): Limit => ({
  keyHash: digest(JSON.stringify(key)),
  strikes,
  windowMs,
});

/** Many phones share a lot's address, so one person's mistakes count against that person alone. */
export const failedSignIns = (email: string, address: string): Limit => ({
  ...limit(10, 15 * MINUTE_MS, 'sign-in', email, address),
  emailHash: digest(email),
});
export const wrongSetupCodes = (address: string) => limit(10, 15 * MINUTE_MS, 'setup code', address);
export const resetMails = (email: string) => limit(5, LONGEST_WINDOW_MS, 'reset', email);

/** How long until the limit allows one more, or 0 if it does now. */
export async function waitMs(db: WritingDb, { keyHash, strikes, windowMs }: Limit, nowMs: number): Promise<number> {
  const blocking = await db
    .selectFrom('strikes')
    .select('expiresAt')
    .where('keyHash', '=', keyHash)
    .where('expiresAt', '>', new Date(nowMs))
    .where('expiresAt', '<=', new Date(nowMs + windowMs + CLOCK_SLACK_MS))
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

/** Returns the strike's id. */
export async function addStrike(
  db: WritingDb,
  { keyHash, emailHash, windowMs }: Limit,
  nowMs: number,
): Promise<string> {
  const latest = new Date(nowMs + LONGEST_WINDOW_MS + CLOCK_SLACK_MS);
  await db
    .deleteFrom('strikes')
    .where((is) => is('expiresAt', '<=', new Date(nowMs)).or('expiresAt', '>', latest))
    .execute();
  const strike = { keyHash, emailHash, expiresAt: new Date(nowMs + windowMs) };
  return (await db.insertInto('strikes').values(strike).returning('id').executeTakeFirstOrThrow()).id;
}

export async function takeBackStrike(db: WritingDb, id: string): Promise<void> {
  await db.deleteFrom('strikes').where('id', '=', id).execute();
}

export async function liftLockouts(db: WritingDb, email: string): Promise<void> {
  await db.deleteFrom('strikes').where('emailHash', '=', digest(email)).execute();
}
