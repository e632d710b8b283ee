import { beforeEach, expect, it } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@lotkeeper/core';
import { clearReminders, scheduleReminders } from '@/services/reminders';
import { moneyFormat } from '@/utils/formatMoney';
import { planReminders } from '@/utils/reminderPlan';
import { centre } from './support/notificationCentre';

const NOW = Date.now();

const car = (spaceLabel, parkedForMs, terms = {}) => ({
  id: `in ${spaceLabel}`,
  spaceLabel,
  startedAt: toInstant(NOW - parkedForMs),
  endedAt: null,
  terms: { includedDays: 7, graceHours: 24, rate: '15.00', ...terms },
});

const plan = (...cars) => planReminders(cars, NOW, moneyFormat('USD'));
const hoursOf = (reminders) => reminders.map(({ atMs }) => (atMs - NOW) / HOUR_MS);

beforeEach(clearReminders);

it.each([
  { graceHours: 72, hours: [168, 216, 238], amount: /60.00/ },
  { graceHours: 24, hours: [168, 190], amount: /30.00/ },
  { graceHours: 0, hours: [144, 166, 168], amount: /15.00/ },
])('with $graceHours hours of grace, reminds after $hours hours', ({ graceHours, hours, amount }) => {
  const reminders = plan(car('A1', 0, { graceHours }));
  expect(hoursOf(reminders)).toEqual(hours);
  for (const { body } of reminders) expect(body).toMatch(amount);
});

it('leaves out moments that have passed, a fee that is running and a space that is free of charge', () => {
  const reminders = plan(car('A1', 170 * HOUR_MS), car('A2', 193 * HOUR_MS), car('A3', 0, { rate: '0.00' }));
  expect(reminders).toMatchObject([{ atMs: NOW + 20 * HOUR_MS, assignmentId: 'in A1' }]);
});

it('joins cars that arrived together in one reminder, which opens the first', () => {
  const [first, ...later] = plan(car('A2', DAY_MS), car('A1', DAY_MS + 1000));
  expect(first).toMatchObject({ atMs: NOW + 6 * DAY_MS - 1000, assignmentId: 'in A1' });
  expect(first.body).toMatch(/still there.*A1: \D*30.00.*A2: \D*30.00/s);
  expect(later).toHaveLength(1);
});

it.each([40, 900])('keeps %i cars under the 64 of iOS, warning of each early and never late', async (count) => {
  const apartMs = Math.floor((7 * DAY_MS) / count);
  const cars = Array.from({ length: count }, (_, index) => car(`S${index}`, index * apartMs));
  const reminders = plan(...cars);
  expect(reminders.length).toBeLessThan(64);
  for (const { startedAt } of cars) {
    for (const dueMs of [168, 190].map((hours) => Date.parse(startedAt) + hours * HOUR_MS)) {
      expect(dueMs - reminders.findLast(({ atMs }) => atMs <= dueMs).atMs).toBeLessThan(5 * HOUR_MS);
    }
  }
  await scheduleReminders(reminders);
  expect(centre.scheduled).toHaveLength(reminders.length);
});

it('loses no reminder when one comes due while they are being scheduled', async () => {
  const [soon, later] = plan(car('A1', 0));
  await scheduleReminders([{ ...soon, atMs: Date.now() - 1 }, later]);
  expect(centre.scheduled).toHaveLength(2);
  expect(centre.scheduled[0].atMs).toBeLessThan(Date.now() + MINUTE_MS);
});

it('leaves nothing of a plan that was still being scheduled at sign-out', async () => {
  await Promise.all([scheduleReminders(plan(car('A1', 0))), clearReminders()]);
  expect(centre.scheduled).toEqual([]);
});
