import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createMailer } from '../../src/mailer';
import { readSettings } from '../../src/settings';
import { fakeClock, startServer } from '../support/server';
import { openSite } from '../support/site';
import { startSmtp } from './smtp';

export const PUBLIC_URL = 'https://lot.example.com';

/** A furnished site in Chicago, on Wednesday 6 January 2027 at 09:00, that sends through a real mail server. */
export async function siteWithSmtp(database, { start = '2027-01-06T09:00:00-06:00', ...options } = {}) {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'lotkeeper-mail-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const clock = fakeClock(start);
  const serverWith = (more) => {
    const env = { ...smtp.env, PUBLIC_URL, DATA_DIR, ...more };
    return { clock, env, mailer: createMailer(readSettings(env)) };
  };
  const site = await openSite(database, { timeZone: 'America/Chicago', ...options, ...serverWith(options.env) });
  await site.sendMail();
  await site.runJobs();
  smtp.received.length = smtp.asked.length = 0;

  return {
    ...site,
    smtp,
    /** A second server on the same database, or the first after a restart. */
    anotherServer: async (env = {}) => startServer(await database.openPool(), serverWith(env)),
    /** Runs the jobs at a time of January, as "07 08:00", and gives what arrived. */
    async mailAt(dayAndTime: string, server = site) {
      clock.advance(Date.parse(`2027-01-${dayAndTime.replace(' ', 'T')}-06:00`) - clock.now());
      await server.runJobs();
      return smtp.received.splice(0);
    },
    latestMail: async () => (await site.manager.get('/mails?limit=1')).items[0],
  };
}

export const summaries = (mails) => mails.map(({ to, subject }) => `${to}: ${subject}`).sort();
