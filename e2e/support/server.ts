import { toInstant } from '@lotkeeper/core';
import { register } from 'tsx/esm/api';
import { clientOf } from '../../backend/tests/support/client';

// Playwright's own loader cannot read the server's imports of JSON.
const backend = register({ namespace: 'backend' });

/** Runs at the speed of real time, and can be put forward or back. */
function movableClock() {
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
export async function serve(dataDir, env = {}, { checkout = '../..', ...options } = {}) {
  const { startServer } = await backend.import(`${checkout}/backend/src/server.ts`, import.meta.url);
  const { readSettings } = await backend.import(`${checkout}/backend/src/settings.ts`, import.meta.url);
  const clock = movableClock();
  const settings = readSettings({ ...env, DATA_DIR: dataDir, PORT: '0' });
  let running = await startServer(settings, { clock, ...options });
  const { url } = running;
  const port = Number(new URL(url).port);
  return {
    url,
    dataDir,
    clock,
    settings,
    as: (token) => clientOf(port, token),
    async stop() {
      await running?.close();
      running = undefined;
    },
    async startAgain(changed = {}) {
      running = await startServer({ ...settings, port }, { clock, ...options, ...changed });
    },
  };
}
