import { DAY_MS, type Backups } from '@lotkeeper/core';
import type { NotNull } from 'kysely';
import { reading, type Call } from '../context';

const FAILURES_SHOWN = 10;
const MENDED_SHOWN_MS = 7 * DAY_MS;

/** In the order of their writing, which a wrong clock does not disturb. */
export function describeBackups(call: Call): Promise<Backups> {
  return reading(call, async ({ db, settings, nowMs }) => {
    const runs = db.selectFrom('backupRuns').select(['seq', 'at', 'file', 'error']).orderBy('seq', 'desc');
    const good = await runs.where('error', 'is', null).$narrowType<{ file: NotNull }>().limit(1).executeTakeFirst();
    const failed = await runs
      .where('file', 'is', null)
      .$narrowType<{ error: NotNull }>()
      .limit(FAILURES_SHOWN)
      .execute();
    return {
      daily: !settings.databaseUrl,
      lastGood: good ? { at: good.at.toISOString(), file: good.file } : null,
      failures: failed
        .map(({ seq, at, error }) => ({ at: at.toISOString(), error, mended: !!good && seq < good.seq }))
        .filter(({ at, mended }) => !mended || Math.abs(nowMs - Date.parse(at)) < MENDED_SHOWN_MS),
    };
  });
}
