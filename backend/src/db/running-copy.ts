import { sql } from 'kysely';
import { selectAssignments, type AssignmentRow } from './assignment-rows';
import type { ReadingDb } from './database';

interface Version {
  /** Revisions can be compared only within one organisation, one table and one run of the database. */
  lineage: string;
  revision: number;
  rows: readonly AssignmentRow[];
}

const VERSIONS_KEPT = 8;

/**
 * The running assignments, kept in memory. Totals and sorts need the fee of every one, and the fee function is not in
 * SQL. Each use checks the revision and fetches only what has changed, whichever server changed it, so the rows are
 * exactly those of the caller's snapshot. A few versions are kept, since that snapshot may be older than another's.
 */
export class RunningCopy {
  private newestFirst: Version[] = [];
  private turn: Promise<unknown> = Promise.resolve();

  /** Call it only as staff, who see every row, and only in a read, whose snapshot holds still. */
  async rowsIn(snapshot: ReadingDb, orgId: string): Promise<readonly AssignmentRow[]> {
    const latest = await snapshot
      .selectFrom('assignments')
      .select(['revision', sql<string>`concat_ws(' ', org_id, tableoid, pg_postmaster_start_time())`.as('lineage')])
      .where('orgId', '=', orgId)
      .orderBy('revision', 'desc')
      .limit(sql.lit(1))
      .executeTakeFirst();
    if (!latest) return [];

    // In turns, so that each builds on the one before. Else every caller of a new server would read all the rows.
    const rows = this.turn.then(() => this.rowsAt(latest, snapshot, orgId));
    this.turn = rows.catch(() => {});
    return rows;
  }

  private async rowsAt(latest: Omit<Version, 'rows'>, snapshot: ReadingDb, orgId: string) {
    const related = this.newestFirst.filter((version) => version.lineage === latest.lineage);
    const base = related.find((version) => version.revision <= latest.revision);
    if (base?.revision === latest.revision) return base.rows;

    const inOrganisation = selectAssignments(snapshot).where('a.orgId', '=', orgId);
    const rows = base
      ? withChanges(base.rows, await inOrganisation.where('a.revision', '>', base.revision).execute())
      : await inOrganisation.where('a.endedAt', 'is', null).execute();

    this.newestFirst = [{ ...latest, rows }, ...related]
      .sort((a, b) => b.revision - a.revision)
      .slice(0, VERSIONS_KEPT);
    return rows;
  }
}

function withChanges(rows: readonly AssignmentRow[], changed: AssignmentRow[]): AssignmentRow[] {
  const replaced = new Set(changed.map((row) => row.seq));
  return rows.filter((row) => !replaced.has(row.seq)).concat(changed.filter((row) => row.endedAtMs === null));
}
