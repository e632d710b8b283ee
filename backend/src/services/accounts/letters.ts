import { isolate, type Member, type Role } from '@lotkeeper/core';
import type { Letter } from '../mail/letter';

export const AS_ROLE: Record<Role, string> = { admin: 'an Admin', manager: 'a Manager', dealer: 'a Dealer' };

export function invitationLetter(invitee: Member, inviter: string, organisation: string, url: string): Letter {
  return {
    subject: `Join ${isolate(organisation)} on Lotkeeper`,
    blocks: [
      `Hello ${isolate(invitee.displayName)},`,
      `${isolate(inviter)} has invited you to ${isolate(organisation)} on Lotkeeper, as ${AS_ROLE[invitee.role]}.`,
      { button: { label: 'Choose your password', url } },
      'The link works once, for 7 days.',
    ],
  };
}

function passwordLetter(cause: string, url: string): Letter {
  return {
    subject: 'Reset your Lotkeeper password',
    blocks: [
      cause,
      { button: { label: 'Choose a new password', url } },
      'The link works once, for 1 hour. Unless it is used, your password stays as it is.',
    ],
  };
}

export const resetLetter = (email: string, url: string) =>
  passwordLetter(`Someone asked for a new password for ${email}. If it was not you, ignore this mail.`, url);

export const adminLinkLetter = (email: string, admin: string, url: string) =>
  passwordLetter(
    `${isolate(admin)}, an Admin, made a link that sets a new password for ${email}, and has a copy.`,
    url,
  );
