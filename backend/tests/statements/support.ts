import { extractText } from 'unpdf';
import { fakeClock } from '../support/server';
import { openSite } from '../support/site';

/** A wall time in Chicago's winter, as "2026-11-10 12:00". */
export const chicago = (wall: string) => `${wall.replace(' ', 'T')}:00-06:00`;

export const DETAILS = '12 Dock Road, Chicago\nPay to account 123-456';

export async function openOffice(database, options = {}) {
  const site = await openSite(database, { clock: fakeClock(chicago('2026-11-10 12:00')), ...options });
  const { admin, manager, dealer, rival, clock } = site;
  await admin.patch('/organisation', { timeZone: 'America/Chicago', details: DETAILS });

  return {
    ...site,
    /** Nobody's sign-in runs out meanwhile. */
    async goTo(wall: string) {
      await database.sql("update sign_ins set expires_at = '2099-01-01'");
      clock.advance(Date.parse(chicago(wall)) - clock.now());
    },
    close: async (month: string, more = {}) => (await manager.post('/statements', { month, ...more })).items,
    reopen: (month: string) => admin.post('/statements/reopen', { month, reason: 'A rate was wrong' }),
    charge: (amount: string, more = {}) =>
      manager.post('/charges', { dealerId: dealer.id, amount, reference: 'Tow', ...more }),
    /** The parts that are not 0.00. */
    async ageing(owner = dealer, reader = manager) {
      const row = (await reader.get('/reports/ageing')).items.find(({ dealerId }) => dealerId === owner.id);
      const parts = ['outstanding', 'notBilled', 'notDue', 'overdue1to30', 'overdue31to60', 'overdueOver60'];
      return Object.fromEntries(parts.filter((part) => row[part] !== '0.00').map((part) => [part, row[part]]));
    },
    /** A car each, whose November is 14 days and 210.00. */
    parkBoth: async () => [await site.park('A1'), await site.park('A2', 0, rival)],
  };
}

export const brief = ({ opening, lines, closing }) => [
  opening,
  ...lines.map(({ kind, amount }) => `${kind} ${amount}`),
  closing,
];

export async function pagesOf(pdf: Buffer): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf))).text.map((page) => page.replace(/\s+/g, ' '));
}

export const textOf = async (pdf: Buffer) => (await pagesOf(pdf)).join(' ');
