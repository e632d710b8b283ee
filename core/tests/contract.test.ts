import { expect, it } from 'vitest';
import {
  arrivalProblem,
  DAY_MS,
  departureProblem,
  inviteInput,
  lotInput,
  organisationInput,
  releaseInput,
  searchKey,
  signInInput,
  spaceRequestInput,
  termsInput,
  unusedName,
} from '../src';

const problems = (schema, input) =>
  Object.fromEntries(schema.safeParse(input).error.issues.map((issue) => [issue.path.join('.'), issue.message]));

it('takes what people type as the clean value', () => {
  expect(signInInput.parse({ email: ' Pat@Example.COM ', password: 'x' }).email).toBe('pat@example.com');
  expect(organisationInput.parse({ name: ' North  Yard ', currency: 'usd' })).toEqual({
    name: 'North Yard',
    currency: 'USD',
  });
  expect(termsInput.parse({ includedDays: ' 7 ', graceHours: 24, rate: '14,99' })).toEqual({
    includedDays: 7,
    graceHours: 24,
    rate: '14.99',
  });
});

it.each(['Müller & Söhne', "<b>O'Neil</b>", '東京モータース'])('keeps the name %s as typed', (displayName) => {
  expect(inviteInput.parse({ email: 'a@b.example', role: 'dealer', displayName }).displayName).toBe(displayName);
});

it.each([
  ['\u202apat@example.com\u202c', 'pat@example.com'],
  ['ｐａｔ＠example．com', 'pat@example.com'],
  ["O'Neil+lot@Пример.РФ", "o'neil+lot@пример.рф"],
])('reads the address %j as %s', (email, clean) => {
  expect(inviteInput.parse({ email, role: 'dealer' }).email).toBe(clean);
});

it('numbers a repeated name within the length of a name', () => {
  const taken = (...names) => new Set(names.map(searchKey));
  expect(unusedName('Apex', taken('Bay'))).toBe('Apex');
  expect(unusedName('Apex', taken('APEX', 'apex(2)'))).toBe('Apex (3)');
  const longest = `${'x'.repeat(95)}🚗xyz`;
  expect(unusedName(longest, taken(longest))).toBe(`${'x'.repeat(95)} (2)`);
});

it('treats a blank optional field as not given', () => {
  expect(spaceRequestInput.parse({ spaceId: crypto.randomUUID(), note: '  ' }).note).toBeUndefined();
});

it('names each field that is out of range', () => {
  const terms = { includedDays: 366, graceHours: 1.5, rate: '10000.01' };
  expect(problems(lotInput, { name: 'a\0b', rows: 31, cols: '', terms })).toEqual({
    name: 'Remove the characters that cannot be shown',
    rows: 'Enter a whole number from 1 to 30',
    cols: 'Enter a whole number from 1 to 30',
    'terms.includedDays': 'Enter a whole number from 0 to 365',
    'terms.graceHours': 'Enter a whole number from 0 to 72',
    'terms.rate': 'Enter at most 10000.00',
  });
});

it('wants a reason with an earlier departure', () => {
  expect(problems(releaseInput, { endedAt: '2027-01-06T10:00:00+01:00' })).toHaveProperty('reason');
});

it('holds arrivals and departures to what is possible', () => {
  const now = Date.parse('2027-01-06T10:00:00Z');
  expect([now, now - 3653 * DAY_MS].map((at) => arrivalProblem(at, now))).toEqual([null, null]);
  expect(arrivalProblem(now + 1, now)).toMatch(/future/);
  expect(arrivalProblem(now - 3653 * DAY_MS - 1, now)).toMatch(/10 years/);
  expect(departureProblem(now, now, now)).toBeNull();
  expect(departureProblem(now + 1, now, now)).toMatch(/future/);
  expect(departureProblem(now - 1, now, now)).toMatch(/before the arrival/);
});
