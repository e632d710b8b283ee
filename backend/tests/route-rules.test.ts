import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardRoutes } from '../src/http/access';
import { useDatabase } from './support/database';
import { addOutsider } from './support/outsider';
import { openSite } from './support/site';
import { fillSite, RULES, signOutLast } from './support/tour';

const database = useDatabase();

test.each(['visitor', 'dealer', 'manager', 'admin'])(
  'every described route lets in or refuses the %s',
  async (role) => {
    const site = await openSite(database);
    const routes = await fillSite(site);
    expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(RULES).sort());

    const refusal = role === 'visitor' ? '401 signed_out' : '403 forbidden';
    const call = (route) => site[role].outcome(route.method, route.path(), route.body);
    const before = await database.contents();
    for (const route of routes.filter(({ name }) => !RULES[name].includes(role))) {
      expect(`${route.name}: ${await call(route)}`).toBe(`${route.name}: ${refusal}`);
    }
    expect(await database.contents()).toEqual(before);
    for (const route of signOutLast(routes).filter(({ name }) => RULES[name].includes(role))) {
      expect(`${route.name}: ${await call(route)}`).not.toMatch(/: (400|5\d\d|401 signed_out|403 forbidden)/);
    }
  },
);

const STRANGERS = {
  'another Dealer': (site) => site.rival,
  "another organisation's Admin": async (site) => site.as((await addOutsider(database, 'admin')).token),
  "another organisation's Dealer": async (site) => site.as((await addOutsider(database, 'dealer')).token),
};

test("no route shows a stranger a dealer's records or lets them change one", async () => {
  const site = await openSite(database);
  const routes = await fillSite(site);
  // What the server keeps in memory is beyond the policies, so it is filled first.
  for (const { path } of routes.filter(({ method }) => method === 'GET')) {
    for (const who of [site.dealer, site.admin]) await who.send('GET', path());
  }
  for (const [kind, enter] of Object.entries(STRANGERS)) {
    const stranger = await enter(site);
    const secrets = ['Apex', 'apex@', '1HGCM', site.dealer.id, ...(stranger === site.rival ? [] : [site.lot.id])];
    const before = await database.contents();
    const aimedAtOthers = routes.filter(
      ({ method, params, body }) => method === 'GET' || params.id || body?.assignmentId || body?.dealerId,
    );
    for (const { name, method, path, body } of aimedAtOthers) {
      for (const query of [{}, { dealerId: site.dealer.id }, { spaceId: site.spaces.A2 }, { q: 'Apex' }]) {
        const reply = await stranger.send(method, path(query), body);
        const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
        expect(text, `${kind}: ${name}`).not.toMatch(new RegExp(secrets.join('|')));
      }
    }
    expect(await database.contents()).toEqual(before);
  }
});

test('a route that does not say who may call it cannot be added', () => {
  const app = fastify();
  guardRoutes(app, {});
  expect(() => app.get('/open', () => ({}))).toThrow('GET /open does not say who may call it');
});

test('generated bad input never gives a 500, and what is refused as invalid writes nothing', async () => {
  const site = await openSite(database);
  const routes = await fillSite(site);
  const nasty = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', 'a\ud800', "'; drop table lots; --", '%', '\\', '', ' ', 'x'.repeat(600), randomUUID()),
    fc.constantFrom(-1, 0, 1e21, 2 ** 31, 0.5, '99999999999999999999', '99999999.99', 'NaN', 'ßİŉ', 'ended', 'next'),
    fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59.9999-23:59', '2027-02-30T00:00:00Z'),
    fc.constantFrom('999999999999999', '-999999999999999', '1_999999999999999_1', '-1_-999999999999999_-1'),
  );
  const asText = (value) => String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed();
  let seed = 0;
  let refused = 0;

  for (const { name, method, path, params, queryNames, bodyNames, body } of signOutLast(routes)) {
    const who = RULES[name].includes('admin') ? site.admin : site.dealer;
    const spoil = (names, make) =>
      names.flatMap((key) => fc.sample(nasty, { seed: seed++, numRuns: 10 }).map((value) => make(key, value)));
    const calls = [
      ...spoil(Object.keys(params), (key, value) => [path({}, { [key]: asText(value) }), body]),
      ...spoil(queryNames, (key, value) => [path({ [key]: asText(value) })]),
      ...(queryNames.includes('cursor')
        ? ['999999999999999', '1_999999999999999_1', '-1_-999999999999999_-1']
        : []
      ).map((cursor) => [path({ cursor })]),
      ...spoil(bodyNames, (key, value) => [path(), { ...body, [key]: value }]),
      ...spoil(body ? ['whole'] : [], (_, value) => [path(), value]),
    ];
    for (const [url, sent] of calls) {
      const reply = await who.send(method, url, sent);
      expect(reply.status, `${method} ${url} ${JSON.stringify(sent)}`).toBeLessThan(500);
      if (reply.status === 400) refused++;
    }
    if (!body) continue;
    const before = await database.contents();
    for (const raw of ['{', '[]', '{"__proto__":{"a":1}}', '\xff']) {
      expect(await who.outcome(method, path(), Buffer.from(raw, 'latin1')), name).toBe('400 invalid');
    }
    expect(await database.contents()).toEqual(before);
  }
  expect(refused).toBeGreaterThan(800);
});
