import type { Settings } from '../../settings';
import { openEmbedded } from './embedded';
import type { Pool } from './pool';
import { openPostgres } from './postgres';

export type { Engine } from './pool';
export { isDatabaseUnavailable, isDiskFull, lineAbout, reasonOf } from './unavailable';
export { openEmbedded, openPostgres };

export const openEngine = ({ databaseUrl, dataDir }: Settings) =>
  databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);

export async function withEngine<Result>(settings: Settings, job: (pool: Pool) => Promise<Result>): Promise<Result> {
  const engine = await openEngine(settings);
  try {
    return await job(engine.pool);
  } finally {
    await engine.close();
  }
}
