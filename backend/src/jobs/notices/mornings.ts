import { addDays } from '@lotkeeper/core';
import { dateAt, instantOn } from '../../services/calendar';

const MORNING_HOUR = 8;

/** The 08:00 that was last, with its date, and the one that comes next. */
export function morningsAround(nowMs: number, zone: string) {
  const morningOf = (date: string) => instantOn(date, zone, MORNING_HOUR);
  const today = dateAt(nowMs, zone);
  const date = morningOf(today) <= nowMs ? today : addDays(today, -1);
  return { date, lastMorningMs: morningOf(date), nextMorningMs: morningOf(addDays(date, 1)) };
}

/** The Monday on or before a date. */
export const mondayOf = (date: string) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

/** A morning one day ahead comes from another server's clock, or a change of zone. One further ahead was a wrong clock. */
export const isMorningDue = (date: string, doneOn: string) => doneOn < date || doneOn > addDays(date, 1);
