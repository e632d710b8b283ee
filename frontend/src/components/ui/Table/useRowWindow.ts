import { useCallback, useState } from 'react';
import { ROW_HEIGHT } from './Rows';

/** Rows are drawn and measured a block at a time, so each may be as high as its words need. */
export const BLOCK_ROWS = 10;
const DRAWN_AHEAD = 10 * ROW_HEIGHT;

export type RowWindow = ReturnType<typeof useRowWindow>;

/** The blocks of a table of `count` rows that lie near the part on show, which is given from the table's top. */
export function useRowWindow(count: number, top: number, bottom: number) {
  const [excess, setExcess] = useState<Record<number, number>>({});
  const rowsIn = useCallback((block: number) => Math.min(BLOCK_ROWS, count - block * BLOCK_ROWS), [count]);
  const heightOf = (block: number) => rowsIn(block) * ROW_HEIGHT + (excess[block] ?? 0);

  const noteHeight = useCallback(
    (block: number, height: number) => {
      const over = Math.round(height) - rowsIn(block) * ROW_HEIGHT;
      // A screen that is behind another measures nothing.
      if (over >= 0) setExcess((known) => ((known[block] ?? 0) === over ? known : { ...known, [block]: over }));
    },
    [rowsIn],
  );

  function blockAt(offset: number): number {
    let block = 0;
    for (let end = heightOf(0); end < offset && (block + 1) * BLOCK_ROWS < count; end += heightOf(block)) block++;
    return block;
  }

  return { first: blockAt(top - DRAWN_AHEAD), last: blockAt(bottom + DRAWN_AHEAD), blockAt, heightOf, noteHeight };
}
