import type { Assignment } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLiveFee } from '@/hooks/useLiveFee';
import { useMember, useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import type { Ink } from '@/theme';
import { dayAndTime } from '@/utils/formatTime';
import { describeEntry, partOfPayment, type LedgerRow } from '@/utils/ledgerRows';
import { counted, dotted } from '@/utils/wording';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const MOST_LABELS = 4;

interface SummaryProps {
  title: string;
  detail: string;
  amount: string;
  ink?: Ink;
  badge?: ReactNode;
}

function Summary({ title, detail, amount, ink, badge }: SummaryProps) {
  return (
    <Column gap="tight">
      <Row gap="gap">
        <Text variant="cardTitle" style={layout.grow}>
          {title}
        </Text>
        <Text variant="section" ink={ink}>
          {amount}
        </Text>
      </Row>
      <Row gap="gap">
        <Text variant="caption" ink="secondary" style={layout.grow}>
          {detail}
        </Text>
        {badge}
      </Row>
    </Column>
  );
}

/** A running fee, which stands in for its charge until the car leaves. */
export function AccruingRow({ assignment, withDealer }: { assignment: Assignment; withDealer: boolean }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { amountCents, chargedDays } = useLiveFee(assignment);
  return (
    <Card edge="red" testID="ledger-row" onPress={() => navigation.navigate('Space', { id: assignment.spaceId })}>
      <Summary
        title={dotted('Overtime charge', assignment.spaceLabel)}
        detail={dotted(withDealer && assignment.dealerName, `${counted(chargedDays, 'day')} so far`)}
        amount={money(amountCents)}
        badge={<Badge label="Accruing" tone="red" />}
      />
    </Card>
  );
}

export function EntryRow({
  row,
  withDealer,
  onReverse,
}: {
  row: LedgerRow;
  withDealer: boolean;
  onReverse: () => void;
}) {
  const navigation = useNavigation();
  const money = useMoney();
  const { staff } = useMember();
  const { entry, amount, spaceLabels } = row;
  const { title, sign, ink } = describeEntry(entry);
  const reversible = staff && !entry.reversed && (entry.kind === 'settlement' || entry.kind === 'waiver');
  const spaces = spaceLabels.length > MOST_LABELS ? counted(spaceLabels.length, 'space') : spaceLabels.join(', ');
  const when = dayAndTime(Date.parse(entry.createdAt), serverNow());

  return (
    <Card testID="ledger-row">
      <Touchable onPress={() => navigation.navigate('Assignment', { id: entry.assignmentId })}>
        <Summary
          title={dotted(title, spaces)}
          detail={dotted(when, withDealer && entry.dealerName, entry.reference, partOfPayment(entry, amount, money))}
          amount={sign + money(amount)}
          ink={ink}
        />
      </Touchable>
      {reversible && (
        <Row style={[layout.spread, layout.snug]}>
          <Text variant="caption" ink="secondary" style={layout.shrink}>
            Recorded by {entry.createdByName}
          </Text>
          <Button writes variant="text" icon="arrow-undo-outline" label="Reverse" onPress={onReverse} />
        </Row>
      )}
    </Card>
  );
}
