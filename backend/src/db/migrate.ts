import { Migrator, type Migration, type PostgresPool } from 'kysely';
import { StartError } from '../settings';
import { ensureAppRole, grantPrivileges } from './app-role';
import { databaseOn } from './database';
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
