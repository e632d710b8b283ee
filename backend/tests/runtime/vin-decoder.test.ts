import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeVin, makeAndYearOf } from '../../src/services/vehicles/vin-decoder';
import { vinTable } from '../../src/services/vehicles/vin-table';

const NOW = Date.parse('2027-01-06T10:00:00Z');

test.each([
  ['a car of the first 30-year cycle', '1HGCM82633A004352', 'Honda', 'Accord', 2003],
  ['year code L with a letter at position 7', '5YJYGDEE2LF900107', 'Tesla', 'Model Y', 2020],
  ['year code L with a digit at position 7', '1HGCB7659LA900110', 'Honda', 'Accord', 1990],
  ["a code that its year's filing leaves out", '5TDGSKFC9RS900315', 'Toyota', 'Sienna', 2024],
  ['a heavy truck, whose position 7 says nothing of the year', '1FUJGLDR69LZZ9108', 'Freightliner', 'Cascadia', 2009],
])('decodes %s', (_, vin, make, model, year) => {
  expect(decodeVin(vin, NOW)).toEqual({ vin, make, model, year, checkDigitOk: true });
});

test('decodes a VIN with a wrong check digit, and says so', () => {
  expect(decodeVin('1HGCM82623A900286', NOW)).toMatchObject({ model: 'Accord', year: 2003, checkDigitOk: false });
});

test.each([
  ['a European VIN', 'WVGZZZ5NZEW900112'],
  ['an unknown manufacturer', '00000000000000000'],
  ['a character at position 10 that is no year', '1HGCM8263UA004352'],
  ['a recent VIN that fits only a model of 30 years before', '1HGCB7A59LA900110'],
])('does not guess at %s', (_, vin) => {
  expect(decodeVin(vin, NOW)).toBeNull();
});

test.each([
  ['WVGZZZ5NZEW900112', 'Volkswagen', 2014],
  ['5TDZZZZZ9RS900315', 'Toyota', 2024],
  ['1HGCM8263UA004352', 'Honda', null],
  ['00000000000000000', null, null],
])('tells what it can of %s, whose model is unknown', (vin, make, year) => {
  expect([decodeVin(vin, NOW), makeAndYearOf(vin, NOW)]).toEqual([null, { make, year }]);
});

test('knows next year’s models, and none beyond', () => {
  expect(decodeVin('5YJYGDEE2LF900107', Date.parse('2019-01-02T00:00:00Z'))?.year).toBe(2020);
  expect(decodeVin('5YJYGDEE2LF900107', Date.parse('2018-12-30T00:00:00Z'))).toBeNull();
});

test('every pattern of the table is well formed and names a model', () => {
  const { patterns, models } = vinTable();
  const all = Object.values(patterns).flat();
  const isValidClass = (members) => [...members.matchAll(/(.)-(.)/g)].every(([, from, to]) => from <= to);
  const faulty = all.filter(
    ([keys, modelId]) =>
      !models[modelId] ||
      !/^([A-Z0-9*|]|\[[A-Z0-9-]+\])*$/.test(keys) ||
      ![...keys.matchAll(/\[(.*?)\]/g)].every(([, members]) => isValidClass(members)),
  );
  expect(all.length).toBeGreaterThan(10_000);
  expect(faulty).toEqual([]);
});

test('any VIN of a known manufacturer gives a possible year or nothing', () => {
  const codes = Object.keys(vinTable().manufacturers).filter((code) => code.length === 3);
  fc.assert(
    fc.property(fc.constantFrom(...codes), fc.stringMatching(/^[A-HJ-NPR-Z0-9]{14}$/), (code, rest) => {
      const year = decodeVin(code + rest, NOW)?.year;
      return year === undefined || (year >= 1980 && year <= 2028);
    }),
    { numRuns: 3000, seed: 1 },
  );
});
