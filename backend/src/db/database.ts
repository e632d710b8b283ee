import { Kysely, sql, type PostgresPool } from 'kysely';
import { camelCaseRows, SnakeCaseDialect } from './camel-case';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** The pool stays its owner's to close. */
export function databaseOn(pool: PostgresPool): Database {
  return new Kysely<Tables>({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCaseRows] });
}

/**
 * Every write takes this first and holds it until it commits, so writes run one after another across all servers and
 * cannot deadlock. It is advisory because FOR UPDATE obeys policies, and can silently lock nothing.
 */
export const WRITE_LOCK = sql`pg_advisory_xact_lock(76683377)`;

/** A write with the owner's rights, for what happens before there is a member to act as. */
export function writeAsOwner<Result>(db: Database, work: (db: Database) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await sql`select ${WRITE_LOCK}`.execute(transaction);
    return work(transaction);
  });
}
