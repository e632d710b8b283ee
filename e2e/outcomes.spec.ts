// What the app says when a reply is late, refused, faulty, or newer than the app.
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/inspect';
import { button, field, fill, look, openTab, pick, press, shown } from './support/screen';
import { BY_POLLING, expectTitle, toast } from './support/steps';

/** Holds each request to `address` back until the returned function is called. */
async function holdBack(page, address) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}

test('the outcome of a slow payment follows the user, and leaves their screen alone', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  async function payAndLeave(amount) {
    const arrive = await holdBack(page, '**/settlements');
    await press(page, 'Settle');
    await fill(page, { 'Amount received': amount });
    await press(page, `Record payment of $${amount}`);
    await press(page, 'Back');
    await press(page, 'Release');
    await expectTitle(page, 'Release');
    return arrive;
  }

  const arrive = await payAndLeave('10.00');
  await expect(page.getByTestId('unconfirmed')).toContainText('Not confirmed yet');
  await look(page, 'unconfirmed');
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  arrive();
  await expect(toast(page)).toContainText('$35.00');
  await expect(page.getByRole('main')).toContainText('$35.00');
  await expectTitle(page, 'Release');
  expect(asked).not.toContain('/me');

  await press(page, 'Back');
  const arriveTooLate = await payAndLeave('35.00');
  await site.pay('30.00');
  arriveTooLate();
  await expect(page.getByTestId('failure')).toContainText('The payment was not saved');
  await expectTitle(page, 'Release');
  await look(page, 'failure');
  await expectAccessible(page, 'a failure');
  await press(page.getByTestId('failure'), 'Dismiss');
  await expect(page.getByTestId('failure')).toBeHidden();
  expect(await site.owed()).toBe('5.00');
});

test('a guarded button is aria-disabled, and does not fade', async ({ site, open }) => {
  const page = await open(site.manager, `lots/${site.lot.id}/assign`);
  await pick(page, 'Dealer', 'Apex Motors');
  const save = button(page, 'Save');
  await expect(save).toBeEnabled();
  const looks = await save.evaluateHandle((control) => {
    const seen = new Set();
    const note = () => seen.add(`${control.ariaDisabled} ${getComputedStyle(control).opacity}`);
    new MutationObserver(note).observe(control, { attributes: true });
    return seen;
  });
  await pick(page, 'Space', 'A3');
  await expect(save).toBeEnabled();
  expect(await looks.evaluate((seen) => [...seen])).toEqual(['true 1', 'null 1']);
});

test("a form opens from the newest data, and never undoes another's change", async ({ site, open }) => {
  const change = (fields) => site.admin.patch(`/lots/${site.lot.id}`, fields);
  const stored = async () => (await site.admin.get(`/lots/${site.lot.id}/map`)).lot;
  const page = await open(site.admin, `lots/${site.lot.id}`);
  await expectTitle(page, 'Main');
  await change({ rows: 4 });
  await press(page, 'Name and size');
  expect(await field(page, 'Rows').inputValue()).toBe('4');

  await fill(page, { 'Lot name': 'North' });
  await change({ cols: 5, name: 'South' });
  await press(page, 'Save');
  await expect(shown(page, 'problem')).toContainText('Someone has just changed this');
  await expect(field(page, 'Columns')).toHaveValue('5');
  await expect(field(page, 'Lot name')).toHaveValue('North');
  await look(page, 'conflict');

  await change({ rows: 6 });
  await press(page, 'Save');
  await expectTitle(page, 'North');
  expect(await stored()).toMatchObject({ name: 'North', rows: 6, cols: 5 });
});

test('a server that fails is named, and a write that is tried again keeps its key', async ({ site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`);
  await press(page, 'Settle');
  await fill(page, { 'Amount received': '10' });
  const busy = { status: 503, json: { code: 'unavailable', message: 'The database is busy' } };
  await page.route('**/settlements', (route) => route.fetch().then(() => route.fulfill(busy)), { times: 1 });
  await press(page, 'Record payment of $10.00');
  await expect(shown(page, 'problem')).toContainText('The database is busy');

  const broken = { status: 500, json: { code: 'from_the_future', message: 'Something went wrong on the server' } };
  await page.route(`**/spaces/${site.spaces.A2}`, (route) => route.fulfill(broken));
  await press(page, 'Record payment of $10.00');
  await expect(shown(page, 'fault-banner')).toContainText(/wrong on the server · last updated/, BY_POLLING);
  await expect(shown(page, 'fee-check')).toHaveText('Estimate, server error');
  await expect(shown(page, 'offline-banner')).toBeHidden();
  await look(page, 'fault');
  expect(await site.history()).toEqual(['settlement 10.00']);

  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(shown(page, 'fee-check')).toContainText('Confirmed');
});

test('fields and kinds from a newer server are shown harmlessly', async ({ site, open }) => {
  const { id } = await site.park('A2', 218);
  await site.manager.post('/vehicles', { vin: '1HGCM82633A004352', assignmentId: id });
  await site.pay('10.00');
  async function fromTheFuture(route) {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"kind":"\w+"/g, '"kind":"car_wash","soap":true')
      .replace(/"(state|status)":"(occupied|on_lot)"/g, '"$1":"test_drive"');
    await route.fulfill({ response, body });
  }
  const before = (fresh) => fresh.route(({ pathname }) => !pathname.startsWith('/app'), fromTheFuture);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`, { before });
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await expect(shown(page, 'space-state')).toHaveText('Test drive');
  await expect(shown(page, 'event-history')).toContainText('Car wash');
  await press(page, 'Back');
  for (const [tab, words] of Object.entries({ Map: 'A2', Vehicles: 'Accord', Finance: 'Entry · A2$10.00' })) {
    await openTab(page, tab);
    await expect(page.getByRole('main')).toContainText(words);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

/** Each amount and count on the screen whose characters, or whose place after the word before it, read backwards. */
function figuresOutOfOrder() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const garbled = [];
  while (walker.nextNode()) {
    const words = walker.currentNode;
    const places = [...words.data.matchAll(/[\w$]/g)].map(({ index }) => {
      const range = new Range();
      range.setStart(words, index);
      range.setEnd(words, index + 1);
      return range.getBoundingClientRect();
    });
    const backwards = ({ x, y }, index) => index > 0 && y === places[index - 1].y && x < places[index - 1].x;
    if (places.some(backwards)) garbled.push(words.data);
  }
  return garbled;
}

test('no name turns round the figure beside it', async ({ site, open }) => {
  for (const [label, name] of Object.entries({ A1: 'Apex\u202E Cars', A2: 'سيارات النور' })) {
    const dealer = await site.manager.post('/dealers', { name });
    const stay = await site.park(label, 400, dealer);
    const page = await open(site.manager, `dealers/${dealer.id}/settle`);
    await fill(page, { 'Amount received': '10' });
    await press(page, 'Record payment of $10.00');
    await expect(toast(page)).toContainText('$140.00');
    expect(await page.evaluate(figuresOutOfOrder)).toEqual([]);
    for (const address of [`assignments/${stay.id}/release`, 'dashboard', `finance?spaceId=${stay.spaceId}`]) {
      await page.goto(address);
      await expect(page.getByRole('main')).toContainText('$150.00');
      expect(await page.evaluate(figuresOutOfOrder), address).toEqual([]);
    }
    await look(page, label);
  }
});
