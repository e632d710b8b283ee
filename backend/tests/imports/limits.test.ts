import { deflateRawSync } from 'node:zlib';
import { IMPORT_LIMITS } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/client';
import { useDatabase } from '../support/database';
import { fileOf } from './files';
import { readInChicago } from './chicago';
import { openYard } from './support';

const database = useDatabase();

const carsText = (count: number) => `Dealer,Date In,Notes\n${'Harbor Motors,2026-12-28,\n'.repeat(count)}`;
const paddedTo = (bytes: number) => fileOf(carsText(1).trimEnd().padEnd(bytes, 'x'));
const refusal = (file) =>
  readInChicago(file).then(expect.unreachable, ({ status, reply }) => `${status} ${reply.message}`);

/** A zip archive of one sheet, which can state a false size. */
function zipped(xml: string | Buffer, statedBytes = xml.length) {
  const [name, packed] = [Buffer.from('xl/worksheets/sheet1.xml'), deflateRawSync(xml)];
  const header = Buffer.alloc(30).fill('504b0304140000000800', 0, 10, 'hex');
  header.writeUInt32LE(packed.length, 18);
  header.writeUInt32LE(statedBytes, 22);
  header.writeUInt16LE(name.length, 26);
  return fileOf(Buffer.concat([header, name, packed, Buffer.alloc(22).fill('504b0506', 0, 4, 'hex')]), 'cars.xlsx');
}

test('10,000 rows are read, also with a line break in each, and one more is refused', async () => {
  const withNotes = carsText(10_000).replaceAll(',\n', ',"keys in\noffice"\n,,\n');
  expect((await readInChicago(fileOf(withNotes))).cars).toHaveLength(10_000);
  for (const count of [10_001, 200_000]) expect(await refusal(fileOf(carsText(count)))).toMatch(/^413 .*10,000 rows/);
});

test('a small workbook that unzips to a huge one is refused, whatever size it states', async () => {
  const huge = Buffer.alloc(IMPORT_LIMITS.unzippedBytes + 1, ' ');
  for (const file of [zipped(huge), zipped(huge, 100), zipped('<worksheet/>', 4e9)]) {
    expect(file.content.length).toBeLessThan(100_000);
    expect(await refusal(file)).toMatch(/^413 .*50 MB/);
  }
});

test.each([
  ['<row r="1048576"><c r="B1048576"><v>1</v></c></row>', /^413 .*10,000 rows/],
  ['<row r="4000000000"/>', /^413 .*10,000 rows/],
  ['<x:row r="5000"><x:c s="1" r="XFD5000"><x:v>1</x:v></x:c></x:row>', /^413 .*too many columns or cells/],
])('a sheet that reaches far with %s is refused before its cells are made', async (row, message) => {
  expect(await refusal(zipped(`<worksheet><sheetData>${row}</sheetData></worksheet>`))).toMatch(message);
});

test('a file of 5 MB is taken, from staff and on this route alone', async () => {
  const { attempt, dealer, visitor, manager, lot } = await openYard(database);
  expect((await attempt(paddedTo(IMPORT_LIMITS.fileBytes))).body.counts.new).toBe(1);
  const overLimit = { code: 'too_large', message: expect.stringContaining('over 5 MB') };
  expect(await attempt(paddedTo(IMPORT_LIMITS.fileBytes + 1))).toMatchObject({ status: 413, body: overLimit });

  // These state a length and send next to nothing, so an answer shows that no body was waited for.
  const promise = (client, path, bytes) =>
    client.send('POST', path, { lotId: lot.id }, { 'content-length': bytes, connection: 'close' });
  expect(await promise(manager, '/imports', 9e6)).toMatchObject({ status: 413, body: overLimit });
  expect(outcomeOf(await promise(dealer, '/imports', 5e6))).toBe('403 forbidden');
  expect(outcomeOf(await promise(visitor, '/imports', 5e6))).toBe('401 signed_out');
  expect(outcomeOf(await promise(manager, `/imports/${lot.id}/undo`, 5e6))).toBe('413 too_large');
});
