import pg from 'pg';

/** No connection could be had, or it broke. The same call may work a moment later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    // A host name with several addresses fails with an AggregateError, which has no message of its own.
    const first: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    super(first instanceof Error ? first.message : String(first), { cause });
  }
}

// Connection faults, exhausted resources (a full disk, too many clients), and a server that is stopping or starting.
const OUTAGE_STATES = /^(08(?!P01)|53|57P)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_STATES.test(error.code ?? '');
  return error instanceof DatabaseUnavailableError;
}
