import type { ById, PathsOf } from './shapes';

const ONE_STAY_PATHS = {
  Move: 'assignments/:id/move',
  Release: 'assignments/:id/release',
  PutRight: 'assignments/:id/put-right',
  CorrectTimes: 'assignments/:id/arrival',
  CorrectTerms: 'assignments/:id/terms',
  CorrectSpace: 'assignments/:id/space',
  CorrectDealer: 'assignments/:id/dealer',
  CorrectBilled: 'assignments/:id/billed',
  CarDetails: 'assignments/:id/details',
  Reopen: 'assignments/:id/reopen',
  Void: 'assignments/:id/void',
};
export type AboutOneStay = keyof typeof ONE_STAY_PATHS;

export type StaysRoutes = Record<AboutOneStay, ById> & {
  Space: ById;
  Assignment: ById;
  MarkSold: ById;
  /** `again` is a void stay to start from. */
  Assign: { lotId: string; spaceId?: string; again?: string };
  CorrectMany: { change: 'terms' | 'dealer'; lotId?: string; dealerId?: string };
};

export const STAYS_PATHS: PathsOf<StaysRoutes> = {
  Space: 'spaces/:id',
  Assignment: 'assignments/:id',
  MarkSold: 'vehicles/:id/sell',
  Assign: 'lots/:lotId/assign',
  CorrectMany: 'correct-many/:change',
  ...ONE_STAY_PATHS,
};
