import type { Dealer, Invitation, Role } from '@lotkeeper/core';
import { apiClient, type ApiClient } from '../lib/api-client';
import { DEALERS, DEALERS_WITHOUT_SIGN_IN, type DealerKey } from './stays';

export interface SignIn {
  role: Role;
  displayName: string;
  email: string;
  password: string;
}

const PASSWORD = 'parked-cars';
const DETAILS = '1 Example Road, Riverside\nPay by check, or by transfer quoting the statement number.';

/** Creates the organisation and its people. The sign-ins are the Admin's, the Manager's, then the Dealers'. */
export async function addMembers(baseUrl: string, timeZone: string) {
  const signIns: SignIn[] = [];

  async function join(path: string, signIn: Omit<SignIn, 'password'>, linkToken?: string | null) {
    signIns.push({ ...signIn, password: PASSWORD });
    const body = { ...signIn, password: PASSWORD, token: linkToken };
    return apiClient(baseUrl, (await apiClient(baseUrl)<{ token: string }>('POST', path, body)).token);
  }

  const admin = await join('/auth/signup', { role: 'admin', displayName: 'Front Office', email: 'admin@example.com' });
  await admin('POST', '/organisation', { name: 'Riverside Vehicle Storage', currency: 'USD', timeZone });
  await admin('PATCH', '/organisation', { details: DETAILS, paymentDays: 14 });

  async function invite(role: Role, name: string, displayName: string) {
    const invitee = { role, displayName, email: `${name}@example.com` };
    const { member, inviteUrl = '' } = await admin<Invitation>('POST', '/members', invitee);
    const call = await join('/auth/set-password', invitee, new URL(inviteUrl).searchParams.get('token'));
    return { id: member.id, call };
  }

  const manager = (await invite('manager', 'manager', 'Floor Manager')).call;
  const dealers: Record<string, { id: string; call: ApiClient }> = {};
  for (const [key, name] of Object.entries(DEALERS)) dealers[key] = await invite('dealer', key, name);
  for (const [key, dealer] of Object.entries(DEALERS_WITHOUT_SIGN_IN)) {
    dealers[key] = { id: (await manager<Dealer>('POST', '/dealers', dealer)).id, call: manager };
  }
  return { signIns, admin, manager, dealers: dealers as Record<DealerKey, (typeof dealers)[string]> };
}
