import type { Assignment } from '@lotkeeper/core';
import { dayAndTime, runningClock } from '@/utils/formatTime';
import { ownFee } from '@/utils/shownFee';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { StayBar } from './StayBar';

function Milestone({ label, instant, testID }: { label: string; instant: string; testID?: string }) {
  return (
    <Column gap="none" style={layout.shrink}>
      <Text variant="caption" ink="secondary">
        {label}
      </Text>
      <LiveText variant="label" testID={testID} at={(nowMs) => dayAndTime(Date.parse(instant), nowMs)} />
    </Column>
  );
}

export function TimeOnLotCard({ assignment }: { assignment: Assignment }) {
  const { startedAt, endedAt, fee } = assignment;
  return (
    <Card>
      <Column gap="none">
        <LiveText
          variant="caption"
          ink="secondary"
          at={(nowMs) =>
            endedAt ? `Time on lot, until it left on ${dayAndTime(Date.parse(endedAt), nowMs)}` : 'Time on lot'
          }
        />
        <LiveText
          variant="statistic"
          testID="time-on-lot"
          at={(nowMs) => runningClock(ownFee(assignment, nowMs).elapsedMs)}
        />
      </Column>
      <StayBar assignment={assignment} />
      <Row gap="gutter" style={[layout.spread, layout.top]}>
        <Milestone label="Arrived" instant={startedAt} />
        <Milestone label="Included until" instant={fee.includedEndsAt} />
        <Milestone label="Grace ends" instant={fee.graceEndsAt} testID="grace-end" />
      </Row>
    </Card>
  );
}
