import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@lotkeeper/core';
import type { Clock } from '../clock';
import { namingGoodBackup } from '../db/backup/newest-good';
import { databaseOn } from '../db/database';
import { reasonOf, withEngine } from '../db/engine';
import { databaseFolder } from '../db/engine/embedded';
import { FolderHeldError, isFolderHeld } from '../db/engine/folder-lock';
import { writeWholeFile } from '../files';
import type { Context } from '../services/context';
import { StartError, type Settings } from '../settings';

export type Site = Pick<Context, 'pool' | 'db' | 'settings' | 'clock'>;

/** A command that also works while the server runs. It gives the line to print. */
export interface Errand {
  name: string;
  run(site: Site, argument: string): Promise<string>;
}

// A running server alone may open its embedded database, so the command asks it through a file in the data folder.
// Only someone who could read the database anyway can put one there.
const REQUEST = '.requested';
const ANSWER = '.answered';
const PATIENCE_MS = 5 * MINUTE_MS;
const POLL_MS = 100;

type Answer = { line: string; failed: boolean };

async function askServer(dataDir: string, { name }: Errand, argument: string): Promise<string> {
  const stem = path.join(dataDir, `${name}.${randomUUID()}`);
  await writeWholeFile(stem + REQUEST, argument);
  const isWaiting = () => existsSync(stem + REQUEST) && isFolderHeld(dataDir);
  for (let waitedMs = 0; isWaiting() && waitedMs < PATIENCE_MS; waitedMs += POLL_MS) await pause(POLL_MS);
  await rm(stem + REQUEST, { force: true });
  if (!existsSync(stem + ANSWER)) throw new StartError('The running server did not answer. Its log says why.');

  const { line, failed } = JSON.parse(await readFile(stem + ANSWER, 'utf8')) as Answer;
  await rm(stem + ANSWER);
  if (failed) throw new StartError(line);
  return line;
}

/** The server's side: runs each errand that was asked for. */
export async function answerRequests(context: Context, errand: Errand): Promise<void> {
  const { dataDir } = context.settings;
  const names = await readdir(dataDir);
  for (const name of names.filter((entry) => entry.startsWith(`${errand.name}.`) && entry.endsWith(REQUEST))) {
    const stem = path.join(dataDir, path.basename(name, REQUEST));
    try {
      const answer: Answer = await errand.run(context, await readFile(stem + REQUEST, 'utf8')).then(
        (line) => ({ line, failed: false }),
        (error: unknown) => {
          context.log.error({ err: error }, `lotkeeper ${errand.name} failed`);
          return { line: reasonOf(error), failed: true };
        },
      );
      await writeWholeFile(stem + ANSWER, JSON.stringify(answer));
    } finally {
      await rm(stem + REQUEST, { force: true });
    }
  }
}

/** Opening a data folder would make a database in it, which hides a mistyped setting. */
export function requireDatabase({ dataDir, databaseUrl }: Settings): void {
  if (databaseUrl || existsSync(databaseFolder(dataDir))) return;
  throw new StartError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
}

/** The command's side. */
export async function runErrand(errand: Errand, settings: Settings, clock: Clock, argument = ''): Promise<string> {
  requireDatabase(settings);
  try {
    return await namingGoodBackup(settings, () =>
      withEngine(settings, (pool) => errand.run({ pool, db: databaseOn(pool), settings, clock }, argument)),
    );
  } catch (error) {
    if (!(error instanceof FolderHeldError)) throw error;
    return askServer(settings.dataDir, errand, argument);
  }
}
