import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate } from '../src';

const item = (id, leftCents, more = {}) => ({
  id,
  dealerId: 'a',
  leftCents,
  opening: false,
  sinceMs: 0,
  seq: 0,
  ...more,
});
const told = (changes) => changes.map(({ moneyId, debtId, cents }) => `${moneyId} ${debtId} ${cents}`);

test("money pays the named debt, then an opening one, then the oldest, and never another dealer's", () => {
  const debts = [
    item('new', 50, { sinceMs: 3 }),
    item('old', 10, { sinceMs: 1 }),
    item('opening', 20, { sinceMs: 9, opening: true }),
    item('named', 30, { sinceMs: 5 }),
    item('theirs', 99, { dealerId: 'b' }),
  ];
  const named = { moneyId: 'cheque', debtIds: ['named'] };
  expect(told(allocate({ money: [item('cheque', 65)], debts, standing: [], named }))).toEqual([
    'cheque named 30',
    'cheque opening 20',
    'cheque old 10',
    'cheque new 5',
  ]);
});

test('a debt that falls frees its newest money first, which then pays the oldest due', () => {
  const standing = ['first', 'second'].map((moneyId) => ({ moneyId, debtId: 'fell', cents: 20 }));
  const money = [item('first', 0), item('second', 0, { seq: 1 })];
  expect(told(allocate({ money, debts: [item('fell', -25), item('other', 10)], standing }))).toEqual([
    'second fell -20',
    'first fell -5',
    'first other 5',
    'second other 5',
  ]);
});

test('whatever amounts change to, nothing stays overdrawn, and money never lies beside a debt', () => {
  const amounts = fc.array(fc.nat(50), { minLength: 4, maxLength: 4 });
  const property = fc.property(fc.array(fc.tuple(amounts, amounts)), (rounds) => {
    const paid = new Map();
    const itemsOf = (side, totals) =>
      totals.map((cents, seq) => {
        const own = [...paid.values()].filter((allocation) => allocation[side] === side + seq);
        return item(
          side + seq,
          own.reduce((left, allocation) => left - allocation.cents, cents),
          { seq },
        );
      });

    for (const [money, debts] of rounds) {
      const account = { money: itemsOf('moneyId', money), debts: itemsOf('debtId', debts) };
      for (const change of allocate({ ...account, standing: [...paid.values()] })) {
        const key = change.moneyId + change.debtId;
        paid.set(key, { ...change, cents: change.cents + (paid.get(key)?.cents ?? 0) });
        expect(paid.get(key).cents).toBeGreaterThanOrEqual(0);
      }
      const left = [itemsOf('moneyId', money), itemsOf('debtId', debts)].map((side) =>
        side.map((one) => one.leftCents),
      );
      expect(Math.min(...left.flat())).toBeGreaterThanOrEqual(0);
      expect(left.map((side) => Math.max(...side))).toContain(0);
    }
  });
  fc.assert(property, { seed: 45, numRuns: 300 });
});
