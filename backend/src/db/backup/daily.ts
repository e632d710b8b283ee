import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '@lotkeeper/core';
import { UNFINISHED } from '../../files';
import type { Pool } from '../engine/pool';
import { hasOrganisation } from './has-organisation';
import { writeBackup } from './dump';

const KEPT = 7;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.sql$/;

export const backupFolder = (dataDir: string) => path.join(dataDir, 'backups');

/** Writes the backup of this day (UTC) unless it exists, then removes all but the newest seven. */
export async function backUpDaily(pool: Pool, dataDir: string, nowMs: number): Promise<void> {
  const folder = backupFolder(dataDir);
  const today = `daily-${toInstant(nowMs).slice(0, 10)}.sql`;
  // A server that has lost its database must not push its good backups out with empty ones.
  if (existsSync(path.join(folder, today)) || !(await hasOrganisation(pool))) return;
  await writeBackup(pool, path.join(folder, today), nowMs);

  const names = await readdir(folder);
  // Today's stays even where a wrong clock once dated others later.
  const others = names.filter((name) => DAILY_NAME.test(name) && name !== today).sort();
  const interrupted = names.filter((name) => name.endsWith(UNFINISHED));
  for (const name of [...others.slice(0, 1 - KEPT), ...interrupted]) await rm(path.join(folder, name), { force: true });
}
