/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { expect, it } from '@jest/globals';
import { feeAt, HOUR_MS, MINUTE_MS, stayOf } from '@lotkeeper/core';
import { moneyFormat } from '@/utils/formatMoney';
import { countdown, dayAndTime, duration, nearDayAndTime, runningClock } from '@/utils/formatTime';

const stayFrom = (startedAt, rate = '15.00') =>
  stayOf({ startedAt, endedAt: null, terms: { includedDays: 7, graceHours: 24, rate } });

it('ends grace at 11:00 for a car that came at 12:00, when New York leaves daylight saving', () => {
  setTimeZone('America/New_York');
  const stay = stayFrom('2025-10-27T16:00:00Z');
  const { graceEndsAtMs } = feeAt(stay, stay.startedAtMs);
  expect(dayAndTime(stay.startedAtMs, graceEndsAtMs)).toBe('27 Oct, 12:00');
  expect(dayAndTime(graceEndsAtMs, stay.startedAtMs)).toBe('4 Nov, 11:00');
  const { amountCents, elapsedMs } = feeAt(stay, graceEndsAtMs);
  expect([amountCents, runningClock(elapsedMs)]).toEqual([0, '8 d 0 h 0 min 00 s']);
});

it('counts 59 min while the clocks of Berlin go back', () => {
  setTimeZone('Europe/Berlin');
  const [fromMs, toMs] = ['2024-10-27T00:01Z', '2024-10-27T01:00Z'].map(Date.parse);
  expect([dayAndTime(fromMs, toMs), dayAndTime(toMs, toMs)]).toEqual(['27 Oct, 02:01', '27 Oct, 02:00']);
  expect(duration(toMs - fromMs)).toBe('59 min');
});

it('still says "today" 24 hours into a day of 25', () => {
  setTimeZone('Europe/Berlin');
  const midnightMs = Date.parse('2024-10-26T22:00Z');
  expect(nearDayAndTime(midnightMs + 24 * HOUR_MS, midnightMs)).toBe('23:00 today');
  expect(nearDayAndTime(midnightMs + 25 * HOUR_MS, midnightMs)).toBe('00:00 tomorrow');
  expect(nearDayAndTime(midnightMs + 49 * HOUR_MS, midnightMs)).toBe('00:00 on Tue 29 Oct');
});

it('never shows a negative time, or more time than is left', () => {
  expect(duration(-5 * MINUTE_MS)).toBe('0 min');
  expect(countdown(2 * HOUR_MS - 1)).toBe('1 h 59 min');
});

it('shows two decimals in a currency without cents', () => {
  const stay = stayFrom('2027-01-01T00:00:00Z', '1500.00');
  const { amountCents } = feeAt(stay, stay.startedAtMs + 218 * HOUR_MS);
  // The separators are those of the machine's language.
  for (const amount of [amountCents, '4500.00']) expect(moneyFormat('JPY')(amount)).toMatch(/4\D?500\D00\b/);
  expect(moneyFormat('JPY')(amountCents)).toMatch(/[¥￥]|JPY/);
});
