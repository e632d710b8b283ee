import { expect } from '../support/fixtures';
import { chooseFile } from '../support/import';
import { button, choose, fill, press } from '../support/screen';
import type { WriteRow } from '../support/writes';

export default [
  {
    control: 'Import',
    route: 'POST /imports',
    async arrange({ server, site, open }) {
      const page = await open(site.manager, 'new-import');
      await chooseFile(page, { name: 'cars.csv', buffer: `Dealer,Date In\nHarbor Motors,${server.clock.ago(0)}\n` });
      await choose(page, 'Not billed');
      await press(page, 'Continue');
      await fill(page, { 'Harbor Motors': '50' });
      return {
        tap: button(page, 'Import 1 car'),
        async saved() {
          expect(await site.manager.all('/imports')).toMatchObject([{ running: 1 }]);
          expect(await site.history()).toEqual(['other_charge 50.00']);
        },
      };
    },
  },
  {
    control: 'Undo the import',
    route: 'POST /imports/:id/undo',
    async arrange({ site, open }) {
      const page = await open(site.manager, 'imports');
      await press(page, 'Undo cars.csv');
      await fill(page, { Reason: 'Wrong file' });
      return {
        tap: button(page, 'Undo the import'),
        saved: async () => expect(await site.manager.all('/assignments?status=void')).toHaveLength(1),
      };
    },
  },
] satisfies WriteRow[];
