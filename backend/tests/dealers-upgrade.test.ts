import { expect, test } from 'vitest';
import { migrate, runMigrations } from '../src/db/migrate';
import { inSession } from '../src/db/session';
import { hashPassword } from '../src/services/secrets';
import { useDatabase } from './support/database';
import { PASSWORD, signIn } from './support/furnish';
import { startServer } from './support/server';
import { HONDA } from './support/site';

const database = useDatabase();

// What only 0.1.0 let in: repeated names, a former dealer, odd addresses and an unknown currency.
const oldSite = (passwordHash) => `do $$ begin
  insert into organisations (name, currency, created_at) values ('North Yard', 'UDS', now());
  create temporary table people (email, name, role, active, accepted) on commit drop as values
    ('admin@localhost', 'Office', 'admin', true, true),
    ('apex@xn--bcher-kva.example', 'Apex Motors', 'dealer', true, true),
    ('gone@example.com', 'APEX-motors', 'dealer', false, true),
    ('invited@example.com', 'Apex Motors (2)', 'dealer', true, false),
    ('former@example.com', 'Bay Autos', 'manager', true, true);
  insert into accounts (email, password_hash) select email, '${passwordHash}' from people;
  insert into members (org_id, account_id, email, display_name, role, active, accepted)
    select o.id, a.id, email, p.name, role, active, accepted from people p join accounts a using (email), organisations o;
  insert into password_links select 'link', id, '2027-01-09T10:00:00Z' from accounts where email like 'invited%';
  insert into vehicles (org_id, dealer_id, vin, make, model, year, verified, status)
    select org_id, id, '${HONDA}', 'Honda', 'Accord', 2003, true, 'off_lot' from members where role = 'manager';
  insert into lots (org_id, name, rows, cols, label_digits, included_days, grace_hours, rate_cents)
    select id, lot, 1, 2, 1, 7, 24, 1500 from organisations, unnest('{Main,main,Main}'::text[]) lot;
  insert into spaces (org_id, lot_id, label, "row", col, archived)
    select org_id, id, 'A' || col, 1, col, col > 1 from lots, generate_series(1, 3) col;
end $$`;

test("0.1.0's dealers become businesses under the same ids, and repeated names gain a number", async () => {
  await database.empty();
  await inSession(database.pool, (session) => runMigrations(session, '0004-policies'));
  await database.sql(oldSite(await hashPassword(PASSWORD)));
  await migrate(database.pool);
  const { as, visitor } = await startServer(database.pool);
  const admin = as((await visitor.post('/auth/login', { email: 'admin@localhost', password: PASSWORD })).token);
  for (const domain of ['xn--bcher-kva', 'bücher']) expect(await signIn(visitor, `apex@${domain}.example`)).toBe('200');

  const { apex, gone, invited, former } = Object.fromEntries(
    (await admin.all('/members')).map((member) => [member.email.split('@')[0], member]),
  );
  expect(await admin.all('/dealers')).toMatchObject([
    { id: apex.id, name: 'Apex Motors', active: true },
    { id: invited.id, name: 'Apex Motors (2)', active: true },
    { id: gone.id, name: 'APEX-motors (3)', active: false },
    { id: former.id, name: 'Bay Autos', active: false },
  ]);
  expect([gone, invited, former]).toMatchObject([
    { dealerId: gone.id, displayName: 'APEX-motors', mailOn: true, inviteExpiresAt: null },
    { dealerId: invited.id, inviteExpiresAt: '2027-01-09T10:00:00.000Z' },
    { dealerId: null },
  ]);
  expect(await admin.all('/vehicles')).toMatchObject([{ dealerId: former.id, dealerName: 'Bay Autos' }]);

  const lots = await admin.all('/lots');
  expect(lots.map(({ name }) => name)).toEqual(['Main', 'main (2)', 'Main (3)']);
  await admin.patch(`/lots/${lots[0].id}`, { cols: 3 });
  expect((await admin.get(`/lots/${lots[0].id}/map`)).spaces.map(({ label }) => label)).toEqual(['A1', 'A3']);
  expect(await admin.patch('/organisation', { currency: 'USD', expected: { currency: 'UDS' } })).toMatchObject({
    currency: 'USD',
    timeZoneChosen: false,
  });
});
