import type { ErrorCode, ErrorReply, Fee } from '@lotkeeper/core';

/** An answer of no, in the form that the caller gets. Thrown inside a write, it undoes the write. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
    readonly retryAfterMs?: number,
  ) {
    super(reply.message);
  }
}

export function invalid(fields: Record<string, string>): Refusal {
  const [message = 'Check what you entered'] = Object.values(fields);
  return new Refusal(400, { code: 'invalid', message, fields });
}

export const signedOut = () => new Refusal(401, { code: 'signed_out', message: 'Sign in to continue' });

export const forbidden = (code: ErrorCode = 'forbidden', message = 'Your role cannot do this') =>
  new Refusal(403, { code, message });

export const notFound = (what: string) => new Refusal(404, { code: 'not_found', message: `${what} was not found` });

/** The row, or a 404. Policies hide another dealer's rows, so those are not found either. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (!row) throw notFound(what);
  return row;
}

/** `now` says what the state is now, as in "A1 is now available". */
export const stateChanged = (now?: string) =>
  new Refusal(409, { code: 'state_changed', message: now ? `Space state changed. ${now}` : 'Space state changed' });

export const spaceUnavailable = () =>
  new Refusal(409, { code: 'space_unavailable', message: 'Space no longer available' });

export const feeChanged = (fee: Fee) =>
  new Refusal(409, { code: 'fee_changed', message: `The fee is now ${fee.amount}. Confirm the new amount`, fee });

/** A rule says no. Where one field is at fault, the message is shown beside it. */
export const ruleRefuses = (code: ErrorCode, message: string, field?: string) =>
  new Refusal(422, { code, message, ...(field && { fields: { [field]: message } }) });
