import { sql } from 'kysely';
import { APP_ROLE } from './app-role';
import { WRITE_LOCK, type Database } from './database';

const TAKE_APP_ROLE = sql`set_config('role', ${APP_ROLE}, true)`;

const actAs = (memberId: string) => sql`set_config('lotkeeper.member', ${memberId}, true), ${TAKE_APP_ROLE}`;

type Work<Result> = (db: Database) => Promise<Result>;

/** Reads from one snapshot, under the member's policies. */
export function readAsMember<Result>(db: Database, memberId: string, work: Work<Result>): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => {
      await sql`select ${actAs(memberId)}`.execute(transaction);
      return work(transaction);
    });
}

/** Writes under the member's policies. Each statement sees every write that held the lock before. */
export function writeAsMember<Result>(db: Database, memberId: string, work: Work<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`select ${WRITE_LOCK}, ${actAs(memberId)}`.execute(transaction);
    return work(transaction);
  });
}

/** Lifts the policies for one step of a member's write. If the step throws, the whole write is rolled back. */
export async function withOwnerRights<Result>(transaction: Database, step: () => Promise<Result>): Promise<Result> {
  await sql`select set_config('role', 'none', true)`.execute(transaction);
  const result = await step();
  await sql`select ${TAKE_APP_ROLE}`.execute(transaction);
  return result;
}
