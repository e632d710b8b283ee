import type { ById, PathsOf } from './shapes';

export type FinanceRoutes = {
  Finance: { dealerId?: string; spaceId?: string } | undefined;
  Waive: ById;
  Settle: { dealerId: string; assignmentId?: string };
};

export const FINANCE_PATHS: PathsOf<FinanceRoutes> = {
  Finance: 'finance',
  Waive: 'assignments/:id/waive',
  Settle: 'dealers/:dealerId/settle',
};
