import { dateInWords, type AssignmentDetail, type AssignmentEvent, type EventKind } from '@lotkeeper/core';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { serverNow } from '@/services/serverClock';
import { dayAndTime } from '@/utils/formatTime';
import { kindInWords, orUnknown } from '@/utils/unknownKinds';
import { dotted } from '@/utils/wording';

type Wording = (event: AssignmentEvent) => string;

const when = (instant: string | null) => (instant ? dayAndTime(Date.parse(instant), serverNow()) : '');

const changed =
  (what: string, inWords = (value: string) => value): Wording =>
  ({ from, to }) =>
    `${what} from ${from ? inWords(from) : 'none'} to ${to ? inWords(to) : 'none'}`;

const WORDINGS = orUnknown<EventKind, Wording>((kind) => () => kindInWords(kind), {
  assigned: ({ to }) => `Assigned, arrival ${when(to)}`,
  approved: () => 'Request approved, clock started',
  imported: ({ to }) => `Imported, arrival ${when(to)}`,
  moved: changed('Moved'),
  vehicle_linked: ({ from, to }) => (from ? `Vehicle ${from} replaced by ${to}` : `Checked in ${to}`),
  released: ({ to }) => `Released, departure ${when(to)}`,
  sold: () => 'Marked sold',
  reopened: ({ from }) => `Reopened: it did not leave on ${when(from)}`,
  voided: () => 'Voided',
  arrival_corrected: changed('Arrival corrected', when),
  departure_corrected: changed('Departure corrected', when),
  terms_corrected: changed('Terms corrected'),
  space_corrected: changed('Space corrected'),
  dealer_corrected: (event) => `${changed('Dealer corrected')(event)} (only staff see this)`,
  billed_through_corrected: changed('Last day billed before corrected', dateInWords),
  stock_number_changed: changed('Stock number changed'),
  description_changed: changed('Description changed', (text) => `“${text}”`),
});

export function EventHistory({ events, notices }: Pick<AssignmentDetail, 'events' | 'notices'>) {
  const money = useMoney();
  const rows = events.map((event) => ({
    at: event.at,
    text: WORDINGS[event.kind](event),
    detail: dotted(when(event.at), event.by, event.reason),
  }));
  for (const { at, to, amount, after } of notices) {
    const text = `Fee notice sent: ${money(amount)} after ${when(after)}`;
    const next = rows.findIndex((row) => row.at > at);
    rows.splice(next < 0 ? rows.length : next, 0, { at, text, detail: dotted(when(at), `to ${to.join(', ')}`) });
  }
  return (
    <Card title="History" testID="event-history">
      {rows
        .map(({ text, detail }, index) => (
          <Column key={index} gap="none">
            <Text>{text}</Text>
            <Text variant="caption" ink="secondary">
              {detail}
            </Text>
          </Column>
        ))
        .reverse()}
    </Card>
  );
}
