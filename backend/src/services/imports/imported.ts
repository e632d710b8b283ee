import { sql } from 'kysely';
import type { ReadingDb } from '../../db/database';

/** Imported stays as they now stand (`a`), where a stay that replaced a wrong dealer's stands for the first (`i`). */
export const selectImportedStays = (db: ReadingDb) =>
  db
    .selectFrom('importedStays as i')
    .innerJoin('assignments as a', (join) =>
      join.on(sql<boolean>`(a.id = i.assignment_id or a.original_id = i.assignment_id) and a.voided_at is null`),
    );

/** The opening balances that imports gave, and that have not been taken back. */
export const selectStandingOpenings = (db: ReadingDb) =>
  db
    .selectFrom('importedOpenings as o')
    .innerJoin('ledgerEntries as e', 'e.id', 'o.entryId')
    .where(sql<boolean>`not exists (select from ledger_entries where reverses_id = e.id)`);
