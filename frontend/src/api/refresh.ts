import { ApiError, hasCode } from './exchange';
import { queryClient, reloadEverything } from './queryClient';

type Subject = 'lots' | 'requests' | 'stays' | 'vehicles' | 'money' | 'statements' | 'people' | 'mail';

/** What a query shows, by the first word of its key. One that is not listed is refreshed by every write. */
const SHOWS: Record<string, Subject[]> = {
  assignment: ['stays', 'vehicles', 'money'],
  assignments: ['stays', 'vehicles', 'money'],
  backups: [],
  balance: ['money'],
  balances: ['money'],
  dealers: ['people'],
  ledger: ['money'],
  lots: ['lots'],
  map: ['lots', 'requests', 'stays'],
  me: ['people'],
  members: ['people'],
  preview: [],
  requests: ['requests'],
  statements: ['statements', 'money', 'mail'],
  stays: ['stays', 'vehicles'],
  summary: ['stays'],
  'time-zones': [],
  vehicle: ['vehicles'],
  vehicles: ['vehicles'],
  vin: ['vehicles'],
};

const A_STAY: Subject[] = ['stays', 'vehicles', 'money', 'requests'];

/** What a write changes, by the first pattern that its address fits. One that fits none may change anything. */
const CHANGES: [RegExp, Subject[]][] = [
  [/^\/(settlements|charges|credits|refunds|ledger)\b|\/waivers$/, ['money']],
  [/\/recharging$|\/cells\//, ['lots']],
  [/^\/assignments\b|\/(approve|sell)$/, A_STAY],
  [/^\/requests\b/, ['requests']],
  [/^\/vehicles\b/, ['vehicles']],
  [/^\/statements\b/, ['statements', 'money']],
  [/^\/mails\b/, ['mail']],
  [/^\/me$/, ['people']],
  [/^\/auth\//, []],
];

function refresh(url: string, alsoPreviews: boolean): void {
  const changed = CHANGES.find(([address]) => address.test(url))?.[1];
  if (changed?.length === 0) return;
  void queryClient.invalidateQueries({
    predicate({ queryKey }) {
      const name = /[\w-]+/.exec(String(queryKey[0]))?.[0] ?? '';
      if (name === 'preview' && alsoPreviews) return true;
      return SHOWS[name]?.some((subject) => changed?.includes(subject) ?? true) ?? true;
    },
  });
}

export const refreshAfterWrite = (url: string) => refresh(url, false);

/** A refusal can mean that the screen was out of date, and a 403 that the member's role is. */
export function refreshAfterRefusal(url: string, error: unknown): void {
  if (error instanceof ApiError && error.status === 403) reloadEverything();
  else if (!hasCode(error, 'invalid')) refresh(url, true);
}
