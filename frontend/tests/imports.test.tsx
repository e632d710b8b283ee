import { expect, it, jest } from '@jest/globals';
import { expectScreen, press, signInAs } from './support/app';
import { DAY_MS, toInstant } from '@lotkeeper/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { download } from '@/api/downloads';
import { openLink } from './support/phone';
import { asAdmin, demoMember } from './support/site';

// The phone's own dialogs. Its files are those of Expo's preset, in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it("imports a file from the phone's picker, shares its bad rows, and undoes it", async () => {
  const lot = await asAdmin('POST', '/lots', { name: `Moving ${Date.now()}`, rows: 1, cols: 4 });
  const file = new File(Paths.cache, 'picked');
  file.create();
  file.write(`Dealer,Date In\n${lot.name},${toInstant(Date.now() - 9.1 * DAY_MS)}\n${lot.name},N/A\n`);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: `${lot.name}.csv`, uri: file.uri }] });
  const parked = async () => (await asAdmin('GET', `/assignments?status=active&lotId=${lot.id}`)).items;

  await signInAs(await demoMember('manager'));
  openLink(`lotkeeper://new-import?lotId=${lot.id}`);
  await expectScreen('NewImport');
  await press('Choose a file');
  expect(await screen.findByTestId('import-due')).toHaveTextContent('$45.00');
  await press('Save the bad rows to mend');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toContain(`${lot.name},N/A,`);

  await press('Not billed', 'radio');
  await press('Skip 1 bad row and continue');
  await press('Import 1 car');
  await expectScreen('Dashboard');
  expect(await parked()).toMatchObject([{ due: '45.00' }]);

  openLink('lotkeeper://imports');
  await expectScreen('Imports');
  await press(`Undo ${lot.name}.csv`);
  await screen.findByText(/This voids 1 running stay/);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong file');
  await press('Undo the import');
  await screen.findByText('Import undone: 1 stay voided');
  expect(await parked()).toEqual([]);
});

it("shares an export as the signed-in member, and gives a refusal in the server's words", async () => {
  await signInAs(await demoMember('manager'));
  await download({ url: '/exports/ledger.csv', fileName: 'ledger 1/2.csv' });
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, mimeType]).toEqual(['ledger 1-2.csv', 'text/csv']);
  expect(Buffer.from(await new File(uri).bytes()).toString()).toMatch(/^\uFEFFDate,Dealer,Kind/);
  await expect(download({ url: '/exports/statements.csv', fileName: 'x.csv' })).rejects.toThrow('Give a month');
});
