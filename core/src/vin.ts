import { isolate, withoutInvisibles } from './text';

const VIN_LENGTH = 17;

const VIN_SHAPE = /^[A-HJ-NPR-Z0-9]{17}$/;
const CHECK_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's place in this string, modulo 10, is its value in the check digit (49 CFR 565.15).
const CHECK_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const FIRST_CHECKED_YEAR = 1981;

function checkDigitMatches(vin: string): boolean {
  const sum = CHECK_WEIGHTS.reduce(
    (total, weight, index) => total + weight * (CHECK_VALUES.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[8] === '0123456789X'[sum % 11];
}

/** The check digit became compulsory with model year 1981. */
export function checkDigitOk(vin: string, modelYear: number): boolean {
  return modelYear < FIRST_CHECKED_YEAR || checkDigitMatches(vin);
}

// A scanner may lead with a code for the kind of barcode, such as ]A0 (ISO/IEC 15424).
const SYMBOLOGY_CODE = /^[\s\p{Cc}]*\][A-Z]\d/u;
// What a typist puts between groups, and a scanner before and after.
const PADDING = /[*\p{Cc}\p{Pd}]/gu;
// Code 39 labels often lead with an I, for "import".
const IMPORT_PREFIX = /^I/;

function vinsIn(field: string): string[] {
  const body = field.replace(IMPORT_PREFIX, '');
  if (VIN_SHAPE.test(body)) return [body];
  if (body.length !== VIN_LENGTH + 1) return [];
  // One character too many, such as the barcode's own check character: only a good check digit says which.
  return [body.slice(0, -1), body.slice(1)].filter((vin) => VIN_SHAPE.test(vin) && checkDigitMatches(vin));
}

const LOOKALIKES = [
  { alphabet: 'Cyrillic', letters: 'АВСЕНЈКМРЅТХУОІЗ', meant: 'ABCEHJKMPSTXY013' },
  { alphabet: 'Greek', letters: 'ΑΒΕΖΗΚΜΝΡΤΥΧΟΙ', meant: 'ABEZHKMNPTYX01' },
];

function problemWith(text: string): string {
  const odd = /[^A-Z0-9]/u.exec(text);
  if (odd) {
    const which = `Character ${odd.index + 1} is`;
    const twin = LOOKALIKES.find(({ letters }) => letters.includes(odd[0]));
    if (!twin) return `A VIN has only Latin letters and digits. ${which} ${isolate(odd[0])}`;
    const meant = twin.meant.charAt(twin.letters.indexOf(odd[0]));
    return `${which} the ${twin.alphabet} letter ${odd[0]}. Type ${meant} on a Latin keyboard`;
  }
  const lookalike = /[IOQ]/.exec(text)?.[0];
  if (lookalike) return `A VIN never has the letter ${lookalike}. It may be the digit ${lookalike === 'I' ? 1 : 0}`;
  return `A VIN has ${VIN_LENGTH} characters. This has ${text.length}`;
}

/** The one parser, for a camera, a keyboard scanner, a typist, a spreadsheet and the API. It never mends a character. */
export function readVin(given: string): { vin: string; problem?: never } | { vin?: never; problem: string } {
  const text = given.normalize('NFKC').toUpperCase().replace(SYMBOLOGY_CODE, '');
  const joined = withoutInvisibles(text).replace(PADDING, '');
  const found = [...text.split(/[^A-Z0-9]+/), joined].flatMap(vinsIn);
  const vin = found.find(checkDigitMatches) ?? found[0];
  return vin ? { vin } : { problem: problemWith(joined) };
}
