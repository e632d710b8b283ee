import { SECOND_MS } from '@lotkeeper/core';
import { useDevice } from '@/store/device';

/** Wall and monotonic clocks drift by milliseconds. More than this is a sleep or a changed clock. */
const PARTED_MS = 2 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export const readClocks = (): ClockReading => ({ wallMs: Date.now(), monotonicMs: performance.now() });

const wallGainMs = (from: ClockReading, to: ClockReading) =>
  to.wallMs - from.wallMs - (to.monotonicMs - from.monotonicMs);

const offsetMs = () => useDevice.getState().clockOffsetMs;
const setOffset = (ms: number) => useDevice.setState({ clockOffsetMs: Math.round(ms) });

// The wall clock carries the time, because the monotonic one stops while a phone sleeps.
export const toServerTime = (deviceMs: number) => deviceMs + offsetMs();
export const toDeviceTime = (serverMs: number) => serverMs - offsetMs();
export const serverNow = () => toServerTime(Date.now());

let lastReading = readClocks();
const jumpListeners = new Set<() => void>();

export function onClockJump(listener: () => void): () => void {
  jumpListeners.add(listener);
  return () => jumpListeners.delete(listener);
}

/** Whether the wall clock has jumped since the last look, so that the offset needs measuring again. */
export function noticeClockJump(): boolean {
  const reading = readClocks();
  const gainMs = wallGainMs(lastReading, reading);
  lastReading = reading;
  if (Math.abs(gainMs) < PARTED_MS) return false;
  // A jump forward may be a sleep, which only the server can tell. A jump back never is, so undo it now.
  if (gainMs < 0) setOffset(offsetMs() - gainMs);
  jumpListeners.forEach((listener) => listener());
  return true;
}

/** Learns from a reply that the server stamped at some moment between `sent` and now. */
export function learnServerTime(stampMs: number, sent: ClockReading): void {
  noticeClockJump();
  const received = readClocks();
  // A reply that waited out a sleep is older than its round trip says.
  if (Math.abs(wallGainMs(sent, received)) >= PARTED_MS) return;

  const roundTripMs = received.monotonicMs - sent.monotonicMs;
  const believedMs = toServerTime(received.wallMs);
  // An offset that the reply does not contradict stays, so a slow reply cannot shake the clock.
  if (believedMs < stampMs || believedMs > stampMs + roundTripMs) {
    setOffset(stampMs + roundTripMs / 2 - received.wallMs);
  }
}
