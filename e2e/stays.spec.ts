import { expect, test } from './support/fixtures';
import { expectAccessible, inspect } from './support/inspect';
import { button, choose, fill, look, moreActions, pick, press, shown } from './support/screen';
import {
  BY_POLLING,
  expectAlert,
  expectTitle,
  HONDA,
  justBeforeWrite,
  row,
  toast,
  TOYOTA,
  words,
} from './support/steps';

test('a car that was already billed owes only the rest, in the lot that was chosen', async ({ server, site, open }) => {
  server.clock.set('2025-01-06T18:00:00Z');
  const annex = await site.addLot({ name: 'Annex' });
  const page = await open(site.manager, `lots/${site.lot.id}/assign`, {
    before: (fresh) => fresh.clock.install({ time: server.clock.now() }),
  });
  await pick(page, 'Dealer', 'Apex Motors');
  await choose(page, 'Already parked');
  await fill(page, { 'Arrival date and time': '2024-12-28T16:00', 'Description (optional)': '1972 Ford Bronco' });
  await pick(page, 'Lot', 'Annex');
  await page.getByRole('checkbox', { name: 'already billed' }).click();
  await fill(page, { 'Already billed through': '2025-01-05' });
  await expect(shown(page, 'due-preview')).toHaveText('$15.00');
  await look(page, 'assign');

  await site.manager.post('/assignments', { spaceId: annex.spaces.A1, dealerId: site.rival.id });
  await press(page, 'Save');
  await expectAlert(page, 'Space state changed. A1 is now taken by Bay Autos');
  await expect(words(page, 'A1 is now occupied. Choose another space')).toBeVisible();
  await pick(page, 'Space', 'A2');
  await press(page, 'Save');
  await expect(shown(page, 'fee-breakdown')).toContainText(/Billed before.*through 5 Jan 2025−\$30\.00Due\$15\.00/);

  await press(page, 'Put right');
  await row(page, 'Stock number and description').click();
  await fill(page, { 'Stock number (optional)': '0042' });
  await expectAccessible(page, 'details');
  await press(page, 'Save');
  await expect(shown(page, 'car-facts')).toHaveText('1972 Ford BroncoStock number0042DealerApex MotorsLotAnnex');
  await look(page, 'stay');

  await site.waive((await site.dealer.all('/assignments'))[0], '5.00');
  await page.goto('dashboard');
  await expect(shown(page, 'stay-card').filter({ hasText: 'Bronco' })).toContainText(
    /Annex · Stock 0042.*\$30\.00 billed before · \$5\.00 waived · \$10\.00 due/,
  );

  await shown(page, 'stay-card').filter({ hasText: 'Bronco' }).click();
  await press(page, 'Put right');
  await row(page, 'Days billed before').click();
  await fill(page, { 'Already billed through': '2025-01-06', Reason: 'From the old invoice' });
  await expect(shown(page, 'effect-balance')).toHaveText('Balance of Apex Motors$10.00$0.00');
  await inspect(page, 'billed');
  await press(page, 'Correct the billed days');

  await press(page, 'Put right');
  await row(page, 'It never happened').click();
  await expect(words(page, 'Apex Motors was billed $45.00 too much')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Add the difference' }).click();
  await expect(shown(page, 'effect-balance')).toContainText('$45.00 credit');
  await fill(page, { Reason: 'It never came' });
  await look(page, 'old-bill');
  await press(page, 'Void the stay');
  await expectTitle(page, 'Void stay in A2');
  expect((await site.dealer.get('/balances')).items[0].credit).toBe('45.00');
});

test('Release counts a payment made meanwhile, and its notice offers Undo, as does a sale’s', async ({
  site,
  open,
}) => {
  const { id } = await site.park('A2', 218);
  await site.dealer.post('/vehicles', { vin: HONDA, assignmentId: id });
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  async function undo() {
    await press(toast(page), 'Undo');
    await expect(toast(page)).toContainText('Undone');
    await expectTitle(page, 'Space A2');
    await expect(shown(page, 'fee-phase')).toHaveText('Overtime');
  }

  await press(page, 'Release');
  await expect(shown(page, 'final-fee')).toHaveText('$45.00');
  await site.pay('20.00');
  await expect(words(page, '$25.00')).toBeVisible(BY_POLLING);
  await press(page, 'Release and charge $45.00');
  await expectTitle(page, 'Past stay in A2');
  await look(page, 'released');
  await undo();

  await moreActions(page, 'Mark sold');
  await press(page, 'Mark sold and charge $45.00');
  await undo();
  expect(await site.dealer.get(`/assignments/${id}`)).toMatchObject({ due: '25.00', vehicle: { status: 'on_lot' } });
});

test('a sale at 0.00 from an old view sells nothing, and says why', async ({ site, open }) => {
  const { id: assignmentId } = await site.park('A2');
  const { id } = await site.dealer.post('/vehicles', { vin: HONDA, assignmentId });
  const page = await open(site.dealer, `vehicles/${id}/sell`);
  await justBeforeWrite(page, '**/sell', () => site.manager.post('/vehicles', { vin: TOYOTA, assignmentId }));
  await press(page, 'Mark sold and charge $0.00');
  await expectAlert(page, 'Space state changed. This vehicle no longer holds a space');
  expect((await site.dealer.get(`/vehicles/${id}`)).status).toBe('off_lot');
});

test("a removed space's history is reached from a stay that was in it", async ({ site, open }) => {
  const { id } = await site.release(await site.park('A1', 218));
  await site.pay('45.00');
  await site.admin.put(`/lots/${site.lot.id}/cells/1/1`, { isSpace: false, hasCharger: false });
  const page = await open(site.manager, `assignments/${id}`);
  await row(page, 'Its other stays and payments').click();
  await expect(shown(page, 'space-state')).toHaveText('Removed');
  await expect(shown(page, 'space-past')).toContainText(/Payment.*−\$45\.00.*Stay, /);
  await expect(button(page, 'Assign')).toBeHidden();
  await look(page, 'removed');
});
