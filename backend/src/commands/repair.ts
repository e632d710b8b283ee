import { copyFile, cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Clock } from '../clock';
import { writeRows } from '../db/backup/dump';
import { backupFolder } from '../db/backup/folder';
import { namingGoodBackup, newestGoodBackup } from '../db/backup/newest-good';
import { rowsSeenBy } from '../db/backup/snapshot';
import { withEngine } from '../db/engine';
import { databaseFolder } from '../db/engine/embedded';
import { booksOf, findDamage, requireWhole } from '../db/integrity/damage';
import { takeOver } from '../db/migrate';
import { inSession, type Run, type Session } from '../db/session';
import { fileStamp, PRIVATE_FILE, writeWholeFile } from '../files';
import { mendSite } from '../services/site/mend-site';
import type { Settings } from '../settings';
import { requireDatabase } from './errand';

const FILES = `select pg_relation_filepath(oid) as file from pg_class
  where relnamespace::regnamespace::text in ('public', 'pg_toast') and relkind in ('r', 't', 'i')`;

/** Has a broken page or a missing file read as empty. On a PostgreSQL server only its administrator can. */
async function readPastDamage(run: Run, folder: string): Promise<void> {
  await run('set local zero_damaged_pages = on');
  for (const { file } of await run<{ file: string }>(FILES)) {
    await writeFile(path.join(folder, file), '', { flag: 'a', mode: PRIVATE_FILE });
  }
}

const section = (title: string, lines: string[]) => (lines.length ? [title, ...lines.map((line) => `- ${line}`)] : []);

async function repair(session: Session, settings: Settings, nowMs: number): Promise<string> {
  const { run } = session;
  const { dataDir, databaseUrl } = settings;
  await takeOver(session);
  const books = await booksOf(run);
  if (!books || (await findDamage(run)).length === 0) return 'The database is whole, so nothing was changed.';

  const kept = path.join(dataDir, `damaged-${fileStamp(nowMs)}`);
  if (databaseUrl) {
    // Not named as a backup is, so that it cannot be taken for a good one.
    await writeRows(await rowsSeenBy(run), path.join(kept, 'rows.txt'), nowMs);
  } else {
    await cp(databaseFolder(dataDir), databaseFolder(kept), { recursive: true });
    await readPastDamage(run, databaseFolder(dataDir));
  }
  // It may hold what is lost, and a week of new backups would push it out.
  const good = await newestGoodBackup([backupFolder(dataDir)]);
  if (good) await copyFile(good, path.join(kept, path.basename(good)));

  const report = [
    ...section('Lost:', await findDamage(run)),
    ...section('Changed, so that the rest agrees:', await mendSite(session, books, settings, nowMs)),
    'Totals now follow what is left of the ledger, and each ended stay has its fee again.',
    'Enter the lost payments, waivers and other entries again from your own records.',
    `The damaged data, this list${good ? ` and the good backup ${path.basename(good)}` : ''} are kept in ${kept}`,
  ].join('\n');
  await requireWhole(run, 'Nothing was changed, since even after a repair the database');
  await writeWholeFile(path.join(kept, 'lost.txt'), `${report}\n`);
  return report;
}

/** Gives what to print. */
export function repairSite(settings: Settings, clock: Clock): Promise<string> {
  requireDatabase(settings);
  return namingGoodBackup(settings, () =>
    withEngine(settings, (pool) => inSession(pool, (session) => repair(session, settings, clock.now()))),
  );
}
