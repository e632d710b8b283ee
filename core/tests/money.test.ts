import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS, readTypedAmount, toCents, toDecimal } from '../src';

it.each([
  ['45', 4500],
  ['45.5', 4550],
  ['45,50', 4550],
  [' 45.00 ', 4500],
  ['45.', 4500],
  ['.5', 50],
  ['$45', 4500],
  ['CA$45.00', 4500],
  ['45,00 €', 4500],
  ['４５', 4500],
  ['14,99', 1499],
  ['1,250.00', 125_000],
  ['1.250,00', 125_000],
  ['1 250,00', 125_000],
  ['1\u202f250', 125_000],
  ['1’250.00', 125_000],
  ['1,250,000', 125_000_000],
])('reads %j as %i cents', (typed, cents) => {
  expect(readTypedAmount(typed)).toEqual({ cents });
});

it.each([
  ['1,250', /1250 or 1\.25$/],
  ['1.250', /1250 or 1\.25$/],
  ['45.001', /45001 or at most two decimals/],
  ['-5', /negative/],
  ['45.0001', /two decimals/],
  ['0.125', /two decimals/],
  ['4e2', /digits only/],
  ['1,25,0', /digits only/],
  ['1,250,00', /digits only/],
  ['4 5', /digits only/],
  ['.', /digits only/],
  ['', /Enter an amount/],
])('refuses %j and names the cause', (typed, problem) => {
  expect(readTypedAmount(typed).problem).toMatch(problem);
});

it('reads back every amount that it writes', () => {
  const property = fc.property(fc.integer({ min: 0, max: LIMITS.amountCents }), (cents) => {
    expect(toDecimal(cents)).toMatch(/^\d+\.\d\d$/);
    expect(toCents(toDecimal(cents))).toBe(cents);
    expect(readTypedAmount(toDecimal(cents))).toEqual({ cents });
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});
