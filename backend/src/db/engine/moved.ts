import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { writeWholeFile } from '../../files';
import { StartError } from '../../settings';

// Inside the database's folder, so that it goes wherever the old data does.
const markIn = (folder: string) => path.join(folder, 'MOVED_TO_POSTGRESQL');

/** Marks an embedded database, if there is one, as left behind. */
export async function markAsMoved(folder: string, databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  if (existsSync(folder) && !existsSync(markIn(folder))) await writeWholeFile(markIn(folder), `${host}${pathname}\n`);
}

export function refuseIfMoved(folder: string): void {
  const mark = markIn(folder);
  if (!existsSync(mark)) return;
  throw new StartError(
    `This site has moved to PostgreSQL (${readFileSync(mark, 'utf8').trim()}), so the data here is old. ` +
      `To go on with PostgreSQL, set DATABASE_URL. To bring its data here, move ${folder} away and restore a backup of it. ` +
      `To go on with the old data, delete ${mark}`,
  );
}
