import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { toInstant } from '@lotkeeper/core';
import { version } from '../../../../package.json';
import { DamageError, StartError } from '../../settings';

// A backup is rows as plain SQL in batches, between a first line that names it and a last one with its checksum.
// Format 1 has batches for the schema too, which a restore passes over.
const FIRST_LINE = '-- Lotkeeper backup, format 2';
const KNOWN_FORMAT = /^-- Lotkeeper backup, format [12]\s*$/;
const ANY_FORMAT = /^-- Lotkeeper backup, format \d+$/;
const END_OF_BATCH = '-- end of batch';
const LAST_LINE_START = '-- End of backup. SHA-256: ';

// What would end a line or be changed by a careless copy, besides SQL's own two special characters.
const NEEDS_ESCAPE = /[\p{Cc}\u2028\u2029'\\]/gu;

function escape(character: string): string {
  if (character === "'" || character === '\\') return character + character;
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** A literal on one line, so that no user's text can pass for a line of the format. */
export const textLiteral = (text: string) => `E'${text.replace(NEEDS_ESCAPE, escape)}'`;

export async function* asBackupText(batches: AsyncIterable<string>, nowMs: number): AsyncGenerator<string> {
  const hash = createHash('sha256');
  const counted = (text: string) => {
    hash.update(text);
    return text;
  };
  const note = `Made by release ${version} at ${toInstant(nowMs)}. Load it with: lotkeeper restore FILE`;
  yield counted(`${FIRST_LINE}\n-- ${note}\n`);
  for await (const batch of batches) yield counted(`${batch}\n${END_OF_BATCH}\n`);
  yield `${LAST_LINE_START}${hash.digest('hex')}\n`;
}

export interface Batch {
  /** The table that it fills, if it is a batch of rows. */
  table: string | undefined;
  sql: string;
}

/** Yields a backup's batches. That the file is whole is known only once the last has been read. */
export async function* readBatches(file: string): AsyncGenerator<Batch> {
  const refuse = (why: string) => new DamageError(`${file} ${why}.`);
  const input = createReadStream(file);
  const hash = createHash('sha256');
  let place: 'start' | 'body' | 'end' = 'start';
  let batch = '';
  try {
    for await (const read of createInterface({ input, crlfDelay: Infinity })) {
      // Windows editors put a byte order mark first.
      const line: string = place === 'start' ? read.replace(/^\uFEFF/, '') : read;
      if (place === 'start' && !KNOWN_FORMAT.test(line)) {
        if (!ANY_FORMAT.test(line)) throw refuse('is not a Lotkeeper backup');
        throw new StartError(`${file} is from a newer release of Lotkeeper. Nothing was restored.`);
      }
      if (place === 'end') {
        if (line.trim() !== '') throw refuse('has text after the end of the backup');
      } else if (line.startsWith(LAST_LINE_START)) {
        if (line !== LAST_LINE_START + hash.digest('hex'))
          throw refuse('is damaged or was edited: its checksum differs');
        place = 'end';
      } else {
        place = 'body';
        hash.update(`${line}\n`);
        if (!line.startsWith('--')) batch += `${line}\n`;
        if (line === END_OF_BATCH) {
          yield { table: /^INSERT INTO (public\.(?:\w+|".+?")) \(/.exec(batch)?.[1], sql: batch };
          batch = '';
        }
      }
    }
  } finally {
    input.destroy();
  }
  if (place !== 'end') throw refuse(place === 'start' ? 'is empty' : 'is cut short: its last line is missing');
}

/** Reads the whole file, and gives the migrations that its rows had been through, in order. */
export async function migrationsOf(file: string): Promise<string[]> {
  const names: string[] = [];
  for await (const { table, sql } of readBatches(file)) {
    if (table === 'public.migrations') names.push(...(sql.match(/(?<=^E'\()[^,]+/gm) ?? []));
  }
  return names.sort();
}

const HEADING_BYTES = 200;

/** What a file's first lines say of it. Only from format 2 on were the rows checked before they were written. */
export async function readHeading(file: string): Promise<{ madeAtMs: number; checked: boolean } | undefined> {
  const heading = (await createReadStream(file, { encoding: 'utf8', end: HEADING_BYTES }).toArray()).join('');
  const madeAtMs = Date.parse(/^-- Made by release \S+ at (\S+)\./m.exec(heading)?.[1] ?? '');
  return Number.isNaN(madeAtMs) ? undefined : { madeAtMs, checked: heading.includes(FIRST_LINE) };
}
