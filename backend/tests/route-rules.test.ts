import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardRoutes } from '../src/http/access';
import { useDatabase } from './support/database';
import { addOutsider } from './support/outsider';
import { openSite } from './support/site';
import { fillSite, pathOf } from './support/tour';

const database = useDatabase();

// Written out here, apart from the routes, so that a new route or a changed rule has to be agreed to twice.
const ALLOWED = {
  'visitor dealer manager admin': `GET /health, GET /openapi.json, GET /setup, POST /auth/signup, POST /auth/login,
    POST /auth/reset, POST /auth/set-password`,
  'dealer manager admin': `POST /auth/logout, GET /me, PATCH /me, POST /organisation, GET /lots, GET /lots/{id}/map,
    GET /spaces/{id}, GET /requests, GET /assignments, GET /assignments/summary, GET /assignments/{id}, GET /vin/{vin},
    POST /vehicles, GET /vehicles, GET /vehicles/{id}, POST /vehicles/{id}/sell, GET /balances, GET /ledger`,
  'manager admin': `GET /members, POST /requests/{id}/approve, POST /requests/{id}/reject, POST /assignments,
    PATCH /assignments/{id}, POST /assignments/{id}/move, PUT /assignments/{id}/recharging,
    POST /assignments/{id}/release, POST /assignments/{id}/waivers, POST /settlements, POST /ledger/{id}/reverse`,
  admin: 'POST /members, PATCH /members/{id}, POST /lots, PATCH /lots/{id}, PUT /lots/{id}/cells/{row}/{col}',
  dealer: 'POST /requests, POST /requests/{id}/cancel',
};
const RULES = Object.fromEntries(
  Object.entries(ALLOWED).flatMap(([who, routes]) => routes.split(/,\s+/).map((route) => [route, who.split(' ')])),
);
const signOutLast = (routes) => routes.toSorted((a, b) => +a.name.includes('logout') - +b.name.includes('logout'));

test.each(['visitor', 'dealer', 'manager', 'admin'])(
  'every described route lets in or refuses the %s',
  async (role) => {
    const site = await openSite(database);
    const routes = await fillSite(site);
    expect(routes.map(({ name }) => name).sort()).toEqual(Object.keys(RULES).sort());

    const refusal = role === 'visitor' ? '401 signed_out' : '403 forbidden';
    const call = (route) => site[role].outcome(route.method, pathOf(route.template, route.params), route.body);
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

test.each(Object.keys(STRANGERS))("no route shows %s a dealer's records or lets them change one", async (kind) => {
  const site = await openSite(database);
  const routes = await fillSite(site);
  const stranger = await STRANGERS[kind](site);
  // What the server keeps in memory is beyond the policies, so it is filled first.
  for (const { template, params } of routes.filter(({ method }) => method === 'GET')) {
    for (const who of [site.dealer, site.admin]) await who.send('GET', pathOf(template, params));
  }
  const secrets = ['Apex', 'apex@', '1HGCM', site.dealer.id, ...(stranger === site.rival ? [] : [site.lot.id])];
  const before = await database.contents();
  const aimedAtOthers = routes.filter(
    ({ method, params, body }) => method === 'GET' || params.id || body?.assignmentId || body?.dealerId,
  );
  for (const { name, method, template, params, body } of aimedAtOthers) {
    for (const query of ['', `?dealerId=${site.dealer.id}`, `?spaceId=${site.spaces.A2}`]) {
      const reply = await stranger.send(method, pathOf(template, params) + query, body);
      expect(JSON.stringify(reply.body), name).not.toMatch(new RegExp(secrets.join('|')));
    }
  }
  expect(await database.contents()).toEqual(before);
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
  const inUrl = (value) =>
    encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : value).toWellFormed());
  let seed = 0;
  let refused = 0;

  for (const { name, method, template, params, queryNames, body } of signOutLast(routes)) {
    const who = RULES[name].includes('admin') ? site.admin : site.dealer;
    const path = pathOf(template, params);
    const spoil = (names, make) =>
      names.flatMap((key) => fc.sample(nasty, { seed: seed++, numRuns: 10 }).map((value) => make(key, value)));
    const calls = [
      ...spoil(Object.keys(params), (key, value) => [pathOf(template, { ...params, [key]: inUrl(value) }), body]),
      ...spoil(queryNames, (key, value) => [`${path}?${key}=${inUrl(value)}`]),
      ...(queryNames.includes('cursor')
        ? ['999999999999999', '1_999999999999999_1', '-1_-999999999999999_-1']
        : []
      ).map((cursor) => [`${path}?cursor=${cursor}`]),
      ...spoil(Object.keys(body ?? {}), (key, value) => [path, { ...body, [key]: value }]),
      ...spoil(body ? ['whole'] : [], (_, value) => [path, value]),
    ];
    for (const [url, sent] of calls) {
      const reply = await who.send(method, url, sent);
      expect(reply.status, `${method} ${url} ${JSON.stringify(sent)}`).toBeLessThan(500);
      if (reply.status === 400) refused++;
    }
    if (!body) continue;
    const before = await database.contents();
    for (const raw of ['{', '[]', '{"__proto__":{"a":1}}', '\xff']) {
      expect(await who.outcome(method, path, Buffer.from(raw, 'latin1')), name).toBe('400 invalid');
    }
    expect(await database.contents()).toEqual(before);
  }
  expect(refused).toBeGreaterThan(800);
});
