import { HOUR_MS } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { HONDA } from '../support/site';
import { openOffice, reason } from './support';

const database = useDatabase();

const freeLabels = async (who, { id }, since) =>
  (await who.get(`/assignments/${id}/free-spaces?since=${since}`)).items.map(({ label }) => label).join(' ');

test("one dealer's stays cannot overlap either; the refusal leads to the other, in the lot's own time", async () => {
  const { admin, manager, enter, release, correct, hoursAgo } = await openOffice(database);
  await admin.patch('/organisation', { timeZone: 'America/Chicago' });
  const first = await release(await enter('A1', 50, { vehicle: { vin: HONDA } }), { endedAt: hoursAgo(10), reason });
  const second = await enter('A1', 5);
  const { body } = await manager.send('PATCH', `/assignments/${second.id}`, { startedAt: hoursAgo(11), reason });
  expect(body).toMatchObject({ code: 'bad_time', assignmentId: first.id, fields: { startedAt: body.message } });
  expect(body.message).toContain(
    'The 2003 Honda Accord of Apex Motors was in A1 from 4 Jan 2027, 02:00 until 5 Jan 2027, 18:00',
  );
  await expect(correct(first, { endedAt: hoursAgo(4) })).rejects.toThrow(
    /"endedAt":.*has been in A1 since 5 Jan 2027, 23/,
  );
  expect(await correct(first, { endedAt: hoursAgo(5) })).toMatchObject({ endedAt: second.startedAt });
});

test('after a move, an earlier arrival is held to the first space, unless the car was in the second all along', async () => {
  const { manager, rival, spaces, park, release, move, correct, hoursAgo } = await openOffice(database);
  const earlier = await release(await park('A1', 50, rival), { endedAt: hoursAgo(10), reason });
  const stay = await move(await park('A1', 5), 'C4');
  await correct(stay, { startedAt: hoursAgo(10) });
  await expect(correct(stay, { startedAt: hoursAgo(20) })).rejects.toThrow(/was in A1 .*was in C4 all along/);
  await expect(correct(earlier, { endedAt: hoursAgo(1) })).rejects.toThrow(/Apex Motors was in A1 from/);

  const { events } = await correct(stay, { startedAt: hoursAgo(20), spaceId: spaces.C4 });
  expect(events.at(-1)).toMatchObject({ kind: 'space_corrected', from: 'A1, C4', to: 'C4' });
  expect((await manager.get(`/spaces/${spaces.A1}`)).moves).toEqual([]);
  await correct(earlier, { endedAt: hoursAgo(1) });
});

test('a corrected space must have been free for the whole stay', async () => {
  const { manager, rival, spaces, park, release, correct, stateOf, hoursAgo } = await openOffice(database);
  const running = await park('A1', 30);
  const ended = await release(await park('A2', 50, rival), { endedAt: hoursAgo(20), reason });
  await park('A3', 20);
  await rival.post('/requests', { spaceId: spaces.A4 });
  expect(await freeLabels(manager, running, 'arrival')).toMatch(/^A1 B1 /);
  expect(await freeLabels(manager, ended, 'arrival')).toMatch(/^A2 A3 A4 B1 /);

  await expect(correct(running, { spaceId: spaces.A2 })).rejects.toThrow(/422 .*"spaceId":/);
  await expect(correct(ended, { spaceId: spaces.A1 })).rejects.toThrow(/422 .*"spaceId":/);
  await correct(ended, { spaceId: spaces.A3 });
  await correct(running, { spaceId: spaces.A2 });
  expect(await Promise.all(['A1', 'A2', 'A3'].map(stateOf))).toEqual(['available', 'occupied', 'occupied']);
});

test('a stay whose space was used since reopens in one that has been free since the departure', async () => {
  const { manager, rival, spaces, clock, park, release, reopen, stateOf, hoursAgo } = await openOffice(database);
  const stay = await release(await park('A1', 218));
  await release(await park('A2', 50, rival));
  clock.advance(5 * HOUR_MS);
  const next = await park('A1', 2, rival);
  await expect(reopen(stay)).rejects.toThrow(new RegExp(`409 .*A1 is now taken by Bay Autos.*${next.id}`));
  await release(next);
  await expect(reopen(stay)).rejects.toThrow(new RegExp(`422 .*bad_time.*${next.id}`));
  expect(await freeLabels(manager, stay, 'departure')).toMatch(/^A2 A3 /);

  const { events } = await reopen(stay, { spaceId: spaces.A2 });
  expect(events.slice(-2)).toMatchObject([
    { kind: 'moved', from: 'A1', to: 'A2', at: hoursAgo(5) },
    { kind: 'reopened', from: hoursAgo(5), reason },
  ]);
  expect([await stateOf('A1'), await stateOf('A2')]).toEqual(['available', 'occupied']);
});

test('an overlap that an earlier release stored blocks only a change that widens it', async () => {
  const { rival, spaces, park, release, correct, hoursAgo } = await openOffice(database);
  const [first, second] = [await release(await park('A2', 50)), await park('A1', 30)];
  await database.sql(`update assignments set space_id = '${spaces.A1}' where id = '${first.id}'`);
  await expect(correct(second, { startedAt: hoursAgo(31) })).rejects.toThrow('bad_time');
  await correct(second, { startedAt: hoursAgo(29) });
  await correct(first, { startedAt: hoursAgo(60), endedAt: hoursAgo(1) });
  expect(await correct(second, { dealerId: rival.id })).toMatchObject({ spaceLabel: 'A1', startedAt: hoursAgo(29) });
});

test('a void stay counts nowhere, stays readable, and can be entered again', async () => {
  const { manager, dealer, spaces, enter, move, makeVoid, stateOf, hoursAgo } = await openOffice(database);
  const car = { vehicle: { vin: HONDA } };
  const { id } = await makeVoid(await move(await enter('A1', 218, car), 'A2'));
  expect(await dealer.get(`/assignments/${id}?at=${hoursAgo(-100)}`)).toMatchObject({
    voidedAt: hoursAgo(0),
    fee: { amount: '0.00', next: null },
    vehicle: { status: 'off_lot' },
  });
  expect([await stateOf('A2'), (await manager.get(`/spaces/${spaces.A1}`)).moves]).toEqual(['available', []]);
  expect(await manager.get('/assignments/summary')).toMatchObject({ included: 0, overtime: 0, accruing: '0.00' });
  expect(await enter('A1', 218, car)).toMatchObject({ due: '45.00', vehicle: { status: 'on_lot' } });
});
