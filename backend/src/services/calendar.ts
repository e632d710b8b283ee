// Days and months in a time zone. A date is "2026-11-30" and a month "2026-11". An end is the first instant of the next.
import { TZDateMini, tzOffset } from '@date-fns/tz';
import { addDays, addMonths, dateInWords, MINUTE_MS, toInstant } from '@lotkeeper/core';

/** What a clock on the wall shows, as "2026-11-30T14:05:00.000". */
export const wallTimeAt = (ms: number, zone: string) =>
  toInstant(ms + tzOffset(zone, new Date(ms)) * MINUTE_MS).slice(0, -1);

export const dateAt = (ms: number, zone: string) => wallTimeAt(ms, zone).slice(0, 10);
export const monthAt = (ms: number, zone: string) => wallTimeAt(ms, zone).slice(0, 7);

/** The instant of a time of day. One that daylight saving skips falls just after the gap. */
export function instantOn(date: string, zone: string, hour = 0, minute = 0, second = 0): number {
  const day = new Date(date);
  return new TZDateMini(
    day.getUTCFullYear(),
    day.getUTCMonth(),
    day.getUTCDate(),
    hour,
    minute,
    second,
    zone,
  ).getTime();
}

export const dayEndMs = (date: string, zone: string) => instantOn(addDays(date, 1), zone);
export const monthStartMs = (month: string, zone: string) => instantOn(`${month}-01`, zone);
export const monthEndMs = (month: string, zone: string) => monthStartMs(addMonths(month, 1), zone);

/** "30 Nov 2026, 14:05" */
export function momentInWords(ms: number, zone: string): string {
  const wall = wallTimeAt(ms, zone);
  return `${dateInWords(wall.slice(0, 10))}, ${wall.slice(11, 16)}`;
}
