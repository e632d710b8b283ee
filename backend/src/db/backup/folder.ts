import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { readHeading } from './format';

export const backupFolder = (dataDir: string) => path.join(dataDir, 'backups');

/** The backups in some folders, newest first. Nobody knows how old those dated in the future are, so they come last. */
export async function backupsIn(folders: string[], nowMs: number) {
  const backups = [];
  for (const folder of new Set(folders.filter((one) => existsSync(one)))) {
    for (const name of (await readdir(folder)).filter((entry) => entry.endsWith('.sql'))) {
      const file = path.join(folder, name);
      const heading = await readHeading(file).catch(() => undefined);
      if (heading) backups.push({ file, ...heading });
    }
  }
  return backups.sort((a, b) => Number(a.madeAtMs > nowMs) - Number(b.madeAtMs > nowMs) || b.madeAtMs - a.madeAtMs);
}
