import { SECOND_MS } from '@lotkeeper/core';
import { Semaphore, withTimeout, type SemaphoreInterface } from 'async-mutex';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { Database, WritingDb } from './database';

/**
 * Every write takes this first and holds it until it commits, so writes run one after another across all servers and
 * cannot deadlock. It is advisory because FOR UPDATE obeys policies, and can silently lock nothing.
 */
export const WRITE_LOCK = sql`pg_advisory_xact_lock(76683377)`;

const LONGEST_WAIT_MS = 10 * SECOND_MS;
// One holds the lock and one stands ready. The rest wait without a connection, which leaves those to the reads.
const CONNECTIONS_FOR_WRITES = 2;
const LOCK_NOT_AVAILABLE = '55P03';

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/** Another write held the lock for too long. Nothing was written. */
export class WriteLockBusyError extends Error {}

type Job<Result> = (db: WritingDb) => Promise<Result>;

/** Kysely's own transactions would take a second round trip for the lock and the role. */
export function transact<Result>(db: Database, opening: RawBuilder<unknown>, job: Job<Result>, keep = true) {
  return db.connection().execute(async (connection) => {
    try {
      await opening.execute(connection);
      const result = await job(connection);
      await connection.executeQuery(keep ? COMMIT : ROLLBACK);
      return result;
    } catch (error) {
      // On a broken connection this fails too, and the first error is the one that says why.
      await connection.executeQuery(ROLLBACK).catch(() => {});
      throw error;
    }
  });
}

const queues = new WeakMap<Database, SemaphoreInterface>();

function queueOf(db: Database): SemaphoreInterface {
  const queue =
    queues.get(db) ?? withTimeout(new Semaphore(CONNECTIONS_FOR_WRITES), LONGEST_WAIT_MS, new WriteLockBusyError());
  queues.set(db, queue);
  return queue;
}

interface WriteOptions {
  /** Selected once the lock is held. */
  first?: RawBuilder<unknown>;
  keep?: boolean;
}

/** A write under the lock. Each statement sees every write that held it before. */
export function writeLocked<Result>(db: Database, job: Job<Result>, { first = sql`null`, keep }: WriteOptions) {
  const deadlineMs = performance.now() + LONGEST_WAIT_MS;
  return queueOf(db).runExclusive(() => {
    const waitMs = sql.lit(Math.max(1, Math.round(deadlineMs - performance.now())));
    const opening = sql`begin isolation level read committed; set local lock_timeout = ${waitMs};
      select ${WRITE_LOCK}, ${first}`;
    return transact(db, opening, job, keep).catch((error: unknown) => {
      throw error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE ? new WriteLockBusyError() : error;
    });
  });
}

/** A write with the owner's rights, for timed jobs and for what happens before there is a member to act as. */
export const writeAsOwner = <Result>(db: Database, job: Job<Result>): Promise<Result> => writeLocked(db, job, {});
