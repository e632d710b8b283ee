import { expect } from '../support/fixtures';
import { button, pick } from '../support/screen';
import type { WriteRow } from '../support/writes';

export default [
  {
    control: 'Save and add next',
    route: 'POST /assignments',
    async arrange({ site, open }) {
      const page = await open(site.manager, `lots/${site.lot.id}/assign`);
      await pick(page, 'Dealer', 'Apex Motors');
      return {
        tap: button(page, 'Save and add next'),
        saved: async () => expect(await site.manager.all('/assignments')).toHaveLength(1),
      };
    },
  },
  {
    control: 'Approve, with the next request beneath',
    route: 'POST /requests/:id/approve',
    async arrange({ site, open }) {
      for (const label of ['B1', 'B2']) await site.dealer.post('/requests', { spaceId: site.spaces[label] });
      const page = await open(site.manager, 'requests');
      return {
        tap: button(page, 'Approve').first(),
        saved: async () => expect(await site.manager.all('/requests?status=pending')).toHaveLength(1),
      };
    },
  },
] satisfies WriteRow[];
