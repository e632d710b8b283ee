const LETTERS = 26;
const letter = (index: number) => String.fromCharCode(65 + index);

/** Rows count from 1: A to Z, then AA. */
export function rowLetters(row: number): string {
  const lead = Math.floor((row - 1) / LETTERS);
  return (lead > 0 ? letter(lead - 1) : '') + letter((row - 1) % LETTERS);
}

/** A lot keeps the width that it was created with, so resizing never changes a label. */
export function labelDigits(colsAtCreation: number): number {
  return colsAtCreation < 10 ? 1 : 2;
}

export function spaceLabel(row: number, col: number, digits: number): string {
  return rowLetters(row) + String(col).padStart(digits, '0');
}
