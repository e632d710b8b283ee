import { sql, type Kysely, type Migration } from 'kysely';

/** One block is one statement, which is all that the embedded engine takes at a time. */
export async function runScript(db: Kysely<unknown>, statements: string): Promise<void> {
  await sql.raw(`do $migration$ begin ${statements} end $migration$`).execute(db);
}

export const script = (statements: string): Migration => ({ up: (db) => runScript(db, statements) });
