import type { Compilable, CompiledQuery } from 'kysely';
import type { ReadingDb } from './database';

const STAND_IN = 'the id';

/** For what phones poll: building a query costs about as much as running it, so this one is built only once. */
export function byId<Row>(build: (db: ReadingDb, id: string) => Compilable<Row>) {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: ReadingDb, id: string): Promise<Row[]> => {
    compiled ??= build(db, STAND_IN).compile();
    const parameters = compiled.parameters.map((parameter) => (parameter === STAND_IN ? id : parameter));
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
