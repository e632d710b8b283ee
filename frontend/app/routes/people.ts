import type { ById, PathsOf } from './shapes';

export type PeopleRoutes = {
  Settings: undefined;
  Users: undefined;
  Invite: { dealerId?: string } | undefined;
  User: ById;
  Organisation: undefined;
  Dealers: undefined;
  Dealer: ById;
  NewDealer: undefined;
  DealerDetails: ById;
  DealerTerms: ById;
};

export const PEOPLE_PATHS: PathsOf<PeopleRoutes> = {
  Settings: 'settings',
  Users: 'users',
  Invite: 'invite',
  User: 'users/:id',
  Organisation: 'organisation',
  Dealers: 'dealers',
  Dealer: 'dealers/:id',
  NewDealer: 'new-dealer',
  DealerDetails: 'dealers/:id/details',
  DealerTerms: 'dealers/:id/terms',
};
