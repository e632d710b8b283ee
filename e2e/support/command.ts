import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

const command = JSON.parse(readFileSync('package.json', 'utf8')).bin.lotkeeper;

/** Runs the built `lotkeeper` command on loopback. Port 0 takes a free one. */
export async function runServer(dataDir, port = '0') {
  const env = { PATH: process.env.PATH, DATA_DIR: dataDir, PORT: port };
  const child = spawn(process.execPath, [command], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const [address] = /http:\/\/127\.0\.0\.1:\d+/.exec(String(output)) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error('The server stopped before it listened')));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
