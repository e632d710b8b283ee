export interface ImportTables {}

export const IMPORT_PRIVILEGES = {};
