import { CAMERA_ALLOWED, cameraTest } from './support/camera';
import { expect, test } from './support/fixtures';
import { outboxOf } from './support/mail';
import { button, choose, fill, look, openTab, press, screen, shown } from './support/screen';
import { PASSWORD } from '../backend/tests/support/furnish';
import { BY_POLLING, expectAlert, expectTitle, row, toast, TOYOTA, words } from './support/steps';

const NINE_DAYS_TWO_HOURS = 218;

async function requestFromMap(page, cell) {
  await press(page, cell);
  await press(page, 'Request');
  await press(page, 'Send request');
}

test('1. Sign-up', async ({ open }) => {
  const page = await open();
  await expect(button(page, 'Sign up')).toBeVisible();
  await look(page, 'new-server');
  await press(page, 'Sign up');
  await fill(page, { 'Your name': 'Office', 'E-mail': 'admin@example.com', 'New password': PASSWORD });
  await look(page, 'sign-up');
  await press(page, 'Create account');
  await fill(page, { 'Organisation name': 'North Yard', Currency: 'EUR' });
  await look(page, 'organisation');
  await press(page, 'Create organisation');

  await expect(button(page, 'Create lot')).toBeVisible();
  await expect(words(page, 'Create your first lot')).toBeVisible();
  await look(page, 'first-lot');
  await press(page, 'Settings');
  await expect(screen(page)).toContainText('RoleAdminOrganisationNorth Yard');
});

test('2. Lot creation', async ({ site, open }) => {
  const page = await open(site.admin);
  await row(page, /Lots$/).click();
  await press(page, 'Create lot');
  await fill(page, { 'Lot name': 'South Lot', Rows: '3', Columns: '4' });
  await look(page, 'new-lot');
  await press(page, 'Create lot');

  await expect(button(page, 'Lot: South Lot')).toBeVisible();
  const labels = ['A', 'B', 'C'].flatMap((letter) => [1, 2, 3, 4].map((number) => letter + number));
  await expect(row(page, /, available$/)).toHaveText(labels);
  await expect(shown(page, 'lot-grid').getByTestId('cells-available')).toHaveCSS('fill', 'rgb(16, 185, 129)');
});

test('3. Request', async ({ site, open }) => {
  const manager = await open(site.manager, 'requests');
  await expect(words(manager, 'No requests waiting')).toBeVisible();
  await look(manager, 'no-requests');
  await openTab(manager, 'Dashboard');

  const dealer = await open(site.dealer, 'map');
  await requestFromMap(dealer, 'A2, available');
  await expect(button(dealer, 'A2, requested')).toBeVisible();
  await expect(shown(dealer, 'lot-grid').getByTestId('cells-requested')).toHaveCSS('stroke', 'rgb(245, 158, 11)');

  await expect(toast(manager)).toContainText('New space request. Apex Motors asks for A2', BY_POLLING);
  await look(manager, 'push');
  await toast(manager).getByText('New space request').click();
  await expectTitle(manager, 'Requests');
  await expect(shown(manager, 'request-card')).toContainText('A2 · Apex Motors');
});

test('4. Approval', async ({ site, open }) => {
  await site.dealer.post('/requests', { spaceId: site.spaces.A2 });
  const manager = await open(site.manager, 'requests');
  await press(manager, 'Approve');
  await expect(words(manager, 'No requests waiting')).toBeVisible();
  await openTab(manager, 'Map');
  await expect(button(manager, 'A2, occupied')).toBeVisible();

  const dealer = await open(site.dealer);
  await expect(shown(dealer, 'stay-card')).toHaveText(/^A2 .*\$0\.00$/);
});

test('5. Duplicate request', async ({ site, open }) => {
  await site.dealer.post('/requests', { spaceId: site.spaces.A2 });
  const rival = await open(site.rival, 'map');
  await requestFromMap(rival, 'A2, requested');
  await expectAlert(rival, 'Space no longer available');
  await look(rival, 'taken');
  expect(await site.manager.all('/requests')).toMatchObject([{ dealerId: site.dealer.id }]);
});

cameraTest('6. VIN decode', async ({ site, open, holdUp }) => {
  await site.park('A2');
  await holdUp('code39', TOYOTA);
  const page = await open(site.manager, '', CAMERA_ALLOWED);
  await openTab(page, 'Scan');
  await expect(shown(page, 'decoded-vehicle')).toContainText('MakeToyotaModelCamryYear2019');
  await expect(button(page, 'Space: A2')).toBeVisible();
  await look(page, 'decoded');
  await press(page, 'Save');

  await expect(toast(page)).toHaveText('2019 Toyota Camry is checked in to A2');
  await look(page, 'saved');
  expect(await site.dealer.all('/vehicles')).toMatchObject([{ vin: TOYOTA, verified: true, status: 'on_lot' }]);
});

test('7. VIN format', async ({ site, open }) => {
  const page = await open(site.dealer, 'scan');
  await fill(page, { VIN: TOYOTA });
  await expect(button(page, 'Save')).toBeEnabled();
  await fill(page, { VIN: TOYOTA.slice(0, 16) });
  await expectAlert(page, 'A VIN has 17 characters. This has 16');
  await expect(button(page, 'Save')).toBeDisabled();
  await look(page, 'short');
});

test('8. Decoder offline', async ({ site, open }) => {
  await site.park('A2');
  const page = await open(site.dealer, 'scan');
  await page.route('**/vin/*', (route) => route.abort());
  await fill(page, { VIN: TOYOTA, Make: 'Toyota', Model: 'Camry LE', Year: '2019' });
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await look(page, 'typed');
  await press(page, 'Save');

  await expect(screen(page)).toContainText('2019 Toyota Camry LEUnverified');
  expect(await site.dealer.all('/vehicles')).toMatchObject([{ vin: TOYOTA, verified: false, status: 'on_lot' }]);
});

test('9. Overtime fee', async ({ site, open }) => {
  await site.park('A2', NINE_DAYS_TWO_HOURS);
  const page = await open(site.dealer, 'map');
  await press(page, 'A2, occupied, yours');
  await expect(shown(page, 'fee-breakdown')).toContainText('7 days included, 24 h grace, then $15.00 a started day');
  await expect(shown(page, 'time-on-lot')).toHaveText(/^9 d 2 h/);
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await expect(shown(page, 'fee-check')).toHaveText(/^Confirmed/);
});

test('10. Settle and over-settle', async ({ site, open }) => {
  await site.release(await site.park('A2', NINE_DAYS_TWO_HOURS));
  const page = await open(site.manager, 'finance');
  await row(page, 'Apex Motors').click();
  await expect(shown(page, 'outstanding')).toHaveText('$45.00');
  await press(page, 'Settle');
  await fill(page, { 'Amount received': '50.00' });
  await press(page, 'Record payment of $50.00');
  await expectAlert(page, '45.00');
  expect(await site.history()).toEqual(['overtime_charge 45.00']);

  await fill(page, { 'Amount received': '45.00' });
  await press(page, 'Record payment of $45.00');
  await expect(shown(page, 'outstanding')).toHaveText('$0.00');
  await expect(shown(page, 'ledger-row')).toHaveText([/^Payment.*−\$45\.00/, /^Overtime charge.*\$45\.00/]);
});

test('11. Mark sold', async ({ site, open }) => {
  const { id } = await site.park('A2', NINE_DAYS_TWO_HOURS);
  await site.dealer.post('/vehicles', { vin: TOYOTA, assignmentId: id });
  const page = await open(site.dealer, 'vehicles');
  await shown(page, 'vehicle-row').click();
  await press(page, 'Mark sold');
  await press(page, 'Mark sold and charge $45.00');
  await expect(shown(page, 'stay-card')).toContainText('Ended');
  await expect(button(page, 'Mark sold')).toBeHidden();
  await look(page, 'sold');

  await press(page, 'Back');
  await expect(words(page, 'Scan a VIN to add a vehicle')).toBeVisible();
  await choose(page, 'Sold');
  await expect(shown(page, 'vehicle-row')).toContainText('2019 Toyota Camry');
  await openTab(page, 'Map');
  await expect(button(page, 'A2, available')).toBeVisible();
});

test('12. Recharging', async ({ site, open }) => {
  await site.park('A2');
  const page = await open(site.manager, 'map');
  await press(page, 'A2, occupied');
  await press(page, 'More actions');
  const toggle = page.getByRole('button', { name: 'Start recharging' });
  await expect(toggle).toContainText('This space has no charger');
  await expect(toggle).toBeDisabled();
});

test('13. Password reset', async ({ server, site, open }) => {
  async function confirmationFor(email) {
    const page = await open(null, 'sign-in');
    await press(page, 'Forgot password');
    await fill(page, { 'E-mail': email });
    await press(page, 'Send reset link');
    await expectAlert(page, 'If that address has an account');
    await look(page, 'reset');
    return page.getByRole('alert').innerText();
  }
  expect(await confirmationFor('nobody@example.com')).toBe(await confirmationFor(site.dealer.email));

  const resets = async () => (await outboxOf(server)).filter(({ subject }) => subject.startsWith('Reset'));
  await expect.poll(resets).toMatchObject([{ to: site.dealer.email }]);
});
