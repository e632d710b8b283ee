import { DAY_MS, MINUTE_MS } from '@lotkeeper/core';
import { smtpError } from '../backend/tests/mail/smtp';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { testWithSmtp } from './support/mail';
import { choose, pick, press, shown } from './support/screen';
import { expectAlert, expectTitle, row, words } from './support/steps';

testWithSmtp(
  'staff learn that a notice failed, retry it, and find it in the history',
  async ({ server, site, smtp, open }) => {
    // The dealer's invitation must have gone before their mailbox closes.
    await expect.poll(() => site.manager.all('/mails?status=waiting')).toEqual([]);
    smtp.onRecipient = async (to) => to === site.dealer.email && Promise.reject(smtpError(550, 'Mailbox is closed'));
    await site.manager.post('/dealers', { name: 'Corner Cars' });
    await site.admin.patch('/organisation', { timeZone: 'UTC' });
    const stay = await site.park('A1', 170);
    server.clock.advance(15 * MINUTE_MS);
    await expect.poll(async () => (await site.manager.get('/mails/health')).failing).toBe(1);

    const page = await open(site.manager);
    await expect(shown(page, 'mail-notice')).toContainText('Corner Cars');
    await inspect(page, 'mail-notice');
    await row(page, /Mail is failing/).click();
    const notice = shown(page, 'mail-row').filter({ hasText: 'A fee starts soon' });
    await expect(notice).toContainText(/Failed.*Mailbox is closed/);
    await press(page, 'Send a test');
    await expectAlert(page, `The mail was sent to ${site.manager.email}`);
    await inspect(page, 'mails');

    smtp.onRecipient = () => {};
    await choose(page, 'Failed');
    await expect(shown(page, 'mail-row')).toHaveCount(1);
    await press(page, `Retry the mail to ${site.dealer.email}`);
    await choose(page, 'Sent');
    await expect(notice).toContainText('Sent');
    await row(page, /Corner Cars/).click();
    await expect(page).toHaveURL(/dealers\/.+\/details/);

    await page.goto(`assignments/${stay.id}`);
    await expect(words(page, /notice sent/i)).toBeVisible();
    await expect(words(page, site.dealer.email)).toBeVisible();
  },
);

test('the report shows twelve months, for all lots or for one', async ({ server, site, open }) => {
  const annex = await site.addLot({ name: 'Annex', rows: 1, cols: 2 });
  for (const [index, label] of Object.keys(site.spaces).entries()) {
    const stay = await site.park(label, (400 - index * 30) * 24);
    if (index % 3 === 0)
      await site.release(stay, { endedAt: server.clock.ago((120 - index * 9) * DAY_MS), reason: 'Left' });
    await site.pay(`${300 * (index + 1)}.00`, { date: server.clock.ago((11 - index) * 30 * DAY_MS).slice(0, 10) });
  }
  const { items } = await site.manager.get('/reports/months');
  const dollars = (amount) => Number(amount).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

  const page = await open(site.manager, 'report');
  await expectTitle(page, 'Report');
  await expect(shown(page, 'tile-received')).toContainText(dollars(items[11].received));
  await expect(shown(page, 'report-row')).toContainText(items.map(({ earned }) => dollars(earned)).reverse());
  const bars = page.getByRole('img', { name: /Earned and received/ }).locator('rect');
  const heightOf = async (month) => Number(await bars.nth(2 * month).getAttribute('height'));
  expect((await heightOf(10)) / (await heightOf(0))).toBeCloseTo(items[10].earned / items[0].earned);
  await inspect(page, 'report');

  await pick(page, 'Lot', annex.name);
  await expect(shown(page, 'report-row').nth(1)).toContainText('$0.00 earned');
});
