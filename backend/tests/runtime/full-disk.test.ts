import { execFileSync } from 'node:child_process';
import { statfs } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import { startThrowawayPostgres } from '../../../scripts/lib/throwaway-postgres';
import { onPostgres, useDatabase } from '../support/database';
import { furnishSite } from '../support/furnish';
import { startServer } from '../support/server';
import { atEnd, clientAt, eventually, lotkeeper, scratchFolder, serve, withDatabase } from './support';

vi.mock('node:fs/promises', { spy: true });

const database = useDatabase();
const FULL = { status: 503, body: { code: 'unavailable', message: expect.stringContaining('disk is full') } };

test.skipIf(onPostgres)('a server whose files may not grow says so in a reply, /health and the log', async () => {
  const server = lotkeeper({});
  const url = await server.serving();
  const { admin } = await furnishSite({ as: (token) => clientAt(url, token), settings: {} });
  const limitFilesTo = (bytes) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  const addLot = () => admin.send('POST', '/lots', { name: 'Annex', rows: 1, cols: 1 });

  limitFilesTo(0);
  expect(await addLot()).toMatchObject(FULL);
  expect(await admin.send('GET', '/health')).toMatchObject(FULL);
  expect(await admin.send('GET', '/lots')).toMatchObject(FULL);
  await eventually(() => expect(server.output.stdout).toMatch(/File too large.*disk is full/));
  expect(server.output.stdout + server.output.stderr).not.toContain('[object Object]');

  limitFilesTo('unlimited');
  await eventually(() => admin.get('/health'));
  expect((await addLot()).status).toBe(200);
  expect((await admin.get('/lots')).items.map(({ name }) => name)).toEqual(['Main', 'Annex']);
});

test('/health says so before a write has failed', async () => {
  const { visitor } = await startServer(database.pool, { env: { DATA_DIR: scratchFolder() } });
  vi.mocked(statfs).mockResolvedValueOnce({ blocks: 1e6, bavail: 10, bsize: 4096 });
  expect(await visitor.send('GET', '/health')).toMatchObject(FULL);
  expect(await visitor.outcome('GET', '/health')).toBe('200');
});

// A stand-in, which refuses to add a lot or a table in PostgreSQL's own words.
const NO_ROOM = `raise disk_full using message = 'could not extend file "base/5/1": No space left on device'`;
const FILL_DISK = `
  create function no_row() returns trigger language plpgsql as $$ begin ${NO_ROOM}; end $$;
  create function no_table() returns event_trigger language plpgsql as $$ begin ${NO_ROOM}; end $$;
  create trigger no_row before insert on lots execute function no_row();
  create event trigger no_table on ddl_command_start when tag in ('create table as') execute function no_table()`;

test.runIf(onPostgres)('once PostgreSQL has run out of room, /health says so until it can write again', async () => {
  const postgres = await startThrowawayPostgres(['fsync=off']);
  atEnd(() => postgres.remove());
  const superuser = { DATABASE_URL: postgres.url.replace('keeper:', 'postgres:') };
  const { url, settings } = await serve({ DATABASE_URL: postgres.url });
  const { admin } = await furnishSite({ as: (token) => clientAt(url, token), settings });

  await withDatabase(superuser, (query) => query(FILL_DISK));
  expect(await admin.send('POST', '/lots', { name: 'Annex', rows: 1, cols: 1 })).toMatchObject(FULL);
  expect(await admin.outcome('GET', '/lots')).toBe('200');
  expect(await admin.send('GET', '/health')).toMatchObject(FULL);
  await withDatabase(superuser, (query) => query('drop function no_row, no_table cascade'));
  expect(await admin.outcome('GET', '/health')).toBe('200');
});
