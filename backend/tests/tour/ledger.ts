import { randomUUID } from 'node:crypto';

export const allowed = {
  members: ['GET /balances', 'GET /ledger'],
  staff: [
    'POST /assignments/{id}/waivers',
    'POST /settlements',
    'POST /charges',
    'POST /credits',
    'POST /refunds',
    'POST /ledger/{id}/reverse',
  ],
};

export const rights = {
  allocations: ['RI', 'RI', 'r'],
  claimed_ids: ['RI', 'RI', ''],
  dealer_totals: ['R', 'R', 'r'],
  ledger_entries: ['RI', 'RI', 'r'],
  open_entries: ['R', 'R', ''],
};

export async function fill({ manager, rival, pay }) {
  const { entries } = await pay('10.00');
  await pay('10.00', { dealerId: rival.id });
  await manager.post('/credits', { dealerId: rival.id, amount: '9000.00', reference: 'Deposit' });
  const values = { reference: 'Cash', id: randomUUID(), amount: '1.00', excess: '0.00', opening: false };
  return {
    ids: { ledger: entries[0].id },
    values: { ...values, date: entries[0].date },
    calls: { 'POST /refunds': { body: { dealerId: rival.id, amount: '1.00' } } },
  };
}
