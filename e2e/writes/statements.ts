import { addMonths, monthInWords } from '@lotkeeper/core';
import { expect } from '../support/fixtures';
import { button, fill, press } from '../support/screen';
import type { WriteRow } from '../support/writes';

const month = addMonths(new Date().toISOString().slice(0, 7), -1);

const statementMails = async (site) =>
  (await site.manager.all('/mails')).filter(({ subject }) => subject.startsWith('Statement 1:'));

export default [
  {
    control: 'Close and send',
    route: 'POST /statements',
    async arrange({ site, open }) {
      await site.admin.patch('/organisation', { timeZone: 'UTC' });
      await site.manager.post('/charges', {
        dealerId: site.dealer.id,
        amount: '40.00',
        reference: 'Tow',
        date: `${month}-15`,
      });
      const page = await open(site.manager, 'close-month');
      await press(page, 'Close and send');
      return {
        tap: button(page, 'Close and send 1'),
        saved: async () => expect(await statementMails(site)).toHaveLength(1),
      };
    },
  },
  {
    control: 'Send again',
    route: 'POST /statements/:id/send',
    async arrange({ site, open }) {
      const [{ id }] = await site.manager.all('/statements');
      return {
        tap: button(await open(site.manager, `statements/${id}`), 'Send again'),
        saved: async () => expect(await statementMails(site)).toHaveLength(2),
      };
    },
  },
  {
    control: 'Withdraw the statements',
    route: 'POST /statements/reopen',
    async arrange({ site, open }) {
      const page = await open(site.admin, 'statements');
      await press(page, `Reopen ${monthInWords(month)}`);
      await fill(page, { Reason: 'A rate was wrong' });
      return {
        tap: button(page, 'Withdraw the statements'),
        saved: async () =>
          expect(await site.admin.all('/statements')).toMatchObject([{ withdrawnReason: 'A rate was wrong' }]),
      };
    },
  },
] satisfies WriteRow[];
