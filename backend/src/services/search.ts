import { carSearchText, exactLabelTest, searchKey, searchWords } from '@lotkeeper/core';
import type { AssignmentRow } from '../db/assignment-rows';
import { byId } from '../db/by-id';
import type { Findable } from '../db/search-copy';
import type { TextIndex } from '../db/text-index';
import type { Reader } from './context';

const namesIn = byId((db, orgId) =>
  db
    .selectFrom('dealers')
    .select(['id', 'name'])
    .where('orgId', '=', orgId)
    .unionAll(db.selectFrom('lots').select(['id', 'name']).where('orgId', '=', orgId)),
);

const parkedTexts = new WeakMap<AssignmentRow, string>();

function textOfParked(row: AssignmentRow): string {
  let text = parkedTexts.get(row);
  if (text === undefined) parkedTexts.set(row, (text = carSearchText(row)));
  return text;
}

type Car = Pick<Findable, 'dealerId' | 'lotId' | 'spaceLabel'>;

/** The one search for cars. It sifts them into those found in a space whose label was typed, and the others found. */
export async function carSearch({ db, actor }: Reader, typed: string) {
  const names = (await namesIn(db, actor.orgId)).map(({ id, name }) => ({ id, key: searchKey(name) }));
  const wanted = searchWords(typed).map((word) => ({
    word,
    named: new Set<string | null>(names.filter(({ key }) => key.includes(word)).map(({ id }) => id)),
  }));
  const inCarsOnly = wanted.filter(({ named }) => named.size === 0).map(({ word }) => word);
  const isExact = exactLabelTest(typed);

  function isFound(car: Car, text: string): boolean {
    for (const { word, named } of wanted) {
      if (!text.includes(word) && !(named.size > 0 && (named.has(car.dealerId) || named.has(car.lotId)))) return false;
    }
    return true;
  }

  function sift<Row extends Car>(cars: Iterable<Row>, textOf: (car: Row) => string): Row[][] {
    const [exact, others]: [Row[], Row[]] = [[], []];
    for (const car of cars) if (isFound(car, textOf(car))) (isExact(car.spaceLabel) ? exact : others).push(car);
    return [exact, others];
  }

  return {
    amongParked: (rows: readonly AssignmentRow[]) => sift(rows, textOfParked),
    among: <Row extends Findable>(cars: TextIndex<Row>) => sift(cars.candidates(inCarsOnly), (car) => car.text),
  };
}
