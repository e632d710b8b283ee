import type { Assignment } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCovered } from '@/api/ledger';
import { useLiveFee, useReplacedAmount } from '@/hooks/useLiveFee';
import { useMember, useMoney } from '@/hooks/useMember';
import { carName, stockLabel } from '@/utils/carName';
import { countdown, duration } from '@/utils/formatTime';
import { agreesWithServer, ownFee, saysTheSame } from '@/utils/shownFee';
import { dotted } from '@/utils/wording';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, layout, roomFor, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { deductionsOf, dueAt } from './Deductions';
import { StayBar } from './StayBar';
import { stayMarking } from './stayMarking';

function LiveCard({ assignment, lotName }: { assignment: Assignment; lotName?: string }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { staff } = useMember();
  const { phase, amountCents, nextAfterMs, nextAmountCents } = useLiveFee(assignment);
  const replacedCents = useReplacedAmount(assignment);
  const { id, spaceId, spaceLabel, dealerName, endedAt } = assignment;
  const marking = stayMarking(assignment, phase);
  const whose = dotted(staff && dealerName, lotName, stockLabel(assignment));
  const deductions = deductionsOf(assignment).map(({ label, amount }) => `${money(amount)} ${label.toLowerCase()}`);
  const dueCents = dueAt(amountCents, assignment);
  const covered = useIsCovered(assignment.dealerId) && !endedAt && dueCents > 0;
  const reckoning = dotted(
    ...deductions,
    covered ? 'Covered by credit' : deductions.length > 0 && `${money(dueCents)} due`,
  );
  const footnote = dotted(
    !agreesWithServer(assignment) && "Server's figure",
    replacedCents !== null && `Updated from ${money(replacedCents)}`,
  );
  const open = () =>
    endedAt ? navigation.navigate('Assignment', { id }) : navigation.navigate('Space', { id: spaceId });

  return (
    <Card edge={marking.tone} onPress={open} testID="stay-card">
      <Row style={[layout.top, layout.wrap]}>
        <Column gap="none" style={styles.names}>
          <Text variant="cardTitle" numberOfLines={2}>
            {dotted(spaceLabel, carName(assignment))}
          </Text>
          {!!whose && (
            <Text variant="caption" ink="secondary" numberOfLines={2}>
              {whose}
            </Text>
          )}
        </Column>
        <Badge {...marking} />
      </Row>
      <StayBar assignment={assignment} />
      <Row>
        <Column gap="none" grow>
          <LiveText variant="strong" at={(nowMs) => duration(ownFee(assignment, nowMs).elapsedMs)} />
          {nextAfterMs !== null && (
            <LiveText
              variant="caption"
              ink={marking.tone}
              at={(nowMs) => `${money(nextAmountCents)} in ${countdown(nextAfterMs - nowMs)}`}
            />
          )}
        </Column>
        <Column gap="none" style={layout.shrink}>
          <Text variant="section" style={layout.rightText}>
            {money(amountCents)}
          </Text>
          {!!footnote && (
            <Text variant="caption" ink="secondary" style={layout.rightText}>
              {footnote}
            </Text>
          )}
        </Column>
      </Row>
      {!!reckoning && (
        <Text variant="caption" ink="secondary" style={layout.rightText}>
          {reckoning}
        </Text>
      )}
    </Card>
  );
}

/** An assignment in a list, live. `lotName` is given where the list spans several lots. */
export const StayCard = memo(
  LiveCard,
  (held, next) => held.lotName === next.lotName && saysTheSame(held.assignment, next.assignment),
);

const styles = StyleSheet.create({ names: roomFor(150) });
