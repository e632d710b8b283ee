import { workbookBytes } from '../backend/tests/imports/files';
import { countActions } from './support/actions';
import { expect, test } from './support/fixtures';
import { chooseFile, downloaded, sample } from './support/import';
import { expectAccessible, inspect } from './support/inspect';
import { button, choose, fill, look, pick, press, shown } from './support/screen';
import { dialog, expectAlert, expectTitle, toast, words } from './support/steps';

const DESK = { viewport: { width: 1280, height: 800 } };

// The samples' dates are of this week. Members sign in after the clock is set, so that their tokens are fresh.
test.beforeEach(({ server }) => server.clock.set('2027-01-07T16:00:00Z'));
test.beforeEach(({ site }) => site.admin.patch('/organisation', { timeZone: 'America/Chicago' }));

async function expectConfirmed(page, fees) {
  await expect(shown(page, 'running-fees')).toHaveText(fees);
  await expect(shown(page, 'totals-check')).toContainText('Confirmed');
}

test('an empty lot moves in from its yard report in 6 actions and one for a balance, and undoes it', async ({
  site,
  open,
}) => {
  const page = await open(site.manager, 'dashboard', { timezoneId: 'America/Chicago' });
  const actions = await countActions(page);
  await page.getByRole('button', { name: /Import/ }).click();
  await expectTitle(page, 'Import cars');
  await inspect(page, 'choose');
  await chooseFile(page, sample('yard-report.csv'));

  await expect(shown(page, 'import-new')).toHaveText('5');
  await expect(shown(page, 'import-row').first()).toContainText(/There is no arrival date.*Line 11/);
  await expect(button(page, 'Skip 1 bad row and continue')).toBeDisabled();
  await inspect(page, 'preview');
  await choose(page, '31 Dec');
  await expect(shown(page, 'import-due')).toHaveText('$375.00');
  await expect(shown(page, 'import-row').nth(1)).toContainText(/A1.*Stock 0042.*Fri 20 Nov 2026, 09:18\$105\.00/);
  await shown(page, 'import-row').nth(1).scrollIntoViewIfNeeded();
  await look(page, 'rows');
  await press(page, 'Skip 1 bad row and continue');
  await fill(page, { 'Harbor Motors': '1,200.50' });
  await expect(shown(page, 'import-total')).toHaveText('$1,575.50');
  await inspect(page, 'balances');
  await press(page, 'Import 5 cars');

  await expect(toast(page)).toContainText('Imported 5 cars');
  await expectConfirmed(page, '$1,395.00');
  expect(await actions()).toBe(7);
  await expect(shown(page, 'stay-card').filter({ hasText: '1972 Ford Bronco' })).toHaveCount(1);
  await look(page, 'dashboard');
  expect((await site.manager.get('/balances')).total).toBe('1575.50');

  await site.release((await site.manager.all('/assignments?q=0042'))[0]);
  await page.goto('imports');
  await expect(shown(page, 'past-import')).toContainText('4 still parked');
  await inspect(page, 'imports');
  await press(page, 'Undo yard-report.csv');
  await choose(page, 'Take them back');
  await expect(dialog(page)).toContainText(/voids 4 running stays.*\$1,395\.50then \$105\.00.*keeps 1 ended stay/);
  await fill(page, { Reason: 'Wrong file' });
  await inspect(page, 'undo');
  await press(page, 'Undo the import');
  await expect(shown(page, 'past-import')).toContainText('Undone');
  expect((await site.manager.get('/balances')).total).toBe('105.00');
});

test('a file that leaves the dealer and the date order open takes 9 actions', async ({ site, open }) => {
  const page = await open(site.manager, 'dashboard');
  const actions = await countActions(page);
  await page.getByRole('button', { name: /Import/ }).click();
  await chooseFile(page, sample('one-dealer.csv'));
  await expect(words(page, 'Whose cars are these?')).toBeVisible();
  await inspect(page, 'whose');
  await pick(page, 'Dealer', 'Apex Motors');
  await expect(words(page, /can be 11 Dec 2026 or 12 Nov 2026/)).toBeVisible();
  await look(page, 'order');
  await choose(page, 'Month first');
  await choose(page, 'Not billed');
  await press(page, 'Continue');
  await press(page, 'Import 2 cars');
  await expectConfirmed(page, '$1,155.00');
  expect(await actions()).toBe(9);
});

test('at a desk: a dropped workbook, its columns, a dealer, its bad rows, and a change meanwhile', async ({
  site,
  open,
}) => {
  const page = await open(site.manager, 'new-import', DESK);
  await chooseFile(page, { name: 'huge.csv', buffer: Buffer.alloc(6e6) });
  await expectAlert(page, 'over 5 MB');
  await chooseFile(page, { name: 'cars.pdf', buffer: '%PDF-1.7' });
  await expectAlert(page, 'save it as XLSX or CSV');
  await press(page, 'Another file');
  await chooseFile(page, await downloaded(page, 'Get an example file'));
  await expect(shown(page, 'import-new')).toHaveText('3');
  await press(page, 'Another file');

  const cars = [
    ['Apex Mtrs', '2026-12-28', 'B2'],
    ['Peña Motors', '2026-12-28', 'B3'],
    ['Peña Motors', 'N/A', 'B4'],
  ];
  const bytes = await workbookBytes({ Notes: [['Keys'], ['Office']], Stock: [['Client', 'Since', 'Bay'], ...cars] });
  const dataTransfer = await page.evaluateHandle(
    (content) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(content)], 'stock.xlsx'));
      return transfer;
    },
    [...bytes],
  );
  await words(page, 'or drop it on this page').dispatchEvent('drop', { dataTransfer });
  await expectAlert(page, 'No column of arrival dates');
  await pick(page, 'Sheet', 'Stock');
  await expect(button(page, 'Dealer from: Client')).toBeVisible();
  await pick(page, 'Arrival from', 'Since');
  await press(page, 'Same as… (Apex Mtrs)');
  await dialog(page).getByRole('button', { name: 'Apex Motors' }).click();
  await expect(page.getByRole('table').getByRole('row')).toContainText(['Will owe', '"N/A"', 'Apex Motors', 'Peña']);
  expect(String((await downloaded(page, 'Save the bad rows to mend')).buffer)).toContain('Peña Motors,N/A,B4,');
  await choose(page, 'Other day');
  await fill(page, { 'Last day billed': '2027-01-05' });
  await expect(shown(page, 'import-due')).toHaveText('$30.00');
  await press(page, 'Done');
  await look(page, 'desk');
  await expectAccessible(page, 'desk');

  await press(page, 'Skip 1 bad row and continue');
  await fill(page, { 'Apex Motors': '1.200' });
  await press(page, 'Import 2 cars');
  await expectAlert(page, 'can be read two ways');
  await fill(page, { 'Apex Motors': '-20' });
  await press(page, 'Back');
  await press(page, 'Skip 1 bad row and continue');
  await site.park('B3', 1, site.rival);
  await press(page, 'Import 2 cars');
  await expect(page.getByRole('table')).toContainText('Space B3 is taken by a car of Bay Autos');
  await press(page, 'Skip 2 bad rows and continue');
  await press(page, 'Import 1 car');
  await expectTitle(page, 'Time on lot');
  expect((await site.history()).sort()).toEqual(['billed_before 30.00', 'other_credit 20.00']);
});
