// Opens every screen as each role, with nothing in it and with too much. Each leaves a screenshot to look at.
import { crowd } from './support/crowded';
import { expect, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { press } from './support/screen';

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
    'correct-vehicle': `vehicles/${vehicle.id}/correct`,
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
