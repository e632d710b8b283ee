import { HONDA, TESLA } from '../support/site';

export const allowed = {
  members: [
    'GET /vin/{vin}',
    'PATCH /vehicles/{id}',
    'GET /lots/{id}/stays',
    'POST /vehicles',
    'GET /vehicles',
    'GET /vehicles/{id}',
    'POST /vehicles/{id}/sell',
  ],
};

export const rights = {
  vehicles: ['RIU', 'RIU', 'r'],
};

export async function fill({ dealer, rival }, ids) {
  const { id } = await dealer.post('/vehicles', { vin: HONDA, assignmentId: ids.assignments });
  await rival.post('/vehicles', { vin: TESLA, assignmentId: ids.rivalAssignment });
  return {
    ids: { vehicles: id },
    calls: { 'PATCH /vehicles/{id}': { body: { model: 'Accord EX' } } },
    values: { vin: '1HGCB7659LA900110', make: 'Honda', model: 'Accord', year: 1990 },
  };
}
