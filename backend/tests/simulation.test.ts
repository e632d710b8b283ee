import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useDatabase } from './support/database';
import { openSite } from './support/site';

const database = useDatabase();
const ACTIONS = 2000;
const HOUR = 3_600_000;
const money = (cents) => (cents / 100).toFixed(2);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** The specification's rule, counted day by day. It shares no code with the server. */
function feeOf({ terms, start }, at) {
  if (at - start <= (terms.includedDays * 24 + terms.graceHours) * HOUR) return 0;
  let cents = 0;
  for (let day = start + terms.includedDays * 24 * HOUR; day < at; day += 24 * HOUR) cents += terms.cents;
  return cents;
}

test('after each of thousands of mixed actions, the balances are those of a simple model', async () => {
  const { admin, manager, dealer, rival, lot, spaces, clock } = await openSite(database);
  // The run lasts longer than a sign-in does.
  await database.sql("update sign_ins set expires_at = '2100-01-01'");
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: 45, numRuns: ACTIONS * 12 });
  const below = (limit) => draws.pop() % limit;
  const pick = (items) => items[below(items.length || 1)];

  let terms = { includedDays: 7, graceHours: 24, cents: 1500 };
  const stays = [];
  const credits = [];
  const departures = [];
  const outcomes = new Set();
  const covered = (stay) => sum(stay.parts.filter(({ credit }) => !credit.reversed).map(({ cents }) => cents));
  const due = (stay) => feeOf(stay, stay.end ?? clock.now()) - covered(stay);
  const owedBy = (owner) => sum(stays.filter((stay) => stay.owner === owner).map(due));
  const running = () => stays.filter((stay) => stay.end === undefined);
  const isFree = (spaceId) => !running().some((stay) => stay.spaceId === spaceId);
  const lastLeft = (spaceId, owner) =>
    Math.max(...departures.filter((left) => left.spaceId === spaceId && left.owner !== owner).map(({ at }) => at));
  const anySpace = () => pick(Object.values(spaces));
  const anyPast = () => clock.now() - below(300) * HOUR - below(2);
  const iso = (ms) => new Date(ms).toISOString();
  const reason = 'Simulated';

  /** The model says beforehand whether the server must accept the call. */
  async function attempt(name, accepted, who, method, path, body) {
    const reply = await who.send(method, path, body);
    expect(reply.status, `${name} ${JSON.stringify(reply.body)}`).toBeOneOf(accepted ? [200] : [409, 422]);
    outcomes.add(`${name} ${accepted}`);
    return accepted && reply.body;
  }
  const begin = (id, owner, spaceId, start) =>
    stays.push({ id, owner, spaceId, start, terms, parts: [], earliest: lastLeft(spaceId, owner) });
  const finish = (stay, at) => departures.push({ ...Object.assign(stay, { end: at }), at });
  function cover(id, cents, targets) {
    const credit = { id, reversed: false };
    credits.push(credit);
    for (const stay of targets) {
      const part = Math.min(cents, due(stay));
      stay.parts.push({ credit, cents: part });
      cents -= part;
    }
  }

  const always = {
    wait: () => clock.advance(pick([1, HOUR, 7 * HOUR, 24 * HOUR, 72 * HOUR])),
    async setTerms() {
      terms = { includedDays: below(8), graceHours: pick([0, 24, 72]), cents: pick([0, 20, 1499, 1500]) };
      await admin.patch(`/lots/${lot.id}`, { terms: { ...terms, rate: money(terms.cents) } });
    },
    async assign(owner, spaceId = anySpace(), start = anyPast()) {
      const accepted = isFree(spaceId) && start >= lastLeft(spaceId, owner);
      const made = await attempt('assign', accepted, manager, 'POST', '/assignments', {
        spaceId,
        dealerId: owner.id,
        startedAt: iso(start),
      });
      if (made) begin(made.id, owner, spaceId, start);
    },
    async request(owner, spaceId = anySpace()) {
      const made = await attempt('request', isFree(spaceId), owner, 'POST', '/requests', { spaceId });
      if (made) begin((await manager.post(`/requests/${made.id}/approve`)).assignmentId, owner, spaceId, clock.now());
    },
    async settle(owner, spaceId = anySpace()) {
      const cents = Math.max(1, pick([owedBy(owner), owedBy(owner) + 1, below(9000)]));
      const body = { id: randomUUID(), dealerId: owner.id, amount: money(cents), spaceId };
      const made = await attempt('settle', cents <= owedBy(owner), manager, 'POST', '/settlements', body);
      if (!made) return;
      if (below(4) === 0) await manager.post('/settlements', body);
      const oldestFirst = stays
        .filter((stay) => stay.owner === owner && due(stay) > 0)
        .sort((a, b) => a.start - b.start);
      cover(
        made.entries[0].id,
        cents,
        oldestFirst.sort((a, b) => (b.spaceId === spaceId) - (a.spaceId === spaceId)),
      );
    },
    async waive(_owner, stay = pick(stays.slice(-15))) {
      if (!stay) return;
      const cents = Math.max(1, pick([due(stay), due(stay) + 1, below(2000)]));
      const body = { id: randomUUID(), amount: money(cents), reason };
      if (await attempt('waive', cents <= due(stay), manager, 'POST', `/assignments/${stay.id}/waivers`, body))
        cover(body.id, cents, [stay]);
    },
    async reverse(_owner, credit = pick(credits.slice(-10))) {
      if (!credit) return;
      await attempt('reverse', !credit.reversed, manager, 'POST', `/ledger/${credit.id}/reverse`, { reason });
      credit.reversed = true;
    },
  };
  const onRunning = {
    async correct(stay, start = anyPast()) {
      const accepted = start >= stay.earliest && feeOf({ ...stay, start }, clock.now()) >= covered(stay);
      if (
        await attempt('correct', accepted, manager, 'PATCH', `/assignments/${stay.id}`, {
          startedAt: iso(start),
          reason,
        })
      )
        stay.start = start;
    },
    async move(stay, spaceId = anySpace()) {
      if (!(await attempt('move', isFree(spaceId), manager, 'POST', `/assignments/${stay.id}/move`, { spaceId })))
        return;
      departures.push({ ...stay, at: clock.now() });
      stay.spaceId = spaceId;
    },
    async release(stay, end = pick([clock.now(), anyPast()])) {
      const body = { endedAt: iso(end), reason, expectedFee: money(feeOf(stay, end)) };
      const accepted = end >= stay.start && feeOf(stay, end) >= covered(stay);
      if (await attempt('release', accepted, manager, 'POST', `/assignments/${stay.id}/release`, body))
        finish(stay, end);
    },
    async sell(stay, slip = pick([0, 0, 1])) {
      const vin = `1HGCM8263${String(stays.indexOf(stay)).padStart(8, '0')}`;
      stay.vehicle ??= await stay.owner.post('/vehicles', {
        vin,
        assignmentId: stay.id,
        make: 'Honda',
        model: 'Accord',
        year: 2003,
      });
      const body = { expectedFee: money(feeOf(stay, clock.now()) + slip) };
      if (await attempt('sell', slip === 0, stay.owner, 'POST', `/vehicles/${stay.vehicle.id}/sell`, body))
        finish(stay, clock.now());
    },
  };

  for (let step = 0; step < ACTIONS; step++) {
    const stay = pick(running());
    const name = pick(['wait', ...Object.keys(always), ...(stay ? Object.keys(onRunning) : [])]);
    await (always[name] ? always[name](pick([dealer, rival])) : onRunning[name](stay));
    const { items } = await manager.get('/balances');
    expect(
      items.map(({ outstanding }) => outstanding),
      `step ${step}, ${name}`,
    ).toEqual([dealer, rival].map(owedBy).map(money));
  }

  const dues = Object.fromEntries((await manager.all('/assignments')).map(({ id, due }) => [id, due]));
  expect(dues).toEqual(Object.fromEntries(stays.map((stay) => [stay.id, money(due(stay))])));
  const signs = { overtime_charge: 1, reversal: 1, settlement: -1, waiver: -1 };
  const posted = sum((await manager.all('/ledger')).map(({ kind, amount }) => signs[kind] * Math.round(amount * 100)));
  expect(posted + sum(running().map((stay) => feeOf(stay, clock.now())))).toBe(owedBy(dealer) + owedBy(rival));
  // Each of the nine calls was both accepted and refused along the way.
  expect(outcomes.size).toBe(18);
});
