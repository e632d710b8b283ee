import { basename } from 'node:path';
import { DAY_MS } from '@lotkeeper/core';
import type { Settings } from '../../settings';
import type { Database } from '../database';
import { lineAbout } from '../engine';
import type { Pool } from '../engine/pool';
import type { SiteTables } from '../tables/site';
import { writeAsOwner } from '../transactions';
import { writeBackup } from './dump';
import { namingGoodBackup } from './newest-good';

export interface Site {
  pool: Pool;
  db: Database;
  settings: Settings;
}

type BackupRun = Omit<SiteTables['backupRuns'], 'seq' | 'orgId'>;

// What stops a backup, such as a full disk, may stop its record too. That then waits for the next one.
const unrecorded = new WeakMap<Database, BackupRun[]>();

/** A daily backup that fails is tried again and again, and counts as one failure a day. */
const repeats = (run: BackupRun, last: BackupRun | undefined) =>
  run.kind === 'daily' && !!run.error && run.error === last?.error && Math.abs(+run.at - +last.at) < DAY_MS;

export async function recordRun(db: Database, run: BackupRun): Promise<void> {
  const waiting = unrecorded.get(db) ?? [];
  const runs = repeats(run, waiting.at(-1)) ? waiting : [...waiting, run];
  unrecorded.delete(db);
  await writeAsOwner(db, async (owner) => {
    const { id: orgId } = await owner.selectFrom('organisations').select('id').executeTakeFirstOrThrow();
    for (const one of runs) {
      const last = await owner.selectFrom('backupRuns').selectAll().orderBy('seq', 'desc').limit(1).executeTakeFirst();
      if (!repeats(one, last))
        await owner
          .insertInto('backupRuns')
          .values({ ...one, orgId })
          .execute();
    }
  }).catch(() => unrecorded.set(db, runs));
}

/** Writes a backup, and records how that went. */
export async function runBackup({ pool, db, settings }: Site, kind: BackupRun['kind'], file: string, nowMs: number) {
  const at = new Date(nowMs);
  try {
    await namingGoodBackup(settings, () => writeBackup(pool, file, nowMs));
  } catch (error) {
    await recordRun(db, { kind, at, file: null, error: lineAbout(error) });
    throw error;
  }
  await recordRun(db, { kind, at, file: basename(file), error: null });
}
