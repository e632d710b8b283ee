import { isolate } from '../text';

const INVISIBLE = /[\p{Cc}\p{Cs}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/gu;
/** The two ways in which programs tell a spreadsheet that a cell is text: ="0042" and '=x. */
const MARKED_AS_TEXT = /^="([^"]*)"$|^'(?=[=+\-@＝＋－＠])/;
const QUOTED_LENGTH = 40;

/** A cell as a person reads it. */
export function tidyCell(cell: string | undefined): string {
  if (!cell) return '';
  return cell.replace(/\s+/g, ' ').replace(INVISIBLE, '').trim().replace(MARKED_AS_TEXT, '$1').trim().normalize();
}

export function shorten(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/\p{Cs}$/u, '')}…` : text;
}

/** A cell inside a message. */
export const quoteCell = (cell: string) => `"${isolate(shorten(cell, QUOTED_LENGTH))}"`;
