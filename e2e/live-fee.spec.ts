import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { button, look, openTab, shown } from './support/screen';

const CONFIRMED = /^Confirmed by the server/;
const phoneClockOff = (server, ms) => ({ before: (page) => page.clock.install({ time: server.clock.now() + ms }) });

/** Every amount that the hero shows from now on, with the check beside it, and no repeats. */
async function watchFee(page) {
  await page.evaluate(() => {
    const text = (testId) => document.querySelector(`[data-testid=${testId}]`)?.textContent;
    const note = () => {
      const seen = `${text('fee-amount')} ${text('fee-check')?.split(/[ ,]/)[0]}`;
      if (seen !== window.feesSeen.at(-1)) window.feesSeen.push(seen);
    };
    window.feesSeen = [];
    note();
    // After React, which draws in a microtask of its own before the same frame.
    new MutationObserver(() => queueMicrotask(note)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  return () => page.evaluate(() => window.feesSeen);
}

async function expectFee(page, amount, check = CONFIRMED) {
  await expect(shown(page, 'fee-amount')).toHaveText(amount);
  await expect(shown(page, 'fee-check')).toHaveText(check);
}

async function setVisibility(page, state) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('a phone that is 2 hours fast still has an hour of grace', async ({ server, site, open }) => {
  await site.park('A2', 191);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`, phoneClockOff(server, 2 * HOUR_MS));
  await expectFee(page, '$0.00');
  await expect(shown(page, 'fee-phase')).toHaveText('Grace');
  await expect(shown(page, 'time-on-lot')).toHaveText(/^7 d 23 h 0 min/);
  await expect(shown(page, 'fee-next')).toHaveText(/^Becomes \$30\.00 after \d\d:\d\d to(day|morrow) \(in\s59\smin/);
  await expect(page.getByText(/^Leave by .* and pay nothing$/)).toBeVisible();
  await expect(page.getByText('so the fee starts at 2 days of $15.00: $30.00')).toBeVisible();
  await expect(shown(page, 'if-it-stays')).toHaveText(/\$30\.00.*\$60\.00.*\$120\.00$/);
  await look(page, 'grace');
});

test('a phone that is 5 minutes slow starts a new stay at zero, and ticks', async ({ server, site, open }) => {
  await site.park('A2');
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`, phoneClockOff(server, -5 * MINUTE_MS));
  await expectFee(page, '$0.00');
  const clock = shown(page, 'time-on-lot');
  await expect(clock).toHaveText(/^0 d 0 h 0 min \d\d s$/);
  await expect(clock).not.toHaveText(await clock.innerText());
});

for (const days of [3, -3]) {
  test(`a clock changed by ${days} days while the app is open changes no fee`, async ({ server, site, open }) => {
    await site.park('A2', 218);
    const page = await open(site.manager, `spaces/${site.spaces.A2}`, phoneClockOff(server, 0));
    await expectFee(page, '$45.00');
    const feesSeen = await watchFee(page);

    const askedAgain = page.waitForResponse(/\/spaces\//);
    await page.clock.setSystemTime(server.clock.now() + days * 24 * HOUR_MS);
    await askedAgain;
    const clock = shown(page, 'time-on-lot');
    await expect(clock).not.toHaveText(await clock.innerText());
    await expect(clock).toHaveText(/^9 d 2 h 0 min/);
    await expectFee(page, '$45.00');
    expect((await feesSeen()).filter((seen) => seen.endsWith('Confirmed') && !seen.startsWith('$45.00'))).toEqual([]);
  });
}

test('a step shows at once as an estimate, and the server is asked to confirm it', async ({ server, site, open }) => {
  const { fee } = await site.park('A2', 191);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`);
  await expectFee(page, '$0.00');
  server.clock.set(Date.parse(fee.next.after) - 4 * SECOND_MS);
  await page.reload();
  await expectFee(page, '$0.00');
  const feesSeen = await watchFee(page);

  await expectFee(page, '$30.00');
  expect(await feesSeen()).toEqual(['$0.00 Confirmed', '$30.00 Estimate', '$30.00 Confirmed']);
  await expect(shown(page, 'fee-phase')).toHaveText('Overtime');
  await expect(shown(page, 'fee-next')).toContainText('$45.00');
  await expect(shown(page, 'fee-breakdown')).toContainText(
    /Day 1 .*\(grace missed\)\$15\.00Day 2 .*\$15\.00Due\$30\.00/,
  );
});

test('a phone that slept for 27 hours wakes to 45.00', async ({ server, site, open }) => {
  await site.park('A2', 191);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`, phoneClockOff(server, 0));
  await expectFee(page, '$0.00');

  // As on a phone, the wall clock moves on and the monotonic one does not.
  await setVisibility(page, 'hidden');
  server.clock.advance(27 * HOUR_MS);
  await page.clock.setSystemTime(server.clock.now());
  await setVisibility(page, 'visible');

  await expect(shown(page, 'time-on-lot')).toHaveText(/^9 d 2 h/);
  await expectFee(page, '$45.00');
});

test('grace that spans the end of daylight saving lasts 24 real hours', async ({ server, site, open }) => {
  server.clock.set('2025-11-04T15:59:00Z');
  await site.manager.post('/assignments', {
    spaceId: site.spaces.A2,
    dealerId: site.dealer.id,
    startedAt: '2025-10-27T12:00:00-04:00',
  });
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`, { timezoneId: 'America/New_York' });
  await expectFee(page, '$0.00');
  await expect(shown(page, 'grace-end')).toHaveText('4 Nov, 11:00');
  await expect(shown(page, 'time-on-lot')).toHaveText(/^7 d 23 h 59 min/);
});

test('offline, the fee runs on as an estimate, nothing can be written, and it recovers', async ({
  server,
  site,
  open,
}) => {
  await site.park('A2', 215);
  const page = await open(site.manager, `spaces/${site.spaces.A2}`, phoneClockOff(server, 0));
  await expectFee(page, '$30.00');

  await server.stop();
  server.clock.advance(3 * HOUR_MS);
  await page.clock.fastForward(3 * HOUR_MS);
  await expect(page.getByTestId('offline-banner')).toContainText(/Offline · last updated .*\d\d:\d\d/);
  await expectFee(page, '$45.00', /^Estimate, offline since/);
  const clock = shown(page, 'time-on-lot');
  await expect(clock).not.toHaveText(await clock.innerText());
  await expect(button(page, 'Settle')).toBeDisabled();
  await expect(button(page, 'Release')).toBeDisabled();
  await look(page, 'offline');

  await server.startAgain();
  await expectFee(page, '$45.00');
  await expect(page.getByTestId('offline-banner')).toBeHidden();
  await expect(button(page, 'Settle')).toBeEnabled();
});

test('a start without the server shows what was loaded, by the clock that was measured', async ({
  server,
  site,
  open,
}) => {
  await site.park('A2', 218);
  const page = await open(site.dealer, 'dashboard', phoneClockOff(server, 3 * 24 * HOUR_MS));
  await expect(shown(page, 'stay-card')).toContainText('$45.00');
  await page.waitForFunction(() => localStorage.getItem('lotkeeper.cache')?.includes('"A2"'));

  // A phone has the app installed, so only the API is out of reach.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toContainText(/last updated \d\d:\d\d/);
  await expect(shown(page, 'totals-check')).toHaveText(/^Estimate, offline/);
  await look(page, 'dashboard');
  await shown(page, 'stay-card').click();
  await expectFee(page, '$45.00', /^Estimate, offline since/);
  await expect(shown(page, 'time-on-lot')).toHaveText(/^9 d 2 h/);

  await page.unrouteAll();
  await expectFee(page, '$45.00');
});

test("where the server's sum differs, the server's figure is the one shown", async ({ site, open }) => {
  await site.park('A2', 218);
  const overcharge = (page) =>
    page.route(/\/(spaces\/[\w-]+|assignments\?.*)$/, async (route) => {
      if (route.request().isNavigationRequest()) return route.continue();
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replace('"amount":"45.00"', '"amount":"52.50"') });
    });
  const page = await open(site.manager, 'dashboard', { before: overcharge });
  await expect(shown(page, 'list-check')).toHaveText(/^Server's figure/);
  await expect(shown(page, 'stay-card')).toContainText("$52.50Server's figure");
  await shown(page, 'stay-card').click();
  await expectFee(page, '$52.50', /^Server's figure/);
  await expect(shown(page, 'fee-due')).toHaveText('$52.50');
  await expect(shown(page, 'if-it-stays')).toBeHidden();
  await look(page, 'disagreement');
});

test('an arrival that staff correct elsewhere is adopted, and said', async ({ server, site, open }) => {
  const { id } = await site.park('A2', 218);
  const page = await open(site.dealer, `spaces/${site.spaces.A2}`);
  await expectFee(page, '$45.00');
  await site.manager.patch(`/assignments/${id}`, { startedAt: server.clock.ago(200 * HOUR_MS), reason: 'Gate log' });

  await expectFee(page, '$30.00');
  await expect(page.getByText('Updated from $45.00')).toBeVisible();
  await expect(shown(page, 'event-history')).toContainText(/Arrival corrected from .* Floor · Gate log/);
  await look(page, 'updated');
});

test('a hidden screen neither ticks nor polls', async ({ server, site, open }) => {
  await site.park('A2', 218);
  const page = await open(site.manager, 'dashboard', phoneClockOff(server, 0));
  await expect(shown(page, 'list-check')).toHaveText(CONFIRMED);
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  const passTwoMinutes = async () => {
    server.clock.advance(2 * MINUTE_MS);
    await page.clock.runFor(2 * MINUTE_MS);
  };

  await openTab(page, 'Map');
  await expect(button(page, 'A2, occupied')).toBeVisible();
  const card = page.getByTestId('stay-card');
  const drawn = await card.textContent();
  asked.length = 0;
  await passTwoMinutes();
  await expect.poll(() => asked).toContain(`/lots/${site.lot.id}/map`);
  expect(asked.filter((path) => path.startsWith('/assignments'))).toEqual([]);
  expect(await card.textContent()).toBe(drawn);

  await openTab(page, 'Dashboard');
  await expect(card).toContainText('9 d 2 h 2 min');
  await expect(shown(page, 'list-check')).toHaveText(CONFIRMED);
  await setVisibility(page, 'hidden');
  const drawnLast = await card.textContent();
  asked.length = 0;
  await passTwoMinutes();
  expect(asked).toEqual([]);
  expect(await card.textContent()).toBe(drawnLast);
});
