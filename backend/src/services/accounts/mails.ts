import type { Member, Role } from '@lotkeeper/core';
import type { Mail } from '../../mailer';

// Mail is plain text, so a name that looks like markup stays as it was typed.

export const AS_ROLE: Record<Role, string> = { admin: 'an Admin', manager: 'a Manager', dealer: 'a Dealer' };

export function invitationMail(invitee: Member, inviter: string, organisation: string, link: string): Mail {
  return {
    to: invitee.email,
    subject: `Join ${organisation} on Lotkeeper`,
    text: [
      `Hello ${invitee.displayName},`,
      `${inviter} has invited you to ${organisation} on Lotkeeper, as ${AS_ROLE[invitee.role]}.`,
      `Choose your password here:\n${link}`,
      'The link works once, for 7 days.\n',
    ].join('\n\n'),
  };
}

export function resetMail(to: string, link: string): Mail {
  return {
    to,
    subject: 'Reset your Lotkeeper password',
    text: [
      `Choose a new password for ${to} here:\n${link}`,
      'The link works once, for 1 hour. If you did not ask for it, ignore this mail: your password stays as it is.\n',
    ].join('\n\n'),
  };
}
