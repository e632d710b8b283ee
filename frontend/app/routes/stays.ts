import type { ById, PathsOf } from './shapes';

export type StaysRoutes = {
  Space: ById;
  Assignment: ById;
  MarkSold: ById;
  Assign: { lotId: string; spaceId?: string };
  CorrectArrival: ById;
  Move: ById;
  Release: ById;
  PutRight: ById;
  CorrectMany: { change: 'terms' | 'dealer'; lotId?: string; dealerId?: string };
};

export const STAYS_PATHS: PathsOf<StaysRoutes> = {
  Space: 'spaces/:id',
  Assignment: 'assignments/:id',
  MarkSold: 'vehicles/:id/sell',
  Assign: 'lots/:lotId/assign',
  CorrectArrival: 'assignments/:id/arrival',
  Move: 'assignments/:id/move',
  Release: 'assignments/:id/release',
  PutRight: 'assignments/:id/put-right',
  CorrectMany: 'correct-many/:change',
};
