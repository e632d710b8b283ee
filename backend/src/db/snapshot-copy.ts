import { Mutex } from 'async-mutex';
import { sql, type Expression } from 'kysely';
import { byId } from './by-id';
import type { ReadingDb } from './database';

export interface Revision {
  /** Revisions can be compared only within one organisation, one table and one run of the database. */
  lineage: string;
  revision: number;
}

const latestIn = byId<Revision>((db, orgId) =>
  db
    .selectFrom('assignments')
    .select(['revision', sql<string>`concat_ws(' ', org_id, tableoid, pg_postmaster_start_time())`.as('lineage')])
    .where('orgId', '=', orgId)
    .orderBy('revision', 'desc')
    .limit(sql.lit(1)),
);

/** That of the assignment which was changed last. Undefined while there is none. */
export const latestRevision = async (db: ReadingDb, orgId: string): Promise<Revision | undefined> =>
  (await latestIn(db, orgId))[0];

/** With both ends given, the database expects few rows, and so keeps its plan. */
export const revisedBetween = (seen: number, latest: number) =>
  sql<boolean>`a.revision > ${seen} and a.revision <= ${latest}`;

/** Some of an organisation's assignments. */
export interface Selection<Row> {
  /** The same name must mean the same rows at the same revision. */
  name: string;
  all(): Promise<Row[]>;
  /** Those, as `a`, that meet the condition, whether or not they are in the selection. */
  where(changed: Expression<boolean>): Promise<Row[]>;
  includes(changed: Row): boolean;
}

interface Version<Row> extends Revision {
  rows: readonly Row[];
}

const VERSIONS_KEPT = 8;

/**
 * Assignments, kept in memory. Totals and sorts need the fee of every one, and the fee function is not in SQL. Each use
 * checks the revision and fetches only what has changed, whichever server changed it, so the rows are exactly those of
 * the caller's snapshot. A few versions are kept, since that snapshot may be older than another's.
 */
export class SnapshotCopy<Row extends { seq: number }> {
  private newestFirst: Version<Row>[] = [];
  private readonly turns = new Mutex();

  /** Call it only as staff, who see every row, and only in a read, whose snapshot holds still. */
  async rowsIn(snapshot: ReadingDb, orgId: string, selection: Selection<Row>): Promise<readonly Row[]> {
    const latest = await latestRevision(snapshot, orgId);
    if (!latest) return [];

    const lineage = `${latest.lineage} ${selection.name}`;
    // In turns, so that each builds on the one before. Else every caller of a new server would read all the rows.
    return this.turns.runExclusive(() => this.rowsAt({ ...latest, lineage }, selection));
  }

  private async rowsAt(latest: Revision, selection: Selection<Row>) {
    const related = this.newestFirst.filter((version) => version.lineage === latest.lineage);
    const base = related.find((version) => version.revision <= latest.revision);
    if (base?.revision === latest.revision) return base.rows;

    const changed = await (base ? selection.where(revisedBetween(base.revision, latest.revision)) : selection.all());
    const replaced = new Set(changed.map((row) => row.seq));
    const kept = base?.rows.filter((row) => !replaced.has(row.seq)) ?? [];
    const rows = kept.concat(changed.filter(selection.includes));

    this.newestFirst = [{ ...latest, rows }, ...related]
      .sort((a, b) => b.revision - a.revision)
      .slice(0, VERSIONS_KEPT);
    return rows;
  }
}
