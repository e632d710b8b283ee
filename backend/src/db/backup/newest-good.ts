import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DamageError, StartError, type Settings } from '../../settings';
import { isDiskFull, type Engine } from '../engine';
import { databaseFolder, openEmbedded } from '../engine/embedded';
import { inSession } from '../session';
import { backupFolder, backupsIn } from './folder';
import { loadBackup, readBackup } from './restore';

async function openScratch(): Promise<Engine> {
  const folder = await mkdtemp(path.join(tmpdir(), 'lotkeeper-trial-'));
  const { pool, close } = await openEmbedded(folder);
  return { pool, close: () => close().finally(() => rm(folder, { recursive: true })) };
}

/** Release 0.1.0 backed up damaged data without noticing, so a backup of its own is tried in a scratch database. */
export async function newestGoodBackup(folders: string[]): Promise<string | undefined> {
  let scratch: Engine | undefined;
  try {
    for (const { file, checked } of await backupsIn(folders, Date.now())) {
      try {
        const backup = await readBackup(file);
        if (!checked)
          await inSession((scratch ??= await openScratch()).pool, (trial) => loadBackup(trial, backup), false);
        return file;
      } catch (error) {
        if (!(error instanceof StartError) || isDiskFull(error)) throw error;
      }
    }
    return undefined;
  } finally {
    await scratch?.close();
  }
}

/** Where `job` finds the site's database damaged, its one line goes on to say what to do. */
export async function namingGoodBackup<Result>(settings: Settings, job: () => Promise<Result>): Promise<Result> {
  try {
    return await job();
  } catch (error) {
    if (!(error instanceof DamageError)) throw error;
    const { dataDir, databaseUrl } = settings;
    const good = await newestGoodBackup([backupFolder(dataDir)]);
    const makeRoom = databaseUrl ? 'set DATABASE_URL to an empty database' : `move ${databaseFolder(dataDir)} away`;
    const advice = good
      ? `The newest good backup is ${good} (${makeRoom}, then run "lotkeeper restore" with that file).`
      : `There is no good backup in ${backupFolder(dataDir)}. Restore one from elsewhere, or run "lotkeeper repair" to go on with what is left.`;
    throw new StartError(`${error.message} ${advice}`, { cause: error });
  }
}
