import { csvFile } from '../imports/files';

export const allowed = {
  members: ['GET /exports/ledger.csv', 'GET /exports/statements.csv', 'GET /exports/assignments.csv'],
  staff: ['POST /imports', 'GET /imports', 'POST /imports/{id}/undo'],
};

export const rights = {
  imports: ['RIU', 'RIU', ''],
  imported_openings: ['RI', 'RI', ''],
  imported_stays: ['RI', 'RI', ''],
};

export async function fill({ manager, addLot, clock }) {
  const { id: lotId } = await addLot({ name: 'Moved in' });
  const carOf = (dealer) => ({ lotId, ...csvFile(['Dealer', 'Date In', 'Stock'], [dealer, clock.ago(0), 'T-1']) });
  const { id } = await manager.post('/imports', {
    ...carOf('Apex Motors'),
    openingBalances: { 'Apex Motors': '5.00' },
  });
  return {
    ids: { imports: id },
    calls: {
      'POST /imports': { body: carOf('Bay Autos') },
      'POST /imports/{id}/undo': { body: { reason: 'Because' } },
      'GET /exports/statements.csv': { query: { month: '2026-12' } },
    },
  };
}
