import { instantInput, type Expected } from '@lotkeeper/core';
import { invalid, Refusal } from './refusals';

const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;
const isInstant = (value: unknown): value is string => instantInput.safeParse(value).success;

function agrees(seen: unknown, now: unknown): boolean {
  if (isRecord(seen) && isRecord(now)) return Object.keys(seen).every((field) => agrees(seen[field], now[field]));
  if (isInstant(seen) && isInstant(now)) return Date.parse(seen) === Date.parse(now);
  return seen === now;
}

/** Refuses a change that was made from an old view. `now` is the record in the API's form, as it stands. */
export function requireExpected(expected: Expected | undefined, now: object): void {
  for (const [field, seen] of Object.entries(expected ?? {})) {
    if (!Object.hasOwn(now, field)) throw invalid({ expected: 'Name only fields that this record has' });
    if (agrees({ [field]: seen }, now)) continue;
    const message = 'Someone has just changed this. Check what it is now, then save again';
    throw new Refusal(409, { code: 'state_changed', message });
  }
}
