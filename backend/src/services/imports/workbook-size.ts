import { Readable } from 'node:stream';
import { IMPORT_LIMITS } from '@lotkeeper/core';
import type { Entry } from 'unzipper-esm';
import { tooLarge, tooManyCells, tooManyRows } from './refusals';

/** Leaves room for empty rows between the cars. */
const LAST_FILLED_LINE = 3 * IMPORT_LIMITS.rows;
const LAST_LINE_IN_EXCEL = 2 ** 20;
const MOST_CELLS = 2_000_000;
const MOST_PARTS = 2000;
const LONGEST_TAG = 500;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)\s(?:[^<>]{0,200}\s)?r\s*=\s*["']([A-Za-z]*)(\d+)[^<>]{0,200}?(\/?)>/g;

const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

interface Size {
  parts: number;
  bytes: number;
  cells: number;
}

/** The reader makes every cell up to a sheet's last row and column, so one in a far corner costs as much as all. */
async function addPart(before: Size, part: Entry & { size?: number }): Promise<Size> {
  const seen = { bytes: 0, lines: 0, filledLines: 0, columns: 0 };
  function sizeSoFar(): Size {
    const bytes = before.bytes + Math.max(seen.bytes, part.size ?? 0);
    const cells = before.cells + seen.lines + seen.filledLines * seen.columns;
    if (bytes > IMPORT_LIMITS.unzippedBytes) {
      throw tooLarge('This workbook is over 50 MB once it is unzipped. Save the sheet with the cars as CSV');
    }
    if (seen.filledLines > LAST_FILLED_LINE || seen.lines > LAST_LINE_IN_EXCEL) throw tooManyRows();
    if (cells > MOST_CELLS || before.parts >= MOST_PARTS) throw tooManyCells();
    return { parts: before.parts + 1, bytes, cells };
  }

  let tail = '';
  for await (const chunk of part as AsyncIterable<Buffer>) {
    const text = tail + chunk.toString('latin1');
    for (const [, letters, line, empty] of text.matchAll(ROW_OR_CELL)) {
      seen.lines = Math.max(seen.lines, Number(line));
      if (!letters || empty) continue;
      seen.filledLines = seen.lines;
      seen.columns = Math.max(seen.columns, columnNumber(letters));
    }
    tail = text.slice(-LONGEST_TAG);
    seen.bytes += chunk.length;
    sizeSoFar();
  }
  return sizeSoFar();
}

/** Unzips a workbook without keeping it, since the sizes that it states can be false. It stops at the first limit. */
export async function requireSmallWorkbook(bytes: Buffer): Promise<void> {
  const { Parse } = await import('unzipper-esm');
  let size = Promise.resolve({ parts: 0, bytes: 0, cells: 0 });
  await new Promise((resolve, reject) => {
    Readable.from(bytes)
      .pipe(Parse())
      .on('entry', (part: Entry) => {
        size = size.then((before) => addPart(before, part));
        size.catch(reject);
      })
      .on('error', reject)
      .on('finish', () => size.then(resolve, reject));
  });
}
