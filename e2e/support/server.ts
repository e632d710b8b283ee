import { toInstant } from '@lotkeeper/core';
import { register } from 'tsx/esm/api';

// Playwright's own loader cannot read the server's imports of JSON.
const backend = register({ namespace: 'backend' });

/** Runs at the speed of real time, and can be put forward or back. */
export function movableClock() {
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;
  return {
    now,
    advance: (ms) => void (offsetMs += ms),
    set: (instant) => void (offsetMs = new Date(instant).getTime() - Date.now()),
    ago: (ms) => toInstant(now() - ms),
  };
}

/** The real server and the built app on loopback, with a clock that the test can move. */
export async function serve(dataDir, env = {}) {
  const { startServer } = await backend.import('../../backend/src/server.ts', import.meta.url);
  const { readSettings } = await backend.import('../../backend/src/settings.ts', import.meta.url);
  const clock = movableClock();
  const start = (port) =>
    startServer(readSettings({ ...env, DATA_DIR: dataDir, PORT: port }), { clock, webRoot: process.env.WEB_ROOT });
  let running = await start('0');
  const { url } = running;
  return {
    url,
    dataDir,
    clock,
    async stop() {
      await running?.close();
      running = undefined;
    },
    async startAgain() {
      running = await start(new URL(url).port);
    },
  };
}
