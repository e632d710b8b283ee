import { expect, test } from 'vitest';
import { fillDemo } from '../../../scripts/demo/fill';
import { apiClient } from '../../../scripts/lib/api-client';
import { fixedClock, serve, signIn } from './support';

test('the demo has every phase, state and kind of money, and a car that leaves grace after two minutes', async () => {
  const clock = fixedClock('2027-01-06T10:00:00Z');
  const { url } = await serve({}, { clock });
  const presentMs = clock.nowMs;
  const signIns = await fillDemo(url, { stopAt: (ms = presentMs) => (clock.nowMs = ms) });
  const tokens = await Promise.all(signIns.map((member) => signIn(url, member)));
  const manager = apiClient(url, tokens[1]);
  const distinct = (items, key) => [...new Set(items.map((item) => item[key]))].sort();
  const list = async (path) => (await manager('GET', path)).items;

  expect(distinct(signIns, 'role')).toEqual(['admin', 'dealer', 'manager']);
  const [lot] = await list('/lots');
  const { spaces } = await manager('GET', `/lots/${lot.id}/map`);
  expect(distinct(spaces, 'state')).toEqual(['available', 'occupied', 'recharging', 'requested']);
  expect(distinct(await list('/ledger'), 'kind')).toEqual(['overtime_charge', 'settlement', 'waiver']);
  expect(distinct(await list('/statements'), 'month')).toEqual(['2026-11', '2026-12']);
  expect(distinct(await list('/mails'), 'to')).toContain('lakeside@example.com');
  expect(distinct(await list('/vehicles'), 'status')).toEqual(['off_lot', 'on_lot', 'sold']);
  expect(distinct(await list('/vehicles'), 'verified')).toEqual([true]);

  expect(await manager('GET', '/assignments/summary')).toMatchObject({
    included: 5,
    grace: 2,
    overtime: 5,
    nextStepAt: '2027-01-06T10:02:00.000Z',
  });
  clock.nowMs += 120_001;
  const [leftGrace] = await list('/assignments?status=active&q=A3');
  expect(leftGrace.fee).toMatchObject({ phase: 'overtime', amount: '30.00' });
});
