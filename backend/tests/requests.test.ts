import { describe, expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { openSite } from './support/site';

const database = useDatabase();
const DEARER = { includedDays: 7, graceHours: 24, rate: '99.00' };
const inSightOf = async (who) => (await who.all('/requests?open=true')).map((one) => `${one.spaceLabel} ${one.status}`);

describe('requests', () => {
  test('a request holds the space, and approval starts the clock', async () => {
    const { manager, dealer, rival, spaces, clock, stateOf } = await openSite(database);
    const request = await dealer.post('/requests', { spaceId: spaces.A2, note: "<b>O'Neil</b> 東京" });
    expect(request).toMatchObject({ status: 'pending', note: "<b>O'Neil</b> 東京", spaceLabel: 'A2', lotName: 'Main' });
    expect((await manager.get(`/spaces/${spaces.A2}`)).request).toEqual(request);
    expect(await rival.get(`/spaces/${spaces.A2}`)).toMatchObject({ space: { state: 'requested' }, request: null });
    const second = await rival.send('POST', '/requests', { spaceId: spaces.A2 });
    expect([second.status, second.body]).toEqual([
      409,
      { code: 'space_unavailable', message: 'Space no longer available' },
    ]);

    clock.advance(5000);
    const { assignmentId, status } = await manager.post(`/requests/${request.id}/approve`);
    expect([status, await stateOf('A2')]).toEqual(['approved', 'occupied']);
    expect(await dealer.get(`/assignments/${assignmentId}`)).toMatchObject({
      startedAt: clock.ago(0),
      fee: { amount: '0.00', elapsedMs: 0 },
      events: [{ kind: 'approved', by: 'Floor' }],
    });
    expect(await rival.outcome('POST', '/requests', { spaceId: spaces.A2 })).toBe('409 space_unavailable');
  });

  test('rejecting or cancelling frees the space, and a request is answered once', async () => {
    const { manager, dealer, rival, spaces, stateOf } = await openSite(database);
    const rejected = await dealer.post('/requests', { spaceId: spaces.A1 });
    await manager.post(`/requests/${rejected.id}/reject`, { reason: 'Being painted' });
    const cancelled = await dealer.post('/requests', { spaceId: spaces.A1 });
    expect(await rival.outcome('POST', `/requests/${cancelled.id}/cancel`)).toBe('404 not_found');
    await dealer.post(`/requests/${cancelled.id}/cancel`);
    expect(await stateOf('A1')).toBe('available');
    await rival.post('/requests', { spaceId: spaces.A1 });

    for (const [who, action] of [
      [manager, 'approve'],
      [manager, 'reject'],
      [dealer, 'cancel'],
    ]) {
      expect(await who.outcome('POST', `/requests/${rejected.id}/${action}`)).toBe('409 state_changed');
    }
    expect((await manager.send('POST', `/requests/${cancelled.id}/approve`, {})).body.message).toBe(
      'Space state changed. The request was already cancelled, and A1 is now requested',
    );
    expect(await dealer.all('/requests?limit=1')).toMatchObject([
      { status: 'rejected', reason: 'Being painted' },
      { status: 'cancelled' },
    ]);
    expect(await manager.all('/requests?status=pending')).toMatchObject([{ dealerName: 'Bay Autos' }]);
  });

  test('decidedSince goes by when a request was answered, not by when it was made', async () => {
    const { manager, dealer, rival, spaces, clock } = await openSite(database);
    const ask = (who, label: string) => who.post('/requests', { spaceId: spaces[label] });
    const [late, early, foreign] = [await ask(dealer, 'A1'), await ask(dealer, 'A2'), await ask(rival, 'A3')];
    await ask(dealer, 'A4');
    await manager.post(`/requests/${early.id}/reject`);
    clock.advance(1000);
    await manager.post(`/requests/${late.id}/reject`);
    await manager.post(`/requests/${foreign.id}/approve`);

    const since = async (who, msAgo: number, more = '') =>
      (await who.all(`/requests?limit=1&decidedSince=${clock.ago(msAgo)}${more}`)).map(({ id }) => id);
    expect(await since(dealer, 1000)).toEqual([late.id, early.id]);
    expect(await since(dealer, 999)).toEqual([late.id]);
    expect(await since(manager, 0)).toEqual([late.id, foreign.id]);
    expect(await since(manager, 0, '&status=rejected')).toEqual([late.id]);
    expect(await since(manager, -1)).toEqual([]);
    expect(await dealer.outcome('GET', '/requests?decidedSince=yesterday')).toBe('400 invalid');
    expect(await dealer.outcome('GET', '/requests?decidedSince=0000-01-01T00:00:00Z')).toBe('200');
  });

  test('a dealer holds at most 10 pending requests, and a note at most 200 characters', async () => {
    const { dealer, rival, spaces } = await openSite(database);
    const ask = (who, spaceId, note?) => who.outcome('POST', '/requests', { spaceId, note });
    expect(await ask(dealer, spaces.A1, 'x'.repeat(201))).toBe('400 invalid');
    for (const spaceId of Object.values(spaces).slice(0, 10))
      expect(await ask(dealer, spaceId, 'x'.repeat(200))).toBe('200');
    expect([await ask(dealer, spaces.C3), await ask(rival, spaces.C4)]).toEqual(['422 too_many_requests', '200']);
    await dealer.post(`/requests/${(await dealer.all('/requests'))[0].id}/cancel`);
    expect(await ask(dealer, spaces.C3)).toBe('200');
  });
});

describe('the terms of a request', () => {
  test('must be those that the dealer saw, which are its own if it has any', async () => {
    const { admin, dealer, rival, lot, spaces, stateOf } = await openSite(database);
    await admin.patch(`/dealers/${dealer.id}`, { terms: DEARER });
    const ask = (who, expectedTerms) => who.send('POST', '/requests', { spaceId: spaces.A1, expectedTerms });
    expect(await ask(dealer, lot.terms)).toMatchObject({ status: 409, body: { code: 'terms_changed', terms: DEARER } });
    expect(await ask(rival, DEARER)).toMatchObject({ status: 409, body: { terms: lot.terms } });
    expect(await stateOf('A1')).toBe('available');
    expect(await ask(dealer, { ...DEARER, rate: '99' })).toMatchObject({ status: 200 });
  });

  test('cancel it when they change, and no request that they do not apply to', async () => {
    const { admin, manager, dealer, rival, lot, spaces, addLot, stateOf } = await openSite(database);
    const annex = await addLot({ name: 'Annex' });
    const outdated = await dealer.post('/requests', { spaceId: spaces.A1 });
    await dealer.post('/requests', { spaceId: annex.spaces.B1 });
    await rival.post('/requests', { spaceId: spaces.C1 });
    await admin.patch(`/dealers/${rival.id}`, { terms: lot.terms });
    await admin.patch(`/lots/${lot.id}`, { name: 'Front', terms: lot.terms });
    expect(await manager.all('/requests?status=pending')).toHaveLength(3);

    await admin.patch(`/lots/${lot.id}`, { terms: DEARER });
    expect(await inSightOf(manager)).toEqual(['A1 cancelled', 'B1 pending', 'C1 pending']);
    expect((await dealer.all('/requests'))[0].reason).toMatch(/^The terms changed/);
    expect(await manager.outcome('POST', `/requests/${outdated.id}/approve`)).toBe('409 state_changed');
    expect(await stateOf('A1')).toBe('available');

    await admin.patch(`/dealers/${rival.id}`, { terms: null });
    expect(await inSightOf(manager)).toEqual(['A1 cancelled', 'B1 pending', 'C1 cancelled']);
    await admin.patch(`/dealers/${dealer.id}`, { terms: DEARER });
    expect(await manager.all('/requests?status=pending')).toEqual([]);
  });
});

test("what the lot turned down stays in the dealer's sight until they dismiss it", async () => {
  const { manager, dealer, rival, spaces } = await openSite(database);
  const ids = {};
  for (const label of ['A1', 'A2', 'A3', 'A4']) {
    ids[label] = (await dealer.post('/requests', { spaceId: spaces[label] })).id;
  }
  await manager.post(`/requests/${ids.A1}/reject`, { reason: 'Being painted' });
  await manager.post(`/requests/${ids.A2}/approve`);
  await dealer.post(`/requests/${ids.A3}/cancel`);
  expect(await rival.outcome('POST', `/requests/${ids.A1}/dismiss`)).toBe('404 not_found');
  expect(await dealer.outcome('POST', `/requests/${ids.A4}/dismiss`)).toBe('409 state_changed');
  expect(await inSightOf(dealer)).toEqual(['A1 rejected', 'A4 pending']);
  expect(await dealer.post(`/requests/${ids.A1}/dismiss`)).toMatchObject({
    status: 'rejected',
    reason: 'Being painted',
  });
  expect(await inSightOf(dealer)).toEqual(['A4 pending']);
});

describe('letters', () => {
  async function mailingSite() {
    const site = await openSite(database, { timeZone: 'America/Chicago' });
    async function delivered() {
      await site.sendMail();
      return site.mails.splice(0).toSorted((one, other) => one.to.localeCompare(other.to));
    }
    const ask = (label, note?) => site.dealer.post('/requests', { spaceId: site.spaces[label], note });
    return { ...site, delivered, ask };
  }
  const saying = (...parts) => expect.stringMatching(new RegExp(parts.join('[^]*').replaceAll('$', '\\$')));

  test('tell staff with mail on of a request, and the dealer of its answer, with the terms or the reason', async () => {
    const { admin, manager, dealer, delivered, ask } = await mailingSite();
    await admin.patch('/me', { mailOn: false });
    const first = await ask('A1', 'A trade-in at noon');
    expect(await delivered()).toMatchObject([
      { to: manager.email, subject: 'Apex Motors requests A1 in Main', text: saying('A trade-in at noon') },
    ]);
    await manager.post(`/requests/${first.id}/approve`);
    expect(await delivered()).toMatchObject([
      {
        to: dealer.email,
        subject: saying('approved'),
        text: saying('7 days', '24 hours', '$15.00', '14 Jan', '04:00', '$30.00'),
      },
    ]);

    // Answered before the mail to staff went, so that one is no longer true.
    await manager.post(`/requests/${(await ask('A2')).id}/reject`, { reason: 'Being painted' });
    expect(await delivered()).toMatchObject([
      { to: dealer.email, subject: saying('A2', 'rejected'), text: saying('Being painted') },
    ]);
    await dealer.post(`/requests/${(await ask('A3')).id}/cancel`);
    expect(await delivered()).toEqual([]);
  });

  test('tell a dealer once of all the requests that the lot cancelled', async () => {
    const { admin, dealer, lot, delivered, ask } = await mailingSite();
    for (const label of ['A1', 'B2']) await ask(label);
    await admin.patch(`/lots/${lot.id}`, { terms: DEARER });
    expect(await delivered()).toMatchObject([
      { to: dealer.email, subject: saying('2', 'cancelled'), text: saying('A1', 'B2', 'The terms changed') },
    ]);
  });
});
