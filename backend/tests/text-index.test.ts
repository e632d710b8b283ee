import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TextIndex } from '../src/db/text-index';

const letters = (minLength, maxLength) => fc.string({ unit: fc.constantFrom('a', 'b', 'c'), minLength, maxLength });
const step = fc.record({
  seq: fc.constantFrom(0, 1, 2, 3, 511, 512, 513, 5000),
  text: fc.option(letters(0, 6)),
  words: fc.array(letters(1, 3), { maxLength: 3 }),
});

test('through any changes, the candidates hold every row that has the words, once and newest first', () => {
  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const [index, plain] = [new TextIndex(), new Map()];
    for (const { seq, text, words } of steps) {
      if (text === null) {
        index.delete(seq);
        plain.delete(seq);
      } else {
        index.set({ seq, text });
        plain.set(seq, { seq, text });
      }
      const hasAll = (row) => words.every((word) => row.text.includes(word));
      const candidates = index.candidates(words);
      expect(candidates.filter(hasAll)).toEqual([...plain.values()].filter(hasAll).sort((a, b) => b.seq - a.seq));
      expect(candidates.filter((row) => !hasAll(row) && !words.some((word) => row.text.includes(word)))).toEqual([]);
      expect(index.isEmpty).toBe(plain.size === 0);
    }
  });
  fc.assert(property, { seed: 15 });
});
