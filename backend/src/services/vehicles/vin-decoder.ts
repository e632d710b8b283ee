import { checkDigitOk, type DecodedVin } from '@lotkeeper/core';
import { vinTable, type SchemaUse } from './vin-table';

// Position 10 gives the model year, and starts again every 30 years (49 CFR 565.15).
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;
const SECOND_CYCLE = FIRST_YEAR + YEAR_CODES.length;

/** A small manufacturer's code ends in 9, and goes on at positions 12 to 14. */
const manufacturerCode = (vin: string) => vin.slice(0, 3) + (vin[2] === '9' ? vin.slice(11, 14) : '');

/** The model years that a VIN could mean, the likeliest first. */
function possibleYears(vin: string, light: boolean, nowMs: number): number[] {
  const place = YEAR_CODES.indexOf(vin.charAt(9));
  if (place < 0) return [];
  const latest = new Date(nowMs).getUTCFullYear() + 1;
  const years: number[] = [];
  for (let year = FIRST_YEAR + place; year <= latest; year += YEAR_CODES.length) years.push(year);
  if (!light) return years.reverse();

  // Light vehicles have a digit at position 7 up to 2009, and a letter from 2010.
  if (/\d/.test(vin.charAt(6))) return years;
  // A new model that the table lacks must stay unknown, and not pass for one that is 30 years older.
  const recent = years.filter((year) => year >= SECOND_CYCLE);
  return recent.length > 0 ? recent : years;
}

const matches = (keys: string, described: string) =>
  new RegExp(`^${keys.replaceAll('*', '.').replaceAll('|', '\\|')}`).test(described);

function findModel(vin: string, schemas: SchemaUse[], year: number) {
  const { patterns, models } = vinTable();
  const described = `${vin.slice(3, 8)}|${vin.slice(9)}`;
  const pattern = schemas
    .filter(([, firstYear, lastYear]) => firstYear <= year && year <= (lastYear ?? year))
    .flatMap(([schemaId]) => patterns[schemaId] ?? [])
    .find(([keys]) => matches(keys, described));
  return pattern && models[pattern[1]];
}

/** Takes a tidied VIN of 17 characters. Null where the table does not know its make, model and year. */
export function decodeVin(vin: string, nowMs: number): DecodedVin | null {
  const manufacturer = vinTable().manufacturers[manufacturerCode(vin)];
  if (!manufacturer) return null;
  for (const year of possibleYears(vin, manufacturer.light, nowMs)) {
    const found = findModel(vin, manufacturer.schemas, year);
    if (found) return { vin, make: found[0], model: found[1], year, checkDigitOk: checkDigitOk(vin, year) };
  }
  return null;
}
