import { readdirSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { migrate } from '../../src/db/migrate';
import { useDatabase } from '../support/database';
import { PASSWORD } from '../support/furnish';
import { startServer } from '../support/server';
import { asFirstReleaseLeftIt, BUSY_SITE, fixture, recordOf, restore } from './fixtures';

const database = useDatabase();
beforeEach(() => database.empty());

const sum = (entries) => entries.reduce((total, { amount }) => total + Number(amount), 0).toFixed(2);

/** A payment's parts now read as one entry with the payment's id, and so do the parts of its reversal. */
function joined(entries, newestFirst) {
  const groups = new Map();
  for (const entry of entries) {
    const key = entry.paymentId ? entry.kind + entry.paymentId : entry.id;
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()].map((parts) => {
    const { id, assignmentId, spaceId, spaceLabel, ...first } = parts.at(newestFirst ? -1 : 0);
    if (!first.paymentId) return parts[0];
    const ids = first.kind === 'settlement' ? { id: first.paymentId } : { reversesId: first.paymentId };
    return { ...first, ...ids, amount: sum(parts) };
  });
}

const RENAMED = { 'APEX Mótors': 'APEX Mótors (2)', main: 'main (2)' };

/** A reply of 0.1.0, with the changes that 0.2 makes on purpose. */
function upgraded({ path, reply }) {
  const named = path.startsWith('/balances') ? ['displayName'] : ['dealerName', 'name'];
  const now = JSON.parse(JSON.stringify(reply), (key, value) => (named.includes(key) && RENAMED[value]) || value);
  if (path.startsWith('/ledger')) now.items = joined(now.items, true);
  if (now.entries) now.entries = joined(now.entries, false);
  return now;
}

const owing = ({ items, ...rest }) => ({ ...rest, items: items.filter(({ outstanding }) => outstanding !== '0.00') });

describe.each([
  ['site', () => asFirstReleaseLeftIt(database.sql).then(() => migrate(database.pool))],
  ['backup', () => restore(database.pool, BUSY_SITE)],
])('a busy %s of 0.1.0', (_, open) => {
  const { tokens, invite, sent, replies } = recordOf(BUSY_SITE);
  const before = (path) => replies.find((one) => one.path === path).reply;
  let as, visitor, manager;

  beforeEach(async () => {
    await open();
    ({ as, visitor } = await startServer(database.pool));
    manager = as(tokens['manager@example.com']);
  });

  test('gives the same balances, histories and ids, under the same sign-ins', async () => {
    for (const old of replies) {
      const shown = old.path === '/balances' ? owing : (reply) => reply;
      const reply = await as(tokens[old.as]).get(old.path);
      expect.soft(shown(reply), `${old.path} as ${old.as}`).toMatchObject(shown(upgraded(old)));
    }
    expect((await manager.get('/dealers')).items.map(({ name }) => name)).toEqual([
      ...['Apex Motors', 'APEX Mótors (2)', 'Bay Autos', 'Bay Autos (2)'],
      ...['Cove Cars', 'Dune Trucks', 'Elm Vans'],
    ]);
    const signIn = (email) => visitor.outcome('POST', '/auth/login', { email, password: PASSWORD });
    await visitor.post('/auth/set-password', { token: invite, password: PASSWORD });
    for (const name of ['admin', 'former', 'invited']) expect(await signIn(`${name}@example.com`)).toBe('200');
    expect(await signIn('away@example.com')).toMatch(/^40/);
  });

  test('takes an old payment or waiver sent again as a repeat, and reverses it by any part', async () => {
    const ledger = await manager.get('/ledger');
    for (const { path, body } of sent) await manager.post(path, body);
    expect(await manager.get('/ledger')).toEqual(ledger);
    expect(await manager.outcome('POST', sent[1].path, { ...sent[1].body, amount: '1.00' })).toBe('422 id_reused');

    const parts = (reference) => before('/ledger').items.filter((entry) => entry.reference === reference);
    const reverse = ({ id }) => manager.outcome('POST', `/ledger/${id}/reverse`, { reason: 'Bounced' });
    const [later, first] = parts('Cheque 101');
    const received = async () =>
      sum((await manager.get('/reports/months')).items.map((month) => ({ amount: month.received })));
    const receivedBefore = await received();
    expect([await reverse(later), await reverse(first)]).toEqual(['200', '422 already_reversed']);
    expect((receivedBefore - (await received())).toFixed(2)).toBe(sum([later, first]));
    expect(await reverse(parts('Cheque 7')[0])).toBe('422 already_reversed');
    expect(await reverse({ id: parts('Transfer')[0].paymentId })).toBe('200');
    expect(await reverse(parts('Goodwill')[0])).toBe('200');
    expect([before('/balances').total, (await manager.get('/balances')).total]).toEqual(['2036.00', '2373.50']);

    // A former dealer can still pay, and the books are whole at the next start.
    await manager.post('/settlements', {
      ...sent.find(({ body }) => body.reference === 'Cheque 9').body,
      id: crypto.randomUUID(),
    });
    expect((await manager.get('/balances')).total).toBe('2328.50');
    await migrate(database.pool);
  });
});

test('a migration that fails changes nothing, and says so in one line', async () => {
  await asFirstReleaseLeftIt(database.sql);
  await database.sql('create table backup_runs (note text)');
  const columns = () =>
    database.sql("select * from information_schema.columns where table_schema = 'public' order by 3, 5");
  const before = [await database.contents(), await columns()];
  await expect(migrate(database.pool)).rejects.toThrow(/^The upgrade stopped at 0013-integrity: .* as it was\.$/);
  expect([await database.contents(), await columns()]).toEqual(before);

  await database.sql('drop table backup_runs');
  await migrate(database.pool);
  expect(await database.tableNames()).toContain('dealers');
});

test("the demo's data of 0.1.0 opens with its sign-ins and balances", async () => {
  await restore(database.pool, fixture('release-0.1.0.sql'));
  const { as, visitor } = await startServer(database.pool);
  const { token } = await visitor.post('/auth/login', { email: 'manager@example.com', password: 'parked-cars' });
  const { items } = await as(token).get('/balances');
  expect(Object.fromEntries(items.map((item) => [item.displayName, item.outstanding]))).toEqual({
    'Cedar Truck & Van': '105.00',
    'Harbor Auto Sales': '165.00',
    'Summit Motors': '165.00',
    'Volt Electric Cars': '60.00',
  });
});

// Made by scripts/make-fixture.ts, one for each release.
const LATER_RELEASES = readdirSync(fixture()).filter((name) => name.endsWith('.sql') && !name.includes('-0.1.0'));

test.each(LATER_RELEASES)('the data of %s gives the replies that its release gave', async (name) => {
  await restore(database.pool, fixture(name));
  const { tokens, replies } = recordOf(fixture(name));
  const { as } = await startServer(database.pool);
  for (const old of replies) expect(await as(tokens[old.as]).get(old.path), old.path).toMatchObject(old.reply);
});
