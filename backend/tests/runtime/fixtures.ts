import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readBackup, restoreInto } from '../../src/db/backup/restore';

/** Every fixture was written by its release at this instant. */
export const MADE_AT = '2027-01-06T10:00:00Z';

export const fixture = (name = '') => path.join(import.meta.dirname, 'fixtures', name);

/** Payments in parts, waivers, reversals, a move, an overlap, repeated names, a removed space and former dealers. */
export const BUSY_SITE = fixture('release-0.1.0-busy.sql');

/** What is known of a backup's site: tokens, the writes that were `sent`, and the `replies` that its release gave. */
export function recordOf(backup: string) {
  const lines = readFileSync(backup.replace(/\.sql$/, '.jsonl'), 'utf8')
    .trim()
    .split('\n');
  const [known, ...replies] = lines.map((line) => JSON.parse(line));
  return { ...known, replies };
}

/** A backup of 0.1.0 holds its schema too, so running it gives the database just as that release left it. */
export const asFirstReleaseLeftIt = (query, backup = BUSY_SITE) => query(readFileSync(backup, 'utf8'));

export const restore = async (pool, file: string) => restoreInto(pool, await readBackup(file));

/** The backup that 0.1.0 would have written of the busy site on that day, had it lost these rows. */
export function withoutRows(lost: RegExp, day: string) {
  const lines = readFileSync(BUSY_SITE, 'utf8').replace(MADE_AT.slice(0, 10), day).split('\n').slice(0, -2);
  const kept = lines.filter((line) => !(line.startsWith("E'") && lost.test(line)));
  const text = `${kept.join('\n')}\n`.replaceAll(',\n]::', '\n]::');
  return `${text}-- End of backup. SHA-256: ${createHash('sha256').update(text).digest('hex')}\n`;
}
