import path from 'node:path';
import type { Clock } from '../clock';
import { backupFolder } from '../db/backup/folder';
import { hasOrganisation } from '../db/backup/has-organisation';
import { runBackup } from '../db/backup/runs';
import { requireWhole } from '../db/integrity/damage';
import { inSession } from '../db/session';
import { fileStamp } from '../files';
import { StartError, type Settings } from '../settings';
import { runErrand, type Errand } from './errand';

export const BACKUP: Errand = {
  name: 'backup',
  async run(site) {
    if (!(await hasOrganisation(site.pool))) {
      await inSession(site.pool, ({ run }) => requireWhole(run, 'The database'));
      // Most likely a mistyped setting. An empty backup would only give false comfort.
      throw new StartError('This database has no organisation, so nothing to back up.');
    }
    const nowMs = site.clock.now();
    const file = path.join(backupFolder(site.settings.dataDir), `manual-${fileStamp(nowMs)}.sql`);
    await runBackup(site, 'manual', file, nowMs);
    return file;
  },
};

/** Gives the file that was written. */
export const backUpNow = (settings: Settings, clock: Clock) => runErrand(BACKUP, settings, clock);
