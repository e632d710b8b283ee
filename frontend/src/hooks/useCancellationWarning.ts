import { sameTerms, termsFor, type Dealer, type Lot, type SpaceRequest } from '@lotkeeper/core';
import { useDealers } from '@/api/dealers';
import { useLots } from '@/api/lots';
import { usePendingRequests } from '@/api/requests';
import { counted } from '@/utils/wording';

/** Says how many waiting requests would be cancelled if this lot or dealer were saved as given. */
export function useCancellationWarning(changed: { lot?: Lot; dealer?: Dealer }): string | undefined {
  const lots = useLots().data;
  const dealers = useDealers().data;
  const pending = usePendingRequests().data ?? [];

  function isOutdated({ lotId, dealerId }: SpaceRequest): boolean {
    const lot = lots?.find(({ id }) => id === lotId);
    const dealer = dealers?.find(({ id }) => id === dealerId);
    if (!lot || !dealer) return false;
    const newLot = changed.lot?.id === lotId ? changed.lot : lot;
    const newDealer = changed.dealer?.id === dealerId ? changed.dealer : dealer;
    return !newDealer.active || !sameTerms(termsFor(dealer, lot), termsFor(newDealer, newLot));
  }

  const count = pending.filter(isOutdated).length;
  return count > 0 ? `This cancels ${counted(count, 'waiting request')}.` : undefined;
}
