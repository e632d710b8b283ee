import { existsSync } from 'node:fs';
import { readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@lotkeeper/core';
import { fileStamp, PRIVATE_FILE } from '../../files';
import { StartError, type Settings } from '../../settings';
import { openEngine, type Engine } from '../engine';
import { databaseFolder } from '../engine/embedded';
import { FolderHeldError } from '../engine/folder-lock';
import type { Pool } from '../engine/pool';
import { hasOrganisation } from './has-organisation';
import { backupFolder } from './daily';
import { writeBackup } from './dump';

// A running server alone may open its embedded database, so the command asks it through a file in the data folder.
// Only someone who could read the database anyway can put one there.
const REQUEST = '.requested';
const PATIENCE_MS = 5 * MINUTE_MS;
const POLL_MS = 100;

async function askServer(dataDir: string, file: string): Promise<void> {
  const request = path.join(dataDir, path.basename(file) + REQUEST);
  await writeFile(request, '', { mode: PRIVATE_FILE });
  for (let waitedMs = 0; existsSync(request) && waitedMs < PATIENCE_MS; waitedMs += POLL_MS) await pause(POLL_MS);
  await rm(request, { force: true });
  if (!existsSync(file)) throw new StartError('The running server did not write the backup. Its log says why.');
}

async function backUp(pool: Pool, file: string, nowMs: number): Promise<void> {
  // Most likely a mistyped setting. An empty backup would only give false comfort.
  if (!(await hasOrganisation(pool))) throw new StartError('This database has no organisation, so nothing to back up.');
  await writeBackup(pool, file, nowMs);
}

/** The server's side: writes each backup that was asked for. */
export async function answerBackupRequests(pool: Pool, dataDir: string, nowMs: number): Promise<void> {
  for (const name of (await readdir(dataDir)).filter((entry) => entry.endsWith(REQUEST))) {
    try {
      await backUp(pool, path.join(backupFolder(dataDir), path.basename(name, REQUEST)), nowMs);
    } finally {
      await rm(path.join(dataDir, name), { force: true });
    }
  }
}

/** The command's side. Returns the file that was written. */
export async function backUpNow(settings: Settings, nowMs: number): Promise<string> {
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl && !existsSync(databaseFolder(dataDir))) {
    throw new StartError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const file = path.join(backupFolder(dataDir), `manual-${fileStamp(nowMs)}.sql`);
  let engine: Engine | undefined;
  try {
    engine = await openEngine(settings);
    await backUp(engine.pool, file, nowMs);
  } catch (error) {
    if (!(error instanceof FolderHeldError)) throw error;
    await askServer(dataDir, file);
  } finally {
    await engine?.close();
  }
  return file;
}
