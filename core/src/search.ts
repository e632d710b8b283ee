import { withoutInvisibles } from './text';

const ACCENTS = /[\u0300-\u036F]/g;
const APOSTROPHES_AND_HYPHENS = /['`\u02B9-\u02BC\u2018-\u201B\u2032\u2010-\u2015\u2212-]/g;
// Letters that Unicode does not take apart, and the sigma that lower case gives at a word's end.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe', ß: 'ss', ς: 'σ' };
const ODD_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as search compares it: without case, accents, apostrophes, hyphens or spaces. */
export function searchKey(text: string): string {
  if (/^[A-Za-z0-9]*$/.test(text)) return text.toLowerCase();
  return withoutInvisibles(text.normalize('NFKD').toUpperCase().toLowerCase())
    .replace(ACCENTS, '')
    .replace(APOSTROPHES_AND_HYPHENS, '')
    .replace(ODD_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export const searchWords = (typed: string): string[] => [...new Set(typed.split(/\s+/).map(searchKey))].filter(Boolean);

type Field = string | number | null | undefined;

/** A line a field, so that no word is found across two. */
export const searchedText = (fields: Field[]) => fields.map((field) => searchKey(String(field ?? ''))).join('\n');

export const holdsWords = (searched: string, words: string[]) => words.every((word) => searched.includes(word));

/** Whether each typed word occurs in one of the fields, in any order. */
export const matchesSearch = (typed: string, fields: Field[]) => holdsWords(searchedText(fields), searchWords(typed));

type Car = Partial<Record<'spaceLabel' | 'year' | 'make' | 'model' | 'vin' | 'stockNumber' | 'description', Field>>;

/** What finds a car, besides the names of its lot and its dealer. */
export const carSearchText = (car: Car) =>
  searchedText([car.spaceLabel, car.year, car.make, car.model, car.vin, car.stockNumber, car.description]);

/** Says of a space's label whether it was typed exactly, as one of the words or as all of them. Those come first. */
export function exactLabelTest(typed: string): (label: string | null) => boolean {
  const labels = new Set([searchKey(typed), ...searchWords(typed)].map((word) => word.toUpperCase()));
  return (label) => labels.has(label ?? '');
}
