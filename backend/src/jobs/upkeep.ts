import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { Mutex } from 'async-mutex';
import { BACKUP } from '../commands/backup';
import { answerRequests } from '../commands/errand';
import { PASSWORD_LINK } from '../commands/password-link';
import { backUpDaily } from '../db/backup/daily';
import { maintain } from '../db/engine/maintenance';
import type { Context } from '../services/context';
import { DamageError } from '../settings';
import type { Chore } from './runner';

function dailyBackup(context: Context): () => Promise<void> {
  let damageFoundMs = -Infinity;
  return async () => {
    const nowMs = context.clock.now();
    // Damage does not pass as a full disk does, and finding it again reads every table.
    if (Math.abs(nowMs - damageFoundMs) < HOUR_MS) return;
    await backUpDaily(context, nowMs).catch((error: Error) => {
      if (error.cause instanceof DamageError) damageFoundMs = nowMs;
      throw error;
    });
  };
}

/** Does for the embedded database what its operator and background workers do for a PostgreSQL server. */
export function upkeepChores(context: Context): Chore[] {
  if (context.settings.databaseUrl) return [];
  // A backup's cursors live on the one connection, so no two are written at once.
  const mutex = new Mutex();
  const inTurn = (run: () => Promise<void>) => () => mutex.runExclusive(run);
  return [
    { name: 'The daily backup', everyMs: MINUTE_MS, run: inTurn(dailyBackup(context)) },
    { name: 'A requested backup', everyMs: 0, run: inTurn(() => answerRequests(context, BACKUP)) },
    { name: 'A requested link', everyMs: 0, run: () => answerRequests(context, PASSWORD_LINK) },
    { name: 'Maintenance', everyMs: 30 * SECOND_MS, run: inTurn(() => maintain(context.pool)) },
  ];
}
