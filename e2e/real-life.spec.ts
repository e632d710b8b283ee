import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { button, choose, fill, look, moreActions, pick, press, screen, shown, typedTime } from './support/screen';

test('cars that are already parked are entered one after another', async ({ server, site, open }) => {
  const page = await open(site.manager, 'dashboard');
  await press(page, 'Assign a space');
  await pick(page, 'Dealer', 'Apex Motors');
  await choose(page, 'Already parked');

  await fill(page, { 'Arrival date and time': typedTime(server.clock.ago(-DAY_MS)) });
  await expect(screen(page).getByRole('alert')).toContainText('future');
  await fill(page, { 'Arrival date and time': typedTime(server.clock.ago(218 * HOUR_MS)) });
  await expect(shown(page, 'fee-preview')).toHaveText('$45.00');
  await press(page, 'Save and add next');
  await expect(page.getByText('A1 is assigned to Apex Motors, with a fee of $45.00 so far.')).toBeVisible();
  await expect(button(page, 'Space: A2')).toBeVisible();
  await expect(button(page, 'Dealer: Apex Motors')).toBeVisible();
  await look(page, 'add-next');

  await fill(page, { 'Arrival date and time': typedTime(server.clock.ago(200 * HOUR_MS)) });
  await expect(shown(page, 'fee-preview')).toHaveText('$30.00');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Space A2' })).toBeVisible();
  await expect(shown(page, 'fee-amount')).toHaveText('$30.00');
  await expect(shown(page, 'event-history')).toContainText('Assigned, arrival');
  expect(await site.owed()).toBe('75.00');
});

test('a move keeps the clock, and both spaces say so', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await moreActions(page, 'Move to another space');
  await pick(page, 'Move to', 'C4');
  await expect(shown(page, 'fee-preview')).toHaveText('$45.00');
  await look(page, 'move');
  await press(page, 'Move');

  await expect(page.getByRole('heading', { name: 'Space C4' })).toBeVisible();
  await expect(shown(page, 'time-on-lot')).toHaveText(/^9 d 2 h/);
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await expect(shown(page, 'event-history')).toContainText('Moved from A2 to C4');
  await page.goto(`spaces/${site.spaces.A2}`);
  await expect(shown(page, 'space-state')).toHaveText('Available');
  await expect(shown(page, 'space-past')).toContainText('Moved to C4');
});

test('a car that left earlier is charged up to then, and its dealer sees why', async ({ server, site, open }) => {
  const { id } = await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await press(page, 'Release');
  await expect(shown(page, 'final-fee')).toHaveText('$45.00');
  await choose(page, 'It left earlier');
  await fill(page, { 'Departure date and time': typedTime(server.clock.ago(20 * HOUR_MS)) });
  await expect(shown(page, 'final-fee')).toHaveText('$30.00');
  await press(page, 'Release and charge $30.00');
  await expect(screen(page).getByRole('alert')).toContainText(/reason/i);
  await fill(page, { Reason: 'Left last night' });
  await look(page, 'release');
  await press(page, 'Release and charge $30.00');
  await expect(shown(page, 'fee-phase')).toHaveText('Ended');
  expect(await site.history()).toEqual(['overtime_charge 30.00']);
  await look(page, 'ended');

  const dealer = await open(site.dealer, `assignments/${id}`);
  await expect(shown(dealer, 'fee-check')).toHaveText('Confirmed by the server, final');
  for (const part of ['fee-amount', 'time-on-lot', 'fee-breakdown', 'event-history']) {
    await expect(shown(dealer, part)).toHaveText(await shown(page, part).textContent());
  }
  await expect(shown(dealer, 'event-history')).toContainText('Left last night');
});

for (const [action, role, confirm] of [
  ['Release', 'manager', 'Release and charge'],
  ['Mark sold', 'dealer', 'Mark sold and charge'],
]) {
  test(`${action} asks again when the fee has stepped since it was shown`, async ({ server, site, open }) => {
    const { id, fee } = await site.park('A2', 215);
    await site.manager.post('/vehicles', { vin: '1HGCM82633A004352', assignmentId: id });
    const page = await open(site[role], `spaces/${site.spaces.A2}`);
    await press(page, action);
    await expect(shown(page, 'final-fee')).toHaveText('$30.00');
    await expect(button(page, `${confirm} $30.00`)).toBeEnabled();

    server.clock.set(Date.parse(fee.next.after) + MINUTE_MS);
    await press(page, `${confirm} $30.00`);
    await expect(shown(page, 'final-fee')).toHaveText('$45.00');
    await expect(screen(page).getByRole('alert').first()).toHaveText(
      /changed from \$30\.00 to \$45\.00\. Nothing was charged/,
    );
    expect(await site.history()).toEqual([]);
    await look(page, 'asked-again');

    await press(page, `${confirm} $45.00`);
    await expect.poll(() => site.history()).toEqual(['overtime_charge 45.00']);
    expect(await site.stateOf('A2')).toBe('available');
  });
}
