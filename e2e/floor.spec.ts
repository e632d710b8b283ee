import { HOUR_MS } from '@lotkeeper/core';
import { countActions } from './support/actions';
import { CAMERA_ALLOWED, cameraTest } from './support/camera';
import { expect, test } from './support/fixtures';
import { button, choose, field, fill, look, openTab, pick, press, screen, shown } from './support/screen';
import { expectAlert, expectTitle, HONDA, justBeforeWrite, row, toast, TOYOTA } from './support/steps';

const TRANSPORTER = [
  ...[TOYOTA, HONDA, 'JHLRD77884C900121', '1GNKVGKD5HJ900103'],
  ...['5FNRL38418B900104', '5YJYGDEE2LF900107', '1HGCB7659LA900110', '5TDGSKFC9RS900315'],
];
const LABELS = ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4'];
const SEARCH = 'Car, space, VIN or dealer';

const parked = async ({ manager }) =>
  (await manager.all('/assignments?status=active&sort=longest')).map((stay) =>
    [stay.spaceLabel, stay.dealerName, stay.vehicle?.vin ?? stay.description, stay.stockNumber].join(' ').trim(),
  );

cameraTest('a transporter of 8 cars is checked in with at most 20 actions', async ({ site, open, holdUp }) => {
  await holdUp('code39', TRANSPORTER[0]);
  const page = await open(site.manager, '', CAMERA_ALLOWED);
  const actions = await countActions(page);
  await openTab(page, 'Scan');
  await pick(page, 'Dealer', 'Apex Motors');
  for (const [index, vin] of TRANSPORTER.entries()) {
    await expect(field(page, 'VIN')).toHaveValue(vin);
    await expect(button(page, `Space: ${LABELS[index]}`)).toBeVisible();
    await expect(shown(page, 'decoded-vehicle')).toBeVisible();
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    if (index === 1) await look(page, 'second-car');
    await holdUp('code39', TRANSPORTER[index + 1] ?? vin);
    await press(page, 'Save');
  }
  await expect(toast(page)).toHaveText('2024 Toyota Sienna is checked in to B4');
  expect(await parked(site)).toEqual(TRANSPORTER.map((vin, index) => `${LABELS[index]} Apex Motors ${vin}`));
  expect((await actions()) + TRANSPORTER.length).toBe(19);

  // The last label is still in view, and opens its stay only when Scan is opened anew.
  await expect(shown(page, 'vin-camera').locator('video')).toHaveJSProperty('videoWidth', 1920);
  await look(page, 'ready-again');
  await openTab(page, 'Map');
  await openTab(page, 'Scan');
  await expectTitle(page, 'Space B4');
  await expect(shown(page, 'fee-amount')).toHaveText('$0.00');
  await expect(button(page, 'Release')).toBeVisible();
});

test('a keyboard scanner needs no touch, stops at a warning, and a car with no VIN is described', async ({
  site,
  open,
}) => {
  const before = await site.park('C4', 5, site.rival);
  await site.rival.post('/vehicles', { vin: HONDA, assignmentId: before.id });
  await site.release(before);
  const page = await open(site.manager, 'scan');
  const scan = (text) => page.keyboard.type(`${text}\n`);
  await pick(page, 'Dealer', 'Apex Motors');
  await scan(`*I${TOYOTA}*`);
  await expect(toast(page)).toHaveText('2019 Toyota Camry is checked in to A1');

  await scan(HONDA);
  await expectAlert(page, 'This VIN was last here for another dealer, Bay Autos');
  await look(page, 'another-dealer');
  expect(await parked(site)).toHaveLength(1);
  await scan(HONDA);
  await expect(toast(page)).toHaveText('2003 Honda Accord is checked in to A2');

  await scan('124379N508335');
  await press(page, 'No VIN, or an old one');
  await expect(field(page, 'Description')).toHaveValue('124379N508335');
  await fill(page, { Description: '1969 Camaro 124379N508335', 'Stock number': 'C-69' });
  await look(page, 'described');
  await press(page, 'Save');
  await expect(toast(page)).toContainText('is checked in to A3');
  expect(await parked(site)).toEqual([
    `A1 Apex Motors ${TOYOTA}`,
    `A2 Apex Motors ${HONDA}`,
    'A3 Apex Motors 1969 Camaro 124379N508335 C-69',
  ]);
  await scan(TOYOTA);
  await expectTitle(page, 'Space A1');
});

test('past 30 stays no space is chosen by chance, and a car that was just added is not replaced', async ({
  site,
  open,
}) => {
  const { manager, dealer, rival } = site;
  await site.admin.patch(`/lots/${site.lot.id}`, { rows: 9 });
  const { spaces } = await manager.get(`/lots/${site.lot.id}/map`);
  const { id } = await site.park('A1', 300);
  for (const space of spaces.slice(2, 34))
    await manager.post('/assignments', { spaceId: space.id, dealerId: rival.id, description: 'Van' });
  await site.park('A2', 0, rival);

  const page = await open(manager, 'scan');
  await page.route('**/vin/*', (route) => route.abort(), { times: 1 });
  await fill(page, { VIN: TOYOTA });
  await press(page, 'Try decoding again');
  await expect(shown(page, 'decoded-vehicle')).toContainText('Camry');
  await expect(button(page, 'Dealer: choose')).toBeVisible();
  await pick(page, 'Dealer', 'Apex Motors');
  await expect(button(page, 'Space: A1')).toBeVisible();
  await justBeforeWrite(page, '**/vehicles', () => dealer.post('/vehicles', { vin: HONDA, assignmentId: id }));
  await press(page, 'Save');
  await expectAlert(page, 'A1 now has a 2003 Honda Accord');
  await look(page, 'filled');
  expect(await manager.all('/vehicles')).toMatchObject([{ vin: HONDA, status: 'on_lot' }]);
});

test("the map shows time on lot, steps by itself, and keeps other dealers' phases to staff", async ({
  server,
  site,
  open,
}) => {
  await site.park('A1', 10);
  const { fee } = await site.park('A2', 191);
  await site.park('B1', 218, site.rival);
  const page = await open(site.manager, 'map');
  await choose(page, 'Time on lot');
  await expect(shown(page, 'map-legend')).toContainText('Included 1Grace 1Overtime 1No car 9');
  await look(page, 'time-on-lot');
  await pick(page, 'Dealer', 'Apex Motors');
  await expect(shown(page, 'map-legend')).toContainText('Included 1Grace 1Overtime 0');

  const dealer = await open(site.dealer, 'map');
  await choose(dealer, 'Time on lot');
  await expect(button(dealer, 'A2, occupied, grace, yours')).toBeVisible();
  await expect(button(dealer, 'B1, occupied')).toBeVisible();
  await look(dealer, 'own');
  // Nothing that the server sends changes, bar its time.
  server.clock.set(Date.parse(fee.graceEndsAt) + HOUR_MS);
  await openTab(dealer, 'Vehicles');
  await openTab(dealer, 'Map');
  await expect(button(dealer, 'A2, occupied, overtime, yours')).toBeVisible();
});

test('a search leads to its place on a large map, which one control fits on the screen', async ({ site, open }) => {
  const { spaces } = await site.addLot({ name: 'Airfield', rows: 30, cols: 30 });
  const add = (spaceId, vin) =>
    site.manager.post('/assignments', { spaceId, dealerId: site.dealer.id, vehicle: { vin } });
  await add(spaces.T22, TOYOTA);
  await site.release(await add(site.spaces.A1, 'JHLRD77884C900121'));

  const page = await open(site.manager);
  await fill(page, { [SEARCH]: 'CRV' });
  await expect(shown(page, 'stay-card')).toHaveText([/CR-V.*Main.*Ended/]);
  await fill(page, { [SEARCH]: 'camry 0302' });
  await expect(shown(page, 'stay-card')).toHaveText([/Camry.*Airfield/]);
  await look(page, 'result');
  await press(page, 'Show T22 on the map');
  await expect(button(page, 'T22, occupied, found')).toBeInViewport({ ratio: 1 });
  await look(page, 'found');

  await press(page, 'Show the whole lot');
  await expect(shown(page, 'whole-lot')).toBeInViewport({ ratio: 1 });
  await look(page, 'whole');
  await screen(page)
    .getByRole('button', { name: /^Zoom in on / })
    .last()
    .click();
  await expect(button(page, 'AD30, available')).toBeInViewport({ ratio: 1 });

  await fill(page, { 'Find a car or a space': 'apex' });
  await expect(shown(page, 'map-results').getByRole('button')).toHaveText([/T22/, /A1.*Left/]);
  await look(page, 'map-search');
  await row(page, 'T22').click();
  await expect(button(page, 'T22, occupied, found')).toBeInViewport({ ratio: 1 });
});
