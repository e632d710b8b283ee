import { expect, test } from '@playwright/test';
import { runServer } from './support/command';
import { choose, fill, look, openTab, pick, press, shown, typedTime } from './support/screen';
import { PASSWORD } from '../backend/tests/support/furnish';

async function join(admin, browser, role, name) {
  await choose(admin, role);
  await fill(admin, { 'E-mail': `${role}@example.com`, 'Name (optional)': name });
  await press(admin, 'Send invitation');
  await expect(admin.getByText(`${name} is invited`)).toBeVisible();
  const page = await (await browser.newContext()).newPage();
  await page.goto(await admin.getByTestId('invite-link').innerText());
  await fill(page, { 'New password': PASSWORD });
  await press(page, 'Set password');
  await expect(page.getByRole('heading', { name: 'Time on lot' })).toBeVisible();
  return page;
}

test("a parked car's fee ticks, is confirmed, is charged once and survives a restart", async ({
  page,
  browser,
}, info) => {
  let server = await runServer(info.outputPath('data'));
  try {
    await page.goto(server.url);
    await press(page, 'Sign up');
    await fill(page, { 'Your name': 'Office', 'E-mail': 'admin@example.com', 'New password': PASSWORD });
    await press(page, 'Create account');
    await fill(page, { 'Organisation name': 'North Yard', Currency: 'usd' });
    await expect(page.getByTestId('toast')).toHaveCount(0);
    await press(page, 'Create organisation');
    await press(page, 'Create lot');
    await fill(page, { 'Lot name': 'North Lot', Rows: '31', Columns: '4' });
    await press(page, 'Create lot');
    await expect(page.getByText('Enter a whole number from 1 to 30')).toBeVisible();
    await fill(page, { Rows: '3' });
    await look(page, 'new-lot');
    await press(page, 'Create lot');
    await expect(page.getByRole('button', { name: /^[A-C][1-4], available$/ })).toHaveCount(12);
    await look(page, 'map');

    await page.goto(`${server.url}/app/invite`);
    const manager = await join(page, browser, 'Manager', 'Front desk');
    const dealer = await join(page, browser, 'Dealer', 'Eastside Auto');

    await openTab(manager, 'Map');
    await press(manager, 'A2, available');
    await press(manager, 'Assign');
    await pick(manager, 'Dealer', 'Eastside Auto');
    await choose(manager, 'Already parked');
    await fill(manager, { 'Arrival date and time': typedTime(new Date(Date.now() - 218 * 3_600_000).toISOString()) });
    await expect(manager.getByTestId('fee-preview')).toHaveText('$45.00');
    await look(manager, 'assign');
    await press(manager, 'Save');

    await expect(manager.getByTestId('fee-amount')).toHaveText('$45.00');
    await expect(manager.getByTestId('fee-check')).toHaveText(/^Confirmed/);
    await expect(manager.getByTestId('grace-end')).toHaveText(/\d\d:\d\d$/);
    const clock = manager.getByTestId('time-on-lot');
    await expect(clock).toHaveText(/^9 d 2 h/);
    await expect(clock).not.toHaveText(await clock.innerText());
    await look(manager, 'space');
    await dealer.reload();
    await expect(dealer.getByTestId('stay-card')).toContainText('$45.00');
    await look(dealer, 'dashboard');

    await press(manager, 'Release');
    await press(manager, 'Release and charge $45.00');
    await expect(shown(manager, 'fee-phase')).toHaveText('Ended');

    await server.stop();
    server = await runServer(info.outputPath('data'), new URL(server.url).port);
    await dealer.reload();
    await openTab(dealer, 'Finance');
    await expect(shown(dealer, 'balance-check')).toHaveText(/^Confirmed/);
    await expect(shown(dealer, 'outstanding')).toHaveText('$45.00');
    await expect(dealer.getByTestId('ledger-row')).toHaveText([/^Overtime charge · A2\$45\.00/]);
    await look(dealer, 'finance');
  } finally {
    await server.stop();
  }
});
