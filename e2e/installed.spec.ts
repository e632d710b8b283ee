// The web app on a home screen: its start with no signal, and its move to a new version.
import { cp, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { finishWeb } from '../scripts/lib/finish-web';
import { expect, test } from './support/fixtures';
import { field, fill, look, press, shown } from './support/screen';

const WITH_WORKER = { serviceWorkers: 'allow' };
const untilStored = (page) => expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
const offlineCopy = (page) => page.evaluate(() => localStorage.getItem('lotkeeper.cache') ?? '');

test('the app can be installed, and opens with no signal', async ({ server, site, open }) => {
  const { id } = await site.park('A2', 218);
  const page = await open(site.dealer, 'dashboard', WITH_WORKER);
  const { errors, url, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { icons, ...manifest } = JSON.parse(data);
  expect({ errors, ...manifest }).toMatchObject({ errors: [], display: 'standalone', start_url: '/app/' });
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(new URL(src, url).href)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }

  await untilStored(page);
  await page.reload();
  await expect(shown(page, 'list-check')).toContainText('Confirmed');
  await expect.poll(() => offlineCopy(page)).toContain(id);
  const kept = await page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map((request) => new URL(request.url).pathname);
  });
  expect(kept.filter((address) => !/^\/app\/.*\.(html|js|ttf|png)$/.test(address))).toEqual([]);

  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.goto(`spaces/${site.spaces.A2}`);
  await expect(shown(page, 'offline-banner')).toContainText('last updated');
  await expect(shown(page, 'fee-amount')).toHaveText('$45.00');
  await expect(shown(page, 'fee-check')).toContainText('Estimate');
  await look(page, 'no-signal');
});

/** A copy of the built app whose first script has another name, as that of any new version has. */
async function nextVersion() {
  const folder = test.info().outputPath('web');
  await cp('dist/web', folder, { recursive: true, filter: (name) => !/\.(gz|br)$/.test(name) });
  const page = await readFile(path.join(folder, 'index.html'), 'utf8');
  const [script] = /_expo[\w/]+\/index-\w+\.js/.exec(page);
  const renamed = script.replace('index-', 'index-next');
  await rename(path.join(folder, script), path.join(folder, renamed));
  await writeFile(path.join(folder, 'index.html'), page.replace(script, renamed));
  await finishWeb(folder);
  return folder;
}

for (const [how, options] of Object.entries({ installed: WITH_WORKER, 'with no service worker': {} })) {
  test(`${how}, an open app moves to a new version once its form is saved`, async ({ server, site, open }) => {
    await site.park('A2', 218);
    const page = await open(site.manager, `dealers/${site.dealer.id}/settle`, options);
    await fill(page, { 'Amount received': '12.50' });
    if (options === WITH_WORKER) await untilStored(page);

    const webRoot = await nextVersion();
    await server.stop();
    await server.startAgain({ webRoot });
    const isNewPage = async (reply) => reply.url().endsWith('index.html') && /index-next/.test(await reply.text());
    const noticed = page.waitForResponse(isNewPage);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await noticed;
    // The app looks for its chance to reload once a second.
    await page.waitForTimeout(2500);
    await expect(field(page, 'Amount received')).toHaveValue('12.50');

    await press(page, 'Record payment of $12.50');
    await expect(page.locator('script[src*="index-next"]')).toBeAttached();
    await expect(shown(page, 'list-check')).toContainText('Confirmed');
    expect(await site.owed()).toBe('32.50');
  });
}

test('what 0.1.0 stored in a browser neither crashes the app nor signs anyone out', async ({ site, open }) => {
  const { lotName: _lot, billedBefore: _billed, voidedAt: _voided, ...stay } = await site.park('A2', 218);
  const { id, token, email } = site.dealer;
  const member = { id, email, displayName: 'Apex Motors', role: 'dealer', active: true, accepted: true };
  const session = { token, me: { member, organisation: { id, name: 'North Yard', currency: 'USD' } } };
  const queryKey = ['/assignments', { sort: 'next', status: 'active' }];
  const data = { pages: [{ items: [stay], nextCursor: null }], pageParams: [null] };
  const state = { data, dataUpdatedAt: Date.now(), status: 'success', fetchStatus: 'idle', isInvalidated: true };
  const clientState = { mutations: [], queries: [{ queryKey, queryHash: JSON.stringify(queryKey), state }] };

  const page = await open(null, 'sign-in');
  await page.evaluate((stored) => void Object.assign(localStorage, stored), {
    'lotkeeper.session': JSON.stringify({ state: { session }, version: 0 }),
    'lotkeeper.cache': JSON.stringify({ buster: `${id}:dealer`, timestamp: Date.now(), clientState }),
  });
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  for (const address of ['settings', 'my-finance', 'dashboard']) {
    await page.goto(address);
    await expect(shown(page, 'offline-banner')).toBeVisible();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Settings|Finance|Time on lot/);
  }
  await page.unrouteAll();
  await expect(shown(page, 'stay-card')).toContainText('$45.00');
  await expect(page.getByTestId('toast')).toBeHidden();
});
