type Pair = [label: string, value: string];

export interface SheetRow {
  /** One for each column. */
  cells: string[];
  /** Small print under the cell of the column that has no width. */
  notes: string[];
  strong?: boolean;
}

/** What a statement or a receipt says, in words that are ready to print. */
export interface Sheet {
  kind: string;
  /** Names the document in its properties and at the foot of each page. */
  title: string;
  paper: 'A4' | 'LETTER';
  from: string;
  to: { label: string; name: string; address: string | null };
  facts: Pair[];
  /** Says that it no longer counts. */
  warning: string | null;
  /** The one with no width takes what the others leave. Those after it hold figures. */
  columns: { heading: string; width?: number }[];
  rows: SheetRow[];
  subtotals: Pair[];
  total: Pair;
  closingWords: { heading: string; paragraphs: string[] };
}
