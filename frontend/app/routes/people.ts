import type { ById, PathsOf } from './shapes';

export type PeopleRoutes = {
  Settings: undefined;
  Users: undefined;
  Invite: undefined;
  User: ById;
  Organisation: undefined;
  Dealers: undefined;
  Dealer: ById;
};

export const PEOPLE_PATHS: PathsOf<PeopleRoutes> = {
  Settings: 'settings',
  Users: 'users',
  Invite: 'invite',
  User: 'users/:id',
  Organisation: 'organisation',
  Dealers: 'dealers',
  Dealer: 'dealers/:id',
};
