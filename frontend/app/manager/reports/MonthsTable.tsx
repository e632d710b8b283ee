import { monthInWords, toCents, type MonthFigures } from '@lotkeeper/core';
import { Card, Line } from '@/components/ui/Card';
import { Table, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { counted, dotted } from '@/utils/wording';

export const percent = (share: number) => `${Math.round(share * 100)}%`;

function MonthCard({ month, earned, waived, received, arrivals, departures, occupancy }: MonthFigures) {
  const money = useMoney();
  return (
    <Card testID="report-row">
      <Line strong label={monthInWords(month)} value={`${money(earned)} earned`} />
      <Text variant="caption" ink="secondary">
        {dotted(`${money(waived)} waived`, `${money(received)} received`)}
        {'\n'}
        {dotted(counted(arrivals, 'arrival'), counted(departures, 'departure'), `${percent(occupancy)} occupancy`)}
      </Text>
    </Card>
  );
}

/** Newest first. */
export function MonthsTable({ months }: { months: MonthFigures[] }) {
  const money = useMoney();
  const sumOf = (figure: (month: MonthFigures) => number) => months.reduce((sum, month) => sum + figure(month), 0);
  const summed = (title: string, figure: (month: MonthFigures) => number, show: (value: number) => string) => ({
    title,
    numeric: true,
    cell: (month: MonthFigures) => show(figure(month)),
    total: show(sumOf(figure)),
  });
  const columns: TableColumn<MonthFigures>[] = [
    { title: 'Month', flex: 1.3, cell: ({ month }) => monthInWords(month), total: 'Twelve months' },
    summed('Earned', ({ earned }) => toCents(earned), money),
    summed('Waived', ({ waived }) => toCents(waived), money),
    summed('Received', ({ received }) => toCents(received), money),
    summed('Arrivals', ({ arrivals }) => arrivals, String),
    summed('Departures', ({ departures }) => departures, String),
    { title: 'Occupancy', numeric: true, cell: ({ occupancy }) => percent(occupancy) },
  ];
  return (
    <Table
      label="Months"
      columns={columns}
      items={[...months].reverse()}
      keyOf={({ month }) => month}
      card={(month) => <MonthCard {...month} />}
      rowTestID="report-row"
    />
  );
}
