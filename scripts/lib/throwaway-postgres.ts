import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

export interface ThrowawayPostgres {
  /** An empty database, as an owner that may create databases and roles but is no superuser. */
  url: string;
  dataFolder: string;
  start(): Promise<void>;
  /** Stops the server and keeps its data. `immediate` is a crash. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  /** Stops the server and deletes its data. */
  remove(): Promise<void>;
}

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms(): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(path.delimiter),
    ...versions.sort((a, b) => Number(b) - Number(a)).map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const found = folders.find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(path.join(folder, name))));
  if (!found) throw new Error('PostgreSQL is not installed. Install version 15 or later, with initdb on the PATH.');
  return found;
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a PostgreSQL server of its own on loopback, with the given settings, such as `fsync=off`. */
export async function startThrowawayPostgres(settings: string[] = []): Promise<ThrowawayPostgres> {
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = mkdtempSync(path.join(tmpdir(), 'lotkeeper-postgres-'));
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...options: string[]) =>
    promisify(execFile)(path.join(programs, program), ['--pgdata=data', ...options], { cwd: folder, ...user });

  const password = randomBytes(16).toString('hex');
  writeFileSync(path.join(folder, 'password'), password);
  const login = ['--username=postgres', '--auth=scram-sha-256', '--pwfile=password'];
  await run('initdb', ...login, '--encoding=UTF8', '--locale=C', '--no-sync');

  const port = await freePort();
  const network = [`port=${port}`, "listen_addresses='127.0.0.1'", "unix_socket_directories=''", 'max_connections=300'];
  writeFileSync(path.join(folder, 'data', 'postgresql.auto.conf'), [...network, ...settings, ''].join('\n'));

  const start = async () => void (await run('pg_ctl', '--log=log', '--wait', 'start'));
  const stop: ThrowawayPostgres['stop'] = async (mode) => void (await run('pg_ctl', `--mode=${mode}`, 'stop'));
  await start();

  const urlOf = (name: string) => `postgres://${name}:${password}@127.0.0.1:${port}/${name}`;
  const superuser = new pg.Client(urlOf('postgres'));
  await superuser.connect();
  await superuser.query(`create role keeper login createdb createrole password '${password}'`);
  await superuser.query('create database keeper owner keeper');
  await superuser.end();

  return {
    url: urlOf('keeper'),
    dataFolder: path.join(folder, 'data'),
    start,
    stop,
    async remove() {
      if (existsSync(path.join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
