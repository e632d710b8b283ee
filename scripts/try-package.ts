// Installs the packed release outside the checkout, and checks that it serves the app and computes a fee. Name
// another source, such as git+file:///path/to/checkout, to try that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Assignment, List } from '@lotkeeper/core';
import { name, version } from '../package.json';
import { fillDemo } from './demo/fill';
import { apiClient } from './lib/api-client';
import { inProject } from './lib/project';

const folder = mkdtempSync(path.join(tmpdir(), 'lotkeeper-package-'));
const npm = (cwd: string, ...words: string[]) => execFileSync('npm', words, { cwd, stdio: ['ignore', 2, 2] });

function pack(): string {
  npm(inProject(), 'pack', '--loglevel=error', '--pack-destination', folder);
  return path.join(folder, `${name}-${version}.tgz`);
}

async function checkApp(url: string): Promise<void> {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, address]) => `${url}${address}`);
  assert.ok(scripts.length > 0, 'The page loads no script');
  for (const script of scripts) {
    const { status, headers, body } = await fetch(script);
    await body?.cancel();
    assert.deepEqual([status, headers.has('content-encoding')], [200, true], script);
  }
}

async function checkFee(url: string): Promise<void> {
  const [admin] = await fillDemo(url);
  const { token } = await apiClient(url)<{ token: string }>('POST', '/auth/login', admin);
  const { items } = await apiClient(url, token)<List<Assignment>>('GET', '/assignments?status=active');
  const stay = items.find(({ spaceLabel }) => spaceLabel === 'A2');
  assert.deepEqual([stay?.fee.amount, stay?.vehicle?.model], ['45.00', 'Camry']);
}

try {
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--loglevel=error', process.argv[2] ?? pack());
  const command = path.join(folder, 'node_modules/.bin/lotkeeper');
  assert.equal(execFileSync(command, ['--version'], { encoding: 'utf8' }).trim(), version);
  assert.match(execFileSync(command, ['--help'], { encoding: 'utf8' }), /^Usage: lotkeeper.*DATA_DIR/s);

  const env = { PATH: process.env.PATH, PORT: '0', DATA_DIR: path.join(folder, 'data') };
  const server = spawn(command, { cwd: folder, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(server, 'exit');
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), ended]);
    const url = /running at (\S+)\/app\//.exec(String(greeting))?.[1];
    assert.ok(url, `It did not start: ${greeting}`);
    await checkApp(url);
    await checkFee(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
  console.log('The installed package serves the app and computes a fee.');
} finally {
  rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
}
