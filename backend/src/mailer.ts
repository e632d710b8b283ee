import { readdir, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DAY_MS, SECOND_MS } from '@lotkeeper/core';
import nodemailer, { type NodemailerError } from 'nodemailer';
import { fileStamp, writeWholeFile } from './files';
import type { Settings } from './settings';

export interface Attachment {
  fileName: string;
  content: Buffer;
}

export interface Message {
  /** The same on every attempt, so that a mailbox can tell a repeat. */
  id: string;
  date: Date;
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
}

export interface Mailer {
  /** There is no mail server: it writes files, and nobody is told. */
  onlyFiles?: boolean;
  /** Rejects when the message could not be handed over. */
  send(message: Message): Promise<void>;
}

// nodemailer's own limits run to ten minutes, which would hold up a stop.
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;
const OUTBOX_KEEPS_MS = 30 * DAY_MS;
const OUTBOX_FILE = /^\d{4}-[\dT-]+Z-[0-9a-f]{8}\.eml$/;

export const outboxFolder = (dataDir: string) => path.join(dataDir, 'outbox');

/** Whether this address or message will never be taken. A refused sign-in or sender is a setting, which can be mended. */
export function isRefusedForGood(error: unknown): boolean {
  const { permanent, command } = error as NodemailerError;
  return permanent === true && (command === 'RCPT TO' || command === 'DATA');
}

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings): Mailer {
  const domain = mailFrom.replace(/^.*@|>$/g, '');
  const compose = ({ id, to, attachments, ...content }: Message) => ({
    ...content,
    from: mailFrom,
    // As an object, the recipient is never read as a list of addresses.
    to: { name: '', address: to },
    messageId: `<${id}@${domain}>`,
    headers: { 'Auto-Submitted': 'auto-generated' },
    attachments: attachments.map(({ fileName, content }) => ({ filename: fileName, content })),
  });

  if (smtpUrl) {
    const smtp = nodemailer.createTransport({
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
      async send(message) {
        await smtp.sendMail(compose(message));
      },
    };
  }

  const outbox = nodemailer.createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  return {
    onlyFiles: true,
    async send(message) {
      // The file is read in an editor too, where quoted-printable would break a link in either part.
      const text = {
        raw: `Content-Type: text/plain; charset=utf-8\nContent-Transfer-Encoding: 8bit\n\n${message.text}`,
      };
      const written = await outbox.sendMail({ ...compose(message), text, textEncoding: 'base64' });
      const name = `${fileStamp(message.date.getTime())}-${message.id.slice(0, 8)}.eml`;
      await writeWholeFile(path.join(outboxFolder(dataDir), name), written.message);
    },
  };
}

/** Deletes the mail files that are over 30 days old, and nothing else. */
export async function clearOutbox(dataDir: string, nowMs: number): Promise<void> {
  const folder = outboxFolder(dataDir);
  if (!existsSync(folder)) return;
  const oldestKept = fileStamp(nowMs - OUTBOX_KEEPS_MS);
  for (const name of await readdir(folder)) {
    if (OUTBOX_FILE.test(name) && name < oldestKept) await rm(path.join(folder, name), { force: true });
  }
}
