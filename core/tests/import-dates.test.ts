import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, MONTH_NAMES, readDate } from '../src';

const SEEDED = { seed: 12, numRuns: 3000 };
const at = (hours, minutes = 0) => hours * HOUR_MS + minutes * MINUTE_MS;

test.each([
  ['2026.12.28', null],
  ['20261228', null],
  ['28 DECEMBER 2026', null],
  ['28th of December, 2026', null],
  ['28Dec2026', null],
  ['Mon, Dec. 28 2026', null],
  ['Monday, December 28th, 2026 at 9 pm', at(21)],
  ['２０２６－１２－２８', null],
  ['2026–12–28', null],
  ['2026-12-28T09:18', at(9, 18)],
  ['2026-12-28 12:00 AM', null],
  ['2026-12-28 12:30 a.m.', at(0, 30)],
  ['2026-12-28, 12:30:00 PM', at(12, 30)],
  ['46384.3875', at(9, 18)],
  ['46384,5', at(12)],
])('%s is 28 December 2026 in either order', (cell, timeMs) => {
  const written = { date: '2026-12-28', timeMs, offsetMs: null };
  expect(readDate(cell)).toEqual({ dmy: written, mdy: written });
});

test.each([
  ...['0', '1', '2026', '12/2026', 'Dec 2026', 'Dec 28', '28 Dec', 'Dec-26', 'today', '########', '00/00/0000'],
  ...['29/02/2026', '2026-13-01', '2026-12-28 24:00', '2026-12-28 13:00 PM', '2026-12-28 9', '2026-12-28 9:18 EST'],
  ...['28 Ju 2026', '12/28-2026', '12/28/202', '12/28/2026?', '12/28/2026 - 1/3/2027', '1798480800'],
])('%s is no date', (cell) => {
  expect(readDate(cell)).toEqual({ dmy: null, mdy: null });
});

const piece = fc.oneof(
  { weight: 5, arbitrary: fc.integer({ min: 0, max: 33 }).map(String) },
  fc.integer({ min: 1990, max: 2040 }).map(String),
  fc.constantFrom('Dec', 'feb', 'MAY', 'Sept', 'Mon', 'PM', '9:18', '00', 'N/A', ''),
);
const nearDate = fc
  .tuple(fc.array(piece, { minLength: 1, maxLength: 4 }), fc.constantFrom('/', '-', '.', ' ', ', '))
  .map(([pieces, mark]) => pieces.join(mark));

test('no cell makes the date reader throw, or give a day, month or year that the cell does not hold', () => {
  let dates = 0;
  fc.assert(
    fc.property(fc.oneof({ weight: 4, arbitrary: nearDate }, fc.string({ unit: 'binary' })), (cell) => {
      for (const written of Object.values(readDate(cell)).filter(Boolean)) {
        dates += 1;
        expect(new Date(written.date).toISOString()).toBe(`${written.date}T00:00:00.000Z`);
        const [year, month, day] = written.date.split('-').map(Number);
        const unused = cell.toLowerCase().match(/[\d:]+|[a-z]+/g);
        const take = (fits) => {
          expect(unused.some(fits), `${cell} gave ${written.date}`).toBe(true);
          unused.splice(unused.findIndex(fits), 1);
        };
        take((word) => +word === year || (word.length === 2 && 2000 + +word === year));
        take((word) => +word === month || MONTH_NAMES[month - 1].toLowerCase().startsWith(word));
        take((word) => +word === day);
      }
    }),
    SEEDED,
  );
  expect(dates).toBeGreaterThan(100);
});
