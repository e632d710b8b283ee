import { expect, test } from './support/fixtures';
import { button, look, openTab, press } from './support/screen';
import { dialog, expectTitle, pressInDialog } from './support/steps';

const OFFICE = ['Finance', 'Statements', 'Ageing', 'Report', 'Dealers', 'Imports', 'Mail'];

test("a phone's More sheet leads to each page of the office", async ({ site, open }) => {
  const page = await open(site.manager);
  for (const name of OFFICE) {
    await press(page, 'More');
    await expect(button(dialog(page), 'Mail')).toBeInViewport({ ratio: 1 });
    await expect(button(dialog(page), 'Users')).toBeHidden();
    await look(page, 'more');
    await pressInDialog(page, name);
    await expectTitle(page, name);
    await press(page, 'Back');
  }
});

test('at a desk the menu stays above every page, and works from the keyboard', async ({ site, open }) => {
  await site.dealer.post('/requests', { spaceId: site.spaces.A1 });
  const page = await open(site.admin, '', { viewport: { width: 1024, height: 800 } });
  await expect(page.getByRole('tab', { name: 'Requests, 1 waiting' })).toBeVisible();
  await button(page, 'Set up').press('Enter');
  await expect(button(dialog(page), 'Lots')).toBeFocused();
  await look(page, 'open');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expectTitle(page, 'Rental terms');
  await openTab(page, 'Map');
  await expectTitle(page, 'Lot map');
});
