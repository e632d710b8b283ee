import { toDecimal, type Cents } from '@lotkeeper/core';
import type { Run } from '../session';

/** How the tables of one release are checked and mended. Each finding is a clause that says what is wrong. */
export interface Books {
  lastMigration: string;
  missingRows(run: Run): Promise<string[]>;
  /** Selects rows of `dealer_id, what, stored, entered`. A dealer's stored and entered cents have equal sums. */
  totals: string;
  /** Selects each dealer's `id` and `name`. */
  dealers: string;
  /** Sets every stored total from the ledger. */
  recount: string;
}

/** A page that cannot be read, an index that is broken, a file that is gone. */
export const UNREADABLE = /^(XX00[12]|58P01)$/;

/** True of any row `t`, but only once all of it has been read. */
export const READS_EVERY_VALUE = 'pg_column_size(t.*) > 0';

/** Release 0.1.0 stored a payment in parts, each with the whole amount. What is left of them is now the whole. */
export const SHRINK_PAYMENTS = `
  update ledger_entries e set payment_cents = parts.cents
  from (select payment_id, sum(amount_cents) as cents from ledger_entries where kind = 'settlement' group by 1) parts
  where e.payment_id = parts.payment_id and e.payment_cents <> parts.cents`;

/** A phone that sends a lost payment again must not be told that it is there. */
export const freeLostIds = (table: string) => `delete from ${table}
  where id in (select id from ${table} except select coalesce(payment_id, id) from ledger_entries)`;

export interface Difference {
  name: string | null;
  what: string;
  stored: number;
  entered: number;
}

export const differencesIn = ({ totals, dealers }: Books) => `
  select name, what, stored, entered from (
    select dealer_id, what, coalesce(sum(stored), 0)::bigint as stored, coalesce(sum(entered), 0)::bigint as entered
    from (${totals}) as part (dealer_id, what, stored, entered) group by 1, 2
  ) as total left join (${dealers}) as dealer on id = dealer_id
  where stored <> entered order by name, what`;

const amount = (cents: number) => `${cents < 0 ? '-' : ''}${toDecimal(Math.abs(cents) as Cents)}`;

export const describeDifference = ({ name, what, stored, entered }: Difference) =>
  `${what} of ${name ?? 'a lost dealer'} came to ${amount(stored)}, but the ledger has ${amount(entered)}`;
