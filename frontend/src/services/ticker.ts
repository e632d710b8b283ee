import { AppState } from 'react-native';
import { useDevice } from '@/store/device';
import { noticeClockJump, serverNow } from './serverClock';

/** Twice a second, so that a step is on the screen within one. */
const TICK_MS = 500;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | null = null;
let tickMs = serverNow();

function publish(): void {
  tickMs = serverNow();
  listeners.forEach((listener) => listener());
}

function tick(): void {
  // After a jump the server is being asked: wait a tick, and not flash a fee from a wrong clock.
  if (!noticeClockJump()) publish();
  schedule();
}

function schedule(): void {
  if (timer !== null) clearTimeout(timer);
  const watched = listeners.size > 0 && AppState.currentState !== 'background';
  timer = watched ? setTimeout(tick, TICK_MS - (serverNow() % TICK_MS)) : null;
}

AppState.addEventListener('change', tick);
useDevice.subscribe((device, before) => {
  if (device.clockOffsetMs !== before.clockOffsetMs) publish();
});

/** The one timer behind every visible clock. It runs only while something is listening. */
export function onTick(listener: () => void): () => void {
  listeners.add(listener);
  if (timer === null) schedule();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) schedule();
  };
}

/** Server time at the latest tick: the same for all that is drawn together. */
export function tickNow(): number {
  if (timer === null && Math.abs(serverNow() - tickMs) >= TICK_MS) tickMs = serverNow();
  return tickMs;
}
