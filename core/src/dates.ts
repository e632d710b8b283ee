// Dates ("2026-11-30") and months ("2026-11") as a calendar has them, with no zone. They sort as text.
import { DAY_MS, toInstant } from './time';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

export const addDays = (date: string, days: number) => toInstant(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  return toInstant(first.setUTCMonth(first.getUTCMonth() + months)).slice(0, 7);
}

const monthName = (dateOrMonth: string) => MONTH_NAMES[Number(dateOrMonth.slice(5, 7)) - 1] ?? '';

/** "November 2026" */
export const monthInWords = (month: string) => `${monthName(month)} ${month.slice(0, 4)}`;

/** "30 Nov 2026", which no reader can take for another day. */
export const dateInWords = (date: string) =>
  `${Number(date.slice(8))} ${monthName(date).slice(0, 3)} ${date.slice(0, 4)}`;
