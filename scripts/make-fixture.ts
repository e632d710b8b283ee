// Saves the demo's data as a backup of this release, which every later release must still open. Run it when releasing.
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { backUpNow } from '../backend/src/commands/backup';
import { startServer } from '../backend/src/server';
import { readSettings } from '../backend/src/settings';
import { version } from '../package.json';
import { fillDemo } from './demo/fill';
import { inProject } from './lib/project';

// The tests open every fixture at this instant.
const MADE_AT_MS = Date.parse('2027-01-06T10:00:00Z');

const settings = readSettings({ PORT: '0', DATA_DIR: await mkdtemp(path.join(tmpdir(), 'lotkeeper-fixture-')) });
const server = await startServer(settings, { clock: { now: () => MADE_AT_MS } });
try {
  await fillDemo(server.url);
  const fixture = inProject('backend/tests/runtime/fixtures', `release-${version}.sql`);
  await copyFile(await backUpNow(settings, { now: () => MADE_AT_MS }), fixture);
  console.log(fixture);
} finally {
  await server.close();
  await rm(settings.dataDir, { recursive: true });
}
