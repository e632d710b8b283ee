import type { ById, PathsOf } from './shapes';

export type LotsRoutes = {
  Lots: undefined;
  NewLot: undefined;
  LotEditor: ById;
  LotSize: ById;
  RentalTerms: undefined;
};

export const LOTS_PATHS: PathsOf<LotsRoutes> = {
  Lots: 'lots',
  NewLot: 'new-lot',
  LotEditor: 'lots/:id',
  LotSize: 'lots/:id/size',
  RentalTerms: 'rental-terms',
};
