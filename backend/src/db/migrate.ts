import { Migrator, sql, type Migration, type PostgresPool } from 'kysely';
import { StartError } from '../settings';
import { ensureAppRole, grantPrivileges } from './app-role';
import { databaseOn } from './database';
import { accountTables } from './migrations/0001-account-tables';
import { lotTables } from './migrations/0002-lot-tables';
import { triggers } from './migrations/0003-triggers';
import { policies } from './migrations/0004-policies';

/** One block is one statement, which is all that the embedded engine takes at a time. */
function script(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(`do $migration$ begin ${statements} end $migration$`).execute(db);
    },
  };
}

/** A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-account-tables': script(accountTables),
  '0002-lot-tables': script(lotTables),
  '0003-triggers': script(triggers),
  '0004-policies': script(policies),
};

/** Brings the database up to this release. Several servers may call it at once. */
export async function migrate(pool: PostgresPool): Promise<void> {
  const db = databaseOn(pool);
  const role = await ensureAppRole(pool);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableName: 'migrations',
    migrationLockTableName: 'migration_lock',
  }).migrateToLatest();

  if (error) {
    const applied = await db
      .selectFrom('migrations')
      .select('name')
      .execute()
      .catch(() => []);
    const unknown = applied.find(({ name }) => !(name in MIGRATIONS));
    if (!unknown) throw error;
    throw new StartError(`This data is from a newer release (it has ${unknown.name}). Upgrade Lotkeeper to open it.`);
  }
  await grantPrivileges(db, role);
}
