import { expect, test } from './support/fixtures';
import { button, look, moreActions, openTab, pick, press, screen, shown } from './support/screen';
import { BY_POLLING, expectTitle, row, TOYOTA, words } from './support/steps';

test("recharging reaches another dealer's map by polling, and nothing else of the car does", async ({ site, open }) => {
  await site.admin.put(`/lots/${site.lot.id}/cells/1/2`, { isSpace: true, hasCharger: true });
  const { id } = await site.park('A2', 218);
  await site.dealer.post('/vehicles', { vin: TOYOTA, assignmentId: id });
  await site.pay('20.00');
  await site.park('B1');
  await site.dealer.post('/requests', { spaceId: site.spaces.C3 });
  const rival = await open(site.rival, 'map');
  await expect(button(rival, 'A2, occupied, with a charger')).toBeVisible();

  const manager = await open(site.manager, `spaces/${site.spaces.A2}`);
  await expect(screen(manager)).toContainText(`VIN${TOYOTA}DealerApex Motors`);
  await expect(shown(manager, 'space-past')).toContainText(/Payment.*−\$20\.00/);
  async function toggle(action, state) {
    await moreActions(manager, action);
    await expect(shown(manager, 'space-state')).toHaveText(state);
  }
  await toggle('Start recharging', 'Recharging');

  await expect(button(rival, 'A2, recharging, with a charger')).toBeVisible(BY_POLLING);
  await expect(shown(rival, 'lot-grid').getByTestId('cells-recharging')).toHaveCSS('fill', 'rgb(59, 130, 246)');
  await expect(shown(rival, 'lot-grid').getByTestId('cells-occupied')).toHaveCSS('fill', 'rgb(156, 163, 175)');
  await expect(shown(rival, 'map-legend')).toContainText('Available 9Requested 1Occupied 1Recharging 1');
  await look(rival, 'map');
  await press(rival, 'A2, recharging, with a charger');
  await expect(words(rival, "Another dealer's car is recharging here")).toBeVisible();
  await expect(words(rival, 'No transactions')).toBeVisible();
  await expect(screen(rival)).not.toContainText(/Apex|Toyota|900302|\$/);
  await expect(button(rival, 'Request')).toBeHidden();
  await look(rival, 'others-space');

  await toggle('Stop recharging', 'Occupied');
});

test('a 30×30 lot scrolls to its far corner, and can be read as a list', async ({ site, open }) => {
  await site.addLot({ name: 'Airfield', rows: 30, cols: 30 });
  const page = await open(site.manager, 'map', { hasTouch: true });
  await pick(page, 'Lot', 'Airfield');
  await expect(button(page, 'A01, available')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'map-legend')).toContainText('Available 900');
  await look(page, 'large');

  // Only what is near the view is drawn, so there is nothing to scroll to until the wheel has brought it near.
  const corner = button(page, 'AD30, available');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(2000, 0);
    await page.mouse.wheel(0, 2000);
    await expect(corner).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await expect(corner).toBeInViewport({ ratio: 1 });
  const { x, y, width, height } = await corner.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  await look(page, 'corner');
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expectTitle(page, 'Space AD30');
  await expect(button(page, 'Assign')).toBeVisible();
  await look(page, 'free-space');
  await press(page, 'Back');
  await expect(corner).toBeInViewport();

  await press(page, 'Show as a list');
  await expect(row(page, 'A01')).toContainText('Available');
  await look(page, 'list');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(row(page, 'B01')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await row(page, 'B01').click();
  await expectTitle(page, 'Space B01');
});

test('the map that is drawn ahead asks nothing while hidden, and is brought up to date as it opens', async ({
  site,
  open,
}) => {
  const page = await open(site.manager);
  await expect(page.getByTestId('lot-grid')).toBeAttached();
  await expect(page.getByTestId('lot-grid')).toBeHidden();
  await expect(page).toHaveURL(/dashboard$/);
  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await site.park('A2');
  await expect(shown(page, 'stay-card')).toHaveCount(1, BY_POLLING);
  expect(asked.filter((url) => url.endsWith('/map'))).toEqual([]);

  await openTab(page, 'Map');
  await expect(button(page, 'A2, occupied')).toBeVisible({ timeout: 5000 });
  await look(page, 'map');
});
