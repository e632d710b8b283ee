import type { PathsOf } from './shapes';

export type SiteRoutes = { FutureStays: undefined };

export const SITE_PATHS: PathsOf<SiteRoutes> = { FutureStays: 'future-stays' };
