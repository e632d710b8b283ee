import { isStaff, type LotMap, type Role } from '@lotkeeper/core';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../clock';
import type { RankedPage } from '../db/assignment-rows';
import type { Copies } from '../db/copies';
import type { Database, ReadingDb, WritingDb } from '../db/database';
import type { Pool } from '../db/engine/pool';
import type { Holdings } from '../db/holdings';
import { readAsMember, withOwnerRights } from '../db/restricted';
import type { RevisionCache } from '../db/revision-cache';
import type { Mailer } from '../mailer';
import type { Settings } from '../settings';
import type { Postbox } from './postbox';
import { notFound } from './refusals';

/** What one server holds. Its copies are checked against the database on every use. */
export interface Context {
  /** With the owner's rights, so nothing that acts for a member is given a Context. */
  db: Database;
  pool: Pool;
  clock: Clock;
  settings: Settings;
  log: FastifyBaseLogger;
  mailer: Mailer;
  postbox: Postbox;
  copies: Copies;
  caches: {
    mapsByLot: RevisionCache<{ revision: string; map: LotMap }>;
    holdingsByDealer: RevisionCache<Holdings>;
    firstPagesByQuery: RevisionCache<RankedPage>;
  };
}

export interface Actor {
  id: string;
  accountId: string;
  orgId: string;
  role: Role;
  displayName: string;
  /** The business that a Dealer acts for. Null for staff. */
  dealerId: string | null;
  /** A Dealer's changes with anything that the dealer holds or owes, and staff's with every write. */
  revision: string;
  /** The organisation's, or UTC until it has chosen one. */
  timeZone: string;
  currency: string;
}

/** A member's request. It reaches the database only through `reading`, under their policies. */
export interface Call extends Pick<Context, 'clock' | 'settings' | 'caches'> {
  actor: Actor;
  inSnapshot<Result>(job: (work: Snapshot) => Promise<Result>): Promise<Result>;
}

/** The inside of a member's read or write. `db` obeys their policies, and everything in it happens at one instant. */
export interface Reader {
  db: ReadingDb;
  actor: Actor;
  settings: Settings;
  nowMs: number;
}

/** A read that holds still, which the server's copies need. */
export interface Snapshot extends Reader {
  copies: Copies;
}

/** A member's write. Only a route opens one, and nothing in it can open another. */
export interface Transaction extends Reader {
  db: WritingDb;
  /** It will be rolled back. */
  dryRun: boolean;
  /** Runs before the reply, once the write is safe: never after a refusal, a dry run or a repeated key. */
  afterCommit(step: (context: Context) => unknown): void;
}

export function callAs(context: Context, actor: Actor): Call {
  const { db, clock, settings, copies, caches } = context;
  return {
    clock,
    settings,
    caches,
    actor,
    inSnapshot: (job) =>
      readAsMember(db, actor.id, (snapshot) => job({ db: snapshot, actor, settings, copies, nowMs: clock.now() })),
  };
}

export const reading = <Result>(call: Call, job: (work: Snapshot) => Promise<Result>) => call.inSnapshot(job);

/**
 * The privileged path. In the database a Dealer can write nothing but their own profile, so their cancel, vehicle and
 * sale run here. `dealerId` is the owner of the stored record. Staff write under their own policies.
 */
export function onBehalfOf<Result>(work: Transaction, dealerId: string, step: () => Promise<Result>): Promise<Result> {
  if (isStaff(work.actor.role)) return step();
  if (dealerId !== work.actor.dealerId) throw notFound('The dealer');
  return withOwnerRights(work.db, step);
}

/**
 * The dealer that a list is narrowed to. Policies hide the others from a Dealer anyway, but with the filter in the
 * query too it can use an index. A Dealer who names another finds nothing.
 */
export const dealerScope = ({ actor }: { actor: Actor }, asked?: string) => asked ?? actor.dealerId ?? undefined;

/** The columns that say who wrote a row, and when. */
export const authorship = ({ actor, nowMs }: Transaction) => ({
  orgId: actor.orgId,
  createdBy: actor.id,
  createdByName: actor.displayName,
  createdAt: new Date(nowMs),
});
