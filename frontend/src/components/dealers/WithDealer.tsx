import type { Dealer } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import { useDealers } from '@/api/dealers';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadedScreen } from '@/components/ui/LoadedScreen';
import { Screen } from '@/components/ui/Screen';

interface WithDealerProps {
  id: string;
  title: string;
  readOnly?: boolean;
  /** Draws the whole screen. */
  children: (dealer: Dealer) => ReactNode;
}

export function WithDealer({ id, children, ...screen }: WithDealerProps) {
  function draw(dealers: Dealer[]) {
    const dealer = dealers.find((one) => one.id === id);
    if (dealer) return children(dealer);
    return (
      <Screen title={screen.title}>
        <EmptyState icon="business-outline" title="There is no such dealer" />
      </Screen>
    );
  }
  const source = useDealers();
  // One that was added a moment ago is not in what is held.
  const isHeld = source.data?.some((one) => one.id === id);
  const awaited = !isHeld && source.isFetching && (source.isStale || !source.isFetchedAfterMount);
  return (
    <LoadedScreen {...screen} source={awaited ? { ...source, data: undefined } : source}>
      {draw}
    </LoadedScreen>
  );
}
