import { resetInput } from '@lotkeeper/core';
import type { Clock } from '../clock';
import { hasOrganisation } from '../db/backup/has-organisation';
import { passwordLinkFor } from '../services/accounts/password-links';
import { StartError, type Settings } from '../settings';
import { runErrand, type Errand } from './errand';

export const PASSWORD_LINK: Errand = {
  name: 'password-link',
  async run(site, email) {
    const link = (await hasOrganisation(site.pool)) && (await passwordLinkFor(site, email));
    if (!link) throw new StartError(`No active member has the address ${email}.`);
    return link;
  },
};

export async function newPasswordLink(settings: Settings, email: string, clock: Clock): Promise<string> {
  const { data } = resetInput.safeParse({ email });
  if (!data) throw new StartError('Give the e-mail address that the member signs in with.');
  return runErrand(PASSWORD_LINK, settings, clock, data.email);
}
