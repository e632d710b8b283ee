import type { Mail } from '@lotkeeper/core';
import { useMail } from '@/api/mails';
import { Callout } from '@/components/ui/Callout';
import type { Tone } from '@/theme';

function inWords({ status, to, error }: Mail): { tone: Tone; text: string } {
  if (status === 'sent') return { tone: 'green', text: `The mail was sent to ${to}.` };
  if (status === 'filed') return { tone: 'amber', text: `No mail server is set up, so nothing was sent to ${to}.` };
  if (error === null) return { tone: 'blue', text: `Sending the mail to ${to}…` };
  return { tone: 'red', text: `The mail to ${to} could not be sent. ${error}` };
}

/** Follows one mail, until it has gone or failed. */
export function MailOutcome({ id }: { id: string }) {
  const { data: mail } = useMail(id);
  return mail ? <Callout {...inWords(mail)} /> : null;
}
