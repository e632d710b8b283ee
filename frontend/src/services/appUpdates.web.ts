import { MINUTE_MS, SECOND_MS } from '@lotkeeper/core';
import { useConnection } from '@/store/connection';
import { useOverlays } from '@/store/overlays';
import { usePressGuard } from '@/store/pressGuard';
import { workInHand } from '@/store/workInHand';
import { useOpenWrites } from '@/store/writes';

/** The first screen has the network and the processor to itself for this long. */
const AFTER_OPENING_MS = 2 * SECOND_MS;
const ENTRY_SCRIPT = /\/index-\w+\.js/;

function nothingWouldBeLost(): boolean {
  const { toast, failures } = useOverlays.getState();
  const telling = failures.length > 0 || (toast !== null && !toast.onPress);
  const writing = Object.keys(useOpenWrites.getState()).length > 0 || usePressGuard.getState().up;
  return workInHand.size === 0 && !telling && !writing && useConnection.getState().offlineSinceMs === null;
}

/**
 * Stores the app's files for a start with no signal, and reloads the page once the server has a newer app and nothing
 * would be lost. A browser gives plain http no service worker, so there only the reloading happens.
 */
export function keepAppCurrent(): void {
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  let reloadTimer: ReturnType<typeof setInterval> | undefined;

  function reloadIfSafe() {
    if (!nothingWouldBeLost()) return;
    clearInterval(reloadTimer);
    location.reload();
  }

  // The page comes from the service worker where there is one, so this is what a reload would get, and it cannot loop.
  async function compare() {
    const [next] = ENTRY_SCRIPT.exec(await (await fetch('/app/index.html')).text()) ?? [];
    const isNewer = next && ![...document.scripts].some(({ src }) => src.endsWith(next));
    if (isNewer) reloadTimer ??= setInterval(reloadIfSafe, SECOND_MS);
  }
  const fetchWorker = async () => (await workers?.register('/app/service-worker.js'))?.update();
  // With no signal both fail, and are tried again when it is back.
  const look = () => void Promise.allSettled([fetchWorker(), compare()]);
  const lookIfShown = () => document.visibilityState === 'visible' && look();

  setTimeout(look, AFTER_OPENING_MS);
  setInterval(lookIfShown, MINUTE_MS);
  document.addEventListener('visibilitychange', lookIfShown);
  workers?.addEventListener('controllerchange', look);
  useConnection.subscribe(({ offlineSinceMs }) => offlineSinceMs === null && look());
}
