import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@lotkeeper/core';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import { systemClock, type Clock } from './clock';
import { hasOrganisation } from './db/backup/has-organisation';
import { namingGoodBackup } from './db/backup/newest-good';
import { openEngine } from './db/engine';
import { databaseFolder } from './db/engine/embedded';
import { markAsMoved } from './db/engine/moved';
import { migrate } from './db/migrate';
import { mailChores } from './jobs/mail';
import { startJobs } from './jobs/runner';
import { upkeepChores } from './jobs/upkeep';
import { createMailer } from './mailer';
import { httpUrl, StartError, type Settings } from './settings';
import { serveWebApp } from './web-app';

export interface Server {
  /** Where this machine reaches it, whatever PUBLIC_URL says. */
  url: string;
  /** Whether the organisation is still to be created. */
  isSignUpOpen(): Promise<boolean>;
  /** Finishes the requests in flight, then closes the database. */
  close(): Promise<void>;
}

// This file and its bundle, dist/server/cli.js, are both two folders deep.
const BUILT_WEB_APP = fileURLToPath(new URL('../../dist/web', import.meta.url));

const LOOPBACK_OF: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' };
const LAST_CALL_MS = 20 * SECOND_MS;
const IDLE_SWEEP_MS = 50;
// After a restart every phone connects at once, and those beyond Node's default of 511 would be reset.
const WAITING_CONNECTIONS = 4096;

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new StartError(`Port ${port} is in use on ${host}. Set PORT to another.`);
    throw new StartError(`Cannot listen on ${httpUrl(host, port)} (${code ?? message}). Check HOST and PORT.`);
  }
  return (app.server.address() as AddressInfo).port;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A phone keeps its connection open after its answer, and a stalled client might never finish asking.
  const sweep = setInterval(() => app.server.closeIdleConnections(), IDLE_SWEEP_MS);
  const lastCall = setTimeout(() => app.server.closeAllConnections(), LAST_CALL_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(lastCall);
}

export async function startServer(
  settings: Settings,
  { clock = systemClock, webRoot = BUILT_WEB_APP }: { clock?: Clock; webRoot?: string } = {},
): Promise<Server> {
  const engine = await namingGoodBackup(settings, () => openEngine(settings));
  const { pool } = engine;
  try {
    await namingGoodBackup(settings, () => migrate(pool));
    const { host, dataDir, databaseUrl } = settings;
    if (databaseUrl && (await hasOrganisation(pool))) await markAsMoved(databaseFolder(dataDir), databaseUrl);

    const app = await buildApp({ pool, clock, mailer: createMailer(settings), settings });
    await serveWebApp(app, webRoot);

    const port = await listen(app, settings);
    if (settings.publicUrl === httpUrl(host, 0)) settings.publicUrl = httpUrl(host, port);
    const jobs = startJobs([...mailChores(app.context), ...upkeepChores(app.context)], { clock, log: app.log });

    return {
      url: httpUrl(LOOPBACK_OF[host] ?? host, port),
      isSignUpOpen: async () => !(await hasOrganisation(pool)),
      async close() {
        await Promise.all([drain(app), jobs.stop()]);
        await engine.close();
      },
    };
  } catch (error) {
    await engine.close();
    throw error;
  }
}
