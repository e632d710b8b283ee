import { HOUR_MS, SECOND_MS } from '@lotkeeper/core';
import { clearOutbox } from '../mailer';
import { callAs, reading, type Context } from '../services/context';
import { endPauses } from '../services/mail/claims';
import { deliverDue, type Prepare } from '../services/mail/delivery';
import type { Letter } from '../services/mail/letter';
import { printDocument, receiptDocument, statementDocument } from '../services/statements/documents';
import { writing } from '../services/writing';
import { anAdminOf } from './as-admin';
import { noticeAsOfNow } from './notices/as-of-now';
import { watchFirstFees } from './notices/watch';
import type { Chore } from './runner';

const DOCUMENTS = { statement: statementDocument, receipt: receiptDocument };

const prepare: Prepare = async (context, mail) => {
  if (mail.kind !== 'letter') {
    const admin = await anAdminOf(context, mail.orgId);
    const { letter } = await writing(context, admin, {}, (work) => noticeAsOfNow(work, mail));
    return letter && { letter };
  }
  const letter = mail.letter as Letter;
  if (!letter.enclosure) return { letter };
  const { kind, id } = letter.enclosure;
  const call = callAs(context, await anAdminOf(context, mail.orgId));
  return { letter, attachments: [await printDocument(await reading(call, (work) => DOCUMENTS[kind](work, id)))] };
};

export const sendDueMail = (context: Context, stopping?: AbortSignal) => deliverDue(context, prepare, stopping);

/** The same on both engines, and safe to run on several servers at once. */
export function mailChores(context: Context): Chore[] {
  const { clock, settings } = context;
  return [
    { name: 'Resuming mail', everyMs: Infinity, run: () => endPauses(context) },
    { name: 'Announcing fees', everyMs: 10 * SECOND_MS, run: watchFirstFees(context) },
    { name: 'Sending mail', everyMs: SECOND_MS, run: (stopping) => sendDueMail(context, stopping) },
    { name: 'Clearing the outbox', everyMs: HOUR_MS, run: () => clearOutbox(settings.dataDir, clock.now()) },
  ];
}
