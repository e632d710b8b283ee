import { checkDigitOk, type DecodedVin, type PartlyDecodedVin } from '@lotkeeper/core';
import { vinTable, type SchemaUse } from './vin-table';

// Position 10 gives the model year, and starts again every 30 years (49 CFR 565.15).
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_YEAR = 1980;
const SECOND_CYCLE = FIRST_YEAR + YEAR_CODES.length;
const NEARBY_YEARS = [-2, -1, 1, 2];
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

const expressions = new Map<string, RegExp>();

function matches(keys: string, described: string): boolean {
  let expression = expressions.get(keys);
  if (!expression)
    expressions.set(keys, (expression = new RegExp(`^${keys.replaceAll('*', '.').replaceAll('|', '\\|')}`)));
  return expression.test(described);
}

export const patternsOf = (schemas: SchemaUse[], year: number) =>
  schemas
    .filter(([, firstYear, lastYear]) => firstYear <= year && year <= (lastYear ?? year))
    .flatMap(([schemaId]) => vinTable().patterns[schemaId] ?? []);

/** The model that the manufacturer filed for this code in that year. */
export function filedModel(vin: string, schemas: SchemaUse[], year: number): number | undefined {
  const described = `${vin.slice(3, 8)}|${vin.slice(9)}`;
  return patternsOf(schemas, year).find(([keys]) => matches(keys, described))?.[1];
}

/** A year's filing can leave out a code that is still built. It counts if the years around it agree on a model that it has. */
export function borrowedModel(vin: string, schemas: SchemaUse[], year: number): number | undefined {
  const [modelId, ...others] = new Set(NEARBY_YEARS.flatMap((step) => filedModel(vin, schemas, year + step) ?? []));
  return others.length === 0 && patternsOf(schemas, year).some(([, id]) => id === modelId) ? modelId : undefined;
}

/** Takes a VIN of 17 characters. Null where the table does not know its make, model and year. */
export function decodeVin(vin: string, nowMs: number): DecodedVin | null {
  const { manufacturers, models } = vinTable();
  const manufacturer = manufacturers[manufacturerCode(vin)];
  if (!manufacturer) return null;
  for (const findModel of [filedModel, borrowedModel]) {
    for (const year of possibleYears(vin, manufacturer.light, nowMs)) {
      const modelId = findModel(vin, manufacturer.schemas, year);
      const found = modelId === undefined ? undefined : models[modelId];
      if (found) return { vin, make: found[0], model: found[1], year, checkDigitOk: checkDigitOk(vin, year) };
    }
  }
  return null;
}

/** What a VIN still tells where its model is unknown. Of makes that share a code, the one with most models is offered. */
export function makeAndYearOf(vin: string, nowMs: number): PartlyDecodedVin {
  const { manufacturers, models } = vinTable();
  const manufacturer = manufacturers[manufacturerCode(vin)];
  if (!manufacturer) return { make: null, year: null };
  // Position 7 tells the cycle only by North American rules, which also ask for the check digit.
  const [year] = possibleYears(vin, manufacturer.light && checkDigitOk(vin, SECOND_CYCLE), nowMs);
  const ofThatYear = year === undefined ? [] : patternsOf(manufacturer.schemas, year);
  const patterns =
    ofThatYear.length > 0 ? ofThatYear : patternsOf(manufacturer.schemas, manufacturer.schemas[0]?.[1] ?? 0);
  const makes = [...new Set(patterns.map(([, modelId]) => modelId))].map((modelId) => models[modelId]?.[0]);
  const modelsOf = (make: string | undefined) => makes.filter((other) => other === make).length;
  return { make: [...new Set(makes)].sort((a, b) => modelsOf(b) - modelsOf(a))[0] ?? null, year: year ?? null };
}
