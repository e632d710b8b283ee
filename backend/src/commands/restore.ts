import { existsSync } from 'node:fs';
import path from 'node:path';
import { backupFolder } from '../db/backup/folder';
import { newestGoodBackup } from '../db/backup/newest-good';
import { readBackup, restoreInto } from '../db/backup/restore';
import { withEngine } from '../db/engine';
import { databaseFolder } from '../db/engine/embedded';
import { isFolderHeld } from '../db/engine/folder-lock';
import { markAsMoved } from '../db/engine/moved';
import { DamageError, StartError, type Settings } from '../settings';

async function restore(settings: Settings, file: string): Promise<string[]> {
  try {
    // No line of the file is run before all of it is known to be whole.
    const backup = await readBackup(file);
    return await withEngine(settings, (pool) => restoreInto(pool, backup));
  } catch (error) {
    if (!(error instanceof DamageError)) throw error;
    const good = await newestGoodBackup([path.resolve(file, '..'), backupFolder(settings.dataDir)]);
    const advice = good ? `The newest good backup is ${good}` : 'There is no good backup beside it.';
    throw new StartError(`${error.message} Nothing was restored. ${advice}`);
  }
}

/** Gives what to print. */
export async function restoreBackup(settings: Settings, file: string): Promise<string> {
  const foreign = await restore(settings, file);
  const lines = [`Restored ${file}.`];
  if (foreign.length > 0) lines.push(`Left out, since they are not Lotkeeper's tables: ${foreign.join(', ')}.`);

  const { dataDir, databaseUrl } = settings;
  const folder = databaseFolder(dataDir);
  // While the embedded server still runs, this is a rehearsal and not a move.
  if (databaseUrl && existsSync(folder) && !isFolderHeld(dataDir)) {
    await markAsMoved(folder, databaseUrl);
    lines.push(`From now on start it with DATABASE_URL: the data in ${folder} counts as old.`);
  }
  return lines.join('\n');
}
