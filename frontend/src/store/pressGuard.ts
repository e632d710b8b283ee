import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;

/** One guard for every control that writes, since a second tap lands on whatever has moved under the finger. */
export const usePressGuard = create<{ up: boolean }>(() => ({ up: false }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function guardPresses(): void {
  clearTimeout(timer);
  timer = setTimeout(() => usePressGuard.setState({ up: false }), DOUBLE_TAP_MS);
  usePressGuard.setState({ up: true });
}
