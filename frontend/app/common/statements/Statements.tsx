import { dateInWords, monthInWords, periodInWords, type StatementSummary } from '@lotkeeper/core';
import { useState } from 'react';
import { useMonths, useStatements } from '@/api/statements';
import { ExportButton } from '@/components/files/ExportButton';
import { Picker } from '@/components/form/Picker';
import { CloseMonthNotice } from '@/components/statements/CloseMonthNotice';
import { mailInWords, STATEMENT_MARKINGS } from '@/components/statements/markings';
import { PdfButton } from '@/components/statements/PdfButton';
import { ReopenButton } from '@/components/statements/ReopenButton';
import { Badge } from '@/components/ui/Badge';
import { Card, Rule } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMember, useMoney } from '@/hooks/useMember';
import { dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

const ALL_MONTHS = { value: '', label: 'All months' };

function StatementCard({ summary, onOpen }: { summary: StatementSummary; onOpen: () => void }) {
  const { number, dealerName, closing, unpaid, dueOn, status } = summary;
  const { staff } = useMember();
  const money = useMoney();
  return (
    <Card testID="statement">
      <MenuRow
        title={staff ? dealerName : periodInWords(summary)}
        detail={dotted(`Statement ${number}`, staff && periodInWords(summary), staff && mailInWords(summary))}
        trailing={<Text variant="section">{money(closing)}</Text>}
        onPress={onOpen}
      />
      <Rule />
      <Row>
        <Badge {...STATEMENT_MARKINGS[status]} />
        <Text variant="caption" ink="secondary" style={layout.grow}>
          {unpaid !== '0.00' && `${money(unpaid)} by ${dateInWords(dueOn)}`}
        </Text>
        <PdfButton statement={summary} variant="text" />
      </Row>
    </Card>
  );
}

export function Statements({ navigation, route }: ScreenOf<'Statements'>) {
  const { dealerId } = route.params ?? {};
  const { staff, member } = useMember();
  const money = useMoney();
  const [month, setMonth] = useState('');
  const { lastClosed = null, withStatements = [] } = useMonths().data ?? {};
  const statements = useStatements({ dealerId, month: month || undefined });
  const newest = statements.data?.items.find(({ withdrawnAt }) => !withdrawnAt);
  const open = ({ id }: StatementSummary) => navigation.navigate('Statement', { id });

  const forStaff = (column: TableColumn<StatementSummary>) => (staff ? [column] : []);
  const columns: TableColumn<StatementSummary>[] = [
    { title: 'Statement', flex: 1.2, cell: ({ number }) => `Statement ${number}` },
    ...forStaff({ title: 'Dealer', flex: 2, cell: ({ dealerName }) => dealerName }),
    { title: 'Period', flex: 1.4, cell: periodInWords },
    { title: 'Due', cell: ({ dueOn }) => dateInWords(dueOn) },
    {
      title: 'Status',
      flex: 1.1,
      cell: ({ status }) => (
        <Row>
          <Badge {...STATEMENT_MARKINGS[status]} />
        </Row>
      ),
    },
    ...forStaff({ title: 'E-mail', flex: 1.6, cell: mailInWords }),
    { title: 'Closing', numeric: true, cell: ({ closing }) => money(closing) },
    { title: 'Still to pay', numeric: true, cell: ({ unpaid }) => money(unpaid) },
  ];

  return (
    <TableScreen
      title="Statements"
      subtitle={dealerId && statements.data?.items[0]?.dealerName}
      source={statements}
      items={statements.data?.items}
      keyOf={({ id }) => id}
      columns={columns}
      onOpen={open}
      rowTestID="statement"
      card={(summary) => <StatementCard summary={summary} onOpen={() => open(summary)} />}
      empty={
        <EmptyState
          icon="document-text-outline"
          title="No statements"
          hint="Each dealer with a fee or a balance gets one when the lot closes a month."
        />
      }
    >
      {staff && <CloseMonthNotice />}
      {withStatements.length > 1 && (
        <Picker
          label="Month"
          icon="calendar-outline"
          options={[ALL_MONTHS, ...withStatements.map((value) => ({ value, label: monthInWords(value) }))]}
          value={month}
          onChange={setMonth}
        />
      )}
      <Row style={[layout.wrap, layout.spread]}>
        {newest && (
          <ExportButton
            variant="text"
            label={`Export ${monthInWords(newest.month)} as CSV`}
            url="/exports/statements.csv"
            params={{ month: newest.month, dealerId }}
            fileName={`statements-${newest.month}.csv`}
          />
        )}
        {member.role === 'admin' && !dealerId && <ReopenButton lastClosed={lastClosed} />}
      </Row>
    </TableScreen>
  );
}
