import { sql } from 'kysely';
import type { Actor, Context } from '../services/context';

/** Services work for a member, so a job borrows one. An organisation always keeps an active Admin, who sees all of it. */
export function anAdminOf({ db }: Context, orgId: string): Promise<Actor> {
  return db
    .selectFrom('members as m')
    .innerJoin('organisations as o', 'o.id', 'm.orgId')
    .select(['m.id', 'm.accountId', 'm.orgId', 'm.role', 'm.displayName', 'm.dealerId', 'o.currency'])
    .select([sql<string>`coalesce(o.time_zone, 'UTC')`.as('timeZone'), sql.lit('').as('revision')])
    .where((eb) => eb.and({ 'm.orgId': orgId, 'm.role': 'admin', 'm.active': true }))
    .limit(1)
    .executeTakeFirstOrThrow();
}
