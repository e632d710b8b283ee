import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { chargedDayStartMs, DAY_MS, dueCents, feeAt, HOUR_MS, MINUTE_MS, stayOf, toDecimal, toFee } from '../src';

const START = Date.parse('2027-01-01T08:00:00Z');
const usual = { includedDays: 7, graceHours: 24, rateCents: 1500, startedAtMs: START, endedAtMs: null };
const after = (elapsedMs, changes = {}) => feeAt({ ...usual, ...changes }, START + elapsedMs);
const hours = (count) => count * HOUR_MS;

describe('boundaries under 7 days, 24 hours and 15.00', () => {
  it.each([
    ['at the start', 0, 'included', '0.00'],
    ['at the end of the included days', hours(168), 'included', '0.00'],
    ['1 ms into grace', hours(168) + 1, 'grace', '0.00'],
    ['at the end of grace', hours(192), 'grace', '0.00'],
    ['1 ms past grace', hours(192) + 1, 'overtime', '30.00'],
    ['6 minutes past grace', hours(192) + 6 * MINUTE_MS, 'overtime', '30.00'],
    ['at the end of day 2', hours(216), 'overtime', '30.00'],
    ['1 ms into day 3', hours(216) + 1, 'overtime', '45.00'],
    ['after 9 days 2 hours', hours(218), 'overtime', '45.00'],
  ])('%s', (_, elapsedMs, phase, amount) => {
    expect(toFee(after(elapsedMs))).toMatchObject({ phase, amount, elapsedMs });
  });
});

describe('other terms', () => {
  it('announces a first fee of several days before it starts', () => {
    expect(after(hours(100)).next).toEqual({ afterMs: START + hours(192), chargedDays: 2, amountCents: 3000 });
    expect(after(hours(239), { graceHours: 72 }).next).toMatchObject({ chargedDays: 4, amountCents: 6000 });
    expect(after(hours(240) + 6 * MINUTE_MS, { graceHours: 72 }).amountCents).toBe(6000);
  });

  it('charges from the first millisecond with no free time', () => {
    const none = { includedDays: 0, graceHours: 0 };
    expect(after(0, none)).toMatchObject({ phase: 'included', amountCents: 0 });
    expect(after(1, none)).toMatchObject({ phase: 'overtime', amountCents: 1500 });
  });

  it('has no next step at a rate of 0', () => {
    expect(after(hours(218), { rateCents: 0 })).toMatchObject({ phase: 'overtime', amountCents: 0, next: null });
  });

  it.each([
    [{ graceHours: 0, rateCents: 20 }, 1032, '7.20'],
    [{ rateCents: 150_000 }, 218, '4500.00'],
    [{ rateCents: 1499 }, 218, '44.97'],
  ])('stays exact with %o after %i hours', (terms, elapsedHours, amount) => {
    expect(toDecimal(after(hours(elapsedHours), terms).amountCents)).toBe(amount);
  });
});

describe('instants', () => {
  const terms = { includedDays: 7, graceHours: 24, rate: '15.00' };

  it('ends grace at 11:00 in New York when the clocks go back meanwhile', () => {
    const stay = stayOf({ terms, startedAt: '2025-10-27T12:00:00-04:00', endedAt: null });
    const graceEnd = Date.parse('2025-11-04T11:00:00-05:00');
    expect(feeAt(stay, graceEnd)).toMatchObject({ graceEndsAtMs: graceEnd, amountCents: 0 });
    expect(feeAt(stay, graceEnd + 1).amountCents).toBe(3000);
  });

  it('never runs backwards from the start', () => {
    expect(after(-5 * MINUTE_MS)).toMatchObject({ elapsedMs: 0, asOfMs: START });
  });

  it('stops at the end', () => {
    const endedAtMs = START + hours(218);
    expect(after(hours(999), { endedAtMs })).toMatchObject({ asOfMs: endedAtMs, amountCents: 4500, next: null });
  });

  it('dates each charged day', () => {
    expect(chargedDayStartMs(after(hours(218)), 3)).toBe(START + hours(216));
  });
});

it('never owes less than nothing', () => {
  expect([dueCents(4500, 2000, 500), dueCents(1500, 2000, 0)]).toEqual([2000, 0]);
});

describe('properties', () => {
  const seeded = { seed: 2027, numRuns: 2000 };
  const terms = fc.record({
    includedDays: fc.integer({ min: 0, max: 365 }),
    graceHours: fc.integer({ min: 0, max: 72 }),
    rateCents: fc.integer({ min: 1, max: 1_000_000 }),
  });
  const elapsed = fc
    .tuple(fc.integer({ min: 0, max: 500 * 24 }), fc.oneof(fc.integer({ min: 0, max: 1 }), fc.nat(HOUR_MS)))
    .map(([wholeHours, restMs]) => hours(wholeHours) + restMs);

  it('never falls as time passes', () => {
    const property = fc.property(terms, elapsed, fc.nat(30 * DAY_MS), (given, elapsedMs, laterMs) => {
      expect(after(elapsedMs + laterMs, given).amountCents).toBeGreaterThanOrEqual(after(elapsedMs, given).amountCents);
    });
    fc.assert(property, seeded);
  });

  it('names its next step to the millisecond', () => {
    const property = fc.property(terms, elapsed, (given, elapsedMs) => {
      const { amountCents, next } = after(elapsedMs, given);
      expect(after(next.afterMs - START, given).amountCents).toBe(amountCents);
      expect(after(next.afterMs - START + 1, given).amountCents).toBe(next.amountCents);
      expect(next.amountCents).toBeGreaterThan(amountCents);
    });
    fc.assert(property, seeded);
  });

  it('equals counting the started days one by one', () => {
    const property = fc.property(terms, elapsed, (given, elapsedMs) => {
      let counted = 0;
      if (elapsedMs > hours(given.includedDays * 24 + given.graceHours)) {
        for (let dayStart = given.includedDays * DAY_MS; dayStart < elapsedMs; dayStart += DAY_MS) {
          counted += given.rateCents;
        }
      }
      expect(after(elapsedMs, given).amountCents).toBe(counted);
    });
    fc.assert(property, seeded);
  });
});
