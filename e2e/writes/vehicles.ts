import { expect } from '../support/fixtures';
import { button, fill, pick } from '../support/screen';
import { HONDA, TOYOTA } from '../support/steps';
import type { WriteRow } from '../support/writes';

const TESLA = '5YJYGDEE2LF900107';

export default [
  {
    control: "Save, in staff's Scan",
    route: 'POST /assignments',
    async arrange({ site, open }) {
      const page = await open(site.manager, 'scan');
      await fill(page, { VIN: TOYOTA });
      await pick(page, 'Dealer', 'Bay Autos');
      return {
        tap: button(page, 'Save'),
        saved: async () => expect(await site.manager.all('/assignments')).toMatchObject([{ vehicle: { vin: TOYOTA } }]),
      };
    },
  },
  {
    control: 'Save, in Check in',
    route: 'POST /vehicles',
    async arrange({ site, open }) {
      const { id } = await site.park('C1');
      const page = await open(site.dealer, `assignments/${id}/check-in`);
      await fill(page, { VIN: HONDA });
      return {
        tap: button(page, 'Save'),
        saved: async () => expect((await site.dealer.get(`/assignments/${id}`)).events).toHaveLength(2),
      };
    },
  },
  {
    control: 'Save, in Correct the vehicle',
    route: 'PATCH /vehicles/:id',
    async arrange({ site, open }) {
      const { id } = await site.dealer.post('/vehicles', { vin: TESLA });
      const page = await open(site.dealer, `vehicles/${id}/correct`);
      await fill(page, { Model: 'Model Y Long Range' });
      return {
        tap: button(page, 'Save'),
        saved: async () =>
          expect(await site.dealer.get(`/vehicles/${id}`)).toMatchObject({ model: 'Model Y Long Range' }),
      };
    },
  },
] satisfies WriteRow[];
