import type { ById, PathsOf } from './shapes';

export type StatementsRoutes = {
  Statements: { dealerId?: string } | undefined;
  Statement: ById;
  CloseMonth: undefined;
  DraftStatement: { dealerId: string; month?: string; from?: string };
  Ageing: undefined;
};

export const STATEMENTS_PATHS: PathsOf<StatementsRoutes> = {
  Statements: 'statements',
  Statement: 'statements/:id',
  CloseMonth: 'close-month',
  DraftStatement: 'close-month/dealers/:dealerId',
  Ageing: 'ageing',
};
