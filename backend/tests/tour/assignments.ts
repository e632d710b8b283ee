import { DAY_MS } from '@lotkeeper/core';

export const allowed = {
  members: ['GET /assignments', 'GET /assignments/summary', 'GET /assignments/{id}'],
  staff: [
    'POST /assignments',
    'PATCH /assignments/{id}',
    'POST /assignments/{id}/move',
    'PUT /assignments/{id}/recharging',
    'POST /assignments/{id}/release',
    'POST /assignments/{id}/reopen',
    'POST /assignments/{id}/void',
    'GET /assignments/{id}/free-spaces',
  ],
  admin: ['POST /assignments/corrections'],
};

export const rights = {
  assignment_events: ['RI', 'RI', 'r'],
  assignments: ['RIU', 'RIU', 'r'],
};

export async function fill({ rival, clock, park, release }) {
  const ended = await release(await park('A1', 218));
  await release(await park('B1', 218, rival));
  const { id } = await park('A2', 218);
  return {
    ids: { assignments: id, rivalAssignment: (await park('B2', 218, rival)).id },
    values: {
      ...{ startedAt: clock.ago(10 * DAY_MS), endedAt: clock.ago(0), at: clock.ago(0) },
      ...{ expectedFee: '45.00', recharging: false, assignmentId: id },
    },
    calls: {
      'PATCH /assignments/{id}': { body: { startedAt: clock.ago(10 * DAY_MS), stockNumber: '42', reason: 'Because' } },
      'POST /assignments/{id}/reopen': { params: { id: ended.id }, body: { reason: 'Because' } },
      'POST /assignments/{id}/void': { params: { id: ended.id } },
      'POST /assignments/corrections': { body: { ids: [id], terms: ended.terms, reason: 'Because' } },
    },
  };
}
