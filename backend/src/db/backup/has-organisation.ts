import type { PostgresPool } from 'kysely';
import { runSql } from '../engine/pool';

/** False too for a database that was never migrated. */
export async function hasOrganisation(pool: PostgresPool): Promise<boolean> {
  const finds = async (query: string) => (await runSql(pool, query)).length > 0;
  return (
    (await finds("select where to_regclass('organisations') is not null")) && finds('select from organisations limit 1')
  );
}
