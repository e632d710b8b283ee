// Hebrew, Arabic and their neighbours, and the mark that acts as one of their letters.
const RIGHT_TO_LEFT = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC\\u200F\\u{10800}-\\u{10FFF}\\u{1E800}-\\u{1EFFF}';
const CONTROLS = '\\u202A-\\u202E\\u2066-\\u2069';

const CAN_REORDER = new RegExp(`[${RIGHT_TO_LEFT}${CONTROLS}]`, 'u');
const ISOLATED = `\\u2068[^${CONTROLS}]*\\u2069`;
/** From a letter to the last before any word or separator of ours. */
const RUN = `[${RIGHT_TO_LEFT}](?:[^A-Za-z·\\n${CONTROLS}]*[${RIGHT_TO_LEFT}])?`;
const PARTS = new RegExp(`(${ISOLATED})|(${RUN})|[${CONTROLS}]`, 'gu');

/**
 * A sentence that reads left to right whatever names are in it. Each right-to-left run is isolated, and controls that
 * could reach beyond a name are dropped. The leading mark is for Android, which takes a line's direction from its start.
 */
export function keepInOrder(sentence: string): string {
  if (!CAN_REORDER.test(sentence)) return sentence;
  const contain = (_part: string, isolated?: string, run?: string) => isolated ?? (run ? `\u2068${run}\u2069` : '');
  return `\u200E${sentence.replace(PARTS, contain)}`;
}
