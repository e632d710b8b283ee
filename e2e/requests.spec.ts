import { expect, test } from './support/fixtures';
import { button, fill, look, openTab, press, shown } from './support/screen';
import { BY_POLLING, dialog, expectAlert, toast, words } from './support/steps';

test('a request carries its note, and its rejection the reason', async ({ site, open }) => {
  await site.rival.post('/requests', { spaceId: site.spaces.C1 });
  const dealer = await open(site.dealer, 'map');
  await press(dealer, 'A2, available');
  await expect(words(dealer, 'No transactions')).toBeVisible();
  await look(dealer, 'free-space');
  await press(dealer, 'Request');
  await expect(dialog(dealer)).toContainText('The clock starts when a manager approves');
  await expect(dialog(dealer)).toContainText('Free for 8 days. The first fee is $30.00, for 2 days.');
  await fill(dealer, { 'Note (optional)': 'x'.repeat(201) });
  await press(dealer, 'Send request');
  await expectAlert(dealer, '200 characters');
  await look(dealer, 'sheet');
  await fill(dealer, { 'Note (optional)': 'A trade-in arrives at noon' });
  await press(dealer, 'Send request');
  await expect(button(dealer, 'A2, requested')).toBeVisible();

  const manager = await open(site.manager, 'requests');
  const cards = shown(manager, 'request-card');
  await expect(cards).toHaveText([/^C1 · Bay Autos/, /^A2 · Apex Motors.*A trade-in arrives at noon/]);
  await look(manager, 'requests');
  await press(cards.filter({ hasText: 'Apex Motors' }), 'Reject');
  await fill(manager, { 'Reason (optional)': 'Being repainted' });
  await look(manager, 'reject');
  await press(manager, 'Reject request');
  await expect(cards).toHaveText([/^C1/]);
  expect(await site.stateOf('A2')).toBe('available');

  await openTab(dealer, 'Dashboard');
  await expect(shown(dealer, 'own-requests')).toContainText('A2 · MainBeing repaintedRejected');
  await look(dealer, 'rejected');
  await press(dealer, 'Dismiss A2 · Main');
  await expect(shown(dealer, 'own-requests')).toBeHidden();
});

test('a request is made only under terms that the dealer saw, and ends when they change', async ({ site, open }) => {
  const dealer = await open(site.dealer, `spaces/${site.spaces.A1}`);
  await press(dealer, 'Request');
  await expect(dialog(dealer)).toContainText('then $15.00 a started day');
  await site.admin.patch(`/lots/${site.lot.id}`, { terms: { ...site.lot.terms, rate: '20' } });
  await press(dealer, 'Send request');
  await expectAlert(dealer, 'The terms have just changed');
  await expect(dialog(dealer)).toContainText('then $20.00 a started day');
  await look(dealer, 'terms-changed');
  await press(dealer, 'Send request');
  await expect(button(dealer, 'A1, requested')).toBeVisible();

  await site.admin.patch(`/dealers/${site.rival.id}`, { terms: { includedDays: 30, graceHours: 0, rate: '5' } });
  const rival = await open(site.rival, `spaces/${site.spaces.A2}`);
  await press(rival, 'Request');
  await expect(dialog(rival)).toContainText('30 days included, no grace, then $5.00');
  await press(rival, 'Send request');
  await expect(button(rival, 'A2, requested')).toBeVisible();

  const admin = await open(site.admin, 'rental-terms');
  await fill(admin, { 'Rate per started day (USD)': '99' });
  await expectAlert(admin, 'This cancels 1 waiting request.');
  await look(admin, 'cancels');
  await press(admin, 'Save terms');
  await expect(toast(admin)).toHaveText('The terms are saved');
  await openTab(dealer, 'Dashboard');
  await expect(shown(dealer, 'own-requests')).toContainText(/A1 · MainThe terms changed.*Cancelled/);
  expect(await site.stateOf('A2')).toBe('requested');
});

test('the eleventh request is refused until one is cancelled', async ({ site, open }) => {
  for (const spaceId of Object.values(site.spaces).slice(0, 10)) await site.dealer.post('/requests', { spaceId });
  const page = await open(site.dealer, `spaces/${site.spaces.C4}`);
  await press(page, 'Request');
  await press(page, 'Send request');
  await expectAlert(page, 'You have 10 requests waiting');
  await press(page, 'Close');

  await press(page, 'Back');
  await openTab(page, 'Map');
  await press(page, 'A1, requested');
  await expect(button(page, 'Cancel request')).toBeVisible();
  await look(page, 'own-request');
  await press(page, 'Cancel request');
  await expect(shown(page, 'space-state')).toHaveText('Available');
  await press(page, 'Back');
  await press(page, 'C4, available');
  await press(page, 'Request');
  await press(page, 'Send request');
  await expect(button(page, 'C4, requested')).toBeVisible();
});

test('with notifications off, the tab counts the requests and no notice is raised', async ({ site, open }) => {
  await site.dealer.post('/requests', { spaceId: site.spaces.A1 });
  const page = await open(site.manager);
  await expect(page.getByTestId('tab-count')).toHaveText('1');
  await press(page, 'Settings');
  const tokenDropped = page.waitForResponse((reply) => reply.request().postData() === '{"pushToken":null}');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  expect((await tokenDropped).ok()).toBe(true);
  await press(page, 'Back');

  await site.rival.post('/requests', { spaceId: site.spaces.A2 });
  await expect(page.getByTestId('tab-count')).toHaveText('2', BY_POLLING);
  await openTab(page, 'Requests, 2 waiting');
  await expect(shown(page, 'request-card')).toHaveCount(2);
  await expect(toast(page)).toBeHidden();
});
