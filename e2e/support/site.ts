import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lotkeeper/core';
import { clientOf } from '../../backend/tests/support/client';

export const PASSWORD = 'correct horse battery';

/** Brings an empty server to where work starts: a 3×4 lot at 7 days, 24 hours and 15.00, staff and two dealers. */
export async function furnishSite({ url, clock }, { currency = 'USD' } = {}) {
  const as = (token) => clientOf(Number(new URL(url).port), token);
  const visitor = as();

  async function signedIn(token) {
    const { member } = await as(token).get('/me');
    return { ...as(token), id: member.id, email: member.email };
  }

  const signUp = { email: 'admin@example.com', password: PASSWORD, displayName: 'Office' };
  const { token } = await visitor.post('/auth/signup', signUp);
  await as(token).post('/organisation', { name: 'North Yard', currency });
  const admin = await signedIn(token);

  async function join(role, displayName, email = `${randomUUID()}@example.com`) {
    const { inviteUrl } = await admin.post('/members', { email, role, displayName });
    const link = { token: new URL(inviteUrl).searchParams.get('token'), password: PASSWORD };
    return signedIn((await visitor.post('/auth/set-password', link)).token);
  }

  async function addLot(lot) {
    const created = await admin.post('/lots', { name: 'Main', rows: 3, cols: 4, ...lot });
    const { spaces } = await admin.get(`/lots/${created.id}/map`);
    return { ...created, spaces: Object.fromEntries(spaces.map((space) => [space.label, space.id])) };
  }

  const manager = await join('manager', 'Floor', 'manager@example.com');
  const dealer = await join('dealer', 'Apex Motors', 'apex@example.com');
  const rival = await join('dealer', 'Bay Autos', 'bay@example.com');
  const lot = await addLot();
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
    park: (label, hoursAgo = 0, owner = dealer) =>
      manager.post('/assignments', {
        spaceId: spaces[label],
        dealerId: owner.id,
        startedAt: clock.ago(hoursAgo * HOUR_MS),
      }),
    pay: (amount, more = {}) =>
      manager.post('/settlements', { id: randomUUID(), dealerId: dealer.id, amount, ...more }),
    waive: (assignment, amount) =>
      manager.post(`/assignments/${assignment.id}/waivers`, { id: randomUUID(), amount, reason: 'Goodwill' }),
    release: (assignment, body = {}) => manager.post(`/assignments/${assignment.id}/release`, body),
    owed: async (owner = dealer) => (await manager.get(`/balances?dealerId=${owner.id}`)).total,
    stateOf: async (label) => (await manager.get(`/spaces/${spaces[label]}`)).space.state,
    history: async (query = '') =>
      (await manager.all(`/ledger?${query}`)).map((entry) => `${entry.kind} ${entry.amount}`),
  };
}
