import { useNavigation } from '@react-navigation/native';
import { useBalances } from '@/api/ledger';
import { useLots } from '@/api/lots';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ComingFeesCard } from '@/components/fee/ComingFeesCard';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { answerForTotals } from '@/utils/feeCheck';
import { TimeOnLotList } from '../common/TimeOnLotList';
import { OwnRequests } from './OwnRequests';

function OutstandingCard({ onPress }: { onPress: () => void }) {
  const balances = useBalances();
  const money = useMoney();
  if (!balances.data) return null;
  return (
    <Card onPress={onPress}>
      <Row style={[layout.spread, layout.wrap]}>
        <Column gap="none">
          <Text variant="cardTitle">Outstanding balance</Text>
          <FeeCheckLine answer={answerForTotals(balances.data)} source={balances} testID="balance-check" />
        </Column>
        <Text variant="section" testID="outstanding">
          {money(balances.data.total)}
        </Text>
      </Row>
    </Card>
  );
}

export function DealerDashboard() {
  const { navigate } = useNavigation();
  const openFinance = () => navigate('Tabs', { screen: 'OwnFinance' });
  return (
    <TimeOnLotList
      lots={useLots().data}
      onOpenFinance={openFinance}
      empty={
        <EmptyState
          icon="car-outline"
          title="You have no spaces"
          hint="Tap a green space on the map to request it."
          action={{ label: 'Open the map', onPress: () => navigate('Tabs', { screen: 'Map' }) }}
        />
      }
    >
      <OutstandingCard onPress={openFinance} />
      <ComingFeesCard />
      <OwnRequests />
    </TimeOnLotList>
  );
}
