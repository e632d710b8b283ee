import { sql } from 'kysely';
import type { AssignmentRow } from '../../db/assignment-rows';

// A search reads a line a field. Make and model share theirs, so "honda acc" is found.
const searchedTexts = new WeakMap<AssignmentRow, string>();

function searchedText(row: AssignmentRow): string {
  let text = searchedTexts.get(row);
  if (text === undefined) {
    text = [row.spaceLabel, row.dealerName, [row.make, row.model].join(' '), row.vin].join('\n').toLowerCase();
    searchedTexts.set(row, text);
  }
  return text;
}

export function searchRunning(rows: readonly AssignmentRow[], q: string): AssignmentRow[] {
  const sought = q.toLowerCase();
  return rows.filter((row) => searchedText(row).includes(sought));
}

/** The condition for ended assignments. It reads their own column alone, since a join for each row is slow. */
export function endedSearch(q: string) {
  const sought = q.toLowerCase();
  // The database lowers only ASCII, so it is told the other capitals of what is sought.
  const others = [...sought]
    .filter((letter) => letter > '\x7f' && letter !== letter.toUpperCase())
    .filter((letter) => letter.toUpperCase().toLowerCase() === letter)
    .join('');
  const holdsIt = (lowered: string) => {
    const text = sql.raw(lowered);
    if (!others) return sql`strpos(${text}, ${sought}) > 0`;
    // Translating is slow, and a text that is all ASCII cannot match.
    return sql`octet_length(${text}) > length(${text})
      and strpos(translate(${text}, ${others.toUpperCase()}, ${others}), ${sought}) > 0`;
  };
  const dealers = sql`select id from members where ${holdsIt('lower(display_name collate "C")')}`;
  return sql<boolean>`(${holdsIt('a.searched')} or a.dealer_id in (${dealers}))`;
}
