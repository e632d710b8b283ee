import { listTables } from '../catalog';
import { attempt, type Run } from '../session';
import { freeLostIds, READS_EVERY_VALUE, SHRINK_PAYMENTS, UNREADABLE, type Books } from './books';

const COUNTED = `select quote_ident(relname) as name, rows from pg_trigger join pg_class on pg_class.oid = tgrelid
  left join row_counts on table_name = relname where tgname = 'count_added' order by 1`;

async function missingRows(run: Run): Promise<string[]> {
  const tables = await attempt<{ name: string; rows: number }>(run, COUNTED, UNREADABLE);
  if (!tables || tables.some(({ rows }) => rows === null)) return ['the count of rows in each table is missing'];
  const spilling = (await listTables(run)).filter(({ spills }) => spills).map(({ name }) => name);
  const findings = [];
  for (const { name, rows } of tables) {
    const count = `select count(*) from ${name} t where ${spilling.includes(`public.${name}`) ? READS_EVERY_VALUE : true}`;
    const found = (await attempt<{ count: number }>(run, count, UNREADABLE))?.[0]?.count;
    if (found === undefined) findings.push(`${name}, which had ${rows} rows, cannot be read`);
    else if (found < rows) findings.push(`${rows - found} of ${rows} rows of ${name} are missing`);
    else if (found > rows) findings.push(`${name} has ${found} rows, where ${rows} were written`);
  }
  return findings;
}

export const THIS_RELEASE_BOOKS: Books = {
  lastMigration: '0013-integrity',
  missingRows,
  dealers: 'select id, name from dealers',
  // One pass over each table, since every start waits for it.
  totals: `
    select dealer_id, what, 0, cents from (
      select dealer_id, kind, reversed_kind, sum(amount_cents) from ledger_entries group by 1, 2, 3
    ) as entered, lateral (values
      ('the account', entry_sign(kind) * sum),
      (case coalesce(reversed_kind, kind) when 'overtime_charge' then 'the fees' when 'waiver' then 'the waivers'
        when 'billed_before' then 'the fees billed before' else 'the open entries' end,
        case when reversed_kind is null then sum else -sum end)
    ) as total (what, cents)
    union all select dealer_id, what, 0, cents from (
      select dealer_id, sum(amount_cents), coalesce(sum(amount_cents) filter (where charge_id is not null), 0) as other
      from allocations group by 1
    ) as paid, lateral (values ('the payments for stays', sum - other), ('the open entries', -sum - other)) as total (what, cents)
    union all select dealer_id, 'the open entries', left_cents, 0 from open_entries
    union all select dealer_id, 'the account', posted_cents, 0 from dealer_totals
    union all select dealer_id, unnest('{the fees, the waivers, the fees billed before, the payments for stays}'::text[]),
      unnest(array[sum(charged_cents), sum(waived_cents), sum(billed_before_cents), sum(paid_cents)]), 0
      from assignments group by 1`,
  // First go a fee whose reversal is lost though its successor stands, and the freeing of a lost allocation.
  recount: `
    delete from ledger_entries e where kind in ('overtime_charge', 'billed_before')
      and not exists (select from ledger_entries where reverses_id = e.id)
      and exists (select from ledger_entries where (assignment_id, kind) = (e.assignment_id, e.kind) and seq > e.seq);
    delete from allocations where source_id in (
      select source_id from allocations group by source_id, assignment_id, charge_id having sum(amount_cents) < 0);
    ${SHRINK_PAYMENTS};
    ${freeLostIds('claimed_ids')};
    update ledger_entries e set later_part = false where later_part
      and not exists (select from ledger_entries where (payment_id, kind) = (e.payment_id, e.kind) and seq < e.seq);
    select recount_totals();
    select recount_rows()`,
};
