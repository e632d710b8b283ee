import { recordRun } from '../../src/db/backup/runs';

export const allowed = {
  anyone: ['GET /health', 'GET /openapi.json'],
  staff: ['GET /assignments/future'],
  admin: ['GET /backups'],
};

export const rights = {
  backup_runs: ['R', '', ''],
  migration_lock: ['', '', ''],
  migrations: ['', '', ''],
  row_counts: ['', '', ''],
};

export const fill = ({ app }) =>
  recordRun(app.context.db, { kind: 'manual', at: new Date(0), file: 'manual.sql', error: null });
