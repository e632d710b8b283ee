import { MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { StartError } from '../../settings';
import { createPool, runSql, type Engine } from './pool';

const OLDEST_VERSION = 15;
const CONNECTIONS = 10;

export async function openPostgres(url: string): Promise<Engine> {
  const pool = createPool({
    connectionString: url,
    application_name: 'lotkeeper',
    max: CONNECTIONS,
    // A connection keeps its prepared statements, so it is worth holding through a quiet spell.
    idleTimeoutMillis: 10 * MINUTE_MS,
    connectionTimeoutMillis: 10 * SECOND_MS,
    keepAlive: true,
  });
  try {
    const [server] = await runSql<{ version: number }>(
      pool,
      "select current_setting('server_version_num')::int / 10000 as version",
    );
    if (!server || server.version < OLDEST_VERSION) throw new Error(`it needs PostgreSQL ${OLDEST_VERSION} or later`);
  } catch (error) {
    await pool.end();
    throw new StartError(`Cannot use the database in DATABASE_URL: ${(error as Error).message}.`);
  }
  return { pool, close: () => pool.end() };
}
