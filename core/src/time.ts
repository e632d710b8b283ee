// A day is 24 real hours, across daylight saving too.
export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const INSTANTS_KEPT = 8192;
const written = new Map<number, string>();

/** Remembered, since a page of stays holds 500 instants, nearly all the same as at the poll before. */
export function toInstant(epochMs: number): string {
  let instant = written.get(epochMs);
  if (instant === undefined) {
    if (written.size >= INSTANTS_KEPT) written.clear();
    written.set(epochMs, (instant = new Date(epochMs).toISOString()));
  }
  return instant;
}
