import { sql } from 'kysely';
import { APP_ROLE } from './app-role';
import type { Database, ReadingDb, WritingDb } from './database';
import { transact, writeLocked } from './transactions';

const TAKE_APP_ROLE = sql`set_config('role', ${APP_ROLE}, true)`;

// With policies, a query over a few thousand rows looks costly enough to compile, which takes longer than running it.
const NO_COMPILING = sql`set_config('jit', 'off', true)`;

// A literal, since statements that are sent together cannot take parameters. The id comes from the database.
const actAs = (memberId: string) =>
  sql`set_config('lotkeeper.member', ${sql.lit(memberId)}, true), ${TAKE_APP_ROLE}, ${NO_COMPILING}`;

/** Reads from one snapshot, under the member's policies. */
export function readAsMember<Result>(db: Database, memberId: string, job: (db: ReadingDb) => Promise<Result>) {
  return transact(db, sql`begin isolation level repeatable read read only; select ${actAs(memberId)}`, job);
}

/** Writes under the member's policies. Unless `keep`, it is rolled back. */
export function writeAsMember<Result>(
  db: Database,
  memberId: string,
  keep: boolean,
  job: (db: WritingDb) => Promise<Result>,
) {
  return writeLocked(db, job, { first: actAs(memberId), keep });
}

const lifted = new WeakSet<WritingDb>();

/** Lifts the policies for one step of a member's write. They are back when the outermost step ends, however it ends. */
export async function withOwnerRights<Result>(db: WritingDb, step: () => Promise<Result>): Promise<Result> {
  if (lifted.has(db)) return step();
  await sql`select set_config('role', 'none', true)`.execute(db);
  lifted.add(db);
  let failed = true;
  try {
    const result = await step();
    failed = false;
    return result;
  } finally {
    lifted.delete(db);
    const restored = sql`select ${TAKE_APP_ROLE}`.execute(db);
    // After a failed statement the database refuses every other, this one too.
    await (failed ? restored.catch(() => {}) : restored);
  }
}
