import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '@lotkeeper/core';
import { UNFINISHED } from '../../files';
import { backupFolder } from './folder';
import { readHeading } from './format';
import { hasOrganisation } from './has-organisation';
import { readBackup } from './restore';
import { recordRun, runBackup, type Site } from './runs';

const KEPT = 7;
const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.sql$/;

/** Those dated after today neither count nor go: one of two clocks was wrong, and it may be today's. */
async function removeOld(folder: string, today: string): Promise<void> {
  const names = await readdir(folder);
  const past = names.filter((name) => DAILY_NAME.test(name) && name <= today).sort();
  const interrupted = names.filter((name) => name.endsWith(UNFINISHED));
  for (const name of [...past.slice(0, -KEPT), ...interrupted]) await rm(path.join(folder, name), { force: true });
}

async function isDone({ db }: Site, file: string): Promise<boolean> {
  const name = path.basename(file);
  const heading = await readHeading(file).catch(() => undefined);
  if (!heading) return false;

  const written = db.selectFrom('backupRuns').select('file').where('kind', '=', 'daily').where('file', 'is not', null);
  if ((await written.orderBy('seq', 'desc').limit(1).executeTakeFirst())?.file === name) return true;
  // Others were written since, so it has today's name only because a clock once ran ahead.
  if (await written.where('file', '=', name).executeTakeFirst()) return false;

  // It is from before today's upgrade or restore, and may be the only way back.
  if (!(await readBackup(file).catch(() => false))) return false;
  await recordRun(db, { kind: 'daily', at: new Date(heading.madeAtMs), file: name, error: null });
  return true;
}

/** Writes the backup of this day (UTC) unless it exists. Only a good one makes way, by removing all but seven. */
export async function backUpDaily(site: Site, nowMs: number): Promise<void> {
  const folder = backupFolder(site.settings.dataDir);
  const today = `daily-${toInstant(nowMs).slice(0, 10)}.sql`;
  const file = path.join(folder, today);
  // A server that has lost its database must not push its good backups out with empty ones.
  if (!(await hasOrganisation(site.pool)) || (await isDone(site, file))) return;
  await runBackup(site, 'daily', file, nowMs);
  await removeOld(folder, today);
}
