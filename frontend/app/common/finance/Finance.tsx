import { useState, type ReactNode } from 'react';
import { useBalances } from '@/api/ledger';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { ListScreen } from '@/components/ui/ListScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { useMember, useMoney } from '@/hooks/useMember';
import type { ScreenOf } from '../../routes';
import { FinanceHistory } from './FinanceHistory';

const VIEWS = [
  { value: 'dealers', label: 'By dealer' },
  { value: 'history', label: 'All transactions' },
];

function DealerBalances({ views, onOpen }: { views: ReactNode; onOpen: (dealerId: string) => void }) {
  const balances = useBalances();
  const money = useMoney();
  return (
    <ListScreen
      title="Finance"
      source={balances}
      items={balances.data?.items}
      keyOf={({ dealerId }) => dealerId}
      empty={<EmptyState icon="receipt-outline" title="No transactions" hint="There are no dealers yet." />}
      renderItem={({ dealerId, displayName, accruing, outstanding }) => (
        <Card>
          <MenuRow
            title={displayName}
            detail={`Running fees ${money(accruing)}`}
            trailing={<Text variant="section">{money(outstanding)}</Text>}
            onPress={() => onOpen(dealerId)}
          />
        </Card>
      )}
    >
      <BalanceHero label="Total outstanding" balances={balances} />
      {views}
    </ListScreen>
  );
}

/** One dealer's or one space's history, or for staff the whole organisation's money. */
export function Finance({ navigation, route }: ScreenOf<'Finance'>) {
  const { dealerId, spaceId } = route.params ?? {};
  const { staff } = useMember();
  const [view, setView] = useState('dealers');
  if (!staff || dealerId || spaceId) return <FinanceHistory dealerId={dealerId} spaceId={spaceId} />;

  const views = <Chips label="View" options={VIEWS} value={view} onChange={setView} />;
  if (view === 'history') return <FinanceHistory>{views}</FinanceHistory>;
  return <DealerBalances views={views} onOpen={(id) => navigation.push('Finance', { dealerId: id })} />;
}
