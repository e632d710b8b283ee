import type { AssignmentEvent } from '@lotkeeper/core';
import { serverNow } from '@/services/serverClock';
import { dayAndTime } from '@/utils/formatTime';
import { dotted } from '@/utils/wording';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const when = (instant: string | null) => (instant ? dayAndTime(Date.parse(instant), serverNow()) : '');

function whatHappened({ kind, from, to }: AssignmentEvent): string {
  switch (kind) {
    case 'assigned':
      return `Assigned, arrival ${when(to)}`;
    case 'approved':
      return 'Request approved, clock started';
    case 'arrival_corrected':
      return `Arrival corrected from ${when(from)} to ${when(to)}`;
    case 'moved':
      return `Moved from ${from} to ${to}`;
    case 'vehicle_linked':
      return from ? `Vehicle ${from} replaced by ${to}` : `Checked in ${to}`;
    case 'released':
      return `Released, departure ${when(to)}`;
    case 'sold':
      return 'Marked sold';
  }
}

export function EventHistory({ events }: { events: AssignmentEvent[] }) {
  return (
    <Card title="History" testID="event-history">
      {events
        .map((event, index) => (
          <Column key={index} gap="none">
            <Text>{whatHappened(event)}</Text>
            <Text variant="caption" ink="secondary">
              {dotted(when(event.at), event.by, event.reason)}
            </Text>
          </Column>
        ))
        .reverse()}
    </Card>
  );
}
