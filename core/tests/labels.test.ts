import { expect, it } from 'vitest';
import { labelDigits, spaceLabel } from '../src';

it.each([
  [1, 1, 4, 'A1'],
  [3, 9, 9, 'C9'],
  [2, 7, 10, 'B07'],
  [26, 30, 30, 'Z30'],
  [27, 1, 30, 'AA01'],
  [30, 30, 30, 'AD30'],
  [1, 12, 4, 'A12'],
])('labels row %i, column %i of a lot created %i wide as %s', (row, col, createdCols, label) => {
  expect(spaceLabel(row, col, labelDigits(createdCols))).toBe(label);
});
