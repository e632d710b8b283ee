import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../backend/src/server';
import { readSettings } from '../../backend/src/settings';
import { runCommand, stopRequested } from '../../backend/src/terminal';
import { fillDemo } from './fill';

await runCommand(async () => {
  const stop = stopRequested();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'lotkeeper-demo-'));
  try {
    // Only PORT is passed on: the demo's password is known, so it stays on loopback and away from real data and mail.
    const server = await startServer(readSettings({ PORT: process.env.PORT, DATA_DIR: dataDir }));
    try {
      const signIns = await fillDemo(server.url);
      console.log(`The demo is running at ${server.url}/app/\n`);
      for (const { role, displayName, email, password } of signIns) {
        console.log(`  ${role.padEnd(9)}${displayName.padEnd(20)}${email.padEnd(21)}${password}`);
      }
      console.log('\nThe car on A3 leaves grace in two minutes. Ctrl-C ends the demo and deletes its data.');
      await stop;
    } finally {
      await server.close();
    }
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
});
