import { toCents } from '@lotkeeper/core';
import { useBalances } from '@/api/ledger';
import { Card, Line } from '@/components/ui/Card';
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
      {toCents(balances.data.totalCredit) > 0 && (
        <Line label="In credit" ink="green" value={money(balances.data.totalCredit)} />
      )}
    </Card>
  );
}
