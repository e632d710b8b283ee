// Opens every screen as each role, with nothing in it and with too much. Each leaves a screenshot to look at.
import AxeBuilder from '@axe-core/playwright';
import { crowd } from './support/crowded';
import { expect, test } from './support/fixtures';
import { look, press, screen } from './support/screen';

const SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
  { width: 1280, height: 800 },
];

/** Words that reach past the side of the window, or past the card that they are in. The map and chips scroll sideways. */
function wordsCutOff() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const cut = [];
  while (walker.nextNode()) {
    const words = walker.currentNode.parentElement;
    if (words === document.body || !words.checkVisibility()) continue;
    if (words.closest('[data-testid=lot-grid], [role=radiogroup], [aria-hidden=true]')) continue;
    const { left, right } = words.getBoundingClientRect();
    let frame = words.parentElement;
    while (frame !== document.body && getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement;
    const room = frame.getBoundingClientRect();
    if (left < room.left - 1 || right > room.right + 1) cut.push(words.textContent);
  }
  return cut;
}

async function inspect(page, name) {
  await expect(screen(page).getByRole('heading').first()).toBeVisible();
  await expect(screen(page).getByRole('progressbar')).toHaveCount(0);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await expect.poll(() => page.evaluate(wordsCutOff), { message: `${name} at ${size.width}` }).toEqual([]);
    for (const last of await page.getByRole('dialog').getByRole('button').last().all()) {
      await expect(last).toBeInViewport({ ratio: 1 });
    }
    await look(page, `${size.width}-${name}`);
  }
  await page.setViewportSize(SIZES[0]);
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(faults, name).toEqual([]);
}

/** `places` gives each screen's address, with the name of a button to press there where it opens an overlay. */
async function tour(page, places) {
  for (const [name, place] of Object.entries(places)) {
    const [address, opener] = [place].flat();
    await page.goto(address);
    if (opener) {
      await press(page, opener);
      await expect(page.getByRole('dialog')).toBeVisible();
    }
    await inspect(page, name);
  }
}

const atLot = (lot) => ({
  before: (page) =>
    page.addInitScript((lastLotId) => {
      localStorage.setItem('lotkeeper.device', JSON.stringify({ state: { lastLotId }, version: 0 }));
    }, lot.id),
});
const addresses = (...names) => Object.fromEntries(names.map((name) => [name, name]));

test.describe.configure({ timeout: 300_000 });

test("a visitor's screens", async ({ open }) => {
  await tour(await open(null), {
    ...addresses('sign-in', 'sign-up', 'forgot-password'),
    'set-password': 'set-password?token=unused',
  });
});

test('screens with nothing in them', async ({ site, open }) => {
  const free = `spaces/${site.spaces.A1}`;
  await tour(await open(site.manager), { ...addresses('dashboard', 'map', 'requests', 'vehicles', 'finance'), free });
  await tour(await open(site.dealer), { 'dealer-dashboard': 'dashboard', 'dealer-finance': 'my-finance' });
});

test("an Admin's screens", async ({ server, site, open }) => {
  const { lot, dealer } = await crowd(server, site);
  await tour(await open(site.admin, '', atLot(lot)), {
    ...addresses('dashboard', 'time-on-lot', 'lots', 'new-lot', 'rental-terms', 'users', 'invite'),
    'lot-editor': `lots/${lot.id}`,
    'lot-size': `lots/${lot.id}/size`,
    user: `users/${dealer.id}`,
  });
});

test("a Manager's screens", async ({ server, site, open }) => {
  const { lot, dealer, running, ended, vehicle, pending } = await crowd(server, site);
  const forms = ['release', 'move', 'arrival', 'waive', 'check-in'];
  await tour(await open(site.manager, '', atLot(lot)), {
    ...addresses('dashboard', 'map', 'scan', 'requests', 'vehicles', 'finance', 'settings'),
    ...Object.fromEntries(forms.map((form) => [form, `assignments/${running.id}/${form}`])),
    space: `spaces/${running.spaceId}`,
    'more-actions': [`spaces/${running.spaceId}`, 'More actions'],
    requested: `spaces/${pending.spaceId}`,
    reject: ['requests', 'Reject'],
    ended: `assignments/${ended.id}`,
    assign: `lots/${lot.id}/assign`,
    settle: `dealers/${dealer.id}/settle?assignmentId=${running.id}`,
    history: `finance?dealerId=${dealer.id}`,
    vehicle: `vehicles/${vehicle.id}`,
  });
});

test("a Dealer's screens", async ({ server, site, open }) => {
  const { lot, dealer, ended, inGrace, vehicle } = await crowd(server, site);
  await tour(await open(dealer, '', atLot(lot)), {
    ...addresses('dashboard', 'map', 'scan', 'vehicles', 'my-finance', 'settings'),
    grace: `spaces/${inGrace.spaceId}`,
    vacated: `spaces/${ended.spaceId}`,
    request: [`spaces/${lot.spaces.A06}`, 'Request'],
    sell: `vehicles/${vehicle.id}/sell`,
  });
});
