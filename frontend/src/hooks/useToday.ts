import { serverNow } from '@/services/serverClock';
import { useMember } from './useMember';

/** The date by the server's clock and in the organisation's zone, which need not be the device's. */
export function useToday(): string {
  const { timeZone } = useMember().organisation;
  const digits = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Date(serverNow()).toLocaleDateString('en-US', digits).split('/');
  return `${year}-${month}-${day}`;
}
