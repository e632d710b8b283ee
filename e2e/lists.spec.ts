import { HOUR_MS } from '@lotkeeper/core';
import { expect, test } from './support/fixtures';
import { expectAccessible } from './support/inspect';
import { choose, look, press, screen, shown } from './support/screen';
import { BY_POLLING, dialog, expectTitle } from './support/steps';

const CARS = 130;
const dealerName = (index) => `Dealer ${String(index).padStart(3, '0')}`;

/** A dealer for each car. The first has stood longest. */
async function fillLot({ clock }, site) {
  await site.admin.patch(`/lots/${site.lot.id}`, { rows: 20, cols: 9 });
  const row = (_, index) => `${dealerName(index)},${clock.ago((300 - 2 * index) * HOUR_MS)}`;
  const content = btoa(['Dealer,Arrival', ...Array.from({ length: CARS }, row)].join('\n'));
  await site.manager.post('/imports', { lotId: site.lot.id, fileName: 'cars.csv', content });
}

async function scrollTo(page, target, by) {
  await page.mouse.move(200, 500);
  const step = async () => (await page.mouse.wheel(0, by), expect(target).toBeInViewport({ timeout: 150 }));
  await expect(step).toPass({ intervals: [0], timeout: 45_000 });
}

test('a long list polls only what is in view, and offline it is searched as held', async ({ server, site, open }) => {
  await fillLot(server, site);
  const last = (await site.manager.all('/assignments?status=active&sort=next')).at(-1);
  const page = await open(site.manager, `spaces/${last.spaceId}`);
  await expect(shown(page, 'fee-check')).toContainText('Confirmed');
  await press(page, 'Back');
  const lastCard = shown(page, 'stay-card').filter({ hasText: last.dealerName });
  await scrollTo(page, lastCard, 3000);

  const polls = [];
  page.on('request', (request) => request.url().includes('/assignments?') && polls.push(request.url()));
  await site.manager.patch(`/assignments/${last.id}`, { description: 'Škoda Octavia', reason: 'Seen' });
  await expect(lastCard).toContainText('Škoda Octavia', BY_POLLING);
  expect(polls).toHaveLength(1);

  await server.stop();
  const search = screen(page).getByRole('textbox');
  await scrollTo(page, search, -30_000);
  await choose(page, 'Grace');
  await expect(shown(page, 'offline-banner')).toContainText('last updated');
  await expect(shown(page, 'stay-card').first()).toContainText('Grace');
  await expect(shown(page, 'stay-card').filter({ hasNotText: 'Grace' })).toHaveCount(0);
  await choose(page, 'All');
  await search.fill('octavia skoda');
  await expect(shown(page, 'stay-card')).toHaveText([/Škoda Octavia/]);
  await look(page, 'offline-search');
  // The space's own page was loaded before the car was described.
  await lastCard.click();
  await expectTitle(page, `Space ${last.spaceLabel}`);
  await expect(screen(page)).toContainText('Škoda Octavia');
});

test('a table works from the keyboard, and a picker finds any option', async ({ server, site, open }) => {
  await fillLot(server, site);
  const page = await open(site.manager, 'dealers', { viewport: { width: 1280, height: 800 } });
  const row = (index) => page.getByRole('row', { name: dealerName(index) });
  await row(0).focus();
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('PageDown');
  await expect(row(11)).toBeFocused();
  await expect(row(11)).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('End');
  await expect(row(CARS - 1)).toBeFocused();
  await expect(row(CARS - 10)).toBeInViewport();
  await expect(page.getByRole('columnheader').first()).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(CARS / 2);
  await look(page, 'table');
  await expectAccessible(page, 'a table');
  await page.keyboard.press('Enter');
  await expectTitle(page, dealerName(CARS - 1));

  await page.goto(`lots/${site.lot.id}/assign`);
  await page.getByRole('button', { name: /^Dealer: / }).click();
  await dialog(page).getByLabel('Search').fill('129 déaler');
  await expect(dialog(page).getByRole('button', { name: /^Dealer/ })).toContainText(['Dealer 129']);
});
