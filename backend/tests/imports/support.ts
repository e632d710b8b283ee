import { fakeClock } from '../support/server';
import { openSite } from '../support/site';
import { NOW, ZONE } from './chicago';

export async function openYard(database, { now = NOW, ...options } = {}) {
  const site = await openSite(database, { clock: fakeClock(now), ...options });
  const { admin, manager, lot } = site;
  await admin.patch('/organisation', { timeZone: ZONE });
  const bodyOf = (file, choices) => ({ lotId: lot.id, ...file, ...choices });
  return {
    ...site,
    preview: (file, choices = {}) => manager.post('/imports', bodyOf(file, { dryRun: true, ...choices })),
    moveIn: (file, choices = {}) => manager.post('/imports', bodyOf(file, choices)),
    attempt: (file, choices = {}, headers = {}) => manager.send('POST', '/imports', bodyOf(file, choices), headers),
    undo: ({ id }, more = {}) => manager.post(`/imports/${id}/undo`, { reason: 'Wrong file', ...more }),
    /** Running stays, in label order. */
    parked: async () =>
      (await manager.all('/assignments?status=active')).sort((a, b) => a.spaceLabel.localeCompare(b.spaceLabel)),
    dealerNamed: async (name) => (await manager.all('/dealers')).find((dealer) => dealer.name === name),
    /** What each dealer owes that is not 0.00, with credit as a minus. */
    async balances() {
      const signed = (await manager.all('/balances')).map((one) => [one.displayName, one.outstanding - one.credit]);
      return Object.fromEntries(signed.filter(([, amount]) => amount !== 0));
    },
  };
}

/** Each row as its space, or as what else became of it. */
export const fates = ({ rows }) =>
  rows.map((row) => (row.status === 'new' ? row.spaceLabel : (row.problem ?? row.status)));
