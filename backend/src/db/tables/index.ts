import { ACCOUNT_PRIVILEGES, type AccountTables } from './accounts';
import { ASSIGNMENT_PRIVILEGES, type AssignmentTables } from './assignments';
import { DEALER_PRIVILEGES, type DealerTables } from './dealers';
import { IMPORT_PRIVILEGES, type ImportTables } from './imports';
import { LEDGER_PRIVILEGES, type LedgerTables } from './ledger';
import { LOT_PRIVILEGES, type LotTables } from './lots';
import { MAIL_PRIVILEGES, type MailTables } from './mail';
import { SITE_PRIVILEGES, type SiteTables } from './site';
import { STATEMENT_PRIVILEGES, type StatementTables } from './statements';
import { VEHICLE_PRIVILEGES, type VehicleTables } from './vehicles';

export type { TermsColumns } from './columns';

/** The tables as the migrations leave them, in camelCase. */
export interface Tables
  extends
    AccountTables,
    AssignmentTables,
    DealerTables,
    ImportTables,
    LedgerTables,
    LotTables,
    MailTables,
    SiteTables,
    StatementTables,
    VehicleTables {}

/** What a member's role may do at all. Policies then choose the rows. A table that is not here is out of its reach. */
export const PRIVILEGES: Record<string, string> = {
  ...ACCOUNT_PRIVILEGES,
  ...ASSIGNMENT_PRIVILEGES,
  ...DEALER_PRIVILEGES,
  ...IMPORT_PRIVILEGES,
  ...LEDGER_PRIVILEGES,
  ...LOT_PRIVILEGES,
  ...MAIL_PRIVILEGES,
  ...SITE_PRIVILEGES,
  ...STATEMENT_PRIVILEGES,
  ...VEHICLE_PRIVILEGES,
};
