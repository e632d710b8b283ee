import pg from 'pg';

/** No connection could be had, or it broke. The same call may work a moment later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    // A host name with several addresses fails with an AggregateError, which has no message of its own.
    super(reasonOf(cause instanceof AggregateError ? cause.errors[0] : cause), { cause });
  }
}

// Emscripten's numbers, which are not the system's.
const NO_ROOM: Record<number, string> = { 19: 'Quota exceeded', 22: 'File too large', 51: 'No space left on device' };
const SAYS_NO_ROOM = new RegExp(`(^|: )(disk )?(${Object.values(NO_ROOM).join('|')})`, 'i');

/** The embedded engine's file system throws plain objects, with a number and no message. */
export function reasonOf(thrown: unknown): string {
  const { message, errno } = Object(thrown) as { message?: string; errno?: number };
  return message || (errno === undefined ? String(thrown) : (NO_ROOM[errno] ?? `File system error ${errno}`));
}

const DISK_FULL_STATE = '53100';

/** Whoever says so: Node, a PostgreSQL server, or the embedded one as it stops. */
export function isDiskFull(error: unknown): boolean {
  return (error instanceof pg.DatabaseError && error.code === DISK_FULL_STATE) || SAYS_NO_ROOM.test(reasonOf(error));
}

/** A failure in words for whoever runs the server. */
export const lineAbout = (error: unknown) => `${isDiskFull(error) ? 'The disk is full. ' : ''}${reasonOf(error)}`;

// Connection faults, exhausted resources (a full disk, too many clients), and a server that is stopping or starting.
const OUTAGE_STATES = /^(08(?!P01)|53|57P)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  // A pooler reports each of its own troubles as a fatal breach of protocol.
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL' || OUTAGE_STATES.test(error.code ?? '');
  return error instanceof DatabaseUnavailableError;
}
