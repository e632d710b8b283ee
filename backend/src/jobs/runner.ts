import { setTimeout as pause } from 'node:timers/promises';
import { SECOND_MS } from '@lotkeeper/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../clock';

export interface Chore {
  /** Begins a sentence in the log: "The daily backup failed". */
  name: string;
  /** Infinity for one that runs only at the start. */
  everyMs: number;
  /** A long run should end early once `stopping` is aborted. */
  run(stopping: AbortSignal): Promise<unknown>;
}

interface Surroundings {
  clock: Clock;
  log: Pick<FastifyBaseLogger, 'error'>;
}

const TICK_MS = SECOND_MS;

async function repeat(chore: Chore, { clock, log }: Surroundings, stopping: AbortSignal): Promise<void> {
  let lastMs = -Infinity;
  let lastFailure: string | undefined;
  while (!stopping.aborted) {
    // A clock that was set back must not put the chore off.
    if (Math.abs(clock.now() - lastMs) >= chore.everyMs) {
      lastMs = clock.now();
      try {
        await chore.run(stopping);
        lastFailure = undefined;
      } catch (error) {
        // A database that is down for an hour is one line, not one a second.
        if (String(error) !== lastFailure) log.error({ err: error }, `${chore.name} failed`);
        lastFailure = String(error);
      }
    }
    await pause(TICK_MS, undefined, { signal: stopping }).catch(() => {});
  }
}

/** Runs each chore now, and then at its own pace. A slow or failing one holds up no other, and never overlaps itself. */
export function startJobs(chores: Chore[], surroundings: Surroundings): { stop(): Promise<void> } {
  const stopping = new AbortController();
  const running = chores.map((chore) => repeat(chore, surroundings, stopping.signal));
  return {
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
