import type { ImportRow } from '@lotkeeper/core';
import { format } from 'date-fns/format';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { stockLabel } from '@/utils/carName';
import type { MoneyFormat } from '@/utils/formatMoney';
import { dotted } from '@/utils/wording';
import { ROW_MARKINGS } from './wording';

/** With its weekday and year, so that a date that was read wrongly stands out. */
const inWords = (instant: string | null) => instant && format(Date.parse(instant), 'EEE d MMM yyyy, HH:mm');

const carOf = ({ vehicleName, description, vin, stockNumber }: ImportRow) =>
  dotted(vehicleName, description, stockLabel({ stockNumber }), vehicleName && vin);

function noteOn({ problem, endedAt, stillParked }: ImportRow): string | null {
  if (problem || !endedAt) return problem;
  return `Left ${inWords(endedAt)}${stillParked ? ', says the file. It is still parked here: release it' : ''}`;
}

const noteInk = ({ status, stillParked }: ImportRow) =>
  status === 'bad' ? 'red' : stillParked ? 'amber' : 'secondary';

const urgency = ({ status, stillParked }: ImportRow) =>
  status === 'bad' ? 0 : stillParked ? 1 : status === 'new' ? 2 : 3;

export const badRowsFirst = (rows: ImportRow[]) => [...rows].sort((a, b) => urgency(a) - urgency(b) || a.line - b.line);

/** A preview's rows, as a table at a desk and as cards on a phone. */
export function rowTable(money: MoneyFormat, namesLots: boolean) {
  const placeOf = ({ spaceLabel, lotName }: ImportRow) => dotted(spaceLabel, namesLots && lotName);
  const columns: TableColumn<ImportRow>[] = [
    { title: 'Line', flex: 0.4, cell: ({ line }) => line },
    {
      title: 'Status',
      flex: 2,
      cell: (row) => dotted(ROW_MARKINGS[row.status].label, noteOn(row)),
      ink: ({ status }) => ROW_MARKINGS[status].tone,
    },
    { title: 'Dealer', flex: 1.5, cell: ({ dealerName }) => dealerName },
    { title: 'Car', flex: 3.2, cell: carOf },
    { title: 'Space', flex: namesLots ? 1.2 : 0.5, cell: placeOf },
    { title: 'Arrival', flex: 1.9, cell: ({ startedAt }) => inWords(startedAt) },
    { title: 'Will owe', flex: 0.9, numeric: true, cell: ({ due }) => due && money(due) },
  ];

  function card(row: ImportRow) {
    const [car, note] = [carOf(row), noteOn(row)];
    return (
      <Card edge={row.status === 'bad' ? 'red' : undefined} testID="import-row">
        <Row>
          <Text variant="cardTitle" style={layout.grow}>
            {dotted(placeOf(row), row.dealerName ?? 'No dealer')}
          </Text>
          <Badge {...ROW_MARKINGS[row.status]} />
        </Row>
        {!!car && <Text>{car}</Text>}
        {!!note && <Text ink={noteInk(row)}>{note}</Text>}
        <Row>
          <Text variant="caption" ink="secondary" style={layout.grow}>
            {dotted(`Line ${row.line}`, row.startedAt && `In ${inWords(row.startedAt)}`)}
          </Text>
          {row.due && <Text variant="section">{money(row.due)}</Text>}
        </Row>
      </Card>
    );
  }
  return { columns, card, keyOf: ({ line }: ImportRow) => String(line), rowTestID: 'import-row' };
}
