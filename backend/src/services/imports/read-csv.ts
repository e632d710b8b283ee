import { IMPORT_LIMITS, TOP_ROWS } from '@lotkeeper/core';
import { badFile, tooManyRows } from './refusals';

/** Excel's way to name the separator. It hides this line, so the next is line 1. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;

/** Finding the encoding of 5 MB takes seconds, so rows are first counted on the bytes. */
function requireFewRows(bytes: Buffer): void {
  const unquoted = bytes
    .toString('latin1')
    .replace(/"([^"]*)"/g, (_, inside: string) => (/\w/.test(inside) ? 'x' : ''));
  const filledLine = /\w[^\r\n]*/g;
  for (let count = 1; filledLine.test(unquoted); count++) {
    if (count > IMPORT_LIMITS.rows + TOP_ROWS) throw tooManyRows();
  }
}

/** The rows of a CSV file, each at the index of its line. Empty ones are left as holes. */
export async function readCsv(bytes: Buffer): Promise<string[][]> {
  requireFewRows(bytes);
  const [{ default: chardet }, { default: iconv }, { default: papa }] = await Promise.all([
    import('chardet'),
    import('iconv-lite'),
    import('papaparse'),
  ]);
  const whole = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  const text = whole.replace(SEPARATOR_LINE, '');
  // Empty lines mislead the library's choice of separator, but must be kept for the line numbers.
  const delimiter =
    SEPARATOR_LINE.exec(whole)?.[1] ?? papa.parse(text, { preview: 1, skipEmptyLines: true }).meta.delimiter;

  const rows: string[][] = [];
  let line = 0;
  papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      line += 1;
      // Such a cell swallows the rows after it.
      if (errors.length > 0) throw badFile(`A cell on line ${line} has a quotation mark (") that is not closed`);
      if (data.some(Boolean)) rows[line - 1] = data;
    },
  });
  return rows;
}
