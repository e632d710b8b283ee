const { spawn } = require('node:child_process');
const path = require('node:path');

/** The demo: the real server, from source, on loopback and a temporary folder, with cars in every phase. */
function startDemo() {
  const demo = spawn(process.execPath, ['--import', 'tsx', 'scripts/demo/main.ts'], {
    cwd: path.join(__dirname, '../../..'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => demo.kill());
  globalThis.demoServers.push(demo);
  return new Promise((resolve, reject) => {
    demo.stdout.on('data', (output) => {
      const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(output) ?? [];
      if (url) resolve(url);
    });
    demo.on('exit', () => reject(new Error('The server stopped before it listened')));
  });
}

// One for each worker, so that no test sees the requests of another that is still running.
module.exports = async ({ maxWorkers }) => {
  globalThis.demoServers = [];
  process.env.TEST_SERVER_URLS = (await Promise.all(Array.from({ length: maxWorkers }, startDemo))).join(' ');
};
