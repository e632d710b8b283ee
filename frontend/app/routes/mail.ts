import type { PathsOf } from './shapes';

export type MailRoutes = {
  Mails: undefined;
};

export const MAIL_PATHS: PathsOf<MailRoutes> = {
  Mails: 'mail',
};
