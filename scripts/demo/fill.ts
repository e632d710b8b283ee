import { randomUUID } from 'node:crypto';
import {
  addMonths,
  DAY_MS,
  DEFAULT_TERMS,
  HOUR_MS,
  toInstant,
  type Assignment,
  type Lot,
  type LotMap,
} from '@lotkeeper/core';
import { monthAt, monthEndMs } from '../../backend/src/services/calendar';
import type { ApiClient } from '../lib/api-client';
import { addMembers, type SignIn } from './members';
import { CHARGERS, DEPARTED, PARKED, SOLD, type DealerKey, type DemoStay } from './stays';

/** Given the server's clock, the demo walks it through two months so that each thing is dated as it would have been. */
export interface DemoClock {
  /** With nothing, it goes back to the present. */
  stopAt(ms?: number): void;
}

type Happening = [atMs: number, happen: () => Promise<unknown>];

async function addLot(admin: ApiClient) {
  const lot = await admin<Lot>('POST', '/lots', { name: 'North Lot', rows: 4, cols: 6, terms: DEFAULT_TERMS });
  const { spaces } = await admin<LotMap>('GET', `/lots/${lot.id}/map`);
  for (const { row, col } of spaces.filter(({ label }) => CHARGERS.includes(label))) {
    await admin('PUT', `/lots/${lot.id}/cells/${row}/${col}`, { isSpace: true, hasCharger: true });
  }
  return Object.fromEntries(spaces.map(({ label, id }) => [label, id]));
}

/** Fills an empty server on loopback through its API, and returns its sign-ins: Admin, Manager, then the Dealers. */
export async function fillDemo(baseUrl: string, clock?: DemoClock, timeZone = 'UTC'): Promise<SignIn[]> {
  const nowMs = Date.parse((await fetch(`${baseUrl}/health`)).headers.get('server-time') ?? '');
  const months = [-2, -1].map((step) => addMonths(monthAt(nowMs, timeZone), step));
  const closingMs = (month: string) => Math.min(nowMs, monthEndMs(month, timeZone) + 9 * HOUR_MS);
  const firstMs = Math.min(...months.map(closingMs)) - DAY_MS;
  clock?.stopAt(firstMs);
  const { signIns, admin, manager, dealers } = await addMembers(baseUrl, timeZone);
  const spaces = await addLot(admin);

  const latestIn = new Map<string, Assignment>();
  const pathOf = (space: string) => `/assignments/${latestIn.get(space)?.id}`;
  const settle = (key: DealerKey, space: string, amount: string, reference: string) =>
    manager('POST', '/settlements', {
      id: randomUUID(),
      dealerId: dealers[key].id,
      assignmentId: latestIn.get(space)?.id,
      amount,
      reference,
    });

  function comingAndGoing({ space, dealer, arrivedAgoMs, leftAgoMs, vin, ...car }: DemoStay): Happening[] {
    const startedAt = toInstant(nowMs - arrivedAgoMs);
    const stay = { spaceId: spaces[space], dealerId: dealers[dealer].id, startedAt, vehicle: vin && { vin }, ...car };
    const coming: Happening = [
      nowMs - arrivedAgoMs,
      async () => latestIn.set(space, await manager('POST', '/assignments', stay)),
    ];
    return leftAgoMs ? [coming, [nowMs - leftAgoMs, () => manager('POST', `${pathOf(space)}/release`)]] : [coming];
  }

  const past: Happening[] = [
    ...[...DEPARTED, SOLD, ...PARKED].flatMap(comingAndGoing),
    ...months.map((month): Happening => [
      closingMs(month),
      () => manager('POST', '/statements', { month, send: true }),
    ]),
    [nowMs - 29 * DAY_MS, () => settle('harbor', 'D5', '495.00', 'Check 1987')],
    [nowMs - 25 * DAY_MS, () => settle('lakeside', 'D6', '300.00', 'Transfer 87-2210')],
  ];
  for (const [atMs, happen] of past.sort((a, b) => a[0] - b[0])) {
    clock?.stopAt(Math.max(atMs, firstMs));
    await happen();
  }
  clock?.stopAt();

  await dealers[SOLD.dealer].call('POST', `/vehicles/${latestIn.get(SOLD.space)?.vehicle?.id}/sell`);
  await settle('harbor', 'A4', '75.00', 'Check 2041');
  await settle('harbor', 'A5', '60.00', 'Cash');
  await settle('cedar', 'B1', '150.00', 'Transfer 88-1307');
  const waiver = { id: randomUUID(), amount: '30.00', reason: 'The gate was closed for repairs' };
  await manager('POST', `${pathOf('B4')}/waivers`, waiver);
  await manager('PUT', `${pathOf('D1')}/recharging`, { recharging: true });
  await dealers.summit.call('POST', '/requests', { spaceId: spaces.C4, note: 'A trade-in arrives this afternoon' });
  return signIns;
}
