import { startSmtp } from '../../backend/tests/mail/smtp';
import { expect } from '../support/fixtures';
import { button } from '../support/screen';
import type { WriteRow } from '../support/writes';

export default [
  {
    control: 'Send a test mail',
    route: 'POST /mails/test',
    async arrange({ site, open }) {
      const page = await open(site.manager, 'mail');
      const tests = async () => (await site.manager.all('/mails')).filter(({ subject }) => subject.includes('test'));
      return { tap: button(page, 'Send a test'), saved: async () => expect(await tests()).toHaveLength(1) };
    },
  },
  {
    control: 'Retry a mail that was only filed, once there is a mail server',
    route: 'POST /mails/:id/retry',
    async arrange({ server, site, open }) {
      await expect.poll(() => site.manager.all('/mails?status=waiting')).toEqual([]);
      const smtp = await startSmtp();
      await server.stop();
      server.settings.smtpUrl = smtp.env.SMTP_URL;
      await server.startAgain();
      return {
        tap: button(await open(site.manager, 'mail'), `Retry the mail to ${site.manager.email}`),
        async saved() {
          await expect.poll(() => site.manager.all('/mails?status=waiting')).toEqual([]);
          await smtp.close();
          expect(smtp.received).toHaveLength(1);
        },
      };
    },
  },
] satisfies WriteRow[];
