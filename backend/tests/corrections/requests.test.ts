import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { openOffice, rate, reason } from './support';

const database = useDatabase();

test('each change leaves one event that the dealer sees, however often it is sent', async () => {
  const { dealer, spaces, park, release, correct, hoursAgo } = await openOffice(database);
  const stay = await release(await park('A2', 218));
  const change = { startedAt: hoursAgo(300), endedAt: hoursAgo(5), terms: rate('20'), spaceId: spaces.B1 };
  for (let times = 0; times < 2; times++) await correct(stay, change);
  const signed = { at: hoursAgo(0), by: 'Office', reason };
  expect((await dealer.get(`/assignments/${stay.id}`)).events.slice(2)).toEqual([
    { kind: 'arrival_corrected', from: hoursAgo(218), to: hoursAgo(300), ...signed },
    { kind: 'departure_corrected', from: hoursAgo(0), to: hoursAgo(5), ...signed },
    {
      kind: 'terms_corrected',
      from: '7 days, 24 h grace, 15.00 a day',
      to: '7 days, 24 h grace, 20.00 a day',
      ...signed,
    },
    { kind: 'space_corrected', from: 'A2', to: 'B1', ...signed },
  ]);
});

test('the stock number and description need no reason, and blank takes them away', async () => {
  const { manager, enter } = await openOffice(database);
  const { id } = await enter('A2', 218, { stockNumber: '41', description: '1972 Bronco' });
  const change = (body) => manager.patch(`/assignments/${id}`, body);
  expect(await change({ stockNumber: '0042' })).toMatchObject({ stockNumber: '0042', description: '1972 Bronco' });
  expect(await change({ stockNumber: null, description: ' ' })).toMatchObject({ stockNumber: null, description: null });
});

test('a refusal changes nothing', async () => {
  const { admin, manager, rival, spaces, addLot, park, release, makeVoid, hoursAgo } = await openOffice(database);
  const [running, ended, voided] = [await park('A1', 218), await park('A2', 218), await park('A3', 218)];
  await release(ended, { endedAt: hoursAgo(10), reason });
  await makeVoid(voided);
  await park('B1');
  await admin.patch(`/dealers/${rival.id}`, { active: false });
  const annex = await addLot({ name: 'Annex' });
  const startedAt = hoursAgo(200);

  const before = await database.contents();
  for (const [{ id }, action, body, outcome] of [
    [running, '', { startedAt, reason: ' ' }, '400 invalid'],
    [running, '', { billedThrough: null, reason: undefined }, '400 invalid'],
    [running, '', { terms: rate('1.00') }, '403 forbidden'],
    [running, '', { startedAt: hoursAgo(-1) }, '422 bad_time'],
    [running, '', { endedAt: hoursAgo(1) }, '422 bad_time'],
    [running, '', { billedThrough: '2027-01-07' }, '422 bad_time'],
    [running, '', { startedAt, expectedFee: '45.00' }, '409 fee_changed'],
    [running, '', { startedAt, expected: { startedAt: hoursAgo(217) } }, '409 state_changed'],
    [running, '', { spaceId: spaces.B1 }, '409 state_changed'],
    [running, '', { spaceId: annex.spaces.A1 }, '422 other_lot'],
    [running, '', { dealerId: rival.id }, '422 dealer_inactive'],
    [running, '', { dealerId: randomUUID() }, '404 not_found'],
    [running, '/reopen', {}, '409 state_changed'],
    [running, '/void', { reason: '' }, '400 invalid'],
    [ended, '', { startedAt: hoursAgo(9) }, '422 bad_time'],
    [ended, '', { endedAt: hoursAgo(219) }, '422 bad_time'],
    [ended, '', { endedAt: hoursAgo(-1) }, '422 bad_time'],
    [ended, '/reopen', { spaceId: annex.spaces.A1 }, '422 other_lot'],
    ...['', '/reopen', '/void', '/release'].map((action) => [voided, action, {}, '409 state_changed']),
  ]) {
    const sent = manager.outcome(action ? 'POST' : 'PATCH', `/assignments/${id}${action}`, { reason, ...body });
    expect(await sent, action + JSON.stringify(body)).toBe(outcome);
  }
  expect(await database.contents()).toEqual(before);

  const seen = {
    startedAt,
    reason,
    expectedFee: '30',
    expected: { startedAt: running.startedAt, terms: running.terms },
  };
  expect(await manager.outcome('PATCH', `/assignments/${running.id}`, seen)).toBe('200');
});

test('a dry run changes nothing, and tells what the write then does', async () => {
  const { rival, park, pay, release, correct, correctAll, reopen, makeVoid, hoursAgo } = await openOffice(database);
  const [stay, other] = [await park('A1', 218), await park('A2', 242)];
  await pay('50.00');
  const figures = ({ effect, fee, paid, due, endedAt }) => ({ effect, fee, paid, due, endedAt });
  for (const send of [
    (more) => correct(stay, { startedAt: hoursAgo(300), ...more }),
    (more) => release(stay, { endedAt: hoursAgo(50), reason, ...more }),
    (more) => correctAll([stay, other], { terms: rate('20.00'), ...more }),
    (more) => reopen(stay, more),
    (more) => correct(stay, { dealerId: rival.id, ...more }),
    (more) => makeVoid(other, more),
  ]) {
    const before = await database.contents();
    const preview = await send({ dryRun: true });
    expect(await database.contents()).toEqual(before);
    expect(preview.effect.balances[0].after).not.toEqual(preview.effect.balances[0].before);
    expect(figures(await send())).toEqual(figures(preview));
  }
});

describe('many at once', () => {
  test('are all corrected, running or ended, and each dealer gets one mail', async () => {
    const { rival, park, release, correctAll, balance, newMail } = await openOffice(database);
    const stays = [await park('A1', 218), await release(await park('A2', 242)), await park('A3', 218, rival)];
    const { items, effect } = await correctAll([...stays, stays[0]], { terms: rate('10.00') });
    expect(items.map(({ id, due }) => [id, due])).toEqual(
      stays.map(({ id }, at) => [id, at === 1 ? '40.00' : '30.00']),
    );
    expect([effect.feeBefore, effect.feeAfter, await balance()]).toEqual(['150.00', '100.00', '70.00']);

    const mails = (await newMail()).sort((one, other) => one.to.localeCompare(other.to));
    expect(mails.map(({ to, subject }) => `${to}: ${subject}`)).toEqual([
      expect.stringMatching(/^apex@example.com: .*2 of your stays were corrected/),
      expect.stringMatching(/^bay@example.com: .*Your stay in A3 was corrected/),
    ]);
    for (const words of ['from $105.00 to $70.00', reason, '$40.00 (was $60.00)'])
      expect(mails[0].text).toContain(words);
  });

  test('or none is', async () => {
    const { admin, rival, park, makeVoid } = await openOffice(database);
    const [{ id }, voided] = [await park('A1', 218), await makeVoid(await park('A2'))];
    const before = await database.contents();
    const send = (body) =>
      admin.outcome('POST', '/assignments/corrections', { ids: [id], terms: rate('10.00'), reason, ...body });
    const unknownIds = (length) => Array.from({ length }, () => randomUUID());
    expect(await send({ ids: [id, voided.id] })).toBe('409 state_changed');
    expect(await send({ ids: [id, ...unknownIds(999)] })).toBe('404 not_found');
    for (const body of [{ ids: [] }, { ids: unknownIds(1001) }, { terms: undefined }, { dealerId: rival.id }]) {
      expect(await send(body)).toBe('400 invalid');
    }
    expect(await database.contents()).toEqual(before);
  });
});

test('a dealer is mailed only where the balance changes', async () => {
  const { spaces, park, release, correct, reopen, makeVoid, newMail } = await openOffice(database);
  const stay = await park('A1', 218);
  await correct(stay, { spaceId: spaces.A2 });
  await reopen(await release(stay));
  expect(await newMail()).toEqual([]);
  await makeVoid(stay);
  expect(await newMail()).toMatchObject([
    { to: 'apex@example.com', text: expect.stringContaining('$0.00 (was $45.00)') },
  ]);
});
