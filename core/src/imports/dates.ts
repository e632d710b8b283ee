import { MONTH_NAMES } from '../dates';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from '../time';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a calendar and a clock on the wall showed. */
export interface WrittenTime {
  date: string;
  /** Since midnight. Null for a date with no time. */
  timeMs: number | null;
  /** From UTC, where the cell gave one. */
  offsetMs: number | null;
}

/** What a cell means if the day comes first, and if the month does. Null where it is then no date. */
export type DateReadings = Record<DateOrder, WrittenTime | null>;

const LONGEST_DATE = 60;
const NO_DATE: DateReadings = { dmy: null, mdy: null };

/** Spreadsheets count days from here. */
const SERIAL_ZERO_MS = Date.UTC(1899, 11, 30);
const SERIAL = /^\d{5}(?:[.,]\d+)?$/;

const WEEKDAY = /^(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?,? /;
const TIME =
  /(?:,? (?:at |- )?|t)(\d{1,2})(?=:| ?[ap]\.?m)(?::(\d\d)(?::(\d\d(?:\.\d+)?))?)?(?: ?([ap])\.?m\.?)?(?: ?(z|utc|gmt)?(?:([+-])([01]\d)(?::?([0-5]\d))?)?)$/;
const YEAR_FIRST = /^(\d{4})([-/. ])(\d{1,2}|[a-z]{3,9})\2(\d{1,2})$/;
const COMPACT = /^(20\d\d)()(\d\d)(\d\d)$/;
const NUMBERS = /^(\d{1,2}) ?([-/.]) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th)?[-/. ]*(?:of )?([a-z]{3,9})[-/., ]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;

function dayOf(year = '', month = '', day = ''): string | null {
  const monthIndex = /\d/.test(month)
    ? Number(month) - 1
    : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(month));
  const fullYear = Number(year.padStart(4, '20'));
  const date = new Date(Date.UTC(fullYear, monthIndex, Number(day)));
  // 31 February rolls over into March.
  return date.getUTCFullYear() === fullYear && date.getUTCMonth() === monthIndex
    ? date.toISOString().slice(0, 10)
    : null;
}

function readDay(text: string, order: DateOrder): string | null {
  let parts;
  if ((parts = YEAR_FIRST.exec(text) ?? COMPACT.exec(text))) return dayOf(parts[1], parts[3], parts[4]);
  if ((parts = DAY_THEN_NAME.exec(text))) return dayOf(parts[3], parts[2], parts[1]);
  if ((parts = NAME_THEN_DAY.exec(text))) return dayOf(parts[3], parts[1], parts[2]);
  if (!(parts = NUMBERS.exec(text))) return null;
  return order === 'dmy' ? dayOf(parts[4], parts[3], parts[1]) : dayOf(parts[4], parts[1], parts[3]);
}

function readClock(parts: RegExpExecArray): { timeMs: number; offsetMs: number | null } | null {
  const [, hours, minutes = 0, seconds = 0, half, utc, sign, offsetHours, offsetMinutes = 0] = parts;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) >= 60) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const timeMs = hour * HOUR_MS + Number(minutes) * MINUTE_MS + Math.round(Number(seconds) * SECOND_MS);
  if (!sign) return { timeMs, offsetMs: utc ? 0 : null };
  const offsetMs = Number(offsetHours) * HOUR_MS + Number(offsetMinutes) * MINUTE_MS;
  return { timeMs, offsetMs: sign === '-' ? -offsetMs : offsetMs };
}

/** Midnight is how programs write a bare date, unless they say whose midnight it is. */
function written(date: string | null, timeMs: number, offsetMs: number | null): WrittenTime | null {
  return date === null ? null : { date, timeMs: timeMs === 0 && offsetMs === null ? null : timeMs, offsetMs };
}

/** Reads a tidied cell. It needs a day, a month and a year, and fills in none of them. */
export function readDate(cell: string): DateReadings {
  if (cell.length > LONGEST_DATE) return NO_DATE;
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−]/g, '-')
    .replace(WEEKDAY, '');

  if (SERIAL.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
    const timeMs = (seconds * SECOND_MS) % DAY_MS;
    const time = written(toInstant(SERIAL_ZERO_MS + seconds * SECOND_MS).slice(0, 10), timeMs, null);
    return { dmy: time, mdy: time };
  }

  const timeParts = TIME.exec(text);
  const clock = timeParts ? readClock(timeParts) : { timeMs: 0, offsetMs: null };
  if (!clock) return NO_DATE;
  const day = text.slice(0, timeParts?.index);
  const read = (order: DateOrder) => written(readDay(day, order), clock.timeMs, clock.offsetMs);
  return { dmy: read('dmy'), mdy: read('mdy') };
}
