import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newlyUsed, overlaps, usesOf } from '../src';

const span = (fromMs, untilMs) => ({ fromMs, untilMs });
const stay = (startedAtMs, endedAtMs, spaceId = 'C') => ({ id: 'stay', spaceId, startedAtMs, endedAtMs });
const left = (leftSpaceId, atMs) => ({ leftSpaceId, atMs });
const told = (uses) => uses.map(({ spaceId, fromMs, untilMs }) => `${spaceId} ${fromMs}-${untilMs}`).join(', ');

test('spans that only touch do not overlap', () => {
  const others = [span(0, 10), span(0, 11), span(19, Infinity), span(20, Infinity), span(15, 15)];
  expect(others.map((other) => overlaps(span(10, 20), other))).toEqual([false, true, true, false, false]);
});

test.each([
  ['no move', stay(0, null), [], 'C 0-Infinity'],
  ['two moves', stay(0, 30), [left('A', 10), left('B', 20)], 'A 0-10, B 10-20, C 20-30'],
  ['an arrival after the first move', stay(15, 30), [left('A', 10), left('B', 20)], 'B 15-20, C 20-30'],
  ['a departure before the last move', stay(0, 15), [left('A', 10), left('B', 20)], 'A 0-10, B 10-15'],
  ['a move dated before the one that it follows', stay(0, null), [left('A', 10), left('B', 5)], 'A 0-5, C 5-Infinity'],
  ['a stay of no length', stay(5, 5), [left('A', 10)], ''],
])('where a car stood, with %s', (_, placed, moves, expected) => {
  expect(told(usesOf(placed, moves))).toBe(expected);
});

test('a car is in exactly one space throughout its stay, and a change claims only what it did not hold', () => {
  const time = fc.nat(20);
  const space = fc.constantFrom('A', 'B', 'C');
  const history = fc.tuple(
    fc.tuple(time, fc.option(time), space).map(([from, length, id]) => stay(from, length && from + length, id)),
    fc.array(
      fc.tuple(space, time).map(([id, atMs]) => left(id, atMs)),
      { maxLength: 4 },
    ),
  );
  const spacesAt = (uses, ms) => uses.filter((use) => overlaps(use, span(ms, ms + 1))).map((use) => use.spaceId);
  fc.assert(
    fc.property(history, history, time, (was, [placed, moves], ms) => {
      const [before, after] = [usesOf(...was), usesOf(placed, moves)];
      expect(spacesAt(after, ms)).toHaveLength(Number(placed.startedAtMs <= ms && ms < (placed.endedAtMs ?? Infinity)));
      const claimed = spacesAt(after, ms).filter((id) => !spacesAt(before, ms).includes(id));
      expect(spacesAt(newlyUsed(before, after), ms)).toEqual(claimed);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
