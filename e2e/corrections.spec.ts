import { HOUR_MS } from '@lotkeeper/core';
import { countActions } from './support/actions';
import { expect, test } from './support/fixtures';
import { expectAccessible, inspect } from './support/inspect';
import { choose, field, fill, look, pick, press, screen, shown, typedTime } from './support/screen';
import { dialog, expectAlert, expectTitle, HONDA, row, toast } from './support/steps';

const Reason = 'From the gate log';

async function check(page, name) {
  await look(page, name);
  await expectAccessible(page, name);
}

test('each of the six mistakes is put right in at most 7 actions, with the money shown first', async ({
  server,
  site,
  open,
}) => {
  const { id } = await site.park('A2', 218);
  await site.dealer.post('/vehicles', { vin: HONDA, assignmentId: id });
  await site.pay('45.00');
  const page = await open(site.admin, `spaces/${site.spaces.A2}`);
  const arrival = typedTime(server.clock.ago(200 * HOUR_MS));

  async function putRight(mistake, enter, effect, save, title) {
    const actions = await countActions(page);
    await press(page, 'Put right');
    await row(page, mistake).click();
    await enter();
    await expect(shown(page, /^effect-/)).toHaveText(effect);
    await fill(page, { Reason });
    await check(page, mistake);
    await press(page, save);
    await expectTitle(page, title);
    expect(await actions(), mistake).toBeLessThanOrEqual(7);
  }
  const nothing = async () => {};
  const apex = (figures) => `Balance of Apex Motors${figures}`;
  const bay = (figures) => `Balance of Bay Autos${figures}`;

  const enterArrival = () => fill(page, { 'Arrival date and time': arrival });
  await putRight(
    'Wrong arrival',
    enterArrival,
    ['Fee$45.00$30.00', apex('$0.00$15.00 credit')],
    'Correct the time',
    'Space A2',
  );
  await press(page, 'Put right');
  await expect(row(page, 'Released or sold by mistake')).toBeDisabled();
  await check(page, 'menu');
  await row(page, 'Wrong arrival').click();
  await expect(field(page, 'Arrival date and time')).toHaveValue(arrival);
  await press(page, 'Back');
  await expectTitle(page, 'Put right');
  await press(page, 'Back');

  const enterRate = () => fill(page, { 'Rate per started day (USD)': '30' });
  await putRight(
    'Wrong terms',
    enterRate,
    ['Fee$30.00$60.00', apex('$15.00 credit$15.00')],
    'Correct the terms',
    'Space A2',
  );
  const enterSpace = () => pick(page, 'Where it was all along', 'B3');
  await putRight('Wrong space', enterSpace, ['Fee$60.00$60.00', apex('$15.00$15.00')], 'Correct the space', 'Space B3');
  const enterDealer = () => pick(page, 'Right dealer', 'Bay Autos');
  const handedOver = ['Fee$60.00$60.00', apex('$15.00$45.00 credit'), bay('$0.00$60.00')];
  await putRight('Wrong dealer', enterDealer, handedOver, 'Correct the dealer', 'Space B3');

  await press(page, 'Release');
  await press(page, 'Release and charge $60.00');
  await expectTitle(page, 'Past stay in B3');
  await putRight('Released or sold', nothing, ['Fee$60.00$60.00', bay('$60.00$60.00')], 'Reopen the stay', 'Space B3');
  await putRight(
    'It never happened',
    nothing,
    ['Fee$60.00$0.00', bay('$60.00$0.00')],
    'Void the stay',
    'Void stay in B3',
  );
  await expect(shown(page, 'event-history')).toContainText(/Voided.*Reopened.*Released.*Dealer corrected/);
  await check(page, 'void');

  await press(page, 'Enter again');
  await expect(field(page, 'Arrival date and time')).toHaveValue(arrival);
  await check(page, 'again');
  await press(page, 'Save');
  await expectTitle(page, 'Space B3');
  await expect(shown(page, 'car-facts')).toContainText(new RegExp(`${HONDA}.*Bay Autos`));
});

test('an overlap leads to the other stay, and a moved car can have been in its space all along', async ({
  server,
  site,
  open,
}) => {
  const hoursAgo = (hours) => server.clock.ago(hours * HOUR_MS);
  await site.release(await site.park('A1', 50, site.rival), { endedAt: hoursAgo(10), reason: Reason });
  const { id } = await site.park('A1', 5);
  await site.manager.post(`/assignments/${id}/move`, { spaceId: site.spaces.C4 });
  const page = await open(site.manager, `assignments/${id}/put-right`);
  await expect(row(page, 'Wrong terms')).toBeDisabled();
  await row(page, 'Wrong arrival').click();
  await fill(page, { 'Arrival date and time': typedTime(hoursAgo(218)), Reason });
  await expectAlert(page, 'The car of Bay Autos was in A1 from');
  await check(page, 'overlap');

  await press(page, 'Open that stay');
  await expectTitle(page, 'Past stay in A1');
  await press(page, 'Back');
  await page.getByRole('checkbox', { name: 'It was in C4 all along' }).click();
  await press(page, 'Correct the time');
  await expectTitle(page, 'Space C4');
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
});

test("new terms reach 30 chosen cars of 140 in at most 8 actions, and so does a duplicate dealer's move", async ({
  server,
  site,
  open,
}) => {
  const { admin, dealer, rival } = site;
  const lot = await site.addLot({ name: 'Annex', rows: 10, cols: 15 });
  await admin.patch(`/lots/${site.lot.id}`, { archived: true });
  const startedAt = server.clock.ago(218 * HOUR_MS);
  for (const [index, spaceId] of Object.values(lot.spaces).slice(0, 140).entries()) {
    await admin.post('/assignments', { spaceId, startedAt, dealerId: index < 30 ? rival.id : dealer.id });
  }
  const page = await open(admin, 'rental-terms');
  await fill(page, { 'Rate per started day (USD)': '10' });
  await press(page, 'Save terms');

  let actions = await countActions(page);
  await press(page, 'Apply to parked cars');
  await press(page, 'Choose cars');
  await fill(page, { Search: 'bay' });
  await press(dialog(page), 'Only these 30');
  await check(page, 'choose');
  await press(dialog(page), 'Done');
  await expect(shown(page, /^effect-/)).toHaveText([
    'Fees of 30 cars$1,350.00$900.00',
    'Balance of Bay Autos$1,350.00$900.00',
  ]);
  await fill(page, { Reason });
  await inspect(page, 'terms');
  await press(page, 'Apply to 30 cars');
  await expect(toast(page)).toContainText('30 cars corrected');
  expect(await actions()).toBeLessThanOrEqual(8);
  expect([await site.owed(rival), await site.owed()]).toEqual(['900.00', '4950.00']);

  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`dealers/${rival.id}`);
  actions = await countActions(page);
  await choose(page, 'People and terms');
  await row(page, 'Move cars to another dealer').click();
  await pick(page, 'Right dealer', 'Apex Motors');
  await fill(page, { Reason });
  await expect(screen(page).getByTestId('effect')).toContainText('Balance of Apex Motors$4,950.00$5,850.00');
  await check(page, 'move');
  await press(page, 'Move 30 cars');
  await expect(toast(page)).toContainText('30 cars corrected');
  expect(await actions()).toBeLessThanOrEqual(8);
  expect([await site.owed(rival), await site.owed()]).toEqual(['0.00', '5850.00']);
});
