import { expect, it } from 'vitest';
import { addDays, addMonths, dateInWords, isolate, nameInput, searchKey } from '../src';

it.each(['\u200B\u200D', ' \u202E ', '\u3164', '\u2800\uFE0F'])('takes a name of only %j for empty', (name) => {
  expect(nameInput('Enter a name').safeParse(name).error.issues[0].message).toBe('Enter a name');
});

it('isolates only text that could reorder what stands beside it', () => {
  expect(['Apex', 'Apex\u202E', 'نور\u2069'].map(isolate)).toEqual(['Apex', 'Apex', '\u2068نور\u2069']);
});

it.each([
  ['Peña', 'PENA'],
  ['O’Neil', "o'neil"],
  ['CR‑V', 'cr v'],
  ['Straße', 'STRASSE'],
  ['Işık', 'ISIK'],
  ['Łódź', 'lodz'],
  ['Οδός', 'ΟΔΟΣ'],
])('searches %s as %s', (stored, typed) => {
  expect(searchKey(stored)).toBe(searchKey(typed));
});

it('keeps apart letters whose mark is no accent', () => {
  expect(searchKey('ダ')).not.toBe(searchKey('タ'));
});

it('steps over the ends of months and years', () => {
  expect([addDays('2028-02-28', 2), addMonths('2026-12', 1), addMonths('2027-03', -1)]).toEqual([
    '2028-03-01',
    '2027-01',
    '2027-02',
  ]);
  expect(dateInWords('2026-11-03')).toBe('3 Nov 2026');
});
