const VIN_LENGTH = 17;

const VIN_SHAPE = /^[A-HJ-NPR-Z0-9]{17}$/;
const CHECK_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
// A character's place in this string, modulo 10, is its value in the check digit (49 CFR 565.15).
const CHECK_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const FIRST_CHECKED_YEAR = 1981;

export function tidyVin(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}

/** Why a tidied VIN cannot be one, or null if it can. */
export function vinProblem(vin: string): string | null {
  const lookalike = /[IOQ]/.exec(vin)?.[0];
  if (lookalike) return `A VIN never has the letter ${lookalike}. It may be the digit ${lookalike === 'I' ? 1 : 0}`;
  if (/[^A-Z0-9]/.test(vin)) return 'A VIN has only letters and digits';
  if (vin.length !== VIN_LENGTH) return `A VIN has ${VIN_LENGTH} characters. This has ${vin.length}`;
  return null;
}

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

/** Finds the VIN in what a barcode holds, or null where the read is partial and scanning should go on. */
export function vinFromScan(scanned: string): string | null {
  const fields = scanned.toUpperCase().split(/[^A-Z0-9]+/);
  const candidates = fields.flatMap((field) => {
    // Code 39 labels often lead with an I, for "import".
    const body = field.replace(/^I/, '');
    if (VIN_SHAPE.test(body)) return [body];
    if (body.length !== VIN_LENGTH + 1) return [];
    // One character too many, such as the barcode's own check character: only a good check digit says which.
    return [body.slice(0, -1), body.slice(1)].filter((vin) => VIN_SHAPE.test(vin) && checkDigitMatches(vin));
  });
  return candidates.find(checkDigitMatches) ?? candidates[0] ?? null;
}
