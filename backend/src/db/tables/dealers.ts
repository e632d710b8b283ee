export interface DealerTables {}

export const DEALER_PRIVILEGES = {};
