import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lotkeeper/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { databaseOn } from '../src/db/database';
import { withOwnerRights, writeAsMember } from '../src/db/restricted';
import { outcomeOf } from './support/client';
import { useDatabase } from './support/database';
import { PASSWORD, tokenIn } from './support/furnish';
import { startServer } from './support/server';
import { openSite } from './support/site';
import { fillSite, RULES } from './support/tour';

const database = useDatabase();
const newKey = () => ({ 'idempotency-key': randomUUID() });
const ANNEX = { name: 'Annex', rows: 1, cols: 1 };
// Signing out ends the token that a repeat would need. Creating the organisation has a test of its own.
const ONLY_ONCE = ['POST /auth/logout', 'POST /organisation'];

test('every signed-in write, sent again under its key, gives the first reply and writes nothing', async () => {
  const names = Object.keys(RULES).filter(
    (name) => !name.startsWith('GET') && !RULES[name].includes('visitor') && !ONLY_ONCE.includes(name),
  );
  let site, routes;
  async function startAfresh() {
    site = await openSite(database);
    routes = await fillSite(site);
  }
  await startAfresh();

  for (const name of names) {
    const key = newKey();
    const who = () => (RULES[name].includes('admin') ? site.admin : site.dealer);
    function send() {
      const { method, path, body } = routes.find((route) => route.name === name);
      return who().send(method, path(), body, key);
    }
    let first = await send();
    // An earlier write of the walk may have used up this one's record.
    if (first.status !== 200) first = await startAfresh().then(send);
    expect.soft([name, outcomeOf(first), first.body.message]).toEqual([name, '200', undefined]);
    if (first.status !== 200) continue;

    await site.sendMail();
    const before = await database.contents();
    const again = await send();
    const { inviteUrl, url, ...linkless } = first.body;
    // What became of a link's mail is known only after the write.
    if (inviteUrl ?? url)
      expect([name, again.status, again.body.inviteUrl ?? again.body.url]).toEqual([name, 200, undefined]);
    else expect([name, again.body]).toEqual([name, linkless]);
    expect([name, outcomeOf(await who().send('PATCH', '/me', { displayName: 'Other' }, key))]).toEqual([
      name,
      '422 id_reused',
    ]);
    expect(await database.contents(), name).toEqual(before);
  }
});

test("a key is one member's, holds across servers and for 7 days, and is not spent on a refusal", async () => {
  const { admin, manager, clock } = await openSite(database);
  const elsewhere = (await startServer(await database.openPool(), { clock })).as(admin.token);
  const key = newKey();
  const lots = async () => (await admin.all('/lots')).length;

  expect(outcomeOf(await admin.send('POST', '/lots', { ...ANNEX, name: 'Main' }, key))).toBe('422 name_taken');
  const reordered = { cols: 1, rows: 1, name: 'Annex' };
  const replies = await Promise.all([
    admin.send('POST', '/lots', ANNEX, key),
    elsewhere.send('POST', '/lots', reordered, key),
  ]);
  expect([replies[0].status, replies[1].body, await lots()]).toEqual([200, replies[0].body, 2]);
  expect(outcomeOf(await manager.send('PATCH', '/me', { displayName: 'Gate' }, key))).toBe('200');

  clock.advance(7 * DAY_MS - 1);
  expect(outcomeOf(await admin.send('POST', '/lots', ANNEX, key))).toBe('200');
  clock.advance(1);
  expect(outcomeOf(await admin.send('POST', '/lots', { ...ANNEX, name: 'Quay' }, key))).toBe('200');
  expect([await lots(), await database.sql('select from idempotency_keys')]).toEqual([3, [{}]]);
  expect(outcomeOf(await admin.send('POST', '/lots', ANNEX, { 'idempotency-key': 'seven' }))).toBe('400 invalid');
});

test('the organisation is created once for a key, and no link is stored with a reply', async () => {
  await database.reset();
  const { visitor, as } = await startServer(database.pool);
  const signUp = { email: 'admin@example.com', password: PASSWORD, displayName: 'Office' };
  const admin = as((await visitor.post('/auth/signup', signUp)).token);
  const key = newKey();
  const create = () => admin.send('POST', '/organisation', { name: 'North Yard', currency: 'USD' }, key);
  const [first, again] = [await create(), await create()];
  expect([again.status, again.body]).toEqual([200, first.body]);

  const { body } = await admin.send('POST', '/members', { email: 'gate@example.com', role: 'manager' }, newKey());
  expect(JSON.stringify(await database.contents())).not.toContain(tokenIn(body.inviteUrl));
});

test('a dry run is refused where a route has none, so that it is never taken for the write', async () => {
  const { admin } = await openSite(database);
  expect(await admin.outcome('POST', '/lots', { ...ANNEX, dryRun: true })).toBe('400 invalid');
  expect(await admin.all('/lots')).toHaveLength(1);
});

test('every PATCH refuses a change that was made from an old view', async () => {
  const site = await openSite(database);
  for (const { name, method, path, body } of (await fillSite(site)).filter((route) => route.method === 'PATCH')) {
    const expected = { id: randomUUID() };
    expect
      .soft([name, await site.admin.outcome(method, path(), { ...body, expected })])
      .toEqual([name, '409 state_changed']);
  }
});

test("the owner's rights end with the outermost step that took them, also when it throws", async () => {
  const { dealer } = await openSite(database);
  const seen = [];
  await writeAsMember(databaseOn(database.pool), dealer.id, false, async (db) => {
    const note = async () =>
      seen.push((await sql`select current_user = session_user as owner`.execute(db)).rows[0].owner);
    await withOwnerRights(db, () => withOwnerRights(db, note).then(note));
    await note();
    await expect(withOwnerRights(db, () => Promise.reject(new Error('Refused')))).rejects.toThrow('Refused');
    await note();
  });
  expect(seen).toEqual([true, true, false, false]);
});
