import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { startSmtp } from '../../backend/tests/mail/smtp';
import { test } from './fixtures';

const linkIn = (text) => /^http\S+/m.exec(text)?.[0];

async function read(message) {
  const { to, subject, text } = await simpleParser(message);
  return { to: to.text, subject, link: linkIn(text) };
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
    const smtp = await startSmtp();
    smtp.onMail = (mail) => void (mail.link = linkIn(mail.text));
    await provide(smtp);
    await smtp.close();
  },

  serverEnv: ({ smtp }, provide) => provide(smtp.env),
});
