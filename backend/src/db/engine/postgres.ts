import { MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { StartError } from '../../settings';
import { createPool, runSql, type Engine } from './pool';

const OLDEST_VERSION = 15;
const CONNECTIONS = 10;

const ABOUT_CERTIFICATES =
  ' The certificate is always verified, with sslmode=require too. For a private one add sslrootcert=/path/to/ca.pem to' +
  ' the URL, or set sslmode=no-verify to encrypt without that check.';

/** pg takes these modes for verify-full, and prints nine lines about it unless they are spelled so. */
function withPlainSslMode(url: string): string {
  return url.includes('uselibpqcompat=')
    ? url
    : url.replace(/([?&]sslmode=)(prefer|require|verify-ca)/, '$1verify-full');
}

export async function openPostgres(url: string): Promise<Engine> {
  const pool = createPool({
    connectionString: withPlainSslMode(url),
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
    const { message } = error as Error;
    const advice = /certificate/i.test(message) ? ABOUT_CERTIFICATES : '';
    throw new StartError(`Cannot use the database in DATABASE_URL: ${message}.${advice}`);
  }
  return { pool, close: () => pool.end() };
}
