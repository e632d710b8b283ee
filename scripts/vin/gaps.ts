// Finds the makers whose recent filings leave out a code of the year before, though its model goes on.
import { borrowedModel, filedModel, patternsOf } from '../../backend/src/services/vehicles/vin-decoder';
import { vinTable } from '../../backend/src/services/vehicles/vin-table';

const YEARS = [2020, 2021, 2022, 2023, 2024, 2025, 2026];
const { manufacturers, models } = vinTable();

/** Every code at positions 4 to 8 that a pattern names, with an A where it allows anything. */
function codesOf(keys: string): string[] {
  const places = [...(keys.split('|')[0]?.match(/\[.*?\]|./g) ?? []), ...'*****'].slice(0, 5);
  const allowedAt = (place: string) =>
    place === '*' ? ['A'] : ('ABCDEFGHJKLMNPRSTUVWXYZ0123456789'.match(new RegExp(place, 'g')) ?? []);
  return places.reduce((codes, place) => codes.flatMap((code) => allowedAt(place).map((next) => code + next)), ['']);
}

const gaps = new Map<string, number>();
const refiled = { same: 0, other: 0 };
for (const [code, { light, schemas }] of Object.entries(manufacturers)) {
  if (!light || code.length > 3) continue;
  for (const year of YEARS) {
    for (const described of new Set(patternsOf(schemas, year - 1).flatMap(([keys]) => codesOf(keys)))) {
      const vin = `${code}${described}0AA000000`;
      const [before, now] = [filedModel(vin, schemas, year - 1), filedModel(vin, schemas, year)];
      if (before === undefined) continue;
      const make = models[before]?.[0] ?? '';
      if (now !== undefined) refiled[now === before ? 'same' : 'other'] += 1;
      else if (borrowedModel(vin, schemas, year) !== undefined) gaps.set(make, (gaps.get(make) ?? 0) + 1);
    }
  }
}

console.log(
  [...gaps]
    .sort((a, b) => b[1] - a[1])
    .map((gap) => gap.join(' '))
    .join(', '),
);
console.log(`${[...gaps.values()].reduce((sum, count) => sum + count, 0)} codes are borrowed, of ${gaps.size} makes.`);
console.log(`Of those filed in both years, ${refiled.same} keep their model and ${refiled.other} change it.`);
