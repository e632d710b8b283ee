import type { RowCounts } from '@lotkeeper/core';
import type { JSONColumnType } from 'kysely';
import type { Authored, Ordered } from './columns';

interface OfImport {
  orgId: string;
  importId: string;
}

export interface ImportTables {
  imports: Ordered &
    Authored & {
      fileName: string;
      counts: JSONColumnType<RowCounts>;
      newDealers: JSONColumnType<string[]>;
      dueCents: number;
      billedThrough: string | null;
      undoneAt: Date | null;
    };
  importedStays: OfImport & {
    assignmentId: string;
    dealerId: string;
    /** Blank where one dealer was chosen for the whole file. */
    dealerName: string;
    arrivalDate: string;
    vin: string | null;
    stockNumber: string | null;
  };
  importedOpenings: OfImport & { entryId: string };
}

export const IMPORT_PRIVILEGES = {
  imports: 'select, insert, update (undone_at)',
  imported_stays: 'select, insert',
  imported_openings: 'select, insert',
};
