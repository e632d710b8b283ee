import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { SECOND_MS } from '@lotkeeper/core';
import nodemailer from 'nodemailer';
import { fileStamp, writeWholeFile } from './files';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail could not be handed over. */
  send(mail: Mail): Promise<void>;
}

// nodemailer's own limits run to ten minutes, which would hold up a stop.
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

export const outboxFolder = (dataDir: string) => path.join(dataDir, 'outbox');

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings): Mailer {
  // As an object, the recipient is never read as a list of addresses.
  const compose = ({ to, subject, text }: Mail) => ({ from: mailFrom, to: { name: '', address: to }, subject, text });

  if (smtpUrl) {
    const smtp = nodemailer.createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
      async send(mail) {
        await smtp.sendMail(compose(mail));
      },
    };
  }

  const outbox = nodemailer.createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return {
    async send(mail) {
      const name = `${fileStamp(Date.now())}-${randomBytes(4).toString('hex')}.eml`;
      const { message } = await outbox.sendMail(compose(mail));
      await writeWholeFile(path.join(outboxFolder(dataDir), name), message);
    },
  };
}
