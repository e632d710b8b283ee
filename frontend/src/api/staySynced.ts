import { SECOND_MS } from '@lotkeeper/core';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onClockJump } from '@/services/serverClock';
import { useConnection } from '@/store/connection';
import { exchange } from './client';
import { reloadEverything } from './queryClient';

const PROBE_EVERY_MS = 2 * SECOND_MS;

/** An answer of any kind ends the offline state, which is all that this is for. */
export const probeServer = () => exchange({ url: '/health', token: null }).catch(() => undefined);

/** Asks the server again after a resume, a jump of the clock or an outage. Returns how to stop. */
export function staySynced(): () => void {
  let probing = false;
  const probeTimer = setInterval(() => {
    if (probing || useConnection.getState().offlineSinceMs === null || !focusManager.isFocused()) return;
    probing = true;
    void probeServer().then(() => (probing = false));
  }, PROBE_EVERY_MS);

  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'active') reloadEverything();
  });
  const stopWatchingClock = onClockJump(reloadEverything);
  const stopWatchingConnection = useConnection.subscribe(({ offlineSinceMs }) => {
    if (offlineSinceMs === null) reloadEverything();
  });

  return () => {
    clearInterval(probeTimer);
    appState.remove();
    stopWatchingClock();
    stopWatchingConnection();
  };
}
