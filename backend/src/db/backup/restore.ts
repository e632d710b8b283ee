import type { PostgresPool } from 'kysely';
import pg from 'pg';
import { DamageError, StartError } from '../../settings';
import { dropSchemaObjects, listTables, withRulesLifted } from '../catalog';
import { requireWhole } from '../integrity/damage';
import { refuseNewerRelease, runMigrations, takeOver, upgrade } from '../migrate';
import { attempt, inSession, type Run, type Session } from '../session';
import { migrationsOf, readBatches } from './format';

const MIGRATORS_OWN = ['public.migrations', 'public.migration_lock'];
const FILLED_WHILE_UNUSED = [...MIGRATORS_OWN, 'public.row_counts'];
const NO_SUCH_TABLE = /^42P01$/;
const BROKEN_RULE = '23';

/** A file that is whole, and of a release that this one can open. */
export interface Backup {
  file: string;
  lastMigration: string;
}

export async function readBackup(file: string): Promise<Backup> {
  const migrations = await migrationsOf(file);
  refuseNewerRelease(migrations);
  const lastMigration = migrations.at(-1);
  if (!lastMigration) throw new DamageError(`${file} is damaged: it does not say which tables its rows are for.`);
  return { file, lastMigration };
}

const tableNames = async (run: Run) => (await listTables(run)).map(({ name }) => name);

/** A server that was started and never used leaves its tables behind, without a row. Only those may be replaced. */
async function clearUnusedSchema(run: Run): Promise<void> {
  const tables = await tableNames(run);
  if (tables.length === 0) return;
  const inUse = new StartError(
    'This database is not empty, and a restore never overwrites one. Set DATA_DIR or DATABASE_URL to an empty one.',
  );
  if (!MIGRATORS_OWN.every((name) => tables.includes(name))) throw inUse;
  for (const name of tables.filter((table) => !FILLED_WHILE_UNUSED.includes(table))) {
    // The lock keeps a running server from adding a row between this look and the drop.
    await run(`lock table ${name} in exclusive mode`);
    if ((await run(`select from ${name} limit 1`)).length > 0) throw inUse;
  }
  await dropSchemaObjects(run);
}

async function loadRows(run: Run, file: string): Promise<string[]> {
  const ours = (await tableNames(run)).filter((name) => !MIGRATORS_OWN.includes(name));
  const foreign = new Set<string>();
  // The backup has its own copy of any row that a migration wrote.
  await run(`truncate ${ours.join()}`);
  for await (const { table, sql } of readBatches(file)) {
    if (!table)
      for (const position of sql.match(/^SELECT setval\(.*/gm) ?? []) await attempt(run, position, NO_SUCH_TABLE);
    else if (ours.includes(table)) await run(sql);
    else if (!MIGRATORS_OWN.includes(table)) foreign.add(table);
  }
  await run(`analyze ${ours.join()}`);
  return [...foreign];
}

/** Makes the tables that the backup's release had, fills and checks them. Gives the tables that no migration makes. */
export async function loadBackup(session: Session, { file, lastMigration }: Backup): Promise<string[]> {
  const { run } = session;
  await runMigrations(session, lastMigration);
  const foreign = await withRulesLifted(run, () => loadRows(run, file)).catch((error: unknown) => {
    if (!(error instanceof pg.DatabaseError && error.code?.startsWith(BROKEN_RULE))) throw error;
    throw new DamageError(`${file} is damaged: rows that ${error.table} depends on are missing or wrong.`);
  });
  await requireWhole(run, file);
  return foreign;
}

/** Loads a backup into an empty database and brings it up to this release, in one transaction. */
export function restoreInto(pool: PostgresPool, backup: Backup): Promise<string[]> {
  return inSession(pool, async (session) => {
    await takeOver(session);
    await clearUnusedSchema(session.run);
    const foreign = await loadBackup(session, backup);
    await upgrade(session);
    return foreign;
  });
}
