import { dateInWords } from '../dates';
import { quoteCell } from './cells';
import { readDate, type DateOrder } from './dates';
import { cellOf, type SheetTable } from './table';

/** Settles day or month first for a whole file, from dates that can be read only one way. Else it says why it must ask. */
export function settleDateOrder({ rows, columns }: SheetTable): { order: DateOrder } | { question: string } {
  const seen: { dmy?: string; mdy?: string; either?: string } = {};
  for (const row of rows) {
    for (const cell of [cellOf(row, columns.arrival), cellOf(row, columns.departure)]) {
      const { dmy, mdy } = readDate(cell);
      const place = () => `${quoteCell(cell)} on line ${row.line}`;
      if (dmy && !mdy) seen.dmy ??= place();
      if (mdy && !dmy) seen.mdy ??= place();
      if (dmy && mdy && dmy.date !== mdy.date) {
        seen.either ??= `${place()} can be ${dateInWords(dmy.date)} or ${dateInWords(mdy.date)}`;
      }
    }
  }

  const ask = (cause: string) => ({ question: `${cause}. Does the day or the month come first in this file?` });
  if (seen.dmy && seen.mdy) return ask(`${seen.dmy} has the day first, but ${seen.mdy} has the month first`);
  if (seen.either && !seen.dmy && !seen.mdy) return ask(seen.either);
  return { order: seen.dmy ? 'dmy' : 'mdy' };
}
