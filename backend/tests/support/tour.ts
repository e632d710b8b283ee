import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lotkeeper/core';
import { PASSWORD } from './furnish';
import { HONDA, TESLA } from './site';

/** Gives each dealer a row in every table, and returns a sound call for every route, aimed at the first dealer's. */
export async function fillSite({ manager, dealer, rival, lot, spaces, clock, park, pay, release }) {
  const made = [];
  for (const [owner, row, vin] of [
    [dealer, 'A', HONDA],
    [rival, 'B', TESLA],
  ]) {
    await release(await park(`${row}1`, 218, owner));
    const assignment = await park(`${row}2`, 218, owner);
    const vehicle = await owner.post('/vehicles', { vin, assignmentId: assignment.id });
    const request = await owner.post('/requests', { spaceId: spaces[`${row}3`] });
    const { entries } = await pay('10.00', { dealerId: owner.id });
    made.push({ assignments: assignment.id, vehicles: vehicle.id, requests: request.id, ledger: entries[0].id });
  }
  const ids = { ...made[0], lots: lot.id, spaces: spaces.A2, members: manager.id };
  const terms = { includedDays: 7, graceHours: 24, rate: '15.00' };
  // One value a field, good for every route that takes it.
  const values = {
    ...{ email: 'new@example.com', password: PASSWORD, displayName: 'New', token: 'none', setupCode: 'none' },
    ...{ name: 'Annex', currency: 'USD', role: 'manager', active: true, pushToken: 'phone', rows: 3, cols: 4, terms },
    ...{ isSpace: true, hasCharger: true, row: 3, col: 3, spaceId: spaces.C4, dealerId: dealer.id, lotId: lot.id },
    ...{ note: 'Soon', reason: 'Because', reference: 'Cash', recharging: false, id: randomUUID(), amount: '1.00' },
    ...{ startedAt: clock.ago(10 * DAY_MS), endedAt: clock.ago(0), at: clock.ago(0), expectedFee: '45.00', limit: 2 },
    ...{ vin: '1HGCB7659LA900110', make: 'Honda', model: 'Accord', year: 1990, assignmentId: ids.assignments },
  };

  const { paths } = await manager.get('/openapi.json');
  return Object.entries(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) => {
      const sound = (names) => Object.fromEntries(names.map((name) => [name, values[name]]));
      const named = (place) => (operation.parameters ?? []).filter((one) => one.in === place).map(({ name }) => name);
      const bodySchema = operation.requestBody?.content['application/json'].schema;
      return {
        name: `${method.toUpperCase()} ${template}`,
        method: method.toUpperCase(),
        template,
        params: { ...sound(named('path')), ...(template.includes('{id}') && { id: ids[template.split('/')[1]] }) },
        queryNames: named('query'),
        body: bodySchema && sound(Object.keys(bodySchema.properties)),
      };
    }),
  );
}

export const pathOf = (template: string, params) => template.replace(/\{(\w+)\}/g, (_, name) => params[name]);
