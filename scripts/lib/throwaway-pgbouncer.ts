import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { freePort } from './free-port';
import { unprivilegedUser } from './throwaway-postgres';

/** Starts PgBouncer in transaction mode on loopback, in front of a database. Its `url` leads to that database. */
export async function startThrowawayPgBouncer(databaseUrl: string): Promise<{ url: string; remove(): Promise<void> }> {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'lotkeeper-pgbouncer-'));
  if (user) chownSync(folder, user.uid, user.gid);
  writeFileSync(path.join(folder, 'users'), `"${url.username}" "${url.password}"\n`);
  const settings = [
    ...['[databases]', `* = host=${url.hostname} port=${url.port}`, '[pgbouncer]'],
    ...['listen_addr = 127.0.0.1', `listen_port = ${port}`, 'unix_socket_dir ='],
    ...['auth_type = scram-sha-256', 'auth_file = users'],
    // Few connections, taken in turn, so that a client rarely gets the same one twice.
    ...['pool_mode = transaction', 'default_pool_size = 4', 'server_round_robin = 1'],
  ];
  writeFileSync(path.join(folder, 'settings.ini'), `${settings.join('\n')}\n`);

  // Debian keeps it off an ordinary user's PATH.
  const env = { PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };
  const child = spawn('pgbouncer', ['settings.ini'], { cwd: folder, env, ...user });
  const ended = once(child, 'exit');
  let log = '';
  await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (log += text).includes('process up') && resolve(true));
    ended.then(() => reject(new Error(`PgBouncer did not start: ${log}`)), reject);
  });

  url.port = String(port);
  return {
    url: url.href,
    async remove() {
      child.kill('SIGKILL');
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}
