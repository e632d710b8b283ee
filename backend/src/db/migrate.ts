import { Migrator, sql, type Migration, type PostgresPool } from 'kysely';
import { StartError } from '../settings';
import { ensureAppRole, grantPrivileges } from './app-role';
import { hasTable } from './catalog';
import { databaseOn } from './database';
import { requireWhole } from './integrity/damage';
import { accountTables } from './migrations/0001-account-tables';
import { lotTables } from './migrations/0002-lot-tables';
import { triggers } from './migrations/0003-triggers';
import { policies } from './migrations/0004-policies';
import { keysAndZone } from './migrations/0005-keys-and-zone';
import { dealers } from './migrations/0006-dealers';
import { corrections } from './migrations/0007-corrections';
import { ledger } from './migrations/0008-ledger';
import { search } from './migrations/0009-search';
import { imports } from './migrations/0010-imports';
import { statements } from './migrations/0011-statements';
import { mail } from './migrations/0012-mail';
import { integrity } from './migrations/0013-integrity';
import { script } from './migrations/script';
import { inSession, type Run, type Session } from './session';
import { WRITE_LOCK } from './transactions';

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-account-tables': script(accountTables),
  '0002-lot-tables': script(lotTables),
  '0003-triggers': script(triggers),
  '0004-policies': script(policies),
  '0005-keys-and-zone': keysAndZone,
  '0006-dealers': dealers,
  '0007-corrections': corrections,
  '0008-ledger': ledger,
  '0009-search': search,
  '0010-imports': imports,
  '0011-statements': statements,
  '0012-mail': mail,
  '0013-integrity': integrity,
};

export function refuseNewerRelease(applied: string[]): void {
  const unknown = applied.find((name) => !(name in MIGRATIONS));
  if (!unknown) return;
  throw new StartError(`This data is from a newer release (it has ${unknown}). Upgrade Lotkeeper to open it.`);
}

/** Waits for every other write, and refuses tables that this release does not know. */
export async function takeOver({ run, pool }: Session): Promise<void> {
  await sql`select ${WRITE_LOCK}`.execute(databaseOn(pool));
  if (!(await hasTable(run, 'migrations'))) return;
  refuseNewerRelease((await run<{ name: string }>('select name from migrations')).map(({ name }) => name));
}

/** Runs the migrations that are still to run, up to the one named or else all. */
export async function runMigrations({ pool }: Session, last?: string): Promise<void> {
  const migrator = new Migrator({
    db: databaseOn(pool),
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableName: 'migrations',
    migrationLockTableName: 'migration_lock',
  });
  const { error, results } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  const failed = results?.find(({ status }) => status === 'Error')?.migrationName;
  if (failed) {
    const message = `The upgrade stopped at ${failed}: ${(error as Error).message}. The data is as it was.`;
    throw new StartError(message, { cause: error });
  }
  if (error) throw error;
}

/** For a database that has lost its list of migrations. */
export async function markAsRun(run: Run, last: string): Promise<void> {
  const names = Object.keys(MIGRATIONS).filter((name) => name <= last);
  await run('insert into migrations select unnest($1::text[]), $2 on conflict do nothing', [
    names,
    new Date().toISOString(),
  ]);
}

export async function upgrade(session: Session): Promise<void> {
  const role = await ensureAppRole(session.pool);
  await runMigrations(session);
  await grantPrivileges(databaseOn(session.pool), role);
}

/**
 * Brings a whole database up to this release, completely or not at all. Several servers may call it at once. Damage is
 * looked for first, since a migration would take what is left for all that there was.
 */
export function migrate(pool: PostgresPool): Promise<void> {
  return inSession(pool, async (session) => {
    await takeOver(session);
    await requireWhole(session.run, 'The database');
    await upgrade(session);
  });
}
