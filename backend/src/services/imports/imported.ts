import { sql, type Expression } from 'kysely';
import type { ReadingDb } from '../../db/database';
import { isAnyOf } from '../../db/many-rows';
import { idsOf } from '../assignments/store';
import type { Reader } from '../context';

// Look-ups by key, not joins. Just after an import the planner still takes these tables for empty, and would join
// each row with every other.

/** A column of the stay `a` as it was imported. One that replaced a wrong dealer's stands for the first. */
export const asImported = <Value>(column: string) =>
  sql<Value | null>`(select ${sql.raw(column)} from imported_stays i where i.assignment_id = coalesce(a.original_id, a.id))`;

/** A filter for the stays, as `a`, whose row `i` in `imported_stays` meets the condition. It reads no other stays. */
export async function wasImported(db: ReadingDb, condition: Expression<boolean>) {
  const { rows } = await sql<{ id: string }>`
    select i.assignment_id as id from imported_stays i where ${condition}
    union all
    select id from assignments where original_id is not null
      and (select ${condition} from imported_stays i where i.assignment_id = original_id)`.execute(db);
  return isAnyOf('a.id', idsOf(rows));
}

/** The organisation's stays that are not void, with the names that tell a person which one it is. */
export const selectNamedStays = ({ db, actor }: Reader) =>
  db
    .selectFrom('assignments as a')
    .select(['a.id', 'a.dealerId', 'a.endedAt'])
    .select([
      sql<string>`(select label from spaces where id = a.space_id)`.as('spaceLabel'),
      sql<string>`(select name from lots where id = a.lot_id)`.as('lotName'),
      sql<string>`(select name from dealers where id = a.dealer_id)`.as('dealerName'),
    ])
    .where('a.orgId', '=', actor.orgId)
    .where('a.voidedAt', 'is', null)
    .orderBy('a.seq');

/** The opening balances that imports gave, and that have not been taken back. */
export const selectStandingOpenings = (db: ReadingDb) =>
  db
    .selectFrom('importedOpenings as o')
    .innerJoin('ledgerEntries as e', 'e.id', 'o.entryId')
    .where(sql<boolean>`not exists (select from ledger_entries where reverses_id = e.id)`);
