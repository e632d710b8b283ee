import { monthInWords, toCents, type MonthFigures } from '@lotkeeper/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useArchivedLots, useLots } from '@/api/lots';
import { useMonthsReport } from '@/api/reports';
import { LotPicker } from '@/components/lots/LotPicker';
import { BarChart } from '@/components/reports/BarChart';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMoney } from '@/hooks/useMember';
import { tones, type Tone } from '@/theme';
import { MonthsTable, percent } from './MonthsTable';

/** More characters than this would not fit half of a phone's width. */
const LONG_FIGURE = 9;

const shortName = ({ month }: MonthFigures) => monthInWords(month).slice(0, 3);

function Tiles({ months }: { months: MonthFigures[] }) {
  const money = useMoney();
  const [last, current] = months.slice(-2);
  if (!last || !current) return null;
  const tiles: { label: string; edge: Tone; figure: (month: MonthFigures) => string }[] = [
    { label: 'Earned', edge: 'brand', figure: ({ earned }) => money(earned) },
    { label: 'Received', edge: 'green', figure: ({ received }) => money(received) },
    { label: 'Waived', edge: 'amber', figure: ({ waived }) => money(waived) },
    { label: 'Occupancy', edge: 'blue', figure: ({ occupancy }) => percent(occupancy) },
  ];
  const variant = tiles.some(({ figure }) => figure(current).length > LONG_FIGURE) ? 'section' : 'title';
  return (
    <>
      <Text variant="section" role="heading" aria-level={2}>
        {monthInWords(current.month)} so far
      </Text>
      <Row gap="gap" style={[layout.wrap, layout.top]}>
        {tiles.map(({ label, edge, figure }) => (
          <View key={label} style={styles.tile}>
            <Card edge={edge} testID={`tile-${label.toLowerCase()}`}>
              <Column gap="none">
                <Text ink="secondary">{label}</Text>
                <Text variant={variant}>{figure(current)}</Text>
                <Text variant="caption" ink="secondary">
                  {shortName(last)}: {figure(last)}
                </Text>
              </Column>
            </Card>
          </View>
        ))}
      </Row>
    </>
  );
}

function MoneyChart({ months }: { months: MonthFigures[] }) {
  const units = (figure: 'earned' | 'received') => months.map((month) => toCents(month[figure]) / 100);
  return (
    <Card title="Twelve months">
      <BarChart
        description="Earned and received by month. The table below has the figures."
        labels={months.map(shortName)}
        series={[
          { name: 'Earned', fill: tones.brand.fill, values: units('earned') },
          { name: 'Received', fill: tones.green.fill, values: units('received') },
        ]}
      />
    </Card>
  );
}

export function Report() {
  const [lotId, setLotId] = useState('');
  const report = useMonthsReport(lotId || undefined);
  const archived = useArchivedLots().data?.map((lot) => ({ ...lot, name: `${lot.name} (archived)` }));
  const lots = [...(useLots().data ?? []), ...(archived ?? [])];
  const months = report.data?.items;
  return (
    <Screen wide title="Report" source={report}>
      <LotPicker withAll lots={lots} value={lotId} onChange={setLotId} />
      {months ? (
        <>
          <Tiles months={months} />
          <MoneyChart months={months} />
          <Text variant="caption" ink="secondary">
            Earned is what fees grew by in the month, on parked cars too, before waivers. Received is{' '}
            {lotId ? 'the part of payments that paid this lot’s stays' : 'all payments'}, without those that were
            reversed.
          </Text>
          <MonthsTable months={months} />
        </>
      ) : (
        <NotLoaded source={report} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 150 } });
