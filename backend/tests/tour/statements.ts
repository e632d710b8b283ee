export const allowed = {
  members: [
    'GET /statements',
    'GET /statements/summaries',
    'GET /statements/months',
    'GET /statements/{id}',
    'GET /statements/{id}/pdf',
    'GET /ledger/{id}/receipt',
    'GET /reports/ageing',
  ],
  staff: ['POST /statements', 'POST /statements/{id}/send'],
  admin: ['POST /statements/reopen'],
};

export const rights = {
  billed_stays: ['RI', 'RI', 'r'],
  closed_months: ['RIU', 'RI', 'R'],
  closing_balances: ['RI', 'RI', 'r'],
  statements: ['RIU', 'RI', 'r'],
};

/** In a lot of its own and long ago, so that it is in no other subject's way. */
export async function fill({ manager, dealer, rival, addLot }) {
  const { spaces } = await addLot({ name: 'Old yard', rows: 1, cols: 2 });
  const startedAt = '2026-06-20T12:00:00Z';
  await manager.post('/assignments', { spaceId: spaces.A1, dealerId: dealer.id, startedAt });
  await manager.post('/assignments', { spaceId: spaces.A2, dealerId: rival.id, startedAt });
  const { items } = await manager.post('/statements', { month: '2026-06' });
  return {
    ids: { statements: items.find(({ dealerId }) => dealerId === dealer.id).id },
    values: { month: '2026-06' },
    calls: { 'POST /statements': { body: { month: '2026-07', send: true } } },
  };
}
