// A statement takes a limited number of parameters, so these send thousands of values as one.
import { sql, type Insertable } from 'kysely';
import type { WritingDb } from './database';
import type { Tables } from './tables';

export const isAnyOf = (column: string, ids: readonly string[]) =>
  sql<boolean>`${sql.ref(column)} = any (${ids}::uuid[])`;

/** Inserts rows in their order, in one statement. Each has the columns of the first. */
export async function insertRows<Table extends keyof Tables>(
  db: WritingDb,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]).map((key) => ({ key, column: key.replace(/[A-Z]/g, '_$&').toLowerCase() }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(names.map(({ key, column }) => [column, row[key]])),
  );
  const columns = sql.join(names.map(({ column }) => sql.id(column)));
  await sql`insert into ${sql.table(table)} (${columns}) select ${columns}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`.execute(db);
}
