import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { emptyDatabase, lotkeeper } from '../runtime/support';
import { clientOf } from '../support/client';
import { furnishSite } from '../support/furnish';
import { textOf } from './support';

const KILLS = 4;
const MONTH = '2025-11';

test('a server that is killed while it closes and reopens leaves whole closes, and numbers with no gap', async () => {
  const env = await emptyDatabase();
  let server, port;
  async function start() {
    server = lotkeeper(env);
    port = Number(new URL(await server.serving()).port);
  }
  await start();
  const site = await furnishSite({ as: (token) => clientOf(port, token), settings: {} });
  const admin = () => clientOf(port, site.admin.token);
  const spaces = Object.entries(site.spaces);
  for (const [label, spaceId] of spaces) {
    const { id: dealerId } = await admin().post('/dealers', { name: `Motors ${label}` });
    await admin().post('/assignments', { spaceId, dealerId, startedAt: '2025-10-10T12:00:00Z' });
  }

  let closed = false;
  let acknowledged = 0;
  async function closeAndReopen() {
    for (; ; closed = !closed) {
      if (closed) await admin().post('/statements/reopen', { month: MONTH, reason: 'Again' });
      else acknowledged += (await admin().post('/statements', { month: MONTH, from: MONTH })).items.length;
    }
  }

  for (let kill = 0; kill < KILLS; kill += 1) {
    const cutOff = closeAndReopen().catch((error) => error.code ?? error.message);
    for (const before = acknowledged; acknowledged === before;)
      expect(await Promise.race([cutOff, pause(5)])).toBeUndefined();
    await pause(37 * (kill + 1));
    await server.stop('SIGKILL');
    expect(await cutOff).toMatch(/^E(CONN|PIPE)/);
    await start();

    const statements = (await admin().all('/statements')).reverse();
    closed = (await admin().get('/statements/months')).lastClosed === MONTH;
    expect(statements.map(({ number }) => number)).toEqual(statements.map((_, index) => index + 1));
    expect(statements.length).toBeOneOf([acknowledged, acknowledged + spaces.length]);
    expect(statements.filter(({ withdrawnAt }) => !withdrawnAt)).toHaveLength(closed ? spaces.length : 0);
    expect(new Set(statements.map(({ opening, closing }) => `${opening} ${closing}`))).toEqual(
      new Set(['225.00 675.00']),
    );
    acknowledged = statements.length;
  }

  // This is the bundled server, which has a PDF thread of its own.
  const [{ id }] = await admin().all('/statements');
  expect(await textOf(await admin().get(`/statements/${id}/pdf`))).toContain('USD 675.00');
});
