export const allowed = {
  members: ['GET /lots', 'GET /lots/{id}/map', 'GET /spaces/{id}', 'GET /requests'],
  staff: ['POST /requests/{id}/approve', 'POST /requests/{id}/reject'],
  admin: ['POST /lots', 'PATCH /lots/{id}', 'PUT /lots/{id}/cells/{row}/{col}'],
  dealer: ['POST /requests', 'POST /requests/{id}/cancel', 'POST /requests/{id}/dismiss'],
};

export const rights = {
  lots: ['RIU', 'R', 'R'],
  space_requests: ['RU', 'RU', 'rI'],
  spaces: ['RIU', 'RU', 'R'],
};

export async function fill({ dealer, rival, lot, spaces }) {
  const request = await dealer.post('/requests', { spaceId: spaces.A3 });
  await rival.post('/requests', { spaceId: spaces.B3 });
  return {
    ids: { lots: lot.id, spaces: spaces.A2, requests: request.id },
    values: {
      ...{ rows: 3, cols: 4, terms: lot.terms, isSpace: true, hasCharger: true, row: 3, col: 3 },
      ...{ spaceId: spaces.C4, lotId: lot.id, note: 'Soon' },
    },
  };
}
