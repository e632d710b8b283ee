const ROWS_A_BLOCK = 512;

interface Indexed {
  seq: number;
  text: string;
}

/** Rows, newest first, with their texts joined into one. `ends` says where each row's text stops. */
interface Packed<Row> {
  rows: Row[];
  text: string;
  ends: number[];
}

function pack<Row extends Indexed>(unsorted: Iterable<Row>): Packed<Row> {
  const rows = [...unsorted].sort((a, b) => b.seq - a.seq);
  let end = 0;
  return {
    rows,
    text: rows.map(({ text }) => text).join('\n'),
    ends: rows.map(({ text }) => (end += text.length + 1)),
  };
}

function addHolding<Row>({ rows, text, ends }: Packed<Row>, words: string[], found: Row[]): void {
  const firsts = words.map((word) => text.indexOf(word));
  if (firsts.includes(-1)) return;
  // The word that turns up last is likely the rarest.
  const rarest = words[firsts.indexOf(Math.max(...firsts))] ?? '';
  let at = text.indexOf(rarest);
  for (let index = 0; at !== -1 && index < rows.length; index++) {
    const [row, end = 0] = [rows[index], ends[index]];
    if (!row || at >= end) continue;
    found.push(row);
    at = text.indexOf(rarest, end);
  }
}

/** Rows by their `seq`. Looking through one long text is many times quicker than through as many short ones. */
export class TextIndex<Row extends Indexed> {
  private readonly blocks = new Map<number, { rows: Map<number, Row>; packed?: Packed<Row> }>();

  get isEmpty(): boolean {
    return this.blocks.size === 0;
  }

  set(row: Row): void {
    const key = Math.floor(row.seq / ROWS_A_BLOCK);
    this.blocks.set(key, { rows: (this.blocks.get(key)?.rows ?? new Map<number, Row>()).set(row.seq, row) });
  }

  delete(seq: number): void {
    const key = Math.floor(seq / ROWS_A_BLOCK);
    const rows = this.blocks.get(key)?.rows;
    if (!rows?.delete(seq)) return;
    if (rows.size > 0) this.blocks.set(key, { rows });
    else this.blocks.delete(key);
  }

  clear(): void {
    this.blocks.clear();
  }

  /** Newest first: every row whose text has all the words, and some that have only one of them. */
  candidates(words: string[]): Row[] {
    const found: Row[] = [];
    for (const [, block] of [...this.blocks].sort(([a], [b]) => b - a)) {
      addHolding((block.packed ??= pack(block.rows.values())), words, found);
    }
    return found;
  }
}
