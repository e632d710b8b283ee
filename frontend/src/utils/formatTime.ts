import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const YEAR_IS_OBVIOUS_MS = 180 * DAY_MS;
/** Further off, a list of counting seconds is only restless. */
const SECONDS_MATTER_MS = 5 * MINUTE_MS;
const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

// Calendar arithmetic would gain or lose an hour across daylight saving.
function split(durationMs: number) {
  const ms = Math.max(0, durationMs);
  return {
    days: Math.floor(ms / DAY_MS),
    hours: Math.floor((ms % DAY_MS) / HOUR_MS),
    minutes: Math.floor((ms % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((ms % MINUTE_MS) / SECOND_MS),
  };
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "9 d 2 h 0 min 07 s". Every number has its unit, since "00:07" reads as a time of day. */
export function runningClock(durationMs: number): string {
  const { days, hours, minutes, seconds } = split(durationMs);
  return `${days} d ${hours} h ${minutes} min ${twoDigits(seconds)} s`;
}

/** "9 d 2 h 0 min", or "59 min" */
export function duration(durationMs: number): string {
  const { days, hours, minutes } = split(durationMs);
  if (days > 0) return `${days} d ${hours} h ${minutes} min`;
  return hours > 0 ? `${hours} h ${minutes} min` : `${minutes} min`;
}

/** At most two units, rounded down so that it never promises time that is not left. */
export function countdown(durationMs: number): string {
  const { days, hours, minutes, seconds } = split(durationMs);
  if (days > 0) return `${days} d ${hours} h`;
  if (hours > 0) return `${hours} h ${minutes} min`;
  if (durationMs >= SECONDS_MATTER_MS) return `${minutes} min`;
  return minutes > 0 ? `${minutes} min ${seconds} s` : `${seconds} s`;
}

/** "5 Jan", with the year where it is not obvious. */
export function day(atMs: number, nowMs: number): string {
  return format(atMs, Math.abs(atMs - nowMs) > YEAR_IS_OBVIOUS_MS ? 'd MMM yyyy' : 'd MMM');
}

const timeOfDay = (atMs: number) => format(atMs, 'HH:mm');

/** "5 Jan, 08:00" */
export const dayAndTime = (atMs: number, nowMs: number) => `${day(atMs, nowMs)}, ${timeOfDay(atMs)}`;

/** "Thu 7 Jan, 08:00" */
export const weekdayAndTime = (atMs: number, nowMs: number) => `${format(atMs, 'EEE')} ${dayAndTime(atMs, nowMs)}`;

/** "12:14 today", or "08:00 on Thu 7 Jan". The time comes first, since "after tomorrow" reads as a day later. */
export function nearDayAndTime(atMs: number, nowMs: number): string {
  const near = NEAR_DAYS[differenceInCalendarDays(atMs, nowMs)];
  return `${timeOfDay(atMs)} ${near ?? `on ${format(atMs, 'EEE')} ${day(atMs, nowMs)}`}`;
}

/** "09:42" today, and with its date on any other day. */
export function recentTime(atMs: number, nowMs: number): string {
  return differenceInCalendarDays(atMs, nowMs) === 0 ? timeOfDay(atMs) : dayAndTime(atMs, nowMs);
}
