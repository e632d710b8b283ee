import { furnishSite } from './furnish';
import { startServer } from './server';

export const HONDA = '1HGCM82633A004352';
export const TESLA = '5YJYGDEE2LF900107';
export const UNKNOWN_VIN = 'ZZZZZZ5NZEW900112';

/** A furnished site on an emptied database, with the server's own parts. */
export async function openSite(database, options = {}) {
  await database.reset();
  const server = await startServer(database.pool, options);
  const site = await furnishSite(server, options);
  server.mails.length = 0;
  return { ...server, ...site };
}
