import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageDebt, billableAt, DAY_MS, HOUR_MS, planAccount } from '../src';

const hours = (max: number) => fc.integer({ min: 0, max }).map((count) => count * HOUR_MS);

const stays = fc
  .record({
    includedDays: fc.nat(10),
    graceHours: fc.nat(72),
    rateCents: fc.constantFrom(0, 1, 1500, 9999),
    startedAtMs: hours(2000),
    lengthMs: fc.option(hours(2000)),
    daysBilledBefore: fc.nat(20),
    waivedCents: fc.nat(50_000),
  })
  .map(({ lengthMs, daysBilledBefore, ...stay }) => ({
    ...stay,
    endedAtMs: lengthMs === null ? null : stay.startedAtMs + lengthMs,
    billedBeforeCents: daysBilledBefore * stay.rateCents,
  }));

test('however a stay is corrected between closes, its lines add up to what it owes at each end', () => {
  const property = fc.property(fc.array(stays, { minLength: 1, maxLength: 6 }), (versions) => {
    let [given, openingCents, startMs] = [{ feeCents: 0, waivedCents: 0 }, 0, -Infinity];
    for (const [index, stay] of versions.entries()) {
      const endMs = (index + 1) * 30 * DAY_MS;
      const plan = planAccount({ openingCents, stays: [{ ...stay, given }], movements: [] }, { startMs, endMs });
      expect(plan.closingCents).toBe(Math.max(0, billableAt(stay, endMs) - stay.waivedCents));
      for (const line of plan.stays[0]?.lines ?? []) {
        expect(line.amountCents).not.toBe(0);
        if (line.kind === 'overtime') expect(line.days * stay.rateCents).toBe(line.amountCents);
      }
      [given, openingCents, startMs] = [plan.stays[0]?.given ?? given, plan.closingCents, endMs];
    }
  });
  fc.assert(property, { seed: 13, numRuns: 500 });
});

const STATEMENTS = [
  { number: 2, dueOn: '2027-02-03', chargesCents: 130 },
  { number: 1, dueOn: '2027-01-01', chargesCents: 255 },
];
const OPENING = [{ dueOn: '2026-10-31', chargesCents: 50 }];

test.each([
  [10, STATEMENTS, OPENING, [10, 0, 0, 0, 0]],
  [200, STATEMENTS, OPENING, [20, 130, 50, 0, 0]],
  [415, STATEMENTS, OPENING, [20, 130, 255, 0, 10]],
  [500, STATEMENTS, OPENING, [20, 130, 300, 0, 50]],
  [500, [], OPENING, [450, 0, 0, 0, 50]],
])('%i outstanding is the newest of what was charged', (outstandingCents, statements, openingCharges, parts) => {
  const debt = { outstandingCents, newChargesCents: 20, statements, openingCharges };
  expect(Object.values(ageDebt(debt, '2027-01-04'))).toEqual(parts);
});
