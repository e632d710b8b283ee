import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS } from '@lotkeeper/core';
import { expect, test } from 'vitest';
import { restoreBackup } from '../../src/commands/restore';
import { backUpDaily } from '../../src/db/backup/daily';
import { readSettings } from '../../src/settings';
import { onPostgres, useDatabase } from '../support/database';
import { openSite } from '../support/site';
import { BUSY_SITE, MADE_AT } from './fixtures';
import { emptyDatabase, eventually, fixedClock, scratchFolder, serve } from './support';

const database = useDatabase();
const daily = (year, ...days) => days.map((day) => `daily-${year}-01-${day}.sql`);

async function siteWithBackups() {
  const site = await openSite(database, { env: { DATA_DIR: scratchFolder() } });
  const folder = path.join(site.settings.dataDir, 'backups');
  const backUpOn = (day, year = 2027) => backUpDaily(site.app.context, Date.UTC(year, 0, day, 12));
  return { ...site, folder, backUpOn, names: () => readdirSync(folder) };
}

test('seven are kept, and none is pushed out by an empty or a damaged database', async () => {
  const { folder, backUpOn, names } = await siteWithBackups();
  await backUpOn(11);
  writeFileSync(path.join(folder, 'manual-2026.sql'), '');
  for (let day = 11; day <= 20; day++) await backUpOn(day);
  const kept = [...daily(2027, 14, 15, 16, 17, 18, 19, 20), 'manual-2026.sql'];
  expect(names()).toEqual(kept);

  await database.sql("update row_counts set rows = rows + 1 where table_name = 'ledger_entries'");
  for (let day = 21; day <= 29; day++) await expect(backUpOn(day)).rejects.toThrow('is damaged');
  await database.reset();
  await backUpOn(30);
  expect(names()).toEqual(kept);
});

test('those dated by a wrong clock push out no real one, and do not stand in for one when their day comes', async () => {
  const { folder, backUpOn, names, park } = await siteWithBackups();
  for (let day = 11; day <= 17; day++) await backUpOn(day, 2028);
  const future = names();
  for (let day = 11; day <= 18; day++) await backUpOn(day);
  await backUpOn(10, 1970);
  expect(names()).toEqual([...daily(1970, 10), ...daily(2027, 12, 13, 14, 15, 16, 17, 18), ...future]);

  const { id } = await park('A1');
  await backUpOn(11, 2028);
  expect(readFileSync(path.join(folder, future[0]), 'utf8')).toContain(id);
});

test("today's from before an upgrade is kept as it is, unless it is cut short", async () => {
  const { folder, backUpOn, admin } = await siteWithBackups();
  const [whole, cut] = daily(2027, '06', '07').map((name) => path.join(folder, name));
  mkdirSync(folder);
  copyFileSync(BUSY_SITE, whole);
  writeFileSync(cut, readFileSync(BUSY_SITE).subarray(0, 5000));
  await backUpOn(6);
  expect(readFileSync(whole, 'utf8')).toBe(readFileSync(BUSY_SITE, 'utf8'));
  expect((await admin.get('/backups')).lastGood).toEqual({
    at: '2027-01-06T10:00:00.000Z',
    file: path.basename(whole),
  });
  await backUpOn(7);
  expect(readFileSync(cut, 'utf8')).toContain('-- End of backup');
});

test('the Admin reads the last good one and each that failed, also if it could not be recorded then', async () => {
  const { folder, backUpOn, admin, clock } = await siteWithBackups();
  expect(await admin.get('/backups')).toEqual({ daily: true, lastGood: null, failures: [] });
  await backUpOn(3);
  rmSync(folder, { recursive: true });
  writeFileSync(folder, 'A file in the way');
  for (let tries = 0; tries < 3; tries++) await expect(backUpOn(4)).rejects.toThrow('EEXIST');
  const failure = (day, mended) => ({
    at: `2027-01-0${day}T12:00:00.000Z`,
    error: expect.stringContaining(folder),
    mended,
  });
  expect(await admin.get('/backups')).toMatchObject({
    lastGood: { at: '2027-01-03T12:00:00.000Z', file: 'daily-2027-01-03.sql' },
    failures: [failure(4, false)],
  });

  await database.sql('alter table backup_runs add constraint no_room check (false) not valid');
  await expect(backUpOn(5)).rejects.toThrow('EEXIST');
  await database.sql('alter table backup_runs drop constraint no_room');
  rmSync(folder);
  await backUpOn(6);
  expect((await admin.get('/backups')).failures).toEqual([failure(5, true), failure(4, true)]);
  clock.advance(7 * DAY_MS);
  expect(await admin.get('/backups')).toMatchObject({ lastGood: { file: 'daily-2027-01-06.sql' }, failures: [] });
});

test('a database that a server has only started on takes a restore, and an embedded one then backs itself up', async () => {
  const env = await emptyDatabase();
  await (await serve(env)).close();
  expect(await restoreBackup(readSettings(env), BUSY_SITE)).toBe(`Restored ${BUSY_SITE}.`);
  if (onPostgres) return;

  const clock = fixedClock(MADE_AT);
  await serve(env, { clock });
  const names = () => readdirSync(path.join(env.DATA_DIR, 'backups'));
  await eventually(() => expect(names()).toEqual(daily(2027, '06')));
  clock.nowMs += DAY_MS;
  await eventually(() => expect(names()).toEqual(daily(2027, '06', '07')));
});
