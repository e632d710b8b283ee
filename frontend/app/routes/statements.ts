import type { ById, PathsOf } from './shapes';

export type StatementsRoutes = {
  Statements: { dealerId?: string } | undefined;
  Statement: ById;
  CloseMonth: undefined;
  Ageing: undefined;
};

export const STATEMENTS_PATHS: PathsOf<StatementsRoutes> = {
  Statements: 'statements',
  Statement: 'statements/:id',
  CloseMonth: 'close-month',
  Ageing: 'ageing',
};
