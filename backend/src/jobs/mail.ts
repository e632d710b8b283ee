import { HOUR_MS, SECOND_MS } from '@lotkeeper/core';
import { clearOutbox } from '../mailer';
import type { Context } from '../services/context';
import { endPauses } from '../services/mail/claims';
import { deliverDue, type Prepare } from '../services/mail/delivery';
import type { Letter } from '../services/mail/letter';
import type { Chore } from './runner';

const prepare: Prepare = async (_context, mail) => ({ letter: mail.letter as Letter });

export const sendDueMail = (context: Context, stopping?: AbortSignal) => deliverDue(context, prepare, stopping);

/** The same on both engines, and safe to run on several servers at once. */
export function mailChores(context: Context): Chore[] {
  const { clock, settings } = context;
  return [
    { name: 'Resuming mail', everyMs: Infinity, run: () => endPauses(context) },
    { name: 'Sending mail', everyMs: SECOND_MS, run: (stopping) => sendDueMail(context, stopping) },
    { name: 'Clearing the outbox', everyMs: HOUR_MS, run: () => clearOutbox(settings.dataDir, clock.now()) },
  ];
}
