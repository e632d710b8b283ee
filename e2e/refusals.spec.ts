import { clientOf } from '../backend/tests/support/client';
import { expect, test } from './support/fixtures';
import { button, fill, look, openTab, press, screen, shown } from './support/screen';
import { PASSWORD } from '../backend/tests/support/furnish';
import { BY_POLLING, expectAlert, expectTitle, justBeforeWrite, signIn, TOYOTA, words } from './support/steps';

test('a 409 reloads and says so, a 403 is refused plainly, and a 401 signs out', async ({ site, open }) => {
  const withdrawn = await site.dealer.post('/requests', { spaceId: site.spaces.A1 });
  const page = await open(site.manager, 'requests');
  await justBeforeWrite(page, `**/${withdrawn.id}/approve`, () => site.dealer.post(`/requests/${withdrawn.id}/cancel`));
  await press(page, 'Approve');
  await expectAlert(page, 'Space state changed');
  await expect(words(page, 'No requests waiting')).toBeVisible();

  const answered = await site.dealer.post('/requests', { spaceId: site.spaces.A3 });
  await page.reload();
  await justBeforeWrite(page, '**/reject', () => site.admin.post(`/requests/${answered.id}/approve`));
  await press(page, 'Reject');
  await press(page, 'Reject request');
  await expect(words(page, 'No requests waiting')).toBeVisible();
  await expectAlert(page, 'Space state changed');

  const waiting = await site.dealer.post('/requests', { spaceId: site.spaces.A2 });
  await page.reload();
  const changeManager = (change) => site.admin.patch(`/members/${site.manager.id}`, change);
  await justBeforeWrite(page, `**/${waiting.id}/approve`, () => changeManager({ role: 'dealer' }));
  // The news of the role replaces the refusal, so it is held back until that has been read.
  let refusalSeen;
  const held = new Promise((resolve) => (refusalSeen = resolve));
  await expect(button(page, 'Approve')).toBeVisible();
  await page.route('**/me', (route) => held.then(() => route.continue()));
  await press(page, 'Approve');
  await expectAlert(page, 'Your role cannot do this');
  refusalSeen();
  await expectAlert(page, 'Your role is now Dealer');
  await expect(page.getByRole('tab', { name: 'Finance' })).toBeVisible();
  expect(await site.stateOf('A2')).toBe('requested');

  // A form with something typed must not hold up the sign-out.
  await openTab(page, 'Scan');
  await fill(page, { VIN: TOYOTA });
  await justBeforeWrite(page, '**/vehicles', () => changeManager({ active: false }));
  await press(page, 'Save');
  await expectTitle(page, 'Sign in');
  await look(page, 'signed-out');
});

test("a link to another dealer's vehicle, another role's page or nowhere is no dead end", async ({ site, open }) => {
  const vehicle = await site.dealer.post('/vehicles', { vin: TOYOTA });
  const page = await open(site.rival, `vehicles/${vehicle.id}`);
  await expect(words(page, 'The vehicle was not found')).toBeVisible();
  await look(page, 'not-found');
  await press(page, 'Back');
  await expect(words(page, 'You have no spaces')).toBeVisible();
  for (const address of ['users', 'requests', 'sign-in', 'nowhere']) {
    await page.goto(address);
    await expect(words(page, 'You have no spaces')).toBeVisible();
  }
  await page.goto('set-password');
  await expectTitle(page, 'This link is incomplete');
  await look(page, 'no-token');
});

test('offline, the map and the requests stay, and nothing can be written', async ({ server, site, open }) => {
  await site.dealer.post('/requests', { spaceId: site.spaces.A2 });
  const page = await open(site.manager, 'map');
  await expect(button(page, 'A2, requested')).toBeVisible();
  await expect(page.getByTestId('tab-count')).toHaveText('1');

  await server.stop();
  await openTab(page, 'Requests');
  await expect(shown(page, 'offline-banner')).toContainText(/last updated \d\d:\d\d/, BY_POLLING);
  await expect(button(page, 'Approve')).toBeDisabled();
  await expect(button(page, 'Reject')).toBeDisabled();
  await openTab(page, 'Map');
  await expect(shown(page, 'offline-banner')).toContainText(/last updated \d\d:\d\d/);
  await look(page, 'map');
  await press(page, 'A1, available');
  await expect(words(page, 'This could not be loaded')).toBeVisible();

  await server.startAgain();
  await expect(button(page, 'Assign')).toBeEnabled();
});

test('before there is a lot, each screen says what is missing', async ({ server, open }) => {
  const as = (token) => clientOf(Number(new URL(server.url).port), token);
  const account = { email: 'admin@example.com', password: PASSWORD, displayName: 'Office' };
  const office = as((await as().post('/auth/signup', account)).token);
  await office.post('/organisation', { name: 'North Yard', currency: 'USD' });
  const { inviteUrl } = await office.post('/members', { email: 'apex@example.com', role: 'dealer' });

  const admin = await open(null, 'map');
  await signIn(admin, account.email);
  await expectTitle(admin, 'Lot map');
  await expect(words(admin, 'Create your first lot')).toBeVisible();
  await look(admin, 'no-lots');

  const dealer = await open(null, inviteUrl);
  await fill(dealer, { 'New password': PASSWORD });
  await press(dealer, 'Set password');
  const emptyStates = { Map: 'No lots yet', Vehicles: 'Scan a VIN to add a vehicle', Finance: 'No transactions' };
  for (const [tab, text] of Object.entries(emptyStates)) {
    await openTab(dealer, tab);
    await expect(screen(dealer)).toContainText(text);
  }
});
