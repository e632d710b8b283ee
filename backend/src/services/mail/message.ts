import type { Attachment, Message } from '../../mailer';
import type { Settings } from '../../settings';
import type { Context } from '../context';
import { inFrame } from './frame';
import type { Letter } from './letter';
import type { MailRow } from './queue';

export interface Contents {
  letter: Letter;
  attachments?: Attachment[];
}

const THIS_MACHINE = /^(127(\.\d+){3}|0\.0\.0\.0|\[::1?\]|(.+\.)?localhost)$/;

/** The address of the app, if it would lead anywhere from someone else's mailbox. */
export const linkableUrl = ({ publicUrl }: Settings) =>
  THIS_MACHINE.test(new URL(publicUrl).hostname) ? null : publicUrl;

const FOOTERS = {
  dealer: 'Sent by Lotkeeper. To stop these mails, turn them off in its Settings, or ask the lot.',
  staff: 'Sent by Lotkeeper. You can turn these mails off in its Settings.',
  person: 'Sent by Lotkeeper.',
};

type Addressed = Pick<MailRow, 'id' | 'address' | 'audience'> & { orgId: string | null };

export async function toMessage(
  { db, clock, settings }: Context,
  { id, orgId, address, audience }: Addressed,
  { letter, attachments = [] }: Contents,
): Promise<Message> {
  const sender = await db.selectFrom('organisations').select('name').where('id', '=', orgId).executeTakeFirst();
  const frame = { organisation: sender?.name ?? 'Lotkeeper', appUrl: linkableUrl(settings), footer: FOOTERS[audience] };
  return {
    id,
    date: new Date(clock.now()),
    to: address,
    subject: letter.subject,
    attachments,
    ...inFrame(letter, frame),
  };
}
