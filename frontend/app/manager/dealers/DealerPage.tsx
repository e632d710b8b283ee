import type { Dealer } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAssignments } from '@/api/assignments';
import { useBalances } from '@/api/ledger';
import { useLots } from '@/api/lots';
import { WithDealer } from '@/components/dealers/WithDealer';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { StayCard } from '@/components/fee/StayCard';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { answerForAssignments } from '@/utils/feeCheck';
import type { ScreenOf } from '../../routes';
import { DealerProfile } from './DealerProfile';

const NO_CARS = {
  active: <EmptyState icon="car-outline" title="No cars are parked" hint="Scan a car, or assign a space on the map." />,
  ended: <EmptyState icon="time-outline" title="No car has left yet" hint="Past stays show up here." />,
  profile: null,
};

function DealerView({ dealer }: { dealer: Dealer }) {
  const { navigate } = useNavigation();
  const dealerId = dealer.id;
  const [view, setView] = useState<keyof typeof NO_CARS>('active');
  const balances = useBalances(dealerId);
  const stays = useAssignments(
    view === 'ended' ? { dealerId, status: view } : { dealerId, status: 'active', sort: 'fee' },
  );
  const lots = useLots().data;
  const onlyLotId = lots?.length === 1 ? lots[0]?.id : undefined;
  const { checked } = stays;
  const answer = useMemo(() => (checked.length > 0 ? answerForAssignments(checked) : null), [checked]);
  // The list keeps the last view's cars until the new ones have come.
  const isOfView = stays.data?.items.every(({ endedAt }) => (endedAt !== null) === (view === 'ended'));
  const views: { value: typeof view; label: string }[] = [
    { value: 'active', label: `Parked ${balances.data?.items[0]?.parked ?? ''}` },
    { value: 'ended', label: 'Past stays' },
    { value: 'profile', label: 'People and terms' },
  ];

  return (
    <ListScreen
      title={dealer.name}
      subtitle={dealer.email ?? undefined}
      accessory={!dealer.active && <Badge label="Inactive" tone="grey" />}
      source={view === 'profile' ? { ...stays, loadMore: undefined } : stays}
      items={view === 'profile' ? [] : isOfView ? stays.data?.items : undefined}
      keyOf={({ id }) => id}
      renderItem={(assignment) => (
        <StayCard assignment={assignment} lotName={onlyLotId === assignment.lotId ? undefined : assignment.lotName} />
      )}
      empty={NO_CARS[view]}
    >
      <BalanceHero
        label="Outstanding balance"
        balances={balances}
        link={{ label: 'History', onPress: () => navigate('Finance', { dealerId }) }}
      />
      <Row>
        <Button writes grow variant="outlined" label="Settle" onPress={() => navigate('Settle', { dealerId })} />
        <Button grow variant="outlined" label="Statements" onPress={() => navigate('Statements', { dealerId })} />
      </Row>
      <Chips label="View" options={views} value={view} onChange={setView} />
      {view === 'active' && answer && <FeeCheckLine answer={answer} source={stays} testID="list-check" />}
      {view === 'profile' && <DealerProfile dealer={dealer} />}
    </ListScreen>
  );
}

export const DealerPage = ({ route }: ScreenOf<'Dealer'>) => (
  <WithDealer readOnly id={route.params.id} title="Dealer">
    {(dealer) => <DealerView key={dealer.id} dealer={dealer} />}
  </WithDealer>
);
