import {
  isolate,
  type Phase,
  type Role,
  type Space,
  type SpaceState,
  type Terms,
  type Vehicle,
  type VehicleStatus,
} from '@lotkeeper/core';
import type { Tone } from '@/theme';
import type { MoneyFormat } from './formatMoney';
import { kindInWords, orUnknown } from './unknownKinds';

export interface Marking {
  label: string;
  tone: Tone;
}

export const plainMarking = (kind: string): Marking => ({ label: kindInWords(kind), tone: 'grey' });

export const PHASE_MARKINGS = orUnknown<Phase, Marking>(plainMarking, {
  included: { label: 'Included', tone: 'green' },
  grace: { label: 'Grace', tone: 'amber' },
  overtime: { label: 'Overtime', tone: 'red' },
});

export const ENDED_MARKING: Marking = { label: 'Ended', tone: 'grey' };

export const SPACE_MARKINGS = orUnknown<SpaceState, Marking>(plainMarking, {
  available: { label: 'Available', tone: 'green' },
  requested: { label: 'Requested', tone: 'amber' },
  occupied: { label: 'Occupied', tone: 'grey' },
  recharging: { label: 'Recharging', tone: 'blue' },
});

export const VEHICLE_MARKINGS = orUnknown<VehicleStatus, Marking>(plainMarking, {
  on_lot: { label: 'On lot', tone: 'green' },
  sold: { label: 'Sold', tone: 'blue' },
  off_lot: { label: 'Off lot', tone: 'grey' },
});

export const ROLE_NAMES = orUnknown<Role, string>(kindInWords, {
  admin: 'Admin',
  manager: 'Manager',
  dealer: 'Dealer',
});

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const dotted = (...parts: (string | null | undefined | false)[]) =>
  parts.flatMap((part) => (part ? isolate(part) : [])).join(' · ');

export function vehicleName(vehicle: Pick<Vehicle, 'year' | 'make' | 'model'> | null): string {
  return vehicle ? `${vehicle.year} ${vehicle.make} ${vehicle.model}` : 'No vehicle';
}

export function termsSentence({ includedDays, graceHours, rate }: Terms, money: MoneyFormat): string {
  const grace = graceHours > 0 ? `${graceHours} h grace` : 'no grace';
  const counting = graceHours > 0 ? ', counted from the end of the included days' : '';
  return `${counted(includedDays, 'day')} included, ${grace}, then ${money(rate)} a started day${counting}.`;
}

export const describeSpace = ({ state, hasCharger }: Space) => `${state}${hasCharger ? ', with a charger' : ''}`;
