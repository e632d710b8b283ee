import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { selectAssignments } from '../src/db/assignment-rows';
import { databaseOn } from '../src/db/database';
import { readAsMember } from '../src/db/restricted';
import { RunningCopy } from '../src/db/running-copy';
import { onPostgres, useDatabase } from './support/database';
import { HONDA, openSite } from './support/site';

const database = useDatabase();

/** Opens a snapshot as staff, and gives a way to ask the copy for the labels in it. */
async function inSnapshot(copy, { manager }, use = (labels) => labels()) {
  const { organisation } = await manager.get('/me');
  return readAsMember(databaseOn(database.pool), manager.id, (snapshot) =>
    use(async () => (await copy.rowsIn(snapshot, organisation.id)).map((row) => row.spaceLabel).sort()),
  );
}

test('a database that was replaced under a running server is read afresh, though its revisions repeat', async () => {
  const copy = new RunningCopy();
  const site = await openSite(database);
  await site.park('A1');
  expect(await inSnapshot(copy, site)).toEqual(['A1']);

  await database.sql(`
    alter table assignments rename to replaced;
    create table assignments (like replaced);
    insert into assignments select * from replaced;
    update assignments set space_id = '${site.spaces.C4}';
    grant select on assignments to public`);
  expect(await inSnapshot(copy, site)).toEqual(['C4']);
});

test.runIf(onPostgres).each([1, 12])('a snapshot keeps its own rows while %i newer ones are read', async (newer) => {
  const copy = new RunningCopy();
  const site = await openSite(database);
  const first = await site.park('A1');
  await inSnapshot(copy, site, async (labels) => {
    expect(await labels()).toEqual(['A1']);
    await site.release(first);
    for (const label of Object.keys(site.spaces).reverse().slice(0, newer)) {
      await site.park(label);
      expect(await inSnapshot(copy, site)).toContain(label);
    }
    expect(await labels()).toEqual(['A1']);
  });
  expect(await inSnapshot(copy, site)).toHaveLength(newer);
});

const ANOTHER_VALUE = {
  text: (column) => `concat(${column}, 'x')`,
  int4: (column) => `coalesce(${column}, 0) + 100`,
  int8: (column) => `coalesce(${column}, 0) + 100`,
  bool: (column) => `${column} is not true`,
  date: (column) => `coalesce(${column}, '2027-01-01') + 1`,
  timestamptz: (column) => `coalesce(${column}, '2027-01-01Z') - interval '1 hour'`,
};

test('a change to any column of any table that an assignment is read with reaches both copies', async () => {
  const { manager, dealer, park } = await openSite(database);
  await dealer.post('/vehicles', { vin: HONDA, assignmentId: (await park('A1')).id });
  const { organisation } = await manager.get('/me');
  const [db, copy] = [databaseOn(database.pool), new RunningCopy()];
  const read = () =>
    readAsMember(db, manager.id, async (snapshot) => ({
      copied: await copy.rowsIn(snapshot, organisation.id),
      stored: await selectAssignments(snapshot).where('a.endedAt', 'is', null).execute(),
    }));
  const dealerRevision = async () => (await database.sql(`select revision from dealers where id = '${dealer.id}'`))[0];

  // The query names the tables and the catalog their columns, so a new join or column is tried without being listed.
  const tables = [
    ...selectAssignments(db)
      .compile()
      .sql.matchAll(/(?:from|join) "(\w+)"/g),
  ].map(([, name]) => name);
  const theirs = `any ('{${tables}}'::regclass[])`;
  const checks = await database.sql(`
    select format(case contype when 'c' then 'alter table %s drop constraint %I' else 'drop trigger %2$I on %1$s' end,
      conrelid::regclass, conname) as removal
    from pg_constraint where conrelid = ${theirs} and contype in ('c', 't')`);
  for (const { removal } of checks) await database.sql(removal);
  const columns = await database.sql(`
    select attrelid::regclass::text as table, quote_ident(attname) as column, typname as type
    from pg_attribute join pg_type on pg_type.oid = atttypid
    where attrelid = ${theirs} and attnum > 0 and attidentity = '' and attgenerated = '' and typname <> 'uuid'
    order by attname = 'ended_at'`);

  const shown = [];
  for (const { table, column, type } of columns) {
    const [before, revisionBefore] = [await read(), await dealerRevision()];
    await database.sql(`update ${table} set ${column} = ${ANOTHER_VALUE[type](column)}`);
    const { copied, stored } = await read();
    expect(copied, `${table}.${column}`).toEqual(stored);
    if (isDeepStrictEqual(stored, before.stored)) continue;
    expect(await dealerRevision(), `${table}.${column}`).not.toEqual(revisionBefore);
    shown.push(`${table}.${column}`);
  }
  expect(shown).toEqual(expect.arrayContaining(['vehicles.year', 'lots.name', 'spaces.label', 'dealers.name']));
});
