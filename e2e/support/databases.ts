import pg from 'pg';
import { startThrowawayPostgres } from '../../scripts/lib/throwaway-postgres';

/** Lends a way to make databases, each a copy of the one that `prepare` fills. That is seconds quicker than a first start. */
export async function withDatabases(prepare, provide) {
  const postgres = await startThrowawayPostgres(['fsync=off']);
  const urlOf = (pathname) => Object.assign(new URL(postgres.url), { pathname }).href;
  const cluster = new pg.Client(urlOf('postgres'));
  let made = 0;
  try {
    await cluster.connect();
    await prepare(postgres.url);
    await provide(async () => {
      const name = `test_${++made}`;
      await cluster.query(`create database ${name} template keeper`);
      return urlOf(name);
    });
  } finally {
    await cluster.end();
    await postgres.remove();
  }
}
