import type { ById, PathsOf } from './shapes';

type OfDealer = { dealerId: string };

export type FinanceRoutes = {
  Finance: { dealerId?: string; spaceId?: string } | undefined;
  Waive: ById;
  Settle: OfDealer & { assignmentId?: string };
  Charge: OfDealer;
  Credit: OfDealer;
  Refund: OfDealer;
};

export const FINANCE_PATHS: PathsOf<FinanceRoutes> = {
  Finance: 'finance',
  Waive: 'assignments/:id/waive',
  Settle: 'dealers/:dealerId/settle',
  Charge: 'dealers/:dealerId/charge',
  Credit: 'dealers/:dealerId/credit',
  Refund: 'dealers/:dealerId/refund',
};
