import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { expectAccessible, inspect } from './support/inspect';
import { button, choose, field, fill, look, press, screen, shown } from './support/screen';
import { dialog, expectAlert, expectTitle, HONDA, justBeforeWrite, row, toast } from './support/steps';
import { loseNextReply } from './support/writes';

const DESK = { viewport: { width: 1280, height: 800 } };
const rows = (page) => shown(page, 'ledger-row');

test('an account through a payment for one car, a large cheque, a refund and a bounce', async ({
  server,
  site,
  open,
}) => {
  const older = await site.release(await site.park('A1', 590), {
    endedAt: server.clock.ago(15 * DAY_MS),
    reason: 'Left',
  });
  const parked = await site.park('A1', 218);
  await site.dealer.post('/vehicles', { vin: HONDA, assignmentId: parked.id });
  const page = await open(site.manager, `spaces/${site.spaces.A1}`);

  await press(page, 'Settle');
  await expect(field(page, 'Amount received')).toHaveValue('90.00');
  await fill(page, { 'Amount received': '1,250' });
  await press(page, 'Record payment');
  await expectAlert(page, /1250.*1\.25/);
  await press(page, 'Only A1: $45.00');
  await inspect(page, 'settle');
  await press(page, 'Record payment of $45.00');
  await expect(shown(page, 'fee-due')).toHaveText('$0.00');
  expect((await site.manager.get(`/assignments/${older.id}`)).due).toBe('45.00');

  await page.goto(`finance?dealerId=${site.dealer.id}`);
  await press(page, 'Charge');
  await fill(page, { Amount: '40' });
  await press(page, 'Record charge of $40.00');
  await expectAlert(page, 'Say what it is for');
  await fill(page, { 'What it is for': 'Tow' });
  await inspect(page, 'charge');
  await press(page, 'Record charge of $40.00');
  await expect(shown(page, 'outstanding')).toHaveText('$85.00');

  await press(page, 'Settle');
  const date = server.clock.ago(2 * DAY_MS).slice(0, 10);
  await fill(page, { 'Amount received': '100', 'Date received': date, 'Reference (optional)': 'Cheque 1042' });
  await press(page, 'Record payment of $100.00');
  await expectAlert(page, 'Apex Motors owes 85.00');
  await press(page, 'Keep the other $15.00 as credit');
  await look(page, 'excess');
  await press(page, 'Record payment of $85.00 and credit of $15.00');
  await expect(shown(page, 'credit')).toHaveText('$15.00');
  expect((await site.manager.get('/ledger')).items.slice(0, 2)).toMatchObject([{ date }, { date }]);
  await inspect(page, 'account');
  await row(page, /Cheque 1042 · \$15\.00 of it as credit/).click();
  await expect(dialog(page)).toContainText(/Tow\$40\.00A1.*\$45\.00/);
  await inspect(page, 'allocations');
  await press(dialog(page), 'Close');

  await press(page, 'Refund');
  await fill(page, { 'Amount paid back': '15.01' });
  await press(page, 'Record refund of $15.01');
  await expectAlert(page, 'has a credit of 15.00');
  await inspect(page, 'refund');
  await fill(page, { 'Amount paid back': '15' });
  await press(page, 'Record refund of $15.00');

  await press(rows(page).filter({ hasText: 'Cheque 1042' }), 'Reverse');
  await choose(page, 'Bounced later');
  await fill(page, { Reason: 'It bounced' });
  await inspect(page, 'reverse');
  await press(page, 'Reverse $100.00');
  await expect(shown(page, 'outstanding')).toHaveText('$100.00');

  const dealer = await open(site.dealer, 'my-finance');
  await expect(rows(dealer)).toHaveText([
    /^Overtime charge · A1\$45\.002003 Honda Accord · …900206 · Main3 days so farAccruing$/,
    /^Reversal of a payment · A1\+\$100\.00.*It bounced.*by Floor$/,
    /^Refund\$15\.00/,
    /^Other charge\$40\.00Tow/,
    /^Payment · A1−\$45\.002003 Honda Accord.*Receipt$/,
    /^Payment, reversed · A1−\$100\.00/,
    /^Overtime charge · A1\$45\.00/,
  ]);
  await inspect(dealer, 'dealer');
  await rows(dealer).last().scrollIntoViewIfNeeded();
  await look(dealer, 'dealer-rows');
});

test('a paid fee is waived, and its credit covers the next day', async ({ server, site, open }) => {
  const { id } = await site.park('A2', 218);
  await site.pay('45.00');
  const page = await open(site.manager, `assignments/${id}/waive`);
  await fill(page, { 'Amount to waive': '50', Reason: 'The gate was shut' });
  await press(page, 'Waive');
  await expectAlert(page, '45.00');
  await fill(page, { 'Amount to waive': '$15' });
  await expect(shown(page, 'credit-preview')).toContainText('Back to the account$15.00');
  await inspect(page, 'waive');
  await press(page, 'Waive');
  await expect(toast(page)).toContainText('$15.00 is waived on A2');

  server.clock.advance(DAY_MS);
  const dealer = await open(site.dealer, 'dashboard');
  await expect(shown(dealer, 'stay-card')).toContainText('Covered by credit');
  await shown(dealer, 'stay-card').click();
  await expect(shown(dealer, 'fee-amount')).toHaveText('$60.00');
  await expect(shown(dealer, 'fee-breakdown')).toContainText(/Waiver.*The gate was shut.*−\$15\.00/);
  await expect(shown(dealer, 'credit-cover')).toContainText('nothing to pay');
  await shown(dealer, 'credit-cover').scrollIntoViewIfNeeded();
  await look(dealer, 'covered');
});

test('the outcome of a slow payment is told after Back, and moves no screen', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `finance?dealerId=${site.dealer.id}`);
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await justBeforeWrite(page, '**/settlements', () => held);
  await press(page, 'Settle');
  await press(page, 'Record payment of $45.00');
  await press(page, 'Back');
  await site.pay('20.00');
  letThrough();
  await expect(page.getByTestId('failure')).toContainText('The payment was not saved. Apex Motors owes 25.00');

  const { mend } = await loseNextReply(page);
  await press(page, 'Settle');
  await press(page, 'Record payment of $25.00');
  await expect(page.getByTestId('unconfirmed')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Charge');
  mend();
  await expect(toast(page)).toContainText('Payment recorded. Apex Motors owes $0.00');
  await expectTitle(page, 'Add a charge');
  expect(await site.history()).toEqual(['settlement 25.00', 'settlement 20.00']);
});

test('at a desk, Finance is searched, sorted and exported', async ({ site, open }) => {
  await site.release(await site.park('A1', 242));
  await site.release(await site.park('A3', 1));
  await site.park('A2', 218);
  await site.park('B1', 300, site.rival);
  await site.pay('90.00', { reference: 'Cheque 7' });
  const page = await open(site.manager, 'finance', DESK);
  const dealers = shown(page, 'balance-row');

  await expect(dealers).toHaveText([/^Apex Motors.*\$15\.00$/, /^Bay Autos.*\$90\.00$/]);
  await press(page, 'Sort by Outstanding');
  await expect(dealers).toHaveText([/^Bay/, /^Apex/]);
  await look(page, 'dealers');
  await expectAccessible(page, 'dealers');
  await fill(page, { "Dealer's name": 'motors APEX' });
  await expect(shown(page, 'outstanding')).toHaveText('$15.00');
  await dealers.click();

  await expect(rows(page)).toHaveText([/Accruing/, /^Payment · A1, A2.*−\$90\.00/, /^Overtime charge · A1/]);
  await press(page, 'Show $0.00 charges');
  await expect(rows(page)).toHaveCount(4);
  await look(page, 'history');
  await expectAccessible(page, 'history');
  const [file] = await Promise.all([page.waitForEvent('download'), button(screen(page), 'Export CSV').click()]);
  const csv = await readFile(await file.path(), 'utf8');
  expect([csv.includes('Cheque 7'), csv.includes('Bay Autos')]).toEqual([true, false]);
  await choose(page, 'Last month');
  await expect(screen(page)).toContainText('No transactions');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto(`finance?spaceId=${site.spaces.A2}`);
  await choose(page, 'Other');
  await expect(rows(page)).toHaveText([/^Payment.*−\$30\.00.*part of \$90\.00/]);
  await inspect(page, 'space');
  await page.goto('finance');
  await choose(page, 'Most owed first');
  await expect(dealers).toHaveText([/^Bay/, /^Apex/]);
  await inspect(page, 'dealers-phone');
});
