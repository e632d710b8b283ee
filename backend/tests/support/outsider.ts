import { randomUUID } from 'node:crypto';
import { digest } from '../../src/services/secrets';

/** A signed-in member of a second organisation, which no route can create. */
export async function addOutsider(database, role: string) {
  const token = randomUUID();
  const [{ id }] = await database.sql(
    `with o as (insert into organisations (name, currency, created_at) values ('Other', 'EUR', now()) returning id),
       a as (insert into accounts (email) values ($1) returning id),
       s as (insert into sign_ins select $2, id, '9999-01-01' from a),
       d as (insert into dealers (id, org_id, name) select a.id, o.id, 'Other' from o, a where $3 = 'dealer' returning id)
     insert into members (id, org_id, account_id, email, display_name, role, dealer_id)
     select a.id, o.id, a.id, $1, 'Other', $3, (select id from d) from o, a returning id`,
    [`other-${role}@example.com`, digest(token), role],
  );
  return { id, token };
}
