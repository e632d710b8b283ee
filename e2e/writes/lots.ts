import { asAdmin, listed } from '../support/admin-rows';
import { expect } from '../support/fixtures';
import { button, press } from '../support/screen';
import type { WriteRow } from '../support/writes';

const asDealer = (control: string, route: string, reach, fields): WriteRow => ({
  control,
  route,
  async arrange({ site, open }) {
    const page = await reach(site, (address) => open(site.dealer, address));
    return { tap: button(page, control), saved: () => listed('/requests', fields)(site) };
  },
});

const annex = async ({ admin }) => `lots/${(await admin.all('/lots'))[1].id}`;

export default [
  asAdmin('POST /lots', {
    at: () => 'new-lot',
    typed: { 'Lot name': 'Annex', Rows: '2', Columns: '2' },
    tap: 'Create lot',
    saved: listed('/lots', { rows: 2 }),
  }),
  asAdmin('PUT /lots/:id/cells/:row/:col', {
    at: annex,
    tap: 'A1, available',
    saved: async (site) => expect((await site.admin.get(`/${await annex(site)}/map`)).spaces).toHaveLength(3),
  }),
  asAdmin('PATCH /lots/:id', {
    at: async (site) => `${await annex(site)}/size`,
    typed: { Rows: '1' },
    tap: 'Save',
    saved: listed('/lots', { rows: 1 }),
  }),
  asAdmin('PATCH /lots/:id', {
    at: async (site) => `${await annex(site)}/size`,
    tap: 'Archive lot',
    confirm: 'Archive',
    saved: listed('/lots?archived=true', { name: 'Annex' }),
  }),
  asAdmin('PATCH /lots/:id', { at: () => 'lots', tap: 'Restore Annex', saved: listed('/lots', { name: 'Annex' }) }),
  asAdmin('PATCH /lots/:id', {
    at: () => 'rental-terms',
    typed: { 'Rate per started day (USD)': '20' },
    tap: 'Save terms',
    saved: listed('/lots', { terms: expect.objectContaining({ rate: '20.00' }) }),
  }),

  asDealer(
    'Send request',
    'POST /requests',
    async ({ spaces }, open) => {
      const page = await open(`spaces/${spaces.A1}`);
      await press(page, 'Request');
      return page;
    },
    { status: 'pending' },
  ),
  asDealer('Cancel request', 'POST /requests/:id/cancel', ({ spaces }, open) => open(`spaces/${spaces.A1}`), {
    status: 'cancelled',
  }),
  asAdmin('POST /requests/:id/reject', {
    async at({ dealer, spaces }) {
      for (const label of ['B1', 'B2', 'B3']) await dealer.post('/requests', { spaceId: spaces[label] });
      return 'requests';
    },
    first: (page) => button(page, 'Reject').first().click(),
    tap: 'Reject request',
    saved: listed('/requests', { status: 'rejected' }),
  }),
  asDealer('Dismiss B1 · Main', 'POST /requests/:id/dismiss', (_site, open) => open(), {
    status: 'rejected',
    awaitsDismissal: false,
  }),
] satisfies WriteRow[];
