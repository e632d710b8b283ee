import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { POLL_MS } from '@/api/queries';
import { reloadEverything } from '@/api/queryClient';
import { pendingRequestsQuery } from '@/api/requests';
import { pushService } from '@/services/pushService';
import { useNotificationAccess } from '@/store/notifications';

/** Polls pending requests behind every staff screen, announces new ones, and returns how many wait. */
export function useRequestAlerts(openRequests: () => void): number {
  const { data: pending } = useQuery({ ...pendingRequestsQuery, refetchInterval: POLL_MS });
  const knownIds = useRef<Set<string>>(null);

  useEffect(() => pushService.onOpen(openRequests), [openRequests]);
  useEffect(() => pushService.onReceive(reloadEverything), []);

  useEffect(() => {
    if (!pending) return;
    const known = knownIds.current;
    knownIds.current = new Set(pending.map(({ id }) => id));
    // What was already waiting at the first look is not news.
    const fresh = known ? pending.filter(({ id }) => !known.has(id)) : [];
    const [first] = fresh;
    if (!first || !useNotificationAccess.getState().allowed) return;
    void pushService.requestCreated({
      title: fresh.length === 1 ? 'New space request' : `${fresh.length} new space requests`,
      body: `${first.dealerName} asks for ${first.spaceLabel}`,
    });
  }, [pending]);

  return pending?.length ?? 0;
}
