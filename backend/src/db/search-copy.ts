import { carSearchText, type Stay, type VehicleStatus } from '@lotkeeper/core';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { epochMs } from './assignment-rows';
import type { ReadingDb } from './database';
import { TextIndex } from './text-index';

/** All that a search needs of a car. The names of its lot and dealer are matched apart, so a rename changes none. */
export interface Findable {
  seq: number;
  text: string;
  dealerId: string;
  lotId: string | null;
  spaceLabel: string | null;
  vehicleId: string | null;
  status: VehicleStatus | null;
}

export interface PastStay extends Findable, Stay {
  id: string;
  lotId: string;
  spaceId: string;
  voided: boolean;
}

/** Whose rows a copy holds: a dealer's, or with none the whole organisation's. */
interface Scope {
  orgId: string;
  dealerId: string | null;
}

// The first reading goes in parts, which bounds its memory.
const ROWS_A_READ = 5000;

/**
 * The cars that are not parked, kept in memory from the first search on. The database cannot fold text as the app does,
 * and reading every row takes it many times as long as a page. Each use fetches only what has changed.
 */
export class SearchCopy {
  readonly pastStays = new TextIndex<PastStay>();
  readonly neverParked = new TextIndex<Findable>();
  private readonly turns = new Mutex();
  private readonly sharedTexts = new Map<string, string>();
  private seen = { lineage: '', stays: -1, vehicles: -1 };

  constructor(private readonly scope: Scope) {}

  /** Afterwards the copy is at least as new as the snapshot, which must be that of a member with this scope. */
  async catchUp(snapshot: ReadingDb): Promise<void> {
    const latestOf = (table: string) =>
      sql<number>`(select coalesce(max(revision), -1) from ${sql.table(table)} where org_id = ${this.scope.orgId})`;
    const latest = await snapshot
      .selectNoFrom([
        // Revisions can be compared only within one table and one run of the database.
        sql<string>`concat('assignments'::regclass::oid, pg_postmaster_start_time())`.as('lineage'),
        latestOf('assignments').as('stays'),
        latestOf('vehicles').as('vehicles'),
      ])
      .executeTakeFirstOrThrow();

    await this.turns.runExclusive(async () => {
      if (latest.lineage !== this.seen.lineage) {
        this.pastStays.clear();
        this.neverParked.clear();
        this.seen = { lineage: latest.lineage, stays: -1, vehicles: -1 };
      }
      while (this.seen.stays < latest.stays) this.seen.stays = (await this.readStays(snapshot)) ?? latest.stays;
      if (this.seen.vehicles >= latest.vehicles) return;
      await this.readVehicles(snapshot);
      this.seen.vehicles = latest.vehicles;
    });
  }

  /** Thousands of rows name the same few spaces and dealers. */
  private shared<Text extends string>(text: Text): Text {
    if (!this.sharedTexts.has(text)) this.sharedTexts.set(text, text);
    return this.sharedTexts.get(text) as Text;
  }

  /** Returns the last revision that it read. */
  private async readStays(snapshot: ReadingDb): Promise<number | undefined> {
    const { orgId, dealerId } = this.scope;
    const rows = await snapshot
      .selectFrom('assignments as a')
      .innerJoin('spaces as s', 's.id', 'a.spaceId')
      .leftJoin('vehicles as v', 'v.id', 'a.vehicleId')
      .select(['a.id', 'a.seq', 'a.revision', 'a.lotId', 'a.spaceId', 'a.dealerId', 'a.vehicleId', 'a.voidedAt'])
      .select(['a.includedDays', 'a.graceHours', 'a.rateCents', 'a.stockNumber', 'a.description'])
      .select([epochMs<number>('a.startedAt').as('startedAtMs'), epochMs<number | null>('a.endedAt').as('endedAtMs')])
      .select(['s.label as spaceLabel', 'v.year', 'v.make', 'v.model', 'v.vin', 'v.status'])
      .where('a.orgId', '=', orgId)
      .$if(dealerId !== null, (stays) => stays.where('a.dealerId', '=', dealerId))
      .where('a.revision', '>', this.seen.stays)
      .orderBy('a.revision')
      .limit(sql.lit(ROWS_A_READ))
      .execute();

    for (const row of rows) {
      if (row.endedAtMs === null) {
        this.pastStays.delete(row.seq);
        continue;
      }
      this.pastStays.set({
        seq: row.seq,
        text: carSearchText(row),
        dealerId: this.shared(row.dealerId),
        lotId: this.shared(row.lotId),
        spaceLabel: this.shared(row.spaceLabel),
        vehicleId: row.vehicleId,
        status: row.status && this.shared(row.status),
        id: row.id,
        spaceId: this.shared(row.spaceId),
        voided: row.voidedAt !== null,
        includedDays: row.includedDays,
        graceHours: row.graceHours,
        rateCents: row.rateCents,
        startedAtMs: row.startedAtMs,
        endedAtMs: row.endedAtMs,
      });
    }
    return rows.at(-1)?.revision;
  }

  private async readVehicles(snapshot: ReadingDb): Promise<void> {
    const { orgId, dealerId } = this.scope;
    const parked = sql<boolean>`exists (select from assignments a where a.vehicle_id = v.id)`;
    const rows = await snapshot
      .selectFrom('vehicles as v')
      .select(['id', 'seq', 'dealerId', 'year', 'make', 'model', 'vin', 'status', parked.as('parked')])
      .where('orgId', '=', orgId)
      .$if(dealerId !== null, (vehicles) => vehicles.where('dealerId', '=', dealerId))
      .where('revision', '>', this.seen.vehicles)
      // The others are read only to be taken out.
      .$if(this.neverParked.isEmpty, (vehicles) => vehicles.where(({ not }) => not(parked)))
      .execute();

    for (const row of rows) {
      const { seq, dealerId, id: vehicleId, status } = row;
      if (row.parked) this.neverParked.delete(seq);
      else
        this.neverParked.set({
          seq,
          text: carSearchText(row),
          dealerId,
          lotId: null,
          spaceLabel: null,
          vehicleId,
          status,
        });
    }
  }
}

/** Staff share one copy, and each dealer has its own, read under its own policies. */
export class SearchCopies {
  private readonly byScope = new Map<string, SearchCopy>();

  async asOf(snapshot: ReadingDb, { orgId, dealerId }: Scope): Promise<SearchCopy> {
    const copy = this.byScope.get(dealerId ?? orgId) ?? new SearchCopy({ orgId, dealerId });
    this.byScope.set(dealerId ?? orgId, copy);
    await copy.catchUp(snapshot);
    return copy;
  }
}
