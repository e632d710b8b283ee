import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, inject, vi } from 'vitest';
import { apiClient } from '../../../scripts/lib/api-client';
import { openEngine } from '../../src/db/engine';
import { runSql } from '../../src/db/engine/pool';
import { startServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { atEnd } from '../support/clean-up';
import { clientOf } from '../support/client';
import { onPostgres, runOnCluster } from '../support/database';

export { atEnd };

const madeOnce = (name) => path.join(inject('madeOnce'), name);

export const eventually = (check) => vi.waitFor(check, { timeout: 90_000, interval: 25 });

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'lotkeeper-test-'));
  atEnd(() => rmSync(folder, { recursive: true, force: true, maxRetries: 10 }));
  return folder;
}

/** Starts the server in this process, on a free port. */
export async function serve(env, options = {}) {
  const settings = readSettings({ PORT: '0', LOG_LEVEL: 'silent', ...env, DATA_DIR: env.DATA_DIR ?? scratchFolder() });
  const server = await startServer(settings, options);
  atEnd(() => server.close());
  return { ...server, settings };
}

/** Runs the `lotkeeper` command in a process of its own, with no settings but those given. */
export function lotkeeper(env, ...words: string[]) {
  // Optimising the database's WebAssembly would double the cost of so short a run.
  const child = spawn(process.execPath, ['--liftoff-only', madeOnce('cli.js'), ...words], {
    env: { PORT: '0', LOG_LEVEL: 'error', ...env, DATA_DIR: env.DATA_DIR ?? scratchFolder() },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));

  function stop(signal) {
    child.kill(signal);
    return ended;
  }
  atEnd(() => stop('SIGKILL'));

  /** Resolves once it serves, and rejects if it ends before that. */
  async function serving() {
    const printed = new Promise((resolve) => {
      const look = () => /running at (\S+)\/app\/\n/.test(output.stdout) && resolve(true);
      child.stdout.on('data', look);
      look();
    });
    if ((await Promise.race([printed, ended])) !== true) throw new Error(`It did not start: ${output.stderr}`);
    return /running at (\S+)\/app\//.exec(output.stdout)[1];
  }

  return { pid: child.pid, output, ended, stop, serving };
}

/** The one line with which a command gives up. */
export async function lastLineOf(run) {
  expect(await run.ended).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(/^[^\n]+\n$/) });
  return run.output.stderr;
}

export const clientAt = (url, token?) => clientOf(Number(new URL(url).port), token);

export async function signIn(url, { email, password }) {
  return (await apiClient(url)('POST', '/auth/login', { email, password })).token;
}

export function fixedClock(instant) {
  const clock = { nowMs: Date.parse(instant), now: () => clock.nowMs };
  return clock;
}

/** A new database on the test cluster, or else a new data folder, as the settings that lead to it. */
export async function emptyDatabase(kind = onPostgres ? 'PostgreSQL' : 'embedded') {
  const DATA_DIR = scratchFolder();
  if (kind === 'embedded') {
    cpSync(madeOnce('database'), path.join(DATA_DIR, 'database'), { recursive: true });
    return { DATA_DIR };
  }
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runOnCluster(`create database ${name}`);
  atEnd(() => runOnCluster(`drop database ${name}`));
  return { DATA_DIR, DATABASE_URL: Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href };
}

/** Lends the database behind the settings. An embedded one must not be in use. */
export async function withDatabase(env, work) {
  const { pool, close } = await openEngine(readSettings(env));
  try {
    return await work((text, parameters?) => runSql(pool, text, parameters), pool);
  } finally {
    await close();
  }
}
