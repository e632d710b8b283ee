import fc from 'fast-check';
import { expect, test } from 'vitest';
import { feeAt, firstFeeOf, HOUR_MS, staysToAnnounce } from '../src';

const MORNING = Date.parse('2027-01-06T08:00:00Z');
const at = (hours: number) => MORNING + hours * HOUR_MS;

/** A car whose first fee, of 30.00, comes this many hours after the morning. */
const car = (feeHour: number, more = {}) => ({
  feeHour,
  ...{ includedDays: 7, graceHours: 24, rateCents: 1500, startedAtMs: at(feeHour - 192), endedAtMs: null },
  ...{ told: null, broughtInAtMs: null, correctedAtMs: null, ...more },
});
const told = (feeHour: number, amountCents = 3000) => ({ told: { afterMs: at(feeHour), amountCents } });

const announced = (hour: number, ...cars) =>
  staysToAnnounce(cars, { nowMs: at(hour), lastMorningMs: MORNING, nextMorningMs: at(24), isMorning: hour === 0 }).map(
    ({ feeHour }) => feeHour,
  );

test('a first fee is nothing up to its instant, and its amount just after', () => {
  const stays = fc.record({
    includedDays: fc.nat(365),
    graceHours: fc.nat(72),
    rateCents: fc.nat(1_000_000),
    startedAtMs: fc.nat(),
    endedAtMs: fc.constant(null),
  });
  fc.assert(
    fc.property(stays, (stay) => {
      const { afterMs, amountCents } = firstFeeOf(stay);
      expect([feeAt(stay, afterMs).amountCents, feeAt(stay, afterMs + 1).amountCents]).toEqual([0, amountCents]);
    }),
    { seed: 14 },
  );
});

test('the morning announces first fees of the next 48 hours, and those that began unannounced', () => {
  expect(announced(0, car(-5), car(48), car(48.001))).toEqual([-5, 48]);
});

test('between mornings only a fee within 24 hours causes a mail, which takes along those that cannot wait', () => {
  expect(announced(2, car(26.001), car(40))).toEqual([]);
  expect(announced(2, car(26), car(40), car(49))).toEqual([26, 40]);
});

test.each([
  ['it is free of charge', car(10, { rateCents: 0 }), false],
  ['it was announced', car(10, told(10)), false],
  ['a correction left it as announced', car(10, { ...told(10), correctedAtMs: at(1) }), false],
  ['a correction moved it', car(100, { ...told(10), correctedAtMs: at(1) }), true],
  ['a correction changed its amount', car(10, { ...told(10, 4000), correctedAtMs: at(1) }), true],
  ['a correction made it free', car(10, { ...told(10), rateCents: 0, correctedAtMs: at(1) }), true],
  ['a correction made it begin already', car(-10, { ...told(10), correctedAtMs: at(1) }), true],
  ['it has begun since its correction', car(1.5, { ...told(-3), correctedAtMs: at(1) }), true],
  ['it was corrected long after it began', car(-50, { ...told(-40), correctedAtMs: at(1) }), false],
  ['it was brought in since the morning', car(10, { broughtInAtMs: at(1) }), false],
  ['it was brought in before the morning, and began since', car(-1, { broughtInAtMs: at(-2) }), true],
  ['it was brought in past its first fee', car(-3, { broughtInAtMs: at(-2) }), false],
])('whether a first fee is announced when %s', (_, stay, expected) => {
  expect(announced(2, stay).length > 0).toBe(expected);
});
