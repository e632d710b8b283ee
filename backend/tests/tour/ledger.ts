import { randomUUID } from 'node:crypto';

export const allowed = {
  members: ['GET /balances', 'GET /ledger'],
  staff: ['POST /assignments/{id}/waivers', 'POST /settlements', 'POST /ledger/{id}/reverse'],
};

export const rights = {
  dealer_debts: ['R', 'R', 'r'],
  ledger_entries: ['RI', 'RI', 'r'],
  receipts: ['RI', 'RI', ''],
};

export async function fill({ rival, pay }) {
  const { entries } = await pay('10.00');
  await pay('10.00', { dealerId: rival.id });
  return {
    ids: { ledger: entries[0].id },
    values: { reference: 'Cash', id: randomUUID(), amount: '1.00' },
  };
}
