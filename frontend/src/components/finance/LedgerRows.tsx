import type { Assignment } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useLiveFee } from '../../hooks/useLiveFee';
import { useMember, useMoney } from '../../hooks/useMember';
import { serverNow } from '../../services/serverClock';
import type { Ink } from '../../theme';
import { dayAndTime } from '../../utils/formatTime';
import { describeEntry, partOfPayment, type LedgerRow } from '../../utils/ledgerRows';
import { counted, dotted } from '../../utils/wording';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column, layout, Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MOST_LABELS = 4;

function Summary({ title, detail, amount, ink }: { title: string; detail: string; amount: string; ink?: Ink }) {
  return (
    <Row gap="gap" style={layout.top}>
      <Column gap="none" grow>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" ink="secondary">
          {detail}
        </Text>
      </Column>
      <Text variant="section" ink={ink}>
        {amount}
      </Text>
    </Row>
  );
}

/** A running fee, which stands in for its charge until the car leaves. */
export function AccruingRow({ assignment }: { assignment: Assignment }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { staff } = useMember();
  const { amountCents, chargedDays } = useLiveFee(assignment);
  return (
    <Card edge="red" testID="ledger-row" onPress={() => navigation.navigate('Space', { id: assignment.spaceId })}>
      <Summary
        title={dotted('Overtime charge', assignment.spaceLabel)}
        detail={dotted(staff && assignment.dealerName, `${counted(chargedDays, 'day')} so far`)}
        amount={money(amountCents)}
      />
      <Row>
        <Badge label="Accruing" tone="red" />
      </Row>
    </Card>
  );
}

export function EntryRow({ row, onReverse }: { row: LedgerRow; onReverse: () => void }) {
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
          detail={dotted(when, staff && entry.dealerName, entry.reference, partOfPayment(entry, amount, money))}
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
