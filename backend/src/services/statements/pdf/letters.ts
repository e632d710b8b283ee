import { openSync } from 'fontkit';
import fonts from 'pdfmake/fonts/Roboto.js';
import type { Sheet } from './sheet';

const faces = [fonts.Roboto.normal, fonts.Roboto.bold].map((file) => openSync(file));

const INVISIBLE = /\p{Default_Ignorable_Code_Point}|\r/gu;
const BEYOND_ASCII = /[^\t\n -~]/gu;
const EXPLANATION =
  'Letters that this document’s font lacks are given as their Unicode numbers, in square brackets. The app shows them as written.';

/** pdfmake would leave out a letter that its font lacks. This writes its number in its place, and says so. */
export function spelledForFont(sheet: Sheet): Sheet {
  let lacking = false;
  function spell(letter: string): string {
    const code = letter.codePointAt(0) ?? 0;
    if (faces.every((face) => face.hasGlyphForCodePoint(code))) return letter;
    if (/\s/.test(letter)) return ' ';
    lacking = true;
    return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
  }

  const spelled = JSON.parse(JSON.stringify(sheet), (_key, value: unknown) =>
    typeof value === 'string' ? value.normalize('NFC').replace(INVISIBLE, '').replace(BEYOND_ASCII, spell) : value,
  ) as Sheet;
  if (lacking) spelled.closingWords.paragraphs.push(EXPLANATION);
  return spelled;
}
