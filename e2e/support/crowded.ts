import { HOUR_MS } from '@lotkeeper/core';

const LONG_DEALER = 'Müller & Söhne <b>O’Neil</b> 東京モータース International Pre-Owned Vehicle Wholesale';
const LONG_LOT = 'Riverside Overflow Compound, North-East Gate, Behind the Freight Terminal';
const LONG_WORDS = 'Agreed by telephone with the regional office after the gate was closed for repairs. '.repeat(2);

/** Adds what strains a screen: long names, the highest rate, a ten-year stay and a 30×30 lot. Returns their ids. */
export async function crowd({ clock }, site) {
  const { admin, manager } = site;
  const dealer = await site.join('dealer', LONG_DEALER, `${'purchasing.department.'.repeat(3)}eu@example.com`);
  const terms = { includedDays: 365, graceHours: 72, rate: '10000.00' };
  const lot = await site.addLot({ name: LONG_LOT, rows: 30, cols: 30, terms });
  const labels = Object.keys(lot.spaces);
  const park = (label, days) =>
    manager.post('/assignments', {
      spaceId: lot.spaces[label],
      dealerId: dealer.id,
      startedAt: clock.ago(days * 24 * HOUR_MS),
    });

  const ended = await site.release(await park('A01', 3000));
  const running = await park('A02', 3600);
  const inGrace = await park('A03', 367.5);
  for (const [index, label] of labels.slice(30, 70).entries()) await park(label, 90 * index);
  const vehicle = await manager.post('/vehicles', {
    vin: 'ZZZZZZ5NZEW900112',
    assignmentId: running.id,
    make: 'Mercedes-Benz Special Vehicles',
    model: 'Sprinter 3500XD High Roof Extended Crew Van',
    year: 2014,
  });
  await site.pay('9999999.99', { dealerId: dealer.id, spaceId: running.spaceId, reference: LONG_WORDS });
  await site.waive(running, '1234567.89');

  const request = (label) => dealer.post('/requests', { spaceId: lot.spaces[label], note: LONG_WORDS });
  const pending = await request('A04');
  await manager.post(`/requests/${(await request('A05')).id}/reject`, { reason: LONG_WORDS });
  await admin.post('/members', { email: 'invited@example.com', role: 'manager' });
  return { dealer, lot, ended, running, inGrace, vehicle, pending };
}
