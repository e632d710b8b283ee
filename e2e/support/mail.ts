import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { test } from './fixtures';

async function read(message) {
  const { to, subject, text } = await simpleParser(message);
  return { to: to.text, subject, link: /^http\S+/m.exec(text)[0] };
}

/** What a server with no SMTP_URL has written, oldest first. */
export async function outboxOf({ dataDir }) {
  const folder = path.join(dataDir, 'outbox');
  const names = (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort();
  return Promise.all(names.map(async (name) => read(await readFile(path.join(folder, name)))));
}

/** Tests whose server sends through an SMTP server on loopback. */
export const testWithSmtp = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  smtp: async ({}, provide) => {
    const received = [];
    const smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) => read(stream).then((mail) => done(void received.push(mail)), done),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    await provide({ url: `smtp://127.0.0.1:${smtp.server.address().port}`, received });
    await new Promise((resolve) => smtp.close(resolve));
  },

  serverEnv: ({ smtp }, provide) => provide({ SMTP_URL: smtp.url, MAIL_FROM: 'lots@example.com' }),
});
