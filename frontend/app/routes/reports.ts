import type { PathsOf } from './shapes';

export type ReportsRoutes = {
  Report: undefined;
};

export const REPORTS_PATHS: PathsOf<ReportsRoutes> = {
  Report: 'report',
};
