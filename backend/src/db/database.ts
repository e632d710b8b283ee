import { Kysely, type PostgresPool } from 'kysely';
import { camelCaseRows, SnakeCaseDialect } from './camel-case';
import type { Tables } from './tables';

/** The pool, with the owner's rights. Only this can open a transaction. */
export type Database = Kysely<Tables>;

export type ReadingDb = Pick<Database, 'selectFrom' | 'selectNoFrom' | 'with' | 'fn' | 'executeQuery' | 'getExecutor'>;

/** The inside of a write. */
export type WritingDb = ReadingDb & Pick<Database, 'insertInto' | 'updateTable' | 'deleteFrom'>;

/** The pool stays its owner's to close. */
export function databaseOn(pool: PostgresPool): Database {
  return new Kysely<Tables>({ dialect: new SnakeCaseDialect({ pool }), plugins: [camelCaseRows] });
}
