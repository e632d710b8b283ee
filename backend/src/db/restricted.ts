import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import { APP_ROLE } from './app-role';
import { WRITE_LOCK, type Database } from './database';

const TAKE_APP_ROLE = sql`set_config('role', ${APP_ROLE}, true)`;

// A literal, since statements that are sent together cannot take parameters. The id comes from the database.
const actAs = (memberId: string) => sql`set_config('lotkeeper.member', ${sql.lit(memberId)}, true), ${TAKE_APP_ROLE}`;

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

type Work<Result> = (db: Database) => Promise<Result>;

/** Kysely's own transactions would take a second round trip to enter the role. */
function transact<Result>(db: Database, opening: RawBuilder<unknown>, work: Work<Result>): Promise<Result> {
  return db.connection().execute(async (connection) => {
    try {
      await opening.execute(connection);
      const result = await work(connection);
      await connection.executeQuery(COMMIT);
      return result;
    } catch (error) {
      await connection.executeQuery(ROLLBACK);
      throw error;
    }
  });
}

/** Reads from one snapshot, under the member's policies. */
export function readAsMember<Result>(db: Database, memberId: string, work: Work<Result>): Promise<Result> {
  return transact(db, sql`begin isolation level repeatable read read only; select ${actAs(memberId)}`, work);
}

/** Writes under the member's policies. Each statement sees every write that held the lock before. */
export function writeAsMember<Result>(db: Database, memberId: string, work: Work<Result>): Promise<Result> {
  return transact(db, sql`begin isolation level read committed; select ${WRITE_LOCK}, ${actAs(memberId)}`, work);
}

/** Lifts the policies for one step of a member's write. If the step throws, the whole write is rolled back. */
export async function withOwnerRights<Result>(transaction: Database, step: () => Promise<Result>): Promise<Result> {
  await sql`select set_config('role', 'none', true)`.execute(transaction);
  const result = await step();
  await sql`select ${TAKE_APP_ROLE}`.execute(transaction);
  return result;
}
