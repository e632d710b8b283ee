import { expect, it } from 'vitest';
import { checkDigitOk, readVin, vinInput } from '../src';

it.each([
  ['a plain read', '1HGCM82633A004352', '1HGCM82633A004352'],
  ['a leading I', 'IJHLRD77884C900121', 'JHLRD77884C900121'],
  ['a QR code with more fields', '1GNKVGKD5HJ900103,2017,CV14526,03,16,17', '1GNKVGKD5HJ900103'],
  ['a shipping tag', 'BAY-5FNRL38418B900104', '5FNRL38418B900104'],
  ['an appended check character', '1HGCM82623A900206U', '1HGCM82623A900206'],
  ['a wrong check digit', '1HGCM82623A900286', '1HGCM82623A900286'],
  ["Code 39's start and stop", '*1HGCM82633A004352*', '1HGCM82633A004352'],
  ["a scanner's control characters", '\x02I1HGCM82633A004352\x03\r', '1HGCM82633A004352'],
  ["a scanner's code for the symbology", ']A0I1HGCM82633A004352', '1HGCM82633A004352'],
  ['groups, with a leading I', 'i 1hg–cm826 33a004352', '1HGCM82633A004352'],
  ['full-width characters', '１ＨＧCM82633A004352', '1HGCM82633A004352'],
  ['a partial read', 'GCM82623A900206', null],
  ['a read that was cut short', 'IJHLRD77884C90012', null],
])('scans %s', (_, scanned, vin) => {
  expect(readVin(scanned).vin ?? null).toBe(vin);
  expect(vinInput.safeParse(scanned).data ?? null).toBe(vin);
});

it('tidies a typed VIN', () => {
  expect(vinInput.parse('1hg-cm8262 3a900206\n')).toBe('1HGCM82623A900206');
});

it.each([
  ['1HGCM82623A9OO206', /the letter O/],
  ['1HGCM82623A90020', /17 characters\. This has 16/],
  ['1HG\u0421M82633A004352', /^Character 4 is the Cyrillic letter \u0421. Type C /],
  ['1\u0397GCM82633A004352', /^Character 2 is the Greek letter \u0397. Type H /],
  ['1HGCM82623A90020?', /letters and digits/],
])('refuses the typed %s and names the cause', (typed, message) => {
  expect(vinInput.safeParse(typed).error.issues[0].message).toMatch(message);
});

it('asks for a check digit from model year 1981', () => {
  expect(checkDigitOk('1HGCM82623A900206', 2003)).toBe(true);
  expect(checkDigitOk('1HGCM82623A900286', 1981)).toBe(false);
  expect(checkDigitOk('1HGCM82623A900286', 1980)).toBe(true);
});
