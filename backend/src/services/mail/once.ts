import { randomUUID } from 'node:crypto';
import type { MailStatus } from '@lotkeeper/core';
import { writeAsOwner } from '../../db/transactions';
import type { Context } from '../context';
import { CLAIM_MS, holdingClaim, settle } from './claims';
import type { Letter } from './letter';
import { toMessage } from './message';

interface LinkMail {
  /** Null for an account with no organisation yet. Nothing is then stored. */
  orgId: string | null;
  to: string;
  letter: Letter;
  onFailed?: () => Promise<unknown>;
}

/**
 * Sends a letter that holds a password link. It is tried once, since only its subject and outcome are stored. Call it
 * after the commit. It waits for a file in outbox/, but never for a mail server.
 */
export async function sendOnce(
  context: Context,
  { orgId, to, letter, onFailed }: LinkMail,
): Promise<{ id: string; status: MailStatus }> {
  const { db, clock, mailer, postbox } = context;
  const [id, now] = [randomUUID(), new Date(clock.now())];
  const mail = { id, address: to, audience: 'person', attempts: 1, giveUpAt: now } as const;
  const message = await toMessage(context, { ...mail, orgId }, { letter });
  if (orgId) {
    const claim = { claimed: true, createdAt: now, dueAt: new Date(now.getTime() + CLAIM_MS) };
    const row = { ...mail, ...claim, orgId, letterId: id, kind: 'link', subject: letter.subject } as const;
    await writeAsOwner(db, (owner) => owner.insertInto('mails').values(row).execute());
  }

  const sending = holdingClaim(context, mail, async () => {
    const outcome = await postbox.post(message);
    if (outcome.status === 'failed') await onFailed?.();
    await settle(context, mail, outcome);
    return outcome.status;
  });
  if (mailer.onlyFiles) return { id, status: await sending };
  postbox.finishLater(sending);
  return { id, status: 'waiting' };
}
