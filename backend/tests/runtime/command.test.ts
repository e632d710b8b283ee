import { once } from 'node:events';
import { readdirSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { version } from '../../../package.json';
import { apiClient } from '../../../scripts/lib/api-client';
import { freePort } from '../../../scripts/lib/free-port';
import { onPostgres } from '../support/database';
import { emptyDatabase, eventually, lastLineOf, lotkeeper, scratchFolder, signIn, withDatabase } from './support';

const OWNER = { email: 'owner@example.com', password: 'a long password', displayName: 'Front Office' };

const expectOneLine = async (run, words) => expect(await lastLineOf(run)).toContain(words);

test('--version and --help answer without starting', async () => {
  expect(await lotkeeper({}, '--version').ended).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
  const help = await lotkeeper({}, '--help').ended;
  expect(help).toMatchObject({ code: 0, stdout: expect.stringMatching(/backup[^]*restore <file>[^]*DATABASE_URL/) });
});

test('a mistyped command or a bad setting stops it with one line', async () => {
  await expectOneLine(lotkeeper({}, 'bakup'), 'error');
  await expectOneLine(lotkeeper({ PORT: 'eighty' }), 'PORT must be a whole number');

  const file = path.join(scratchFolder(), 'file');
  writeFileSync(file, '');
  await expectOneLine(lotkeeper({ DATA_DIR: file }), file);

  const unreachable = lotkeeper({ DATABASE_URL: `postgres://keeper:hush@127.0.0.1:${await freePort()}/lot` });
  await expectOneLine(unreachable, 'Cannot use the database in DATABASE_URL');
  expect(unreachable.output.stderr).not.toContain('hush');
});

describe('one site, started again and again', () => {
  let env;
  beforeAll(async () => {
    env = await emptyDatabase();
  });

  test('a busy port stops it with one line', async () => {
    const other = net.createServer().listen(0, '127.0.0.1');
    await once(other, 'listening');
    const { port } = other.address();
    await expectOneLine(lotkeeper({ ...env, PORT: `${port}` }), `Port ${port} is in use`);
    other.close();
  });

  test('SIGTERM refuses new connections, finishes the request in flight and exits with 0', async () => {
    const server = lotkeeper(env);
    const url = await server.serving();
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const request = http.request(`${url}/auth/signup`, { method: 'POST', headers });
    request.flushHeaders();
    await once(request, 'continue');

    const ended = server.stop('SIGTERM');
    await eventually(() => expect(fetch(`${url}/health`)).rejects.toThrow());
    const [response] = await once(request.end(JSON.stringify(OWNER)), 'response');
    response.resume();

    expect(response.statusCode).toBe(200);
    expect(await ended).toMatchObject({ code: 0, stderr: '' });
    expect(await withDatabase(env, (query) => query('select email from accounts'))).toEqual([{ email: OWNER.email }]);
  });

  test('it prints a setup code that works, until the organisation exists', async () => {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const behindProxy = { ...env, PORT: `${port}`, PUBLIC_URL: 'https://lot.example.com' };
    const first = lotkeeper(behindProxy);
    expect(await first.serving()).toBe('https://lot.example.com');

    const signUp = (setupCode?) =>
      apiClient(url)('POST', '/auth/signup', { ...OWNER, email: 'a@example.com', setupCode });
    await expect(signUp()).rejects.toThrow('setup_code');
    await signUp(/Setup code: (\w+)/.exec(first.output.stdout)[1]);
    await apiClient(url, await signIn(url, OWNER))('POST', '/organisation', { name: 'Lot', currency: 'USD' });
    await first.stop('SIGINT');

    const second = lotkeeper(behindProxy);
    await second.serving();
    expect((await second.stop('SIGTERM')).stdout).not.toContain('Setup code');
  });

  test.skipIf(onPostgres)('a second server on its folder is refused, and the first goes on', async () => {
    const first = lotkeeper(env);
    const url = await first.serving();
    await expectOneLine(lotkeeper(env), 'Another Lotkeeper is already using the data folder');
    expect(await signIn(url, OWNER)).toBeTruthy();
    await first.stop('SIGTERM');
  });

  test('password-link lets the only Admin back in, whether the server is running or not', async () => {
    const site = { ...env, PUBLIC_URL: 'https://lot.example.com', PORT: `${await freePort()}` };
    const url = `http://127.0.0.1:${site.PORT}`;
    const print = () => lotkeeper(site, 'password-link', ' Owner@Example.com').ended;
    async function use({ stdout }, password) {
      const [, token] = /^https:\/\/lot\.example\.com\/app\/set-password\?token=(\S+)\n$/.exec(stdout);
      await apiClient(url)('POST', '/auth/set-password', { token, password });
      expect(await signIn(url, { email: OWNER.email, password })).toBeTruthy();
    }
    const whileStopped = await print();
    const server = lotkeeper(site);
    await server.serving();
    await use(whileStopped, 'a second password');
    await use(await print(), 'a third password');
    await expectOneLine(lotkeeper(site, 'password-link', 'nobody@example.com'), 'No active member has the address');
    await expectOneLine(lotkeeper(site, 'password-link', 'owner'), 'Give the e-mail address');
    expect(readdirSync(env.DATA_DIR).filter((name) => name.startsWith('password-link'))).toEqual([]);
    await server.stop('SIGTERM');
  });

  test('data from a newer release is refused', async () => {
    await withDatabase(env, (query) => query("insert into migrations values ('9999-future', '2099-01-01')"));
    await expectOneLine(lotkeeper(env), 'newer release');
  });
});
