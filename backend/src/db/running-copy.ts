import { selectAssignments, type AssignmentRow } from './assignment-rows';
import type { ReadingDb } from './database';
import { SnapshotCopy } from './snapshot-copy';

/** The running assignments, for staff's reads. */
export class RunningCopy {
  private readonly copy = new SnapshotCopy<AssignmentRow>();

  rowsIn(snapshot: ReadingDb, orgId: string): Promise<readonly AssignmentRow[]> {
    const inOrganisation = () => selectAssignments(snapshot).where('a.orgId', '=', orgId);
    return this.copy.rowsIn(snapshot, orgId, {
      name: 'running',
      all: () => inOrganisation().where('a.endedAt', 'is', null).execute(),
      where: (changed) => inOrganisation().where(changed).execute(),
      includes: (row) => row.endedAtMs === null,
    });
  }
}
