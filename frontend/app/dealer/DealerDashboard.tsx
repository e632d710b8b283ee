import { useNavigation } from '@react-navigation/native';
import { useBalances } from '../../src/api/ledger';
import { useLots } from '../../src/api/lots';
import { Card } from '../../src/components/Card';
import { EmptyState } from '../../src/components/EmptyState';
import { ComingFeesCard } from '../../src/components/fee/ComingFeesCard';
import { FeeCheckLine } from '../../src/components/fee/FeeCheckLine';
import { Column, layout, Row } from '../../src/components/Layout';
import { Text } from '../../src/components/Text';
import { useMoney } from '../../src/hooks/useMember';
import { answerForTotals } from '../../src/utils/feeCheck';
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
