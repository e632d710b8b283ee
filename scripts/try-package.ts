// Installs the packed release outside the checkout, and takes it from a workbook to a statement's PDF. Name
// another source, such as git+file:///path/to/checkout, to try that instead.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addDays, addMonths, type List, type Lot, type Statement } from '@lotkeeper/core';
import { extractText } from 'unpdf';
import writeXlsxFile from 'write-excel-file/node';
import { name, version } from '../package.json';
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

/** Each step needs a part that is loaded only when first used: the workbook reader, the VIN table, the PDF thread. */
async function checkFirstMonth(url: string): Promise<void> {
  const account = { email: 'admin@example.com', password: 'parked-cars', displayName: 'Office' };
  const { token } = await apiClient(url)<{ token: string }>('POST', '/auth/signup', account);
  const admin = apiClient(url, token);
  await admin('POST', '/organisation', { name: 'North Yard', currency: 'USD', timeZone: 'UTC' });
  const lot = await admin<Lot>('POST', '/lots', { name: 'Main', rows: 1, cols: 1 });

  // With 7 days included, this arrival is 3 days over at the month's end.
  const thisMonth = new Date().toISOString().slice(0, 7);
  const rows = [
    ['Dealer', 'Arrived', 'VIN'],
    ['Apex Motors', addDays(`${thisMonth}-01`, -10), '4T1B11HKXKU900302'],
  ];
  const content = (await writeXlsxFile(rows).toBuffer()).toString('base64');
  await admin('POST', '/imports', { lotId: lot.id, fileName: 'cars.xlsx', content });
  const { items } = await admin<List<Statement>>('POST', '/statements', { month: addMonths(thisMonth, -1) });
  assert.equal(items[0]?.closing, '45.00');
  assert.match(JSON.stringify(items[0].lines), /Camry/);

  const pdf = await fetch(`${url}/statements/${items[0].id}/pdf`, { headers: { authorization: `Bearer ${token}` } });
  const { text } = await extractText(await pdf.arrayBuffer(), { mergePages: true });
  assert.match(text, /Apex Motors.*Camry.*45\.00/s);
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
    await checkFirstMonth(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
  console.log('The installed package serves the app, imports a workbook, closes a month and makes a PDF.');
} finally {
  rmSync(folder, { recursive: true, force: true, maxRetries: 10 });
}
