// Saves a site of this release with a row in every table, and its replies. Every later release must give the same.
import { randomUUID } from 'node:crypto';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS, type Lot } from '@lotkeeper/core';
import { backUpNow } from '../backend/src/commands/backup';
import { readBatches } from '../backend/src/db/backup/format';
import { startServer } from '../backend/src/server';
import { readSettings } from '../backend/src/settings';
import { version } from '../package.json';
import { fillDemo } from './demo/fill';
import { apiClient } from './lib/api-client';
import { inProject } from './lib/project';

// The tests open every fixture at this instant.
const MADE_AT_MS = Date.parse('2027-01-06T10:00:00Z');
const TRIES = 20;
const DEALERS_VIEWS = ['/me', '/balances', '/ledger', '/statements'];
const ADMINS_VIEWS = [
  ...DEALERS_VIEWS,
  ...['/members', '/dealers', '/lots', '/requests', '/assignments', '/vehicles', '/imports', '/reports/ageing'],
];

async function addWhatTheDemoLacks(url: string, token: string): Promise<void> {
  const admin = apiClient(url, token);
  await admin('POST', '/imports', {
    lotId: (await admin<Lot>('POST', '/lots', { name: 'Annex', rows: 1, cols: 2 })).id,
    fileName: 'stock.csv',
    content: btoa('Dealer,Arrival,Stock number\nBirch Autos,2026-12-20,B-17\n'),
    billedThrough: '2027-01-02',
    openingBalances: { 'Birch Autos': '80.00' },
  });
  await admin('POST', '/members', { email: 'invited@example.com', role: 'manager' });
  const send = (method: string, route: string, body: object, headers = {}) =>
    fetch(url + route, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  await send('PATCH', '/me', { mailOn: true }, { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() });
  await send('POST', '/auth/login', { email: 'nobody@example.com', password: 'a wrong password' });
}

async function emptyTablesIn(backup: string): Promise<string[]> {
  for await (const { table, sql } of readBatches(backup)) {
    if (table === 'public.row_counts') return sql.match(/\w+(?=,0\))/g) ?? [];
  }
  throw new Error(`${backup} has no counts of rows`);
}

let nowMs = MADE_AT_MS;
const clock = { now: () => nowMs, stopAt: (ms = MADE_AT_MS) => (nowMs = ms) };
const settings = readSettings({ PORT: '0', DATA_DIR: await mkdtemp(path.join(tmpdir(), 'lotkeeper-fixture-')) });

/** Timed jobs fill some tables, in a moment. */
async function fullBackup(triesLeft: number): Promise<string> {
  const backup = await backUpNow(settings, clock);
  const empty = await emptyTablesIn(backup);
  if (empty.length === 0) return backup;
  if (triesLeft === 0) throw new Error(`Give these tables a row: ${empty.join(', ')}`);
  await pause(SECOND_MS);
  return fullBackup(triesLeft - 1);
}

const server = await startServer(settings, { clock });
try {
  const signIns = await fillDemo(server.url, clock);
  const [tokens, replies]: [Record<string, string>, object[]] = [{}, []];
  for (const { role, email, password } of signIns.filter(({ role }) => role !== 'manager').slice(0, 2)) {
    const { token } = await apiClient(server.url)<{ token: string }>('POST', '/auth/login', { email, password });
    tokens[email] = token;
    if (role === 'admin') await addWhatTheDemoLacks(server.url, token);
    for (const view of role === 'admin' ? ADMINS_VIEWS : DEALERS_VIEWS) {
      replies.push({ as: email, path: view, reply: await apiClient(server.url, token)('GET', view) });
    }
  }
  const fixture = inProject('backend/tests/runtime/fixtures', `release-${version}`);
  await copyFile(await fullBackup(TRIES), `${fixture}.sql`);
  await writeFile(
    `${fixture}.jsonl`,
    [{ tokens }, ...replies].map((line) => `${JSON.stringify(line)}\n`),
  );
  console.log(`${fixture}.sql`);
} finally {
  await server.close();
  await rm(settings.dataDir, { recursive: true });
}
