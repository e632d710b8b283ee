import { HOUR_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { choose, fill, look, openTab, press, screen, shown } from './support/screen';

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
  await fill(page, { 'Car, space, VIN or dealer': ' bay ' });
  await expectSpaces('B1');
  await fill(page, { 'Car, space, VIN or dealer': 'a2' });
  await expectSpaces('A2');
  await fill(page, { 'Car, space, VIN or dealer': '%' });
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await site.pay('20.00');
  const dealer = await open(site.dealer, 'dashboard');
  await expect(shown(dealer, 'running-fees')).toHaveText('$45.00');
  await expect(shown(dealer, 'outstanding')).toHaveText('$25.00');
  await expect(shown(dealer, 'coming-fees')).toContainText('A3: $30.00 after');
  await expect(dealer.getByRole('radio', { name: 'All 3' })).toBeVisible();
  await look(dealer, 'dealer');
  await openTab(dealer, 'Finance');
  await expect(shown(dealer, 'ledger-row')).toHaveText([/^Overtime charge · A2/, /^Payment · A2/]);
});
