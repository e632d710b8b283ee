// Sets the server up through its API, as other people's phones would.
import { randomUUID } from 'node:crypto';
import { toInstant } from '@lotkeeper/core';
import { apiClient } from '../../../scripts/lib/api-client';

const url = process.env.EXPO_PUBLIC_SERVER_URL;
const anyone = apiClient(url);

export const PASSWORD = 'parked-cars';
export const callAs = (token) => apiClient(url, token);

const demoMembers = new Map();

/** `name` is that of a sign-in which the demo prints. */
export async function demoMember(name) {
  if (!demoMembers.has(name)) {
    const email = `${name}@example.com`;
    const { token } = await anyone('POST', '/auth/login', { email, password: PASSWORD });
    demoMembers.set(name, { email, call: callAs(token) });
  }
  return demoMembers.get(name);
}

export const asAdmin = async (...request) => (await demoMember('admin')).call(...request);

export async function invite(role) {
  const { member, inviteUrl } = await asAdmin('POST', '/members', { role, email: `${randomUUID()}@example.com` });
  return { ...member, linkToken: new URL(inviteUrl).searchParams.get('token') };
}

export async function newMember(role) {
  const member = await invite(role);
  const { token } = await anyone('POST', '/auth/set-password', { token: member.linkToken, password: PASSWORD });
  return { ...member, call: callAs(token) };
}

/** Free spaces A1 to A4, at 7 included days, 48 hours of grace and 15.00, so that all three reminders differ. */
export async function newSpaces() {
  const terms = { includedDays: 7, graceHours: 48, rate: '15.00' };
  const lot = await asAdmin('POST', '/lots', { name: `Yard ${randomUUID()}`, rows: 1, cols: 4, terms });
  return (await asAdmin('GET', `/lots/${lot.id}/map`)).spaces;
}

export const park = (dealer, space, arrivedMs) =>
  asAdmin('POST', '/assignments', { dealerId: dealer.id, spaceId: space.id, startedAt: toInstant(arrivedMs) });
