import type { GeneratedAlways } from 'kysely';

export interface SiteTables {
  backupRuns: {
    seq: GeneratedAlways<number>;
    orgId: string;
    kind: 'daily' | 'manual';
    at: Date;
    file: string | null;
    error: string | null;
  };
}

export const SITE_PRIVILEGES = { backup_runs: 'select' };
