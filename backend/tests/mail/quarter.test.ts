// Thirteen weeks of a lot in Chicago, across the end of daylight saving. The model works its fees out for itself, and
// knows of notices only what a dealer would: the words of the mails.
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@lotkeeper/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { siteWithSmtp } from './support';

const database = useDatabase();

const START = '2026-10-01T09:00:00-05:00';
const DAYS = 91;
const ACTIONS_A_DAY = 4;
const SOON_MS = 15 * MINUTE_MS;

const chicago = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'America/Chicago',
  dateStyle: 'medium',
  timeStyle: 'short',
});
const freeUntilMs = ({ startMs, terms }) => startMs + (terms.includedDays * 24 + terms.graceHours) * HOUR_MS;
const firstAmount = ({ terms }) => ((Math.floor(terms.graceHours / 24) + 1) * terms.rate).toFixed(2);
const figuresOf = (car) => `${chicago.format(freeUntilMs(car))} ${firstAmount(car)}`;

const NOTICE = /ree until: \w+ (.+)\nFirst fee: \$(.+)\n[^]+?\/assignments\/(\S+)/g;

test('over a quarter, every first fee is announced in time, once, truly, and never after the car has left', async () => {
  const site = await siteWithSmtp(database, { start: START, lot: { rows: 12, cols: 20 } });
  const { clock, smtp } = site;
  await database.sql("update sign_ins set expires_at = '9999-01-01'");
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: Number(process.env.SEED ?? 14), numRuns: 20_000 });
  const under = (limit: number) => draws.pop() % limit;
  const anyOf = (items) => items[under(items.length)];

  const silent = await site.admin.post('/dealers', { name: 'No address' });
  const terms = { includedDays: 2, graceHours: 0, rate: '9.50' };
  const brisk = await site.admin.post('/dealers', { name: 'Brisk', email: 'brisk@example.com', terms });
  await site.admin.patch(`/dealers/${site.dealer.id}`, { email: 'accounts@example.com' });
  const addresses = {
    [site.dealer.id]: ['accounts@example.com', site.dealer.email],
    [site.rival.id]: [site.rival.email],
    [brisk.id]: [brisk.email],
    [silent.id]: [],
  };

  let servers = [site, await site.anotherServer()];
  let stoppedUntilMs = 0;
  const [cars, outages, agenda, freeSpaces] = [[], [], [], Object.values(site.spaces)];
  const counts = { notices: 0, again: 0, inTime: 0, charged: 0 };
  const parked = () => cars.filter((car) => !car.left);
  const at = (atMs: number, step = () => {}) => agenda.push({ atMs, step });
  const workedBetween = (fromMs, toMs) =>
    !outages.some((outage) => outage.fromMs <= toMs && outage.toMs + SOON_MS > fromMs);

  function read({ to, text }) {
    for (const [, until, amount, id] of text.matchAll(NOTICE)) {
      const car = cars.find((one) => one.id === id);
      const before = car.notices.findLast((notice) => notice.to === to);
      expect([car.left, `${until} ${amount}`]).toEqual([false, figuresOf(car)]);
      expect(before?.figures).not.toBe(figuresOf(car));
      expect(addresses[car.dealerId]).toContain(to);
      car.notices.push({ to, amount, figures: figuresOf(car), atMs: clock.now() });
      counts[before ? 'again' : 'notices'] += 1;
    }
  }

  async function meetFirstFee(car, feeMs: number) {
    if (car.left || feeMs !== freeUntilMs(car)) return;
    car.left = under(3) === 0;
    const path = `/assignments/${car.id}`;
    if (car.left) await site.admin.post(`${path}/release`);
    const { fee, entries } = await site.admin.get(path);
    for (const to of addresses[car.dealerId]) {
      const latest = car.notices.findLast((notice) => notice.to === to);
      if (car.knownMs <= feeMs - 48 * HOUR_MS && workedBetween(feeMs - 24 * HOUR_MS, feeMs - 23 * HOUR_MS)) {
        expect(feeMs - latest?.atMs).toBeGreaterThanOrEqual(23 * HOUR_MS);
        counts.inTime += 1;
      }
      if (car.knownMs <= feeMs - SOON_MS && workedBetween(feeMs - SOON_MS, feeMs)) {
        expect(latest?.amount).toBe(car.left ? entries[0].amount : fee.amount);
        counts.charged += 1;
      }
    }
  }

  function expectFirstFee(car) {
    const feeMs = freeUntilMs(car);
    car.knownMs = clock.now();
    at(feeMs - 24 * HOUR_MS + SOON_MS);
    at(feeMs + 1, () => meetFirstFee(car, feeMs));
  }

  async function arrive() {
    const startMs = clock.now() - (under(3) ? 0 : under(240 * 60) * MINUTE_MS);
    const stay = { spaceId: freeSpaces.pop(), dealerId: anyOf(Object.keys(addresses)), startedAt: toInstant(startMs) };
    cars.push({ ...(await site.admin.post('/assignments', stay)), startMs, left: false, notices: [] });
    expectFirstFee(cars.at(-1));
  }

  const nearItsFee = () =>
    anyOf(parked().filter((car) => Math.abs(freeUntilMs(car) - DAY_MS - clock.now()) < 2 * DAY_MS));

  async function correct(car = nearItsFee()) {
    if (!car) return;
    if (under(2)) car.startMs = Math.min(clock.now(), car.startMs + anyOf([-30, -5, 5, 30]) * HOUR_MS);
    else car.terms = { ...car.terms, graceHours: anyOf([0, 24, 60]), rate: (+car.terms.rate + 1).toFixed(2) };
    await site.admin.patch(`/assignments/${car.id}`, {
      startedAt: toInstant(car.startMs),
      terms: car.terms,
      reason: 'Slip',
    });
    expectFirstFee(car);
  }

  async function leave(car = under(2) ? nearItsFee() : parked()[0]) {
    if (!car) return;
    await site.admin.post(`/assignments/${car.id}/${under(5) ? 'release' : 'void'}`, { reason: 'Gone' });
    car.left = true;
  }

  const restart = async () => (servers = [await site.anotherServer(), servers[0]]);

  function outage(longestHours: number, whenOver) {
    const toMs = clock.now() + (1 + under(longestHours)) * HOUR_MS;
    outages.push({ fromMs: clock.now(), toMs });
    at(toMs, whenOver);
    at(toMs + SOON_MS);
    return toMs;
  }

  const MISHAPS = [
    restart,
    () => (smtp.down = !!outage(90, () => (smtp.down = false))),
    () => (stoppedUntilMs = outage(90, () => restart().then(restart))),
  ];
  for (let day = 0; day < DAYS; day++) {
    const dayMs = Date.parse(START) + day * DAY_MS;
    const someTime = () => dayMs + under(24 * 60) * MINUTE_MS;
    // 08:00 is one of these two, before and after the clocks go back.
    for (const hours of [23, 24]) at(dayMs + hours * HOUR_MS);
    if (day % 7 === 3) at(someTime(), MISHAPS[day % MISHAPS.length]);
    for (let action = 0; action < ACTIONS_A_DAY; action++) {
      const atMs = someTime();
      at(atMs, anyOf([arrive, arrive, correct, leave]));
      at(atMs + SOON_MS);
    }
  }

  while (agenda.length > 0) {
    const { atMs, step } = agenda.sort((one, other) => one.atMs - other.atMs).shift();
    if (atMs < clock.now()) continue;
    clock.advance(atMs - clock.now());
    await step();
    if (atMs >= stoppedUntilMs) await Promise.all(servers.map((server) => server.runJobs()));
    smtp.received.splice(0).forEach(read);
  }

  expect(site.logLines.filter((line) => !line.includes('Closed for repairs'))).toEqual([]);
  expect(Math.min(counts.notices, counts.inTime, counts.charged)).toBeGreaterThan(50);
  expect(counts.again).toBeGreaterThan(10);
});
