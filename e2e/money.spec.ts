import { HOUR_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { button, choose, field, fill, look, moreActions, openTab, press, screen, shown } from './support/screen';

const rows = (page) => shown(page, 'ledger-row');

test('a payment whose reply is lost is recorded once', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await press(page, 'Settle');
  await expect(field(page, 'Amount received')).toHaveValue('45.00');
  await fill(page, { 'Amount received': '1,250' });
  await press(page, 'Record payment');
  await expect(screen(page).getByRole('alert')).toContainText(/1250.*1\.25/);

  await fill(page, { 'Amount received': ' 20,00', 'Reference (optional)': 'Cheque 1042' });
  await expect(shown(page, 'credit-preview')).toContainText('Left to pay$25.00');
  await page.route('**/settlements', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Record payment of $20.00');
  await expect(page.getByText('No answer came')).toBeVisible();
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await look(page, 'reply-lost');
  await press(page, 'Record payment of $20.00');

  await expect(shown(page, 'fee-due')).toHaveText('$25.00');
  await expect(shown(page, 'fee-breakdown')).toContainText('Cheque 1042');
  expect(await site.history()).toEqual(['settlement 20.00']);
  await look(page, 'paid');
});

test('a split payment is one row for its dealer, and is reversed whole', async ({ site, open }) => {
  await site.release(await site.park('A1', 242));
  await site.park('A2', 218);
  await site.park('B1', 218, site.rival);
  const page = await open(site.manager, 'finance');
  await expect(shown(page, 'outstanding')).toHaveText('$150.00');
  await look(page, 'by-dealer');
  await page.getByRole('button', { name: /^Apex Motors/ }).click();
  await press(page, 'Settle');
  await press(page, 'Record payment of $105.00');
  await expect(shown(page, 'outstanding')).toHaveText('$0.00');
  await expect(rows(page)).toHaveText([
    /^Overtime charge · A2\$45\.00.*Accruing$/,
    /^Payment · A1, A2.*−\$105\.00/,
    /^Overtime charge · A1\$60\.00/,
  ]);
  await look(page, 'history');

  const bySpace = await open(site.manager, `spaces/${site.spaces.A2}`);
  await press(bySpace, 'All transactions');
  await expect(rows(bySpace)).toHaveText([/Accruing$/, /^Payment · A2−\$45\.00.*part of \$105\.00/]);

  await press(page, 'Reverse');
  await press(page, 'Reverse $105.00');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await fill(page, { Reason: 'Wrong dealer' });
  await look(page, 'reverse');
  await press(page, 'Reverse $105.00');
  await expect(shown(page, 'outstanding')).toHaveText('$105.00');
  await expect(button(page, 'Reverse')).toBeHidden();

  const dealer = await open(site.dealer, 'my-finance');
  await expect(shown(dealer, 'outstanding')).toHaveText('$105.00');
  await expect(rows(dealer)).toHaveText([
    /Accruing$/,
    /^Reversal of a payment.*\+\$105\.00.*Wrong dealer$/,
    /^Payment, reversed/,
    /^Overtime charge · A1/,
  ]);
  await look(dealer, 'dealer-history');
});

test('a waiver lowers what is due, and never by more than that', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await moreActions(page, 'Waive part of the fee');
  await fill(page, { 'Amount to waive': '50', Reason: 'The gate was shut' });
  await press(page, 'Waive');
  await expect(screen(page).getByRole('alert')).toContainText('45.00');
  await look(page, 'too-much');
  await fill(page, { 'Amount to waive': '$15' });
  await press(page, 'Waive');

  await expect(shown(page, 'fee-due')).toHaveText('$30.00');
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await expect(shown(page, 'fee-breakdown')).toContainText(/Waiver.*The gate was shut.*−\$15\.00/);
});

test('a fee that grows after it was paid leaves only the difference', async ({ server, site, open }) => {
  await site.park('A2', 218);
  await site.pay('45.00');
  server.clock.advance(24 * HOUR_MS);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await press(page, 'Release');
  await expect(screen(page)).toContainText('Due from Apex Motors$15.00');
  await press(page, 'Release and charge $60.00');
  await expect(shown(page, 'fee-due')).toHaveText('$15.00');
  expect(await site.history()).toEqual(['overtime_charge 60.00', 'settlement 45.00']);
});

test('a long stay folds its days, and they still add up', async ({ site, open }) => {
  await site.park('A2', 47 * 24 - 1);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`);
  const breakdown = shown(page, 'fee-breakdown');
  await expect(breakdown).toContainText(/Days 1–38.*\$570\.00Day 39.*Day 40.*Due\$600\.00/);
  await breakdown.scrollIntoViewIfNeeded();
  await look(page, 'folded');
  await press(page, 'Show earlier days');
  await expect(breakdown.getByText(/^Day \d+ /)).toHaveCount(40);
});

test('the dashboards total, filter, sort and search, each within its role', async ({ site, open }) => {
  await site.park('A1', 20);
  await site.park('A2', 218);
  await site.park('A3', 191);
  await site.park('B1', 300, site.rival);
  const page = await open(site.manager, 'dashboard');
  const cards = shown(page, 'stay-card');
  const expectSpaces = (...labels) => expect(cards).toHaveText(labels.map((label) => new RegExp(`^${label} `)));

  await expect(shown(page, 'running-fees')).toHaveText('$135.00');
  await expect(shown(page, 'fees-in-24h')).toHaveText('$195.00');
  await expect(shown(page, 'fees-in-7d')).toHaveText('$465.00');
  await expectSpaces('A3', 'B1', 'A2', 'A1');
  await look(page, 'staff');
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await press(page, 'Longest stay');
  await expectSpaces('B1', 'A2', 'A3', 'A1');
  await choose(page, 'Overtime 2');
  await expectSpaces('B1', 'A2');
  await fill(page, { 'Space, VIN or dealer': ' bay ' });
  await expectSpaces('B1');
  await fill(page, { 'Space, VIN or dealer': 'a2' });
  await expectSpaces('A2');
  await fill(page, { 'Space, VIN or dealer': '%' });
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await site.pay('20.00');
  const dealer = await open(site.dealer, 'dashboard');
  await expect(shown(dealer, 'running-fees')).toHaveText('$45.00');
  await expect(shown(dealer, 'outstanding')).toHaveText('$25.00');
  await expect(shown(dealer, 'coming-fees')).toContainText('A3: $30.00 after');
  await expect(dealer.getByRole('radio', { name: 'All 3' })).toBeVisible();
  await look(dealer, 'dealer');
  await openTab(dealer, 'Finance');
  await expect(rows(dealer)).toHaveText([/^Overtime charge · A2/, /^Payment · A2/]);
});
