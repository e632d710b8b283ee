import { CompiledQuery } from 'kysely';
import { batched } from '../../db/batched';
import type { Actor, Context } from '../context';
import { Refusal } from '../refusals';
import { digest } from '../secrets';

export interface Caller {
  accountId: string;
  tokenHash: string;
  /** Null between sign-up and the creation of the organisation. */
  actor: Actor | null;
  /** Of the lot that was asked about, if it is in the caller's organisation. */
  lotRevision: string | null;
}

export const deactivated = (code: 'signed_out' | 'deactivated') =>
  new Refusal(401, { code, message: 'Your account was deactivated. Ask an Admin to reactivate it' });

type CallerRow = { place: number; accountId: string; active: boolean | null; lotRevision: string | null } & (
  { id: null } | Actor
);

// Within one run of the database, two statements with the same snapshot see the same rows in every table.
const SITE_REVISION = "concat_ws(' ', pg_current_snapshot(), pg_postmaster_start_time())";

// Every request runs this, so it is written out and not built each time. The arrays are in selects to hide their
// length from the planner, which would otherwise plan anew for each batch.
const FIND_CALLERS = `
  select asked.place, holder.* from unnest((select $1::text[]), (select $2::uuid[]))
    with ordinality as asked (token_hash, lot_id, place),
  lateral (
    select t.account_id, m.id, m.org_id, m.role, m.display_name, m.active, m.dealer_id,
      coalesce((select revision::text from dealers where id = m.dealer_id), ${SITE_REVISION}) as revision,
      coalesce(o.time_zone, 'UTC') as time_zone, o.currency,
      (select revision from lots where id = asked.lot_id and org_id = m.org_id) as lot_revision
    from sign_ins t left join members m on m.account_id = t.account_id
      left join organisations o on o.id = m.org_id
    where t.token_hash = asked.token_hash and t.expires_at > $3
    limit 1
  ) as holder`;

/** Finds who holds a token. Revisions come along, so that a poll of what has not changed needs no other query. */
export function callerFinder({ db, clock }: Context) {
  const rowFor = batched(async (asked: { tokenHash: string; lotId: string | null }[]) => {
    const parameters = [asked.map((one) => one.tokenHash), asked.map((one) => one.lotId), new Date(clock.now())];
    const { rows } = await db.executeQuery<CallerRow>(CompiledQuery.raw(FIND_CALLERS, parameters));
    const byPlace = new Map(rows.map((row) => [row.place, row]));
    return asked.map((_, index) => byPlace.get(index + 1));
  });

  return async (token: string, lotId: string | null): Promise<Caller | null> => {
    const tokenHash = digest(token);
    const row = await rowFor({ tokenHash, lotId });
    if (!row) return null;
    if (row.active === false) throw deactivated('signed_out');
    return { accountId: row.accountId, tokenHash, actor: row.id === null ? null : row, lotRevision: row.lotRevision };
  };
}
