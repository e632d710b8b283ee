import type { Period } from '@lotkeeper/core';
import { sql, type RawBuilder } from 'kysely';
import type { ReadingDb } from '../database';

export interface MoneySums {
  waivedCents: number;
  receivedCents: number;
}

interface Seen {
  entry: number;
  allocation: number;
}

// A reversal counts against the month of the entry that it takes back.
const ENTRY = sql`
  case when e.reverses_id is null then e.dated_at else (select dated_at from ledger_entries where id = e.reverses_id) end,
  case when e.reverses_id is null then 1 else -1 end * coalesce(e.payment_cents, e.amount_cents)`;
const IS_WAIVER = sql`coalesce(e.reversed_kind, e.kind) = 'waiver'`;

/**
 * Waivers, and payments with their excess, that were not taken back. One lot has its stays' waivers and their share of
 * the payments. Entries and allocations are never changed, and a stay never changes its lot, so new rows only add.
 */
export class MoneyTally {
  /** By month. */
  readonly sums = new Map<number, MoneySums>();
  private seen: Seen | undefined;

  constructor(
    private readonly months: readonly Period[],
    private readonly lotId: string | undefined,
  ) {}

  async catchUp(snapshot: ReadingDb, orgId: string): Promise<void> {
    const latest = await snapshot
      .selectNoFrom([
        sql<number>`(select coalesce(max(seq), 0) from ledger_entries where org_id = ${orgId})`.as('entry'),
        sql<number>`(select coalesce(max(seq), 0) from allocations)`.as('allocation'),
      ])
      .executeTakeFirstOrThrow();
    if (this.seen && this.seen.entry >= latest.entry && this.seen.allocation >= latest.allocation) return;

    const edgesMs = new Set(this.months.flatMap(({ startMs, endMs }) => [startMs, endMs]));
    const bounds = [...edgesMs].map((ms) => new Date(ms));
    const { rows } = await sql<MoneySums & { month: number }>`
      select width_bucket(dated_at, ${bounds}::timestamptz[]) - 1 as month,
        coalesce(sum(cents) filter (where waived), 0)::bigint as waived_cents,
        coalesce(sum(cents) filter (where not waived), 0)::bigint as received_cents
      from (${this.unseen(orgId, bounds[0])}) as counted (dated_at, cents, waived) group by 1`.execute(snapshot);
    for (const { month, waivedCents, receivedCents } of rows) {
      const before = this.sums.get(month);
      this.sums.set(month, {
        waivedCents: (before?.waivedCents ?? 0) + waivedCents,
        receivedCents: (before?.receivedCents ?? 0) + receivedCents,
      });
    }
    this.seen = latest;
  }

  private unseen(orgId: string, since: Date | undefined): RawBuilder<unknown> {
    const { seen, lotId } = this;
    const recent = sql`e.dated_at >= ${since}`;
    const entries = sql`select ${ENTRY}, ${IS_WAIVER} from ledger_entries e
      where e.org_id = ${orgId} and ${seen ? sql`e.seq > ${seen.entry}` : recent} and not e.later_part`;
    if (!lotId) return sql`${entries} and (${IS_WAIVER} or e.payment_id is not null)`;
    return sql`${entries} and ${IS_WAIVER} and (select lot_id from assignments where id = e.assignment_id) = ${lotId}
      union all
      select e.dated_at, p.amount_cents, false
      from allocations p join ledger_entries e on e.id = p.source_id join assignments a on a.id = p.assignment_id
      where e.org_id = ${orgId} and ${seen ? sql`p.seq > ${seen.allocation}` : recent}
        and e.payment_id is not null and a.lot_id = ${lotId}`;
  }
}
