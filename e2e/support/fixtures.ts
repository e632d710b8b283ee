import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { withDatabases } from './databases';
import { serve } from './server';
import { furnishSite } from '../../backend/tests/support/furnish';

export { expect };

export async function withFolder(work) {
  const folder = await mkdtemp(path.join(tmpdir(), 'lotkeeper-e2e-'));
  try {
    await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

const migrate = (DATABASE_URL) => withFolder(async (folder) => (await serve(folder, { DATABASE_URL })).stop());

/** What the app keeps in a browser once `member` has signed in there. */
export async function signedInState(url, member) {
  const session = { token: member.token, me: await member.get('/me') };
  const stored = { name: 'lotkeeper.session', value: JSON.stringify({ state: { session }, version: 0 }) };
  return { cookies: [], origins: [{ origin: url, localStorage: [stored] }] };
}

export const test = base.extend({
  /** Settings for the server, as in `test.use({ serverEnv })`. */
  serverEnv: [{}, { option: true }],

  newDatabaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    ({}, provide) => withDatabases(migrate, provide),
    { scope: 'worker' },
  ],

  /** A server of the test's own, with nobody signed up. */
  server: ({ newDatabaseUrl, serverEnv }, provide) =>
    withFolder(async (folder) => {
      const server = await serve(folder, { DATABASE_URL: await newDatabaseUrl(), ...serverEnv });
      await provide(server);
      await server.stop();
    }),

  site: async ({ server }, provide) => provide(await furnishSite(server)),

  /**
   * Opens a page of the app in a browser context of its own, as `member` or as a visitor. `before` gets the page
   * before it loads. An uncaught error in the app, or a request to any other server, fails the test.
   */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (member, address = '', { before, ...options } = {}) => {
      const storageState = member ? await signedInState(server.url, member) : undefined;
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        storageState,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('request', (request) => {
        if (request.url().startsWith('http') && !request.url().startsWith(server.url)) faults.push(request.url());
      });
      await before?.(page);
      await page.goto(address || './');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
