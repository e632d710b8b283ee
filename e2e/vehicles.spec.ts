import { CAMERA_ALLOWED, cameraTest } from './support/camera';
import { expect, test } from './support/fixtures';
import { choose, field, fill, look, moreActions, openTab, pick, press, screen, shown } from './support/screen';
import { expectAlert, HONDA, justBeforeWrite, toast, TOYOTA, words } from './support/steps';

const WRONG_CHECK_DIGIT = '1HGCM82623A900286';
const EUROPEAN = 'WVGZZZ5NZEW900112';

cameraTest(
  'the camera reads Code 39, Code 128, QR and Data Matrix, each with one look-up',
  async ({ site, open, holdUp }) => {
    const page = await open(site.dealer, '', CAMERA_ALLOWED);
    const lookedUp = [];
    page.on('request', (request) => lookedUp.push(...(/(?<=\/vin\/).*/.exec(request.url()) ?? [])));
    async function expectRead(vin, details) {
      await expect(field(page, 'VIN')).toHaveValue(vin);
      await expect(shown(page, 'decoded-vehicle')).toContainText(details);
    }

    await holdUp('code39', 'IJHLRD77884C900121');
    await openTab(page, 'Scan');
    await expectRead('JHLRD77884C900121', /Honda.*CR-V.*2004/);
    await holdUp('code128', TOYOTA);
    await press(page, 'Scan again');
    await expectRead(TOYOTA, /Toyota.*Camry.*2019/);
    await holdUp('datamatrix', HONDA);
    await press(page, 'Scan again');
    await expectRead(HONDA, /Honda.*Accord.*2003/);
    await holdUp('qrcode', '1GNKVGKD5HJ900103,2017,CV14526,03,16,17');
    await press(page, 'Scan again');
    await expectRead('1GNKVGKD5HJ900103', /Chevrolet.*Traverse.*2017/);
    expect(lookedUp).toEqual(['JHLRD77884C900121', TOYOTA, HONDA, '1GNKVGKD5HJ900103']);

    // The barcode is still in view, and must not be read over a correction.
    await field(page, 'VIN').press('End');
    await field(page, 'VIN').press('Backspace');
    await expectAlert(page, 'This has 16');
    await expect(shown(page, 'vin-camera')).toBeHidden();
    await expect(field(page, 'VIN')).toHaveValue('1GNKVGKD5HJ90010');

    await holdUp('code39', HONDA.slice(2));
    await press(page, 'Scan again');
    await expect(shown(page, 'vin-camera').locator('video')).toHaveJSProperty('readyState', 4);
    await expect(shown(page, 'vin-camera').locator('video')).toHaveJSProperty('videoWidth', 1920);
    await look(page, 'camera');
    await openTab(page, 'Map');
    await expect(page.locator('video')).toHaveCount(0);
  },
);

cameraTest('with the camera denied, a VIN is typed, and its mistakes are named', async ({ site, open }) => {
  await site.rival.post('/vehicles', { vin: HONDA, assignmentId: (await site.park('B1', 0, site.rival)).id });
  const page = await open(site.dealer, 'scan');
  await expect(words(page, 'The camera is not allowed')).toBeVisible();
  await look(page, 'denied');
  await fill(page, { VIN: '1HGCM82623A9OO206' });
  await expectAlert(page, 'A VIN never has the letter O');

  await fill(page, { VIN: '1hg-cm8262 3a900206' });
  await expect(shown(page, 'decoded-vehicle')).toContainText('Accord');
  await press(page, 'Save');
  await expectAlert(page, 'A vehicle with this VIN is already on the lot');
  await look(page, 'duplicate');

  await fill(page, { VIN: EUROPEAN });
  await expect(field(page, 'Make')).toHaveValue('Volkswagen');
  await expect(field(page, 'Year')).toHaveValue('2014');
  await press(page, 'Save');
  await expectAlert(page, 'Enter the model');
  await look(page, 'unknown');
  await fill(page, { Make: 'Volkswagen', Model: 'Tiguan', Year: '2014' });

  await fill(page, { VIN: WRONG_CHECK_DIGIT });
  await expect(shown(page, 'decoded-vehicle')).toContainText('Accord');
  await expectAlert(page, 'The check digit does not match');
  await look(page, 'check-digit');
  await press(page, 'Save');
  await expect(screen(page)).toContainText(/Off lot.*2003 Honda AccordUnverified/);
  await look(page, 'off-lot');
  await press(page, 'Back');
  await expect(field(page, 'VIN')).toHaveValue('');
});

test('staff check a vehicle in, replace it, and keep one that is not parked', async ({ site, open }) => {
  await site.park('A2', 218);
  await site.addLot({ name: 'Overflow' });
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await moreActions(page, 'Check in a vehicle');
  await expect(screen(page)).toContainText('Check inA2 · Apex Motors');
  await fill(page, { VIN: HONDA });
  await expect(shown(page, 'decoded-vehicle')).toContainText('Accord');
  await look(page, 'check-in');
  await press(page, 'Save');
  await expect(toast(page)).toHaveText('2003 Honda Accord is checked in to A2');
  await expect(screen(page)).toContainText(`VIN${HONDA}`);
  await moreActions(page, 'Replace the vehicle');
  await expectAlert(page, 'It replaces the 2003 Honda Accord');
  await press(page, 'Back');

  await press(page, 'Back');
  await openTab(page, 'Scan');
  await fill(page, { VIN: TOYOTA });
  await expect(shown(page, 'decoded-vehicle')).toContainText('Camry');
  await press(page, 'Save');
  await expectAlert(page, 'Choose a dealer');
  await pick(page, 'Dealer', 'Apex Motors');
  await pick(page, 'Space', /^A2/);
  await expectAlert(page, 'It replaces the 2003 Honda Accord');
  await look(page, 'replace');
  await press(page, 'Save');
  await expect(toast(page)).toHaveText('2019 Toyota Camry is checked in to A2');
  expect(await site.manager.all('/assignments')).toMatchObject([{ vehicle: { vin: TOYOTA }, due: '45.00' }]);

  await fill(page, { VIN: '5YJYGDEE2LF900107' });
  await pick(page, 'Dealer', 'Bay Autos');
  await pick(page, 'Space', 'Not parked yet');
  await press(page, 'Save');
  await expect(toast(page)).toHaveText('2020 Tesla Model Y is saved, off lot');
  expect(await site.manager.all('/vehicles?status=off_lot')).toMatchObject([
    { dealerId: site.rival.id },
    { dealerId: site.dealer.id, vin: HONDA },
  ]);
});

test('a dealer is told when the space was filled during the check-in', async ({ site, open }) => {
  const { id } = await site.park('A2');
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`);
  await press(page, 'Check in a vehicle');
  await fill(page, { VIN: TOYOTA });
  await justBeforeWrite(page, '**/vehicles', () => site.manager.post('/vehicles', { vin: HONDA, assignmentId: id }));
  await press(page, 'Save');
  await expectAlert(page, 'A2 already has a vehicle');
});

test('vehicles are listed by status and owner, and found by the end of a VIN', async ({ site, open }) => {
  await site.dealer.post('/vehicles', { vin: TOYOTA, assignmentId: (await site.park('A2', 218)).id });
  const typed = { vin: EUROPEAN, make: 'Volkswagen', model: 'Tiguan', year: 2014 };
  await site.rival.post('/vehicles', { ...typed, assignmentId: (await site.park('B1', 0, site.rival)).id });
  await site.dealer.post('/vehicles', { vin: HONDA });

  const manager = await open(site.manager, 'vehicles');
  await expect(shown(manager, 'vehicle-row')).toHaveText([
    `2014 Volkswagen TiguanUnverifiedB1${EUROPEAN} · Bay Autos`,
    `2019 Toyota CamryA2${TOYOTA} · Apex Motors`,
  ]);
  await look(manager, 'list');
  await openTab(manager, 'Dashboard');
  await expect(shown(manager, 'stay-card')).toHaveCount(2);
  await fill(manager, { 'Car, space, VIN or dealer': 'ku900302' });
  await expect(shown(manager, 'stay-card')).toHaveText([/^A2 · 2019 Toyota Camry/]);

  const dealer = await open(site.dealer, 'vehicles');
  await expect(shown(dealer, 'vehicle-row')).toHaveText([/^2019 Toyota Camry/]);
  await choose(dealer, 'Sold');
  await expect(words(dealer, 'Scan a VIN to add a vehicle')).toBeVisible();
  await look(dealer, 'empty');
  await choose(dealer, 'Off lot');
  await shown(dealer, 'vehicle-row').click();
  await press(dealer, 'Mark sold');
  await expectAlert(dealer, 'Selling it frees no space');
  await press(dealer, 'Mark sold');
  await expect(toast(dealer)).toHaveText('Marked sold');
  expect(await site.dealer.all('/vehicles?status=sold')).toMatchObject([{ vin: HONDA }]);
  expect(await site.stateOf('A2')).toBe('occupied');
});

cameraTest('a computer without a camera is told so, and not sent to its settings', async ({ site, open }) => {
  const before = (page) => page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  const page = await open(site.dealer, 'scan', { before });
  await expect(words(page, 'No camera was found')).toBeVisible();
  await look(page, 'no-camera');
  await fill(page, { VIN: HONDA });
  await expect(shown(page, 'decoded-vehicle')).toContainText('Accord');
});
