import { DAY_MS } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { PASSWORD } from './support/furnish';
import { openSite } from './support/site';

const database = useDatabase();

test('stays that a clock a year ahead has dated are listed, ended ones too, until they are put right', async () => {
  const { manager, dealer, visitor, as, clock, park, spaces } = await openSite(database);
  const released = await park('A1', 218);
  await park('A2');

  clock.advance(365 * DAY_MS);
  const ahead = as((await visitor.post('/auth/login', { email: manager.email, password: PASSWORD })).token);
  expect((await ahead.post(`/assignments/${released.id}/release`)).fee.amount).toBe('5520.00');
  const assign = (label) => ahead.post('/assignments', { spaceId: spaces[label], dealerId: dealer.id });
  const [running, brief, mistaken] = [await assign('A3'), await assign('A4'), await assign('B1')];
  await ahead.post(`/assignments/${brief.id}/release`);
  expect(await ahead.all('/assignments/future')).toEqual([]);

  clock.advance(-365 * DAY_MS);
  const nextYear = '2028-01-06T10:00:00.000Z';
  expect(await ahead.all('/assignments/future?limit=3')).toMatchObject([
    { id: released.id, lotName: 'Main', spaceLabel: 'A1', dealerName: 'Apex Motors', endedAt: nextYear },
    { id: running.id, startedAt: nextYear, endedAt: null },
    { id: brief.id, startedAt: nextYear, endedAt: nextYear },
    { id: mistaken.id },
  ]);

  const [now, reason] = [clock.ago(0), 'Wrong clock'];
  await ahead.patch(`/assignments/${released.id}`, { endedAt: now, reason });
  await ahead.patch(`/assignments/${running.id}`, { startedAt: now, reason });
  await ahead.patch(`/assignments/${brief.id}`, { startedAt: clock.ago(1000), endedAt: now, reason });
  await ahead.post(`/assignments/${mistaken.id}/void`, { reason });
  expect([await ahead.all('/assignments/future'), (await ahead.get('/balances')).total]).toEqual([[], '45.00']);
});
