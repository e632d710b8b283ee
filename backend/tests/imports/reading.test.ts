import { MINUTE_MS, MONTH_NAMES, toInstant } from '@lotkeeper/core';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { HONDA, TESLA, UNKNOWN_VIN } from '../support/site';
import { csvFile, fileOf, workbookBytes, workbookFile } from './files';
import { readInChicago } from './chicago';

const HEADINGS = ['Dealer', 'Date In'];
const NOON = '2026-12-28T18:00:00.000Z';
const MORNING = '2026-12-28T15:18:00.000Z';

const arrivals = async (file) =>
  (await readInChicago(file)).cars.map((car) => car.problem ?? toInstant(car.arrival.atMs));
const datesFile = (...cells) => csvFile(HEADINGS, ...cells.map((cell) => ['Harbor Motors', cell]));
const refusal = (file) => readInChicago(file).then(expect.unreachable, ({ reply }) => reply);

describe('dates', () => {
  test.each(['UTC', 'Asia/Tokyo', 'America/Los_Angeles'])('are the same on a server in %s', async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(vi.unstubAllEnvs);
    const days = ['2026-12-28', '2026/12/28', '28.12.2026', '28 Dec 2026', '28-Dec-26', 'December 28, 2026', '46384'];
    expect(await arrivals(datesFile(...days))).toEqual(days.map(() => NOON));
    const cells = [new Date('2026-12-28T00:00Z'), 46384, new Date('2026-12-28T09:18Z')];
    const workbook = await workbookFile({ Cars: [HEADINGS, ...cells.map((cell) => ['Harbor Motors', cell])] });
    expect(await arrivals(workbook)).toEqual([NOON, NOON, MORNING]);
  });

  test.each([
    ['12/28/2026 9:18 AM', MORNING],
    ['12/28/2026 9:18\u202FAM', MORNING],
    ['2026-12-28 09:18', MORNING],
    ['12/28/26 0:00', NOON],
    ['2026-12-28T09:18:00Z', '2026-12-28T09:18:00.000Z'],
    ['2026-12-28T00:00:00.250-06:00', '2026-12-28T06:00:00.250Z'],
    ['2026-03-08 09:18', '2026-03-08T14:18:00.000Z'],
    ['2026-11-01', '2026-11-01T18:00:00.000Z'],
    ['12/12/2026', '2026-12-12T18:00:00.000Z'],
  ])('%s is %s', async (cell, instant) => {
    expect(await arrivals(datesFile(cell))).toEqual([instant]);
  });

  test('that can be read both ways are asked about, with the line and both days', async () => {
    expect(await refusal(datesFile('2026-12-28', '03/12/2026'))).toMatchObject({
      code: 'date_order',
      message: expect.stringContaining('"03/12/2026" on line 3 can be 3 Dec 2026 or 12 Mar 2026'),
    });
  });

  test('in both orders are asked about, and those that do not fit the answer are bad', async () => {
    const file = datesFile('13/12/2026', '12/14/2026');
    expect((await refusal(file)).code).toBe('date_order');
    expect(await arrivals({ ...file, dateOrder: 'dmy' })).toEqual([
      '2026-12-13T18:00:00.000Z',
      'The arrival "12/14/2026" is not a date with the day first',
    ]);
  });
});

test.each(
  Object.entries({
    dealer: 'Dealer, Account, Customer, Client, Company',
    arrival: 'Date In, In Date, Arrived, Arrival Date, Received, Check-in, Date In Stock',
    departure: 'Date Out, Released, Sold Date',
    space: 'Space, Spot, Bay, Stall',
    vin: 'VIN, VIN Number, Chassis',
    stockNumber: 'Stock, Stock #, Stock No., Stock Number',
    year: 'Year, Yr, Model Year',
  }),
)('the %s column is found by the headings %s', async (column, headings) => {
  const needed = Object.entries({ dealer: 'Dealer', arrival: 'Arrival' }).filter(([other]) => other !== column);
  for (const heading of headings.split(', ')) {
    const file = csvFile(['Notes', heading, ...needed.map(([, title]) => title)], ['keys', '', '']);
    expect((await readInChicago(file)).columns[column], heading).toBe(1);
  }
});

test('a file without headings loses no car once its columns are chosen', async () => {
  const file = csvFile(['Harbor Motors', '2026-12-28'], ['Harbor Motors', '2026-12-28 09:18']);
  expect(await refusal(file)).toMatchObject({ code: 'bad_file', headings: ['', ''] });
  expect(await arrivals({ ...file, columns: { dealer: 0, arrival: 1 } })).toEqual([NOON, MORNING]);
});

test('lines are numbered as a spreadsheet shows them, past empty rows, repeated headings and line breaks in a cell', async () => {
  const text = 'Dealer,Date In,Notes\n\nA,2026-12-28,"two\nlines"\nDealer,Date In,Notes\n,,\nB,2026-12-28,17" wheels\n';
  expect((await readInChicago(fileOf(text))).cars.map((car) => car.line)).toEqual([3, 6]);
});

test('a VIN that the table lacks makes an unverified vehicle from the file, or else a description', async () => {
  const car = (...cells) => ['Harbor Motors', '2026-12-28', UNKNOWN_VIN, ...cells];
  const file = csvFile(
    [...HEADINGS, 'VIN', 'Year', 'Make', 'Model'],
    car('2014.0', 'Seat', 'Leon'),
    car('', 'Seat', ''),
  );
  expect((await readInChicago(file)).cars).toMatchObject([
    { vehicle: { vin: UNKNOWN_VIN, year: 2014, make: 'Seat', model: 'Leon', verified: false }, description: null },
    { vehicle: null, description: `Seat, VIN ${UNKNOWN_VIN}` },
  ]);
});

test('a workbook gives the first sheet that has the columns, or the one that is chosen', async () => {
  const file = await workbookFile({
    Summary: [
      ['Dealer', 'Cars'],
      ['Harbor Motors', 2],
    ],
    North: [HEADINGS, ['Harbor Motors', '2026-12-28']],
    South: [HEADINGS, ['Harbor Motors', '2026-12-28 09:18']],
  });
  expect(await readInChicago(file)).toMatchObject({ sheet: 'North', sheets: ['Summary', 'North', 'South'] });
  expect(await arrivals({ ...file, sheet: 'South' })).toEqual([MORNING]);
  expect((await refusal({ ...file, sheet: 'West' })).message).toBe('This workbook has no sheet named "West"');
});

const OLD_EXCEL = Buffer.from('d0cf11e0a1b11ae1000000000000', 'hex');
const PDF = '%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n';

test.each([
  ['cars.xls', OLD_EXCEL, /save it as XLSX or CSV/],
  ['locked.xlsx', OLD_EXCEL, /save it as XLSX or CSV/],
  ['cars.numbers', 'PK\x03\x04', /save it as XLSX or CSV/],
  ['cars.pdf', PDF, /save it as XLSX or CSV/],
  ['renamed.csv', PDF, /as XLSX or CSV/],
  ['nothing.csv', '', /is empty/],
  ['nothing.xlsx', '', /is empty/],
  ['blank.csv', '\uFEFF\r\n,,\r\n', /is empty/],
  ['headings.csv', 'Dealer,Date In\n', /No table of cars/],
  ['quote.csv', 'Dealer,Date In\n"Harbor,2026-12-28\nBay,2026-12-28\n', /line 2 has a quotation mark/],
])('%s is refused with what to do', async (name, content, message) => {
  expect(await refusal(fileOf(content, name))).toMatchObject({
    code: 'bad_file',
    message: expect.stringMatching(message),
  });
});

test('a workbook that is cut short or damaged anywhere is answered, and never read as other cars', async () => {
  const whole = await workbookBytes({ Cars: [HEADINGS, ['Harbor Motors', '2026-12-28']] });
  for (let at = 1; at < whole.length; at += 53) {
    const damaged = Buffer.from(whole).fill(0xff, at, Math.min(whole.length, at + 8));
    for (const bytes of [whole.subarray(0, at), damaged]) {
      const outcome = await arrivals(fileOf(bytes, 'cars.xlsx')).then(String, ({ reply }) => reply.code);
      expect([NOON, 'bad_file', 'too_large']).toContain(outcome);
    }
  }
});

describe('generated cars', () => {
  const two = (number) => String(number).padStart(2, '0');
  const SPELLINGS = [
    { write: (y, m, d, h, min) => `${y}-${two(m)}-${two(d)} ${two(h)}:${two(min)}` },
    {
      write: (y, m, d, h, min) => `${m}/${d}/${y} ${h % 12 || 12}:${two(min)} ${h < 12 ? 'AM' : 'pm'}`,
      dateOrder: 'mdy',
    },
    { write: (y, m, d, h, min) => `${two(d)}.${two(m)}.${y % 100} ${h}:${two(min)}:00`, dateOrder: 'dmy' },
    { write: (y, m, d, h, min) => `${d}-${MONTH_NAMES[m - 1].slice(0, 3).toUpperCase()}-${y % 100} ${h}:${two(min)}` },
    { write: (y, m, d, h, min) => `${MONTH_NAMES[m - 1]} ${d}, ${y} ${h}:${two(min)}` },
  ];
  const ENCODINGS = [
    ['utf8'],
    ['utf8', { addBOM: true }],
    ['utf16le', { addBOM: true }],
    ['utf16be', { addBOM: true }],
    ['win1252'],
  ];
  const WINTER_OFFSET_MS = 6 * 60 * MINUTE_MS;

  const cars = fc.array(
    fc.record({
      dealerName: fc.constantFrom('Peña Motors', 'O’Neil Autos', 'Eastside Auto, Inc.', 'A; B & "Sons"', 'Müller'),
      wallMs: fc
        .tuple(fc.integer({ min: 2, max: 66 }), fc.integer({ min: 1, max: 1439 }))
        .map(([day, minute]) => Date.UTC(2026, 10, day, 0, minute)),
      vin: fc.constantFrom(HONDA, TESLA, null),
      stockNumber: fc.constantFrom('0042', 'P-7', '1,5', null),
    }),
    { minLength: 1, maxLength: 12 },
  );
  const forms = fc.record({
    workbook: fc.integer({ min: 0, max: 5 }).map((one) => one === 0),
    columns: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
    spelling: fc.constantFrom(...SPELLINGS),
    encoding: fc.constantFrom(...ENCODINGS),
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    lineEnds: fc.constantFrom(['\n'], ['\r\n'], ['\r'], ['\r\n', '\n', '\r\n', '\r']),
    recase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
    above: fc.constantFrom(
      [],
      [[]],
      [['North Yard'], []],
      [
        ['Stock list', '', '', '', ''],
        ['Printed', '1/6/2027', '', '', ''],
      ],
    ),
    quoted: fc.boolean(),
    padding: fc.constantFrom('', ' '),
    gaps: fc.boolean(),
  });

  function save(list, form) {
    const arrival = (wall) =>
      form.workbook && form.quoted ? wall : form.spelling.write(...wall.toISOString().match(/\d+/g).map(Number));
    const table = [
      ['Customer', 'Date In', 'VIN', 'Stock #', 'Notes'].map((heading) => heading[form.recase]()),
      ...list.map((car) => [
        car.dealerName + form.padding,
        arrival(new Date(car.wallMs)),
        car.vin?.[form.recase](),
        car.stockNumber,
        'keys in the office',
      ]),
    ].map((cells) => form.columns.map((column) => cells[column] ?? null));
    const rows = [...form.above, ...table.flatMap((row) => (form.gaps ? [row, []] : [row]))];
    if (form.workbook) return workbookFile({ Cars: rows });
    const { delimiter, quoted, lineEnds } = form;
    const lines = rows.map(
      (row, index) => stringify([row], { delimiter, quoted, eof: false }) + lineEnds[index % lineEnds.length],
    );
    return fileOf(iconv.encode(lines.join(''), ...form.encoding));
  }

  test('read back the same from every form in which they are saved', async () => {
    await fc.assert(
      fc.asyncProperty(cars, forms, async (list, form) => {
        const read = await readInChicago({ ...(await save(list, form)), dateOrder: form.spelling.dateOrder });
        expect(read.cars).toMatchObject(
          list.map(({ wallMs, ...car }) => ({ ...car, arrival: { atMs: wallMs + WINTER_OFFSET_MS } })),
        );
      }),
      { seed: 12, numRuns: 400 },
    );
  });
});
