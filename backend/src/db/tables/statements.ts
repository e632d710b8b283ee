export interface StatementTables {}

export const STATEMENT_PRIVILEGES = {};
