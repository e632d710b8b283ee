import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../backend/src/server';
import { readSettings } from '../../backend/src/settings';
import { runCommand, stopRequested } from '../../backend/src/terminal';
import { fillDemo } from './fill';

let stoppedAtMs: number | undefined;
const clock = { now: () => stoppedAtMs ?? Date.now(), stopAt: (ms?: number) => (stoppedAtMs = ms) };

await runCommand(async () => {
  const stop = stopRequested();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'lotkeeper-demo-'));
  try {
    // Only PORT is passed on: the demo's password is known, so it stays on loopback and away from real data and mail.
    const server = await startServer(readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir }), { clock });
    try {
      const signIns = await fillDemo(server.url, clock, Intl.DateTimeFormat().resolvedOptions().timeZone);
      console.log(`The demo is running at ${server.url}/app/\n`);
      for (const { role, displayName, email, password } of signIns) {
        console.log(`  ${role.padEnd(9)}${displayName.padEnd(20)}${email.padEnd(21)}${password}`);
      }
      console.log(
        `\nTwo months are closed. Their mail is under More, then Mail, and in ${path.join(dataDir, 'outbox')}.`,
      );
      console.log('The car on A3 leaves grace in two minutes. Ctrl-C ends the demo and deletes its data.');
      await stop;
    } finally {
      await server.close();
    }
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
});
