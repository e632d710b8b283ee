export interface SiteTables {
  migrations: { name: string };
}

export const SITE_PRIVILEGES = {};
