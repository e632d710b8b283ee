import type { ErrorReply } from '@lotkeeper/core';
import { Refusal } from '../refusals';

/** What was found in a file, so that the user can be asked for the rest. */
export type Findings = Pick<ErrorReply, 'headings' | 'columns' | 'sheets' | 'sheet'>;

export const SAVE_AS = 'Open it in your spreadsheet program, and save it as XLSX or CSV';

export const badFile = (message: string, findings: Findings = { headings: [] }) =>
  new Refusal(422, { code: 'bad_file', message, ...findings });

export const tooLarge = (message: string) => new Refusal(413, { code: 'too_large', message });

export const tooManyRows = () =>
  tooLarge('This file has over 10,000 rows. Save only the cars that are on the lot, or split it');

export const tooManyCells = () =>
  tooLarge('This file has too many columns or cells. Copy the columns that you need into a new file');
