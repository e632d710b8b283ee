// The browser tests use this too, so it knows nothing of the test runner.
import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lotkeeper/core';

export const PASSWORD = 'correct horse battery';

export const tokenIn = (text: string) => /\/app\/set-password\?token=([\w-]+)/.exec(text)[1];

/** Brings an empty server to where work starts: a 3×4 lot at 7 days, 24 hours and 15.00, staff and two dealers. */
export async function furnishSite({ as, clock, settings: { setupCode } }, options = {}) {
  const visitor = as();

  async function signedIn(token: string) {
    const client = as(token);
    const { member } = await client.get('/me');
    return { ...client, id: member.id, email: member.email };
  }

  const signUp = { email: 'admin@example.com', password: PASSWORD, displayName: 'Office', setupCode };
  const { token } = await visitor.post('/auth/signup', signUp);
  await as(token).post('/organisation', {
    name: 'North Yard',
    currency: options.currency ?? 'USD',
    timeZone: options.timeZone,
  });
  const admin = await signedIn(token);

  async function join(role: string, displayName: string, email = `${randomUUID()}@example.com`, dealerId?: string) {
    const { inviteUrl } = await admin.post('/members', { email, role, displayName, dealerId });
    return signedIn(
      (await visitor.post('/auth/set-password', { token: tokenIn(inviteUrl), password: PASSWORD })).token,
    );
  }

  /** The lot, with the id of each space under its label. */
  async function addLot(lot) {
    const created = await admin.post('/lots', { name: 'Main', rows: 3, cols: 4, ...lot });
    const { spaces } = await admin.get(`/lots/${created.id}/map`);
    return { ...created, spaces: Object.fromEntries(spaces.map((space) => [space.label, space.id])) };
  }

  const manager = await join('manager', 'Floor', 'manager@example.com');
  const dealer = await join('dealer', 'Apex Motors', 'apex@example.com');
  const rival = await join('dealer', 'Bay Autos', 'bay@example.com');
  const lot = await addLot(options.lot);
  const { spaces } = lot;

  return {
    admin,
    manager,
    dealer,
    rival,
    lot,
    spaces,
    join,
    addLot,
    park: (label: string, hoursAgo = 0, owner = dealer) =>
      manager.post('/assignments', {
        spaceId: spaces[label],
        dealerId: owner.id,
        startedAt: clock.ago(hoursAgo * HOUR_MS),
      }),
    pay: (amount: string, more = {}) =>
      manager.post('/settlements', { id: randomUUID(), dealerId: dealer.id, amount, ...more }),
    waive: (assignment, amount: string) =>
      manager.post(`/assignments/${assignment.id}/waivers`, { id: randomUUID(), amount, reason: 'Goodwill' }),
    release: (assignment, body = {}) => manager.post(`/assignments/${assignment.id}/release`, body),
    owed: async (owner = dealer) => (await manager.get(`/balances?dealerId=${owner.id}`)).total,
    stateOf: async (label: string) => (await manager.get(`/spaces/${spaces[label]}`)).space.state,
    /** The ledger, newest first, as "kind amount". */
    history: async (query = '') =>
      (await manager.all(`/ledger?${query}`)).map((entry) => `${entry.kind} ${entry.amount}`),
  };
}

export const signIn = (who, email, password = PASSWORD) => who.outcome('POST', '/auth/login', { email, password });

export const useLink = (who, link) =>
  who.outcome('POST', '/auth/set-password', { token: tokenIn(link), password: 'a new password' });
