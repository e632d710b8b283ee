import { dateAt, dayEndMs } from '../calendar';
import type { Reader } from '../context';
import { refuseTime } from './time-rules';

/** The instant up to which a day was billed: its end, or now if it is today. */
export function billedThroughMs({ actor, nowMs }: Pick<Reader, 'actor' | 'nowMs'>, date: string): number {
  const future = date > dateAt(nowMs, actor.timeZone);
  refuseTime(future ? 'A day in the future cannot have been billed' : null, 'billedThrough');
  return Math.min(dayEndMs(date, actor.timeZone), nowMs);
}

export const billedThroughColumns = (work: Reader, date: string | null = null) => ({
  billedThrough: date,
  billedThroughMs: date === null ? null : billedThroughMs(work, date),
});
