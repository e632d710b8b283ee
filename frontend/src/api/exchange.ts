import { errorSchema, SECOND_MS, type ErrorReply } from '@lotkeeper/core';
import { create, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod';
import { serverAddress } from '@/services/serverAddress';
import { learnServerTime, readClocks, serverNow } from '@/services/serverClock';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { readLeniently } from '@/utils/unknownKinds';

const READ_TIMEOUT_MS = 8 * SECOND_MS;

/** The code can be the app's own, or one that only a newer server knows. */
type Refusal = Omit<ErrorReply, 'code'> & { code: string };

export class ApiError extends Error {
  constructor(
    /** 0 where the server gave no answer. */
    readonly status: number,
    readonly reply: Refusal,
  ) {
    super(reply.message);
  }
}

export const hasCode = (error: unknown, code: string) => error instanceof ApiError && error.reply.code === code;

/** The server is there, and says that it cannot do its work. */
export const isServerFault = (error: unknown): error is ApiError => error instanceof ApiError && error.status >= 500;

const NO_ANSWER = { code: 'offline', message: 'The server cannot be reached. Try again when it is back.' };
const UNREADABLE = { code: 'unreadable', message: 'The server sent an answer that this app cannot read.' };

/** What a proxy means when it answers for the server with a page of its own. */
const PROXY_REFUSALS: Record<number, Refusal> = {
  413: { code: 'too_large', message: 'This is larger than the proxy in front of the server accepts.' },
  500: { code: 'server_error', message: 'Something went wrong on the server. Try again' },
};

const http = create({ baseURL: serverAddress ?? undefined, validateStatus: null });

export interface Call extends AxiosRequestConfig {
  /** Null for a call that is not made as the signed-in member. */
  token?: string | null;
  /** The app works without this call, so its failure does not mean that the server is away. */
  dispensable?: boolean;
}

/** Gateways answer 502 to 504 for a server that is away, and a Wi-Fi sign-in page answers with HTML. */
function cameFromServer({ status, data }: AxiosResponse<unknown>): boolean {
  if (status >= 502) return readLeniently(errorSchema, data) !== undefined;
  return status === 304 || status in PROXY_REFUSALS || typeof data === 'object';
}

function noteReachable(reachable: boolean): void {
  const wasReachable = useConnection.getState().offlineSinceMs === null;
  if (reachable !== wasReachable) useConnection.setState({ offlineSinceMs: reachable ? null : serverNow() });
}

/** Every call goes through here: the token, the server's time, reachability and refusals. */
export async function exchange({ token, dispensable, ...config }: Call): Promise<AxiosResponse<unknown>> {
  const bearer = token === undefined ? useSession.getState().session?.token : token;
  const sent = readClocks();
  const response = await http
    .request<unknown>({
      timeout: READ_TIMEOUT_MS,
      ...config,
      headers: { ...config.headers, ...(bearer && { Authorization: `Bearer ${bearer}` }) },
    })
    .catch((error: unknown) => {
      if (isCancel(error)) throw error;
      return null;
    });

  if (!response || !cameFromServer(response)) {
    if (!dispensable) noteReachable(false);
    throw new ApiError(0, NO_ANSWER);
  }

  const stampMs = Date.parse(String(response.headers['server-time']));
  if (!Number.isNaN(stampMs)) learnServerTime(stampMs, sent);
  noteReachable(true);
  if (response.status < 400) return response;

  const { status, data } = response;
  const refusal = readLeniently(errorSchema, data) ?? PROXY_REFUSALS[status] ?? UNREADABLE;
  // A late 401 for an earlier token must not end the sign-in that came after it.
  if (status === 401 && bearer && bearer === useSession.getState().session?.token) {
    useSession.setState({ session: null, signedOutBecause: refusal.message });
  }
  throw new ApiError(status, refusal);
}

export function readReply<Schema extends z.ZodType>(schema: Schema, response: AxiosResponse<unknown>) {
  const reply = readLeniently(schema, response.data);
  if (reply === undefined) throw new ApiError(response.status, UNREADABLE);
  return reply as z.output<Schema>;
}
