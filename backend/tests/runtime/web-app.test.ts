import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { emptyDatabase, scratchFolder, serve } from './support';

const PAGE = '<!doctype html><title>Lotkeeper</title>';
const SCRIPT = '_expo/static/js/web/index-0123abcd.js';
const FILES = {
  'web/index.html': PAGE,
  'web/.sources': 'private',
  [`web/${SCRIPT}`]: 'plain',
  [`web/${SCRIPT}.gz`]: gzipSync('gzip'),
  [`web/${SCRIPT}.br`]: brotliCompressSync('brotli'),
  'outside.txt': 'private',
};

let server;
const get = (address, headers?) => clientOf(Number(new URL(server.url).port)).send('GET', address, undefined, headers);

beforeAll(async () => {
  const folder = scratchFolder();
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), content);
  }
  server = await serve(await emptyDatabase(), { webRoot: path.join(folder, 'web') });
});

test('with PORT=0, links get the port that was chosen', () => {
  expect(server.settings.publicUrl).toBe(server.url);
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:[1-9]\d+$/);
});

test.each(['/', '/app'])('%s leads to the app', async (address) => {
  expect(await get(address)).toMatchObject({ status: 302, headers: { location: '/app/' } });
});

test.each(['/app/', '/app/sign-in', '/app/spaces/0b0e', '/app/set-password?token=a.b'])(
  '%s is the page, uncached and with its security headers',
  async (address) => {
    const { status, headers, body } = await get(address);
    expect([status, headers['cache-control'], `${body}`]).toEqual([200, 'no-store', PAGE]);
    expect(headers['content-type']).toContain('text/html');
    expect(headers['content-security-policy']).toContain("default-src 'self'");
  },
);

test.each([
  ['gzip, br', 'br', `${SCRIPT}.br`],
  ['gzip', 'gzip', `${SCRIPT}.gz`],
  ['identity', undefined, SCRIPT],
])('a hashed asset asked for with %s is sent as stored, and is immutable', async (accepted, encoding, file) => {
  const { headers, body } = await get(`/app/${SCRIPT}`, { 'accept-encoding': accepted });
  expect(body).toEqual(Buffer.from(FILES[`web/${file}`]));
  expect(headers['content-encoding']).toBe(encoding);
  expect(headers['content-type']).toContain('javascript');
  expect(headers['cache-control']).toContain('immutable');
  expect(headers.vary).toMatch(/accept-encoding/i);
});

test.each([
  '/app/_expo/static/js/web/index-gone.js',
  '/app/_expo/static',
  '/app/_expo/',
  '/app/gone.png',
  '/app/.sources',
  '/app/../outside.txt',
  '/app/assets/..%2f..%2foutside.txt',
  '/elsewhere',
])('%s is a 404 that is not cached', async (address) => {
  expect(await get(address)).toMatchObject({
    status: 404,
    headers: { 'cache-control': 'no-store' },
    body: { code: 'not_found' },
  });
});

test.each(['/app/a%00.js', '/app/%25zz.js', `/app/${'a'.repeat(5000)}.js`])(
  'an odd address is no server error',
  async (address) => {
    expect([400, 404]).toContain((await get(address)).status);
  },
);
