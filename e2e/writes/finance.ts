import { expect } from '../support/fixtures';
import { button, fill, press } from '../support/screen';
import type { WriteRow } from '../support/writes';

/** `written` is the one entry that the ledger must gain. */
const row = (control, route, written, addressOf, fields, opener?): WriteRow => ({
  control,
  route,
  async arrange({ site, open }) {
    const page = await open(site.manager, await addressOf(site));
    const before = await site.history();
    if (opener) await press(page, opener);
    await fill(page, fields);
    return {
      tap: button(page, control),
      saved: async () => expect(await site.history()).toEqual([written, ...before]),
    };
  },
});

const ofDealer = (form) => (site) => `dealers/${site.dealer.id}/${form}`;
const newStay = async (site) => `assignments/${(await site.park('A2', 218)).id}/waive`;
const account = (site) => `finance?dealerId=${site.dealer.id}`;

export default [
  row('Waive', 'POST /assignments/:id/waivers', 'waiver 5.00', newStay, { 'Amount to waive': '5', Reason: 'Late' }),
  row('Reverse $5.00', 'POST /ledger/:id/reverse', 'reversal 5.00', account, { Reason: 'Typo' }, 'Reverse'),
  row('Record payment of $20.00', 'POST /settlements', 'settlement 20.00', ofDealer('settle'), {
    'Amount received': '20',
  }),
  row('Record charge of $40.00', 'POST /charges', 'other_charge 40.00', ofDealer('charge'), {
    Amount: '40',
    'What it is for': 'Tow',
  }),
  row('Record credit of $100.00', 'POST /credits', 'other_credit 100.00', ofDealer('credit'), {
    Amount: '100',
    'What it is for': 'Deposit',
  }),
  row('Record refund of $10.00', 'POST /refunds', 'refund 10.00', ofDealer('refund'), { 'Amount paid back': '10' }),
];
