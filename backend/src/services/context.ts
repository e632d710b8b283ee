import { isStaff, type LotMap, type Role } from '@lotkeeper/core';
import type { Clock } from '../clock';
import type { Holdings } from '../db/holdings';
import type { Database } from '../db/database';
import { readAsMember, withOwnerRights, writeAsMember } from '../db/restricted';
import type { RevisionCache } from '../db/revision-cache';
import type { RunningCopy } from '../db/running-copy';
import type { Settings } from '../settings';
import type { Postbox } from './postbox';
import { forbidden, notFound, signedOut } from './refusals';

/** What one server holds. Its three copies are checked against the database on every use. */
export interface Context {
  db: Database;
  clock: Clock;
  settings: Settings;
  postbox: Postbox;
  running: RunningCopy;
  mapsByLot: RevisionCache<{ revision: string; map: LotMap }>;
  holdingsByDealer: RevisionCache<Holdings>;
}

export interface Actor {
  id: string;
  orgId: string;
  role: Role;
  displayName: string;
  revision: string;
}

/** A member's request. */
export interface Call extends Context {
  actor: Actor;
}

/** A member's transaction. `db` obeys their policies, and everything in it happens at one instant. */
export interface Work extends Call {
  nowMs: number;
}

export function reading<Result>(call: Call, job: (work: Work) => Promise<Result>): Promise<Result> {
  return readAsMember(call.db, call.actor.id, (db) => job({ ...call, db, nowMs: call.clock.now() }));
}

export function writing<Result>(call: Call, job: (work: Work) => Promise<Result>): Promise<Result> {
  return writeAsMember(call.db, call.actor.id, async (db) => {
    // The wait for the lock may have outlasted the member's role, or a step of the fee.
    const member = await db
      .selectFrom('members')
      .select('role')
      .where('id', '=', call.actor.id)
      .where('active', '=', true)
      .executeTakeFirst();
    if (!member) throw signedOut();
    if (member.role !== call.actor.role) throw forbidden();
    return job({ ...call, db, nowMs: call.clock.now() });
  });
}

/**
 * The privileged path. In the database a Dealer can write nothing but their own profile, so their request, cancel,
 * vehicle and sale run here, and only on what is theirs. Staff write under their own policies.
 */
export function onBehalfOf<Result>(work: Work, dealerId: string, step: () => Promise<Result>): Promise<Result> {
  if (isStaff(work.actor.role)) return step();
  if (dealerId !== work.actor.id) throw notFound('The dealer');
  return withOwnerRights(work.db, step);
}

/**
 * The dealer that a list is narrowed to. Policies hide the others from a Dealer anyway, but with the filter in the
 * query too it can use an index. A Dealer who names another finds nothing.
 */
export const dealerScope = ({ actor }: Call, asked?: string) => asked ?? (isStaff(actor.role) ? undefined : actor.id);

/** The columns that say who wrote a row, and when. */
export const authorship = ({ actor, nowMs }: Work) => ({
  orgId: actor.orgId,
  createdBy: actor.id,
  createdByName: actor.displayName,
  createdAt: new Date(nowMs),
});
