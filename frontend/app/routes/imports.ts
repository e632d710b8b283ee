import type { PathsOf } from './shapes';

export type ImportsRoutes = {
  Imports: undefined;
  NewImport: { lotId?: string } | undefined;
};

export const IMPORTS_PATHS: PathsOf<ImportsRoutes> = {
  Imports: 'imports',
  NewImport: 'new-import',
};
