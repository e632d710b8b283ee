import { dateInWords } from '@lotkeeper/core';
import { lastClosedEndMs } from '../../db/closed-months';
import { dateAt, dayEndMs, instantOn } from '../calendar';
import type { Reader } from '../context';
import { ruleRefuses } from '../refusals';

/** The furthest from both ends of a day, so that most changes of zone leave a given date as it is. */
const NOON = 12;

/** Dates entries. None is dated in a closed month, or it would be on no statement. */
export async function datingFor({ db, actor: { orgId, timeZone }, nowMs }: Reader) {
  const openFromMs = (await lastClosedEndMs(db, orgId)) ?? -Infinity;
  const todayDate = dateAt(nowMs, timeZone);
  const today = new Date(Math.max(nowMs, openFromMs));
  const isClosed = (date: string) => dayEndMs(date, timeZone) <= openFromMs;

  /** A date that follows from something else. If its month is closed, it becomes today. */
  const on = (date = todayDate) =>
    date >= todayDate || isClosed(date) ? today : new Date(Math.max(openFromMs, instantOn(date, timeZone, NOON)));

  return {
    today,
    on,
    /** The same for an instant. */
    at: (ms: number) => (ms < openFromMs ? today : new Date(ms)),
    /** A date that staff gave, or today. */
    given(date: string | undefined): Date {
      if (date && date > todayDate) {
        const message = `${dateInWords(date)} is in the future. Today is ${dateInWords(todayDate)}`;
        throw ruleRefuses('bad_time', message, 'date');
      }
      if (date && isClosed(date)) {
        const first = dateInWords(dateAt(openFromMs, timeZone));
        throw ruleRefuses(
          'already_closed',
          `${dateInWords(date)} is in a closed month. Give ${first} or later`,
          'date',
        );
      }
      return on(date);
    },
  };
}

export type Dating = Awaited<ReturnType<typeof datingFor>>;
