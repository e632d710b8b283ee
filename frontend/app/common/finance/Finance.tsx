import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { useMember } from '@/hooks/useMember';
import type { ScreenOf } from '../../routes';
import { DealerBalances } from './DealerBalances';
import { FinanceHistory } from './FinanceHistory';

const VIEWS = [
  { value: 'dealers', label: 'By dealer' },
  { value: 'history', label: 'All transactions' },
];

/** One dealer's or one space's history, or for staff the whole organisation's money. */
export function Finance({ navigation, route }: ScreenOf<'Finance'>) {
  const { dealerId, spaceId } = route.params ?? {};
  const { staff } = useMember();
  const [view, setView] = useState('dealers');
  if (!staff || dealerId || spaceId) return <FinanceHistory dealerId={dealerId} spaceId={spaceId} />;

  const ways = (
    <>
      <Row>
        <Button grow variant="outlined" label="Statements" onPress={() => navigation.navigate('Statements')} />
        <Button grow variant="outlined" label="Ageing" onPress={() => navigation.navigate('Ageing')} />
      </Row>
      <Chips label="View" options={VIEWS} value={view} onChange={setView} />
    </>
  );
  if (view === 'history') return <FinanceHistory>{ways}</FinanceHistory>;
  return (
    <DealerBalances onOpen={(row) => navigation.push('Finance', { dealerId: row.dealerId })}>{ways}</DealerBalances>
  );
}
