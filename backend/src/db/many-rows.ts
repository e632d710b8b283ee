// A statement takes a limited number of parameters, so these send thousands of values as one.
import { sql, type Insertable } from 'kysely';
import type { WritingDb } from './database';
import type { Tables } from './tables';

/** One id is sent bare: the database keeps the plan for that, but plans anew for every list. */
export const isAnyOf = (column: string, ids: readonly string[]) =>
  ids.length === 1
    ? sql<boolean>`${sql.ref(column)} = ${ids[0]}::uuid`
    : sql<boolean>`${sql.ref(column)} = any (${ids}::uuid[])`;

/** Rows as something to select from, typed as the table is. Each has the columns of the first. */
export function recordsOf(table: keyof Tables, rows: readonly object[]) {
  const names = Object.keys(rows[0] ?? {}).map((key) => ({ key, column: key.replace(/[A-Z]/g, '_$&').toLowerCase() }));
  const records = rows.map((row) =>
    Object.fromEntries(names.map(({ key, column }) => [column, Reflect.get(row, key)])),
  );
  return {
    columns: sql.join(names.map(({ column }) => sql.id(column))),
    source: sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`,
  };
}

/** Inserts rows in their order, in one statement. */
export async function insertRows<Table extends keyof Tables>(
  db: WritingDb,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, source } = recordsOf(table, rows);
  await sql`insert into ${sql.table(table)} (${columns}) select ${columns} from ${source}`.execute(db);
}
