import type { PathsOf } from './shapes';

export type SiteRoutes = {};

export const SITE_PATHS: PathsOf<SiteRoutes> = {};
