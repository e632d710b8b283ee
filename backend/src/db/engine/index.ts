import type { Settings } from '../../settings';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export type { Engine } from './pool';
export { isDatabaseUnavailable } from './unavailable';
export { openEmbedded, openPostgres };

export const openEngine = ({ databaseUrl, dataDir }: Settings) =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
