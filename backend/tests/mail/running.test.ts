// Whole servers, whose jobs run by themselves.
import { MINUTE_MS } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { startThrowawayPgBouncer } from '../../../scripts/lib/throwaway-pgbouncer';
import { atEnd, clientAt, emptyDatabase, eventually, serve, withDatabase } from '../runtime/support';
import { onPostgres } from '../support/database';
import { furnishSite } from '../support/furnish';
import { fakeClock } from '../support/server';
import { startSmtp } from './smtp';

test.runIf(onPostgres)('two servers behind PgBouncer, on a serializable database, send each mail once', async () => {
  const direct = await emptyDatabase();
  const name = new URL(direct.DATABASE_URL).pathname.slice(1);
  await withDatabase(direct, (query) =>
    query(`alter database ${name} set default_transaction_isolation = serializable`),
  );
  const [pgbouncer, smtp] = await Promise.all([startThrowawayPgBouncer(direct.DATABASE_URL), startSmtp()]);
  atEnd(() => Promise.all([pgbouncer.remove(), smtp.close()]));

  const [env, clock] = [{ ...smtp.env, DATABASE_URL: pgbouncer.url }, fakeClock()];
  const [server] = await Promise.all([serve(env, { clock }), serve(env, { clock })]);
  const as = (token) => clientAt(server.url, token);
  const { admin, manager, park } = await furnishSite({ ...server, clock, as }, { timeZone: 'UTC' });
  await park('A1', 170);
  await eventually(async () => expect(await manager.all('/mails?status=waiting')).toEqual([]));
  clock.advance(15 * MINUTE_MS);
  for (let round = 0; round < 8; round++) await Promise.all([admin, manager].map((who) => who.post('/mails/test')));

  // Three invitations, the notice and the tests.
  await eventually(async () => expect(await manager.all('/mails?status=sent')).toHaveLength(20));
  expect(await manager.all('/mails')).toHaveLength(20);
  expect(smtp.received).toHaveLength(20);
});
