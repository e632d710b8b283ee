import { useBalances } from '@/api/ledger';
import { Card } from '@/components/ui/Card';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { answerForTotals } from '@/utils/feeCheck';

export function OutstandingCard({ onPress }: { onPress: () => void }) {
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
