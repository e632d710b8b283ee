// Totals are kept once a statement, so a bulk write updates each row once.

const COUNTED_AS = 'coalesce(reversed_kind, kind)';
const UP_OR_BACK = 'case when reverses_id is null then 1 else -1 end';
const netOf = (kind: string, value = 'amount_cents') =>
  `coalesce(sum(${UP_OR_BACK} * ${value}) filter (where ${COUNTED_AS} = '${kind}'), 0)`;

/** A plan that was kept from a write of one row would be wrong for thousands, and the other way round. */
const plannedAnew = (statement: string) => `execute $anew$ ${statement} $anew$`;

const addToDealers = (entries: string) => `
  insert into dealer_totals as t (dealer_id, org_id, posted_cents)
  select dealer_id, org_id, sum(entry_sign(kind) * amount_cents) from ${entries} group by 1, 2
  on conflict (dealer_id) do update set posted_cents = t.posted_cents + excluded.posted_cents`;

// A second standing charge gives -1, which one_charge_stands refuses.
const addToStays = (entries: string) => `
  update assignments a set
    charged_cents = case (a.charged_cents is not null)::int + net.charges
      when 0 then null when 1 then coalesce(a.charged_cents, 0) + net.charged else -1 end,
    waived_cents = a.waived_cents + net.waived,
    billed_before_cents = a.billed_before_cents + net.billed_before
  from (
    select assignment_id, ${netOf('overtime_charge', '1')} as charges, ${netOf('overtime_charge')} as charged,
      ${netOf('waiver')} as waived, ${netOf('billed_before')} as billed_before
    from ${entries} where assignment_id is not null group by 1
  ) net
  where a.id = net.assignment_id`;

const addToPaid = (allocations: string) => `
  update assignments a set paid_cents = a.paid_cents + net.cents
  from (select assignment_id, sum(amount_cents) as cents from ${allocations} group by 1) net
  where a.id = net.assignment_id`;

const openedBy = (entries: string) => `
  select coalesce(reverses_id, id), org_id, dealer_id, ${UP_OR_BACK} * coalesce(payment_cents, amount_cents)
  from ${entries} where ${COUNTED_AS} in ('settlement', 'other_credit', 'other_charge', 'refund') and not later_part`;

const closedBy = (allocations: string) => `
  select entry_id, org_id, dealer_id, -amount_cents
  from ${allocations}, unnest(array[source_id, charge_id]) entry_id where entry_id is not null`;

const addToOpenEntries = (changes: string) => `
  insert into open_entries as o (entry_id, org_id, dealer_id, left_cents)
  select entry_id, org_id, dealer_id, sum(cents) from (${changes}) change (entry_id, org_id, dealer_id, cents)
  group by 1, 2, 3 having sum(cents) <> 0
  on conflict (entry_id) do update set left_cents = o.left_cents + excluded.left_cents;
  if found then delete from open_entries where left_cents = 0; end if`;

const refuseAny = (condition: string, message: string) => `
  ${plannedAnew(`select exists (select from added where ${condition})`)} into wrong;
  if wrong then raise check_violation using message = '${message}'; end if`;

const ownersTrigger = (name: string, body: string) => `
create function ${name}() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  wrong boolean;
begin
  ${body}
  return null;
end $$;`;

/** A check that may fail inside a write, whose last step puts it right, but never once that has committed. */
const checkAtCommit = (name: string, table: string, key: string, broken: (row: string) => string) => `
${ownersTrigger(
  name,
  `select ${broken('t')} into wrong from ${table} t where t.${key} = new.${key};
  if wrong then raise check_violation using message = '${table} violates ${name}'; end if;`,
)}
create constraint trigger ${name} after insert or update on ${table} initially deferred
for each row when (${broken('new')}) execute function ${name}();`;

const BAD_REVERSAL = `reverses_id is not null and (
  select (e.kind, e.dealer_id, e.opening, coalesce(e.payment_cents, e.amount_cents), e.later_part)
      = (added.reversed_kind, added.dealer_id, added.opening, added.amount_cents, false)
    and coalesce(e.payment_id, e.assignment_id) is not distinct from coalesce(added.payment_id, added.assignment_id)
  from ledger_entries e where e.id = added.reverses_id) is not true`;

const isOfKind = (column: string, kinds: string) =>
  `(select e.dealer_id = added.dealer_id and e.kind in (${kinds}) from ledger_entries e where e.id = added.${column})`;

const BAD_ALLOCATION = `not ${isOfKind('source_id', "'settlement', 'other_credit'")}
  or (charge_id is not null and not ${isOfKind('charge_id', "'other_charge', 'refund'")})
  or (amount_cents < 0 and coalesce(
    (select sum(x.amount_cents) from allocations x
      where x.source_id = added.source_id and x.assignment_id = added.assignment_id),
    (select sum(x.amount_cents) from allocations x
      where x.source_id = added.source_id and x.charge_id = added.charge_id)) < 0)`;

export const ledgerTotals = `
create function entry_sign(kind text) returns int language sql immutable as $$
  select case when kind in ('overtime_charge', 'other_charge', 'refund', 'reversal') then 1 else -1 end
$$;

${addToDealers('ledger_entries')};

${ownersTrigger(
  'total_entries',
  `if exists (select from added where reverses_id is not null) then
    ${refuseAny(BAD_REVERSAL, 'a reversal takes back exactly one entry')};
  end if;
  if exists (select from added where assignment_id is not null) then
    ${plannedAnew(addToStays('added'))};
  end if;
  ${addToOpenEntries(openedBy('added'))};
  ${addToDealers('added')};`,
)}
create trigger total_entries after insert on ledger_entries
referencing new table as added execute function total_entries();
create trigger revise_dealers after insert on ledger_entries
referencing new table as changed execute function revise_dealers();

${ownersTrigger(
  'total_allocations',
  `${refuseAny(BAD_ALLOCATION, 'an allocation joins money and a debt of one dealer, and frees no more than it paid')};
  ${plannedAnew(addToPaid('added'))};
  ${addToOpenEntries(closedBy('added'))};`,
)}
create trigger total_allocations after insert on allocations
referencing new table as added execute function total_allocations();

${checkAtCommit('never_overdrawn', 'open_entries', 'entry_id', (row) => `${row}.left_cents < 0`)}

${checkAtCommit(
  'charge_fits',
  'assignments',
  'id',
  (row) => `(${row}.ended_at is null and ${row}.charged_cents is not null) or (${row}.ended_at is not null
    and coalesce(${row}.charged_cents, 0) < ${row}.paid_cents + ${row}.waived_cents + ${row}.billed_before_cents)`,
)}

-- Works every total out again. It has its caller's rights, which only the owner's are enough for.
create function recount_totals() returns void language plpgsql set search_path = public, pg_temp as $$
begin
  delete from dealer_totals;
  delete from open_entries;
  update assignments set charged_cents = null, paid_cents = 0, waived_cents = 0, billed_before_cents = 0;
  ${addToDealers('ledger_entries')};
  ${addToStays('ledger_entries')};
  ${addToPaid('allocations')};
  ${addToOpenEntries(`${openedBy('ledger_entries')} union all ${closedBy('allocations')}`)};
end $$;`;
