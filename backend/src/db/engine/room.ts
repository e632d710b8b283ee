import { statfs } from 'node:fs/promises';
import type { Settings } from '../../settings';
import { runSql, type Pool } from './pool';

// One segment of the database's log, which it may need at any commit.
const LEAST_FREE_BYTES = 16 * 2 ** 20;

const TRIAL_WRITE = `create temporary table room_trial on commit drop as
  select repeat('x', 1000) from generate_series(1, 100)`;

/** Rejects while the database has no room to write. Reads go on working on a full disk, so they do not show it. */
export async function requireRoom(pool: Pool, { dataDir, databaseUrl }: Settings): Promise<void> {
  const disk = databaseUrl ? undefined : await statfs(dataDir).catch(() => undefined);
  if (disk && disk.blocks > 0 && disk.bavail * disk.bsize < LEAST_FREE_BYTES) {
    throw new Error(`${dataDir}: No space left on device`);
  }
  if (!pool.ranOutOfRoom) return;
  await runSql(pool, TRIAL_WRITE);
  pool.ranOutOfRoom = false;
}
