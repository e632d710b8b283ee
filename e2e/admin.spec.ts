import { inspect } from './support/inspect';
import { expect, test } from './support/fixtures';
import { button, choose, field, fill, look, openTab, pick, press, shown } from './support/screen';
import { expectAlert, expectTitle, justBeforeWrite, pressInDialog, row, toast, words } from './support/steps';

test('the dashboard counts lots and users, totals what is owed, and leads on', async ({ site, open }) => {
  await site.park('A2', 218);
  await site.park('A3', 200, site.rival);
  await site.pay('10.00');
  await site.addLot({ name: 'Overflow' });
  const page = await open(site.admin);
  await expect(shown(page, 'outstanding')).toHaveText('$65.00');
  await expect(row(page, /Lots$/)).toContainText('2Lots');
  await expect(row(page, /Users$/)).toContainText('4Users');
  await expect(row(page, 'Time on lot')).toContainText('2 in overtime, 0 in grace, 0 included');
  await look(page, 'dashboard');

  await row(page, 'Time on lot').click();
  await expect(shown(page, 'stay-card')).toHaveCount(2);
  await press(page, 'Back');
  await row(page, /Lots$/).click();
  await expect(row(page, '3 × 4')).toHaveText([/^Main/, /^Overflow/]);
  await look(page, 'lots');
});

test('the editor removes spaces, adds chargers and resizes, but leaves a space in use', async ({ site, open }) => {
  await site.park('C4');
  const page = await open(site.admin, 'lots');
  await row(page, 'Main').click();
  await press(page, 'A1, available');
  await press(page, 'B2, available');
  await press(page, 'Row 1, column 1, not a space');
  await expect(button(page, 'A1, available')).toBeVisible();
  await expect(words(page, '11 spaces')).toBeVisible();
  await press(page, 'C4, occupied');
  await expectAlert(page, 'C4 is assigned. Release it or move its car');

  await choose(page, 'Chargers');
  await press(page, 'A3, available');
  await press(page, 'A4, available');
  await press(page, 'A3, available, with a charger');
  await expect(row(page, /with a charger$/)).toHaveText(['A4']);
  await look(page, 'editor');

  await press(page, 'Name and size');
  await fill(page, { 'Lot name': 'Front', Rows: '' });
  await press(page, 'Save');
  await expectAlert(page, 'Enter a whole number from 1 to 30');
  await fill(page, { Rows: '2' });
  await press(page, 'Save');
  await expect(words(page, 'C4 is assigned')).toBeVisible();
  await look(page, 'resize-refused');
  await fill(page, { Rows: '4', Columns: '6' });
  await press(page, 'Save');
  await expectTitle(page, 'Front');
  await expect(words(page, '23 spaces')).toBeVisible();
  await press(page, 'Name and size');
  await fill(page, { Columns: '5' });
  await press(page, 'Save');
  await expect(words(page, '19 spaces')).toBeVisible();

  await page.goto('map');
  await expect(button(page, 'D5, available')).toBeVisible();
  await expect(row(page, /^B\d/)).toHaveText(['B1', 'B3', 'B4', 'B5']);
});

test('rental terms are checked, saved for one lot, and spare the cars already there', async ({ site, open }) => {
  await site.park('A2', 218);
  await site.addLot({ name: 'Overflow' });
  const page = await open(site.admin);
  await row(page, 'Rental terms').click();
  const RATE = 'Rate per started day (USD)';
  await fill(page, { 'Included days': '366', 'Grace hours': '73', [RATE]: '14.999' });
  await press(page, 'Save terms');
  await expect(page.getByRole('alert')).toHaveText([/0 to 365/, /0 to 72/, /amount|decimals/]);
  await look(page, 'terms-refused');

  await fill(page, { 'Included days': '3', 'Grace hours': '0', [RATE]: '14,99' });
  await expect(words(page, '3 days included, no grace, then $14.99 a started day.')).toBeVisible();
  await expect(words(page, 'Free for 3 days. The first fee is $14.99, for 1 day.')).toBeVisible();
  await pick(page, 'Lot', 'Overflow');
  await pressInDialog(page, 'Stay');
  await press(page, 'Save terms');
  await expect(toast(page)).toHaveText('The terms are saved');
  await look(page, 'terms');
  expect((await site.admin.all('/lots')).map(({ terms }) => terms)).toEqual([
    { includedDays: 3, graceHours: 0, rate: '14.99' },
    { includedDays: 7, graceHours: 24, rate: '15.00' },
  ]);
  await pick(page, 'Lot', 'Overflow');
  await expect(field(page, RATE)).toHaveValue('15.00');
  await pick(page, 'Lot', 'Main');

  await press(page, 'Back');
  await openTab(page, 'Map');
  await press(page, 'A2, occupied');
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');

  // The form must not start from the terms that this device last saw.
  await press(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(row(page, /Lots$/)).toContainText('2Lots');
  await site.admin.patch(`/lots/${site.lot.id}`, { terms: { includedDays: 3, graceHours: 0, rate: '20' } });
  await row(page, 'Rental terms').click();
  await expect(field(page, RATE)).toHaveValue('20.00');
});

test("one Admin's change to a lot never undoes another's, and an empty lot is put away", async ({ site, open }) => {
  const path = `/lots/${site.lot.id}`;
  const page = await open(site.admin, 'rental-terms');
  await fill(page, { 'Grace hours': '0' });
  await justBeforeWrite(page, `**${path}`, () =>
    site.admin.patch(path, { rows: 5, terms: { ...site.lot.terms, rate: '20' } }),
  );
  await press(page, 'Save terms');
  await expectAlert(page, 'Someone has just changed this');
  await expect(field(page, 'Rate per started day (USD)')).toHaveValue('20.00');
  await page.unrouteAll();
  await press(page, 'Save terms');
  await expect(toast(page)).toHaveText('The terms are saved');

  await page.goto(`.${path}/size`);
  await fill(page, { 'Lot name': 'Front' });
  await justBeforeWrite(page, `**${path}`, () => site.admin.patch(path, { cols: 6 }));
  await press(page, 'Save');
  await expectTitle(page, 'Dashboard');
  expect(await site.admin.all('/lots')).toMatchObject([
    { name: 'Front', rows: 5, cols: 6, terms: { graceHours: 0, rate: '20.00' } },
  ]);

  await site.addLot({ name: 'Overflow' });
  await row(page, /Lots$/).click();
  await row(page, 'Front').click();
  await press(page, 'Name and size');
  await press(page, 'Archive lot');
  await pressInDialog(page, 'Archive');
  await expect(row(page, ' × ')).toHaveText([/^Overflow/]);
  await inspect(page, 'archived');
  await press(page, 'Restore Front');
  await expect(row(page, ' × ')).toHaveText([/^Front/, /^Overflow/]);
});

test('the Admin is asked for the time zone, and changes the organisation', async ({ site, open }) => {
  const page = await open(site.admin, '', { timezoneId: 'Europe/Berlin' });
  await expect(shown(page, 'time-zone-notice')).toContainText(/timed mail wait.*Use Europe\/Berlin/);
  await look(page, 'asked');
  await press(page, 'Choose another');
  await expectAlert(page, 'No time zone is chosen yet');
  await press(page, 'Time zone: choose');
  await fill(page, { Search: 'new york' });
  await page.getByRole('button', { name: 'America/New York' }).click();
  const details = '1 Dock Road\nPay by transfer';
  await fill(page, {
    'Organisation name': 'South Yard',
    Currency: 'UDS',
    'Days to pay': '14',
    'Address and how to pay': details,
  });
  await press(page, 'Save');
  await expectAlert(page, 'No currency has this code');
  await inspect(page, 'organisation');
  await fill(page, { Currency: 'eur' });
  await press(page, 'Save');
  await expect(toast(page)).toHaveText('The organisation is saved');
  await press(page, 'Back');
  await expect(shown(page, 'outstanding')).toHaveText('€0.00');
  await expect(shown(page, 'time-zone-notice')).toBeHidden();
  expect((await site.admin.get('/me')).organisation).toMatchObject({
    name: 'South Yard',
    timeZone: 'America/New_York',
    paymentDays: 14,
    details,
  });
});
