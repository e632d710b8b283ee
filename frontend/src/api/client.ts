import { SECOND_MS } from '@lotkeeper/core';
import type * as z from 'zod';
import { ApiError, exchange, readReply, type Call } from './exchange';
import { refreshAfterRefusal, refreshAfterWrite } from './refresh';
import { sendUntilKnown } from './sendUntilKnown';

export { ApiError, exchange, hasCode, isServerFault, readReply, type Call } from './exchange';

const WRITE_TIMEOUT_MS = 20 * SECOND_MS;
/** A preview is not sent again, so it gets the time that the longest one needs. */
const PREVIEW_TIMEOUT_MS = 90 * SECOND_MS;
/** A file gets the time that it takes on a weak signal. */
const SLOWEST_BYTES_PER_MS = 25;

const SAVED_UNREADABLE = { code: 'saved_unreadable', message: 'This is saved, but the app is too old to show it.' };

export async function get<Schema extends z.ZodType>(url: string, schema: Schema, call: Call = {}) {
  return readReply(schema, await exchange({ url, ...call }));
}

/** Each call is one intent. It settles only when the outcome is known, and then refreshes what it touched. */
function writer(method: 'post' | 'put' | 'patch') {
  return async <Schema extends z.ZodType>(url: string, schema: Schema, data: object = {}, call: Call = {}) => {
    const isPreview = 'dryRun' in data && data.dryRun === true;
    const body = JSON.stringify(data);
    const timeout =
      (isPreview ? PREVIEW_TIMEOUT_MS : WRITE_TIMEOUT_MS) + Math.round(body.length / SLOWEST_BYTES_PER_MS);
    const request = { method, url, data, timeout, ...call };
    if (isPreview || call.token === null || call.dispensable) return readReply(schema, await exchange(request));

    const response = await sendUntilKnown(request, `${method} ${url} ${body}`).catch((error: unknown) => {
      refreshAfterRefusal(url, error);
      throw error;
    });
    refreshAfterWrite(url);
    try {
      return readReply(schema, response);
    } catch {
      throw new ApiError(response.status, SAVED_UNREADABLE);
    }
  };
}

export const post = writer('post');
export const put = writer('put');
export const patch = writer('patch');
