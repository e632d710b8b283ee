import { SECOND_MS } from '@lotkeeper/core';
import { useSession } from '@/store/session';
import { forgetWrite, noteWrite } from '@/store/writes';
import { newId } from '@/utils/newId';
import { ApiError, exchange, isServerFault, type Call } from './exchange';

/** A write that takes longer than this is said to be unconfirmed, though its reply may still come. */
const PATIENCE_MS = 4 * SECOND_MS;
const LONGEST_PAUSE_S = 5;
/** A server that keeps failing on one request will not get over it. */
const MOST_FAULTS = 3;

const UNKNOWN = {
  code: 'unconfirmed',
  message: 'The server never confirmed this. Check whether it was saved before you enter it again.',
};

/** The latest request whose outcome is in doubt. A user who makes it again means the same one, not a second. */
let doubted: { request: string; key: string } | undefined;

const tokenNow = () => useSession.getState().session?.token;
const pause = (seconds: number) => new Promise((resolve) => setTimeout(resolve, seconds * SECOND_MS));

/** Sends a write under one key until the server says what became of it. `request` tells it from any other. */
export async function sendUntilKnown(call: Call, request: string) {
  const key = doubted?.request === request ? doubted.key : newId();
  doubted = undefined;
  const token = tokenNow();
  const keyed = { ...call, headers: { ...call.headers, 'Idempotency-Key': key } };
  noteWrite(key, { unconfirmed: false });
  const patience = setTimeout(() => token === tokenNow() && noteWrite(key, { unconfirmed: true }), PATIENCE_MS);
  const settle = () => void (doubted?.key === key && (doubted = undefined));

  try {
    for (let tries = 1, faults = 0; token === tokenNow() && faults < MOST_FAULTS; tries++) {
      try {
        const response = await exchange(keyed);
        settle();
        return response;
      } catch (error) {
        if (!(error instanceof ApiError) || (error.status > 0 && error.status < 500)) {
          settle();
          // The server turns these away before it looks for the key, so they say nothing of an earlier try.
          const turnedAway = error instanceof ApiError && [401, 403].includes(error.status);
          throw turnedAway && tries > 1 ? new ApiError(error.status, UNKNOWN) : error;
        }
        doubted = { request, key };
        const cause = isServerFault(error) ? error.message : undefined;
        // A fault answers for its own try only: the lock that it waited for may be held by the first.
        if (cause && tries === 1) throw error;
        if (token !== tokenNow()) break;
        if (error.status === 500) faults++;
        clearTimeout(patience);
        noteWrite(key, { unconfirmed: true, cause });
        await pause(Math.min(tries, LONGEST_PAUSE_S));
      }
    }
    throw new ApiError(0, UNKNOWN);
  } finally {
    clearTimeout(patience);
    forgetWrite(key);
  }
}
