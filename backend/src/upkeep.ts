import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import { backUpDaily } from './db/backup/daily';
import { answerBackupRequests } from './db/backup/on-demand';
import { maintain } from './db/engine/maintenance';
import type { Pool } from './db/engine/pool';

interface Site {
  pool: Pool;
  dataDir: string;
  clock: Clock;
  log: FastifyBaseLogger;
}

const TICK_MS = SECOND_MS;

/** Does for the embedded database what its operator and background workers do for a PostgreSQL server. */
export function startUpkeep({ pool, dataDir, clock, log }: Site): { stop(): Promise<void> } {
  const chores = [
    { name: 'A requested backup', everyMs: 0, run: () => answerBackupRequests(pool, dataDir, clock.now()) },
    { name: 'The daily backup', everyMs: MINUTE_MS, run: () => backUpDaily(pool, dataDir, clock.now()) },
    { name: 'Maintenance', everyMs: 30 * SECOND_MS, run: () => maintain(pool) },
  ].map((chore) => ({ ...chore, lastMs: -Infinity }));
  const stopping = new AbortController();

  async function loop(): Promise<void> {
    while (!stopping.signal.aborted) {
      for (const chore of chores) {
        // A clock that was set back must not put the chores off.
        if (Math.abs(clock.now() - chore.lastMs) < chore.everyMs) continue;
        chore.lastMs = clock.now();
        await chore.run().catch((error: unknown) => log.error({ err: error }, `${chore.name} failed`));
      }
      await pause(TICK_MS, undefined, { signal: stopping.signal }).catch(() => {});
    }
  }

  const ended = loop();
  return {
    stop() {
      stopping.abort();
      return ended;
    },
  };
}
