import { randomUUID } from 'node:crypto';
import {
  DEFAULT_TERMS,
  toInstant,
  type Assignment,
  type Invitation,
  type Lot,
  type LotMap,
  type Role,
  type Summary,
  type Vehicle,
} from '@lotkeeper/core';
import { apiClient, type ApiClient } from '../lib/api-client';
import { CHARGERS, DEALERS, DEPARTED, PARKED, SOLD, type DealerKey, type DemoStay } from './stays';

export interface SignIn {
  role: Role;
  displayName: string;
  email: string;
  password: string;
}

const PASSWORD = 'parked-cars';

function lookUp<Value>(values: Map<string, Value>) {
  return (key: string): Value => {
    const value = values.get(key);
    if (value === undefined) throw new Error(`The demo has no ${key}`);
    return value;
  };
}

async function addMembers(baseUrl: string) {
  const signIns: SignIn[] = [];

  async function join(path: string, signIn: Omit<SignIn, 'password'>, linkToken?: string | null) {
    signIns.push({ ...signIn, password: PASSWORD });
    const body = { ...signIn, password: PASSWORD, token: linkToken };
    return apiClient(baseUrl, (await apiClient(baseUrl)<{ token: string }>('POST', path, body)).token);
  }

  const admin = await join('/auth/signup', { role: 'admin', displayName: 'Front Office', email: 'admin@example.com' });
  await admin('POST', '/organisation', { name: 'Riverside Vehicle Storage', currency: 'USD' });

  async function invite(role: Role, name: string, displayName: string) {
    const invitee = { role, displayName, email: `${name}@example.com` };
    const { member, inviteUrl } = await admin<Invitation>('POST', '/members', invitee);
    return {
      id: member.id,
      call: await join('/auth/set-password', invitee, new URL(inviteUrl ?? '').searchParams.get('token')),
    };
  }

  const manager = (await invite('manager', 'manager', 'Floor Manager')).call;
  const dealers = new Map<string, { id: string; call: ApiClient }>();
  for (const [key, displayName] of Object.entries(DEALERS)) dealers.set(key, await invite('dealer', key, displayName));
  return { signIns, admin, manager, dealer: (key: DealerKey) => lookUp(dealers)(key) };
}

async function addLot(admin: ApiClient) {
  const lot = await admin<Lot>('POST', '/lots', { name: 'North Lot', rows: 4, cols: 6, terms: DEFAULT_TERMS });
  const { spaces } = await admin<LotMap>('GET', `/lots/${lot.id}/map`);
  for (const { row, col } of spaces.filter(({ label }) => CHARGERS.includes(label))) {
    await admin('PUT', `/lots/${lot.id}/cells/${row}/${col}`, { isSpace: true, hasCharger: true });
  }
  return lookUp(new Map(spaces.map(({ label, id }) => [label, id])));
}

/** Fills an empty server on loopback through its API, and returns its sign-ins: Admin, Manager, then the Dealers. */
export async function fillDemo(baseUrl: string): Promise<SignIn[]> {
  const { signIns, admin, manager, dealer } = await addMembers(baseUrl);
  const spaceId = await addLot(admin);
  const nowMs = Date.parse((await manager<Summary>('GET', '/assignments/summary')).asOf);

  const assignmentIds = new Map<string, string>();
  const vehicleIds = new Map<string, string>();
  const assignment = (space: string) => `/assignments/${lookUp(assignmentIds)(space)}`;

  async function park({ space, dealer: key, arrivedAgoMs, vin }: DemoStay) {
    const stay = { spaceId: spaceId(space), dealerId: dealer(key).id, startedAt: toInstant(nowMs - arrivedAgoMs) };
    const { id } = await manager<Assignment>('POST', '/assignments', stay);
    assignmentIds.set(space, id);
    if (vin) vehicleIds.set(space, (await manager<Vehicle>('POST', '/vehicles', { vin, assignmentId: id })).id);
  }

  const settle = (key: DealerKey, space: string, amount: string, reference: string) =>
    manager('POST', '/settlements', {
      id: randomUUID(),
      dealerId: dealer(key).id,
      spaceId: spaceId(space),
      amount,
      reference,
    });

  for (const stay of [...DEPARTED, SOLD, ...PARKED]) await park(stay);
  for (const { space, leftAgoMs } of DEPARTED) {
    const departure = { endedAt: toInstant(nowMs - leftAgoMs), reason: 'From the gate log' };
    await manager('POST', `${assignment(space)}/release`, departure);
  }
  await dealer(SOLD.dealer).call('POST', `/vehicles/${lookUp(vehicleIds)(SOLD.space)}/sell`);

  await settle('harbor', 'A4', '75.00', 'Check 2041');
  await settle('harbor', 'A5', '60.00', 'Cash');
  await settle('cedar', 'B1', '150.00', 'Transfer 88-1307');
  const waiver = { id: randomUUID(), amount: '30.00', reason: 'The gate was closed for repairs' };
  await manager('POST', `${assignment('B4')}/waivers`, waiver);
  await manager('PUT', `${assignment('D1')}/recharging`, { recharging: true });
  await dealer('summit').call('POST', '/requests', {
    spaceId: spaceId('C4'),
    note: 'A trade-in arrives this afternoon',
  });

  return signIns;
}
