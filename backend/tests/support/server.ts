import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { errorSchema, toInstant } from '@lotkeeper/core';
import { expect, onTestFinished } from 'vitest';
import { buildApp } from '../../src/app';
import { mailChores, sendDueMail } from '../../src/jobs/mail';
import { readSettings } from '../../src/settings';
import { clientOf } from './client';

export function fakeClock(start = '2027-01-06T10:00:00Z') {
  let nowMs = Date.parse(start);
  return {
    now: () => nowMs,
    advance: (ms: number) => (nowMs += ms),
    ago: (ms: number) => toInstant(nowMs - ms),
  };
}

/** The server does not check its own replies against the contract, so every test does: no field missing, none extra. */
function holdToContract(app) {
  const breaches = [];
  app.addHook('preSerialization', async (request, reply, body) => {
    const schema = reply.statusCode >= 400 ? errorSchema : request.routeOptions.schema?.response?.[reply.statusCode];
    const sent = JSON.parse(JSON.stringify(body));
    if (schema && !isDeepStrictEqual(schema.safeParse(sent).data, sent)) breaches.push({ url: request.url, sent });
    return body;
  });
  onTestFinished(() => expect(breaches).toEqual([]));
}

/** Nothing runs by itself in a test. `sendMail` empties the queue; `runJobs` does all that is due by the test's clock. */
function jobsOf(context) {
  let chores = mailChores(context);
  return {
    sendMail: () => sendDueMail(context).then(() => context.postbox.drain()),
    async runJobs() {
      for (const chore of chores) await chore.run(new AbortController().signal);
      chores = chores.filter(({ everyMs }) => everyMs < Infinity);
    },
  };
}

/** A listening server, which stops when the test ends. Its mail and log lines are kept for the test to read. */
export async function startServer(
  pool,
  { env = {}, clock = fakeClock(), mailer = undefined, extend = undefined } = {},
) {
  // The jobs clear old files, so they must never meet the folder of a real site.
  const settings = readSettings({ DATA_DIR: path.join(tmpdir(), `lotkeeper-${randomUUID()}`), ...env });
  const mails = [];
  const logLines: string[] = [];
  const app = await buildApp({
    pool,
    clock,
    settings,
    mailer: mailer ?? { send: async (mail) => void mails.push(mail) },
    logStream: { write: (line) => logLines.push(line) },
  });
  holdToContract(app);
  await extend?.(app);
  await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());

  const { port } = app.addresses()[0];
  const as = (token?: string, headers = {}) => clientOf(port, token, headers);
  return { app, settings, clock, mails, logLines, as, visitor: as(), ...jobsOf(app.context) };
}
