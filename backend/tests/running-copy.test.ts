import { expect, test } from 'vitest';
import { databaseOn } from '../src/db/database';
import { readAsMember } from '../src/db/restricted';
import { RunningCopy } from '../src/db/running-copy';
import { onPostgres, useDatabase } from './support/database';
import { openSite } from './support/site';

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
