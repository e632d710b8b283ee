import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import { furnishSite } from '../backend/tests/support/furnish';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { fill, look, openTab, pick, press, shown } from './support/screen';
import { dialog, expectAlert, expectTitle, HONDA, row, words } from './support/steps';

async function downloadedText(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return (await extractText(new Uint8Array(await readFile(await download.path())), { mergePages: true })).text;
}

/** By November's end Apex owes 110.00, and Bay 450.00 more than October's 75.00. */
async function afterNovember(server) {
  server.clock.set('2026-12-02T16:00:00Z');
  const site = await furnishSite(server);
  const { manager, dealer, rival, spaces } = site;
  const car = { vehicle: { vin: HONDA }, stockNumber: 'S-17', startedAt: '2026-11-10T18:00:00Z' };
  await manager.post('/assignments', { spaceId: spaces.A1, dealerId: dealer.id, ...car });
  await manager.post('/assignments', { spaceId: spaces.A2, dealerId: rival.id, startedAt: '2026-10-20T18:00:00Z' });
  await site.pay('100.00', { date: '2026-11-30', reference: 'Cheque 4411' });
  return site;
}

test('an Admin makes the first close in four actions, and the dealer finds the statement and a receipt', async ({
  server,
  open,
}) => {
  const { admin, dealer } = await afterNovember(server);
  await admin.patch('/organisation', { timeZone: 'America/Chicago' });
  const office = await open(admin);
  await row(office, /Close November 2026/).click();
  await expect(shown(office, 'drafts-total')).toHaveText('$635.00');
  await inspect(office, 'drafts');
  await press(office, 'Close and send');
  await fill(office, { 'Your address and how to pay': '12 Dock Road\nPay to account 123-456' });
  await inspect(office, 'confirm');
  await press(office, 'Close and send 2');

  await expect(shown(office, 'statement')).toHaveText([/Bay Autos.*\$525\.00/, /Apex Motors.*\$110\.00/]);
  await inspect(office, 'statements');
  expect((await admin.all('/mails')).filter(({ subject }) => subject.startsWith('Statement'))).toHaveLength(2);
  await press(office, 'Back');
  await expect(row(office, /Close November 2026/)).toHaveCount(0);

  const phone = await open(dealer);
  await openTab(phone, 'Finance');
  await expect(shown(phone, 'billed')).toHaveText('$110.00');
  await expect(shown(phone, 'not-billed')).toHaveText('$15.00');
  await look(phone, 'finance');
  expect(await downloadedText(phone, row(phone, /^Receipt/))).toContain('USD 100.00');
  await row(phone, /Statements/).click();
  await expect(shown(phone, 'statement')).toHaveCount(1);
  await row(phone, /Statement 1/).click();
  await expect(shown(phone, 'statement-unpaid')).toHaveText('$110.00');
  await inspect(phone, 'statement');
  expect(await downloadedText(phone, row(phone, 'PDF of statement 1'))).toMatch(/USD 110\.00[^]*account 123-456/);
  await row(phone, /Overtime: 2003 Honda Accord/).click();
  await expect(words(phone, 'How this fee is made')).toBeVisible();
});

test('a close asks for the zone and its start, asks again after a change, and can be reopened', async ({
  server,
  open,
}) => {
  const { admin, manager, rival } = await afterNovember(server);
  await admin.patch('/organisation', { paymentDays: 0 });
  const page = await open(admin, 'close-month', { timezoneId: 'America/Chicago' });
  await row(page, /^Use .*Chicago/).click();
  await expect(row(page, /Bay Autos/)).toContainText('Opening $75.00');
  await pick(page, 'Start from', 'October 2026');
  await expect(row(page, /Bay Autos/)).toContainText('Opening $0.00');
  await row(page, /Bay Autos/).click();
  await expect(shown(page, 'statement-line')).toHaveText([/35 days, 27 Oct 2026 to 30 Nov 2026.*\$525\.00/]);
  await inspect(page, 'draft');
  await press(page, 'Back');

  await press(page, 'Close without sending');
  await manager.post('/charges', { dealerId: rival.id, amount: '40.00', reference: 'Tow', date: '2026-11-30' });
  await press(dialog(page), 'Close November 2026');
  await press(page, 'Read them again');
  await expectAlert(page, 'Read those that are marked');
  await expect(shown(page, 'draft')).toHaveText([/^Apex MotorsOpening/, /^Bay AutosChanged.*\$565\.00/]);
  await look(page, 'changed');
  await press(page, 'Close without sending');
  await press(dialog(page), 'Close November 2026');
  await expectTitle(page, 'Statements');

  server.clock.set('2026-12-04T16:00:00Z');
  await page.goto('ageing');
  await expect(shown(page, 'overdue')).toHaveText('$675.00');
  await expect(shown(page, 'ageing-row')).toHaveText([/Bay Autos.*\$565\.00/, /Apex Motors.*\$110\.00/]);
  await inspect(page, 'ageing');

  await page.goto('statements');
  await press(page, 'Reopen November 2026');
  await fill(page, { Reason: 'A rate was wrong' });
  await press(page, 'Withdraw the statements');
  await expect(row(page, /Close November 2026/)).toBeVisible();
  await row(page, /Bay Autos/).click();
  await expectAlert(page, 'Withdrawn, so do not pay from it: A rate was wrong');
});
