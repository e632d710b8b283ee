import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { StartError } from '../../settings';

// A backup is plain SQL in batches, between a first line that names it and a last one with its checksum.
const FIRST_LINE = '-- Lotkeeper backup, format 1';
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

export async function* asBackupText(batches: AsyncIterable<string>, note: string): AsyncGenerator<string> {
  const hash = createHash('sha256');
  const counted = (text: string) => {
    hash.update(text);
    return text;
  };
  yield counted(`${FIRST_LINE}\n-- ${note}\n`);
  for await (const batch of batches) yield counted(`${batch}\n${END_OF_BATCH}\n`);
  yield `${LAST_LINE_START}${hash.digest('hex')}\n`;
}

/** Yields a backup's batches of SQL. That the file is whole is known only once the last has been read. */
export async function* readBatches(file: string): AsyncGenerator<string> {
  const refuse = (why: string) => new StartError(`${file} ${why}. Nothing was restored.`);
  const input = createReadStream(file);
  const hash = createHash('sha256');
  let place: 'start' | 'body' | 'end' = 'start';
  let batch = '';
  try {
    for await (const read of createInterface({ input, crlfDelay: Infinity })) {
      // Windows editors put a byte order mark first.
      const line: string = place === 'start' ? read.replace(/^\uFEFF/, '') : read;
      if (place === 'start' && line.trimEnd() !== FIRST_LINE) {
        throw refuse(ANY_FORMAT.test(line) ? 'is from a newer release of Lotkeeper' : 'is not a Lotkeeper backup');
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
        batch += `${line}\n`;
        if (line === END_OF_BATCH) {
          yield batch;
          batch = '';
        }
      }
    }
  } finally {
    input.destroy();
  }
  if (place !== 'end') throw refuse(place === 'start' ? 'is empty' : 'is cut short: its last line is missing');
}
