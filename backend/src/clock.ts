/** The server's only source of time. Tests pass their own; no request can set it. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };
