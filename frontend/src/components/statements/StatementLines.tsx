import {
  closingOf,
  dateInWords,
  periodInWords,
  replacesInWords,
  subtotalsOf,
  toCents,
  type Statement,
  type StatementLine,
} from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import type { Remote } from '@/api/queries';
import { Badge } from '@/components/ui/Badge';
import { Card, Line, Rule } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Column, layout, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { TableScreen, type TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useIsDesk } from '@/hooks/useIsDesk';
import { moneyFormat } from '@/utils/formatMoney';
import { dotted, type Marking } from '@/utils/wording';

function Sums({ statement }: { statement: Statement }) {
  const { currency, closing, organisationName, details } = statement;
  const money = moneyFormat(currency);
  const desk = useIsDesk();
  const Pair = desk ? Row : Column;
  return (
    <Pair gap="gap" style={desk && layout.top}>
      <Column grow={desk}>
        <Card testID="statement-sums">
          {subtotalsOf(statement).map(([label, cents]) => (
            <Line key={label} label={label} value={money(cents)} />
          ))}
          <Rule />
          <Line strong label="Closing balance" value={money(closing)} />
        </Card>
      </Column>
      {details !== '' && (
        <Column grow={desk}>
          <Card title="How to pay">
            <Text selectable>{`${organisationName}\n${details}`}</Text>
          </Card>
        </Column>
      )}
    </Pair>
  );
}

const Description = ({ title, notes }: StatementLine) => (
  <Column gap="none" style={layout.shrink}>
    <Text variant="strong">{title}</Text>
    {notes.length > 0 && (
      <Text variant="caption" ink="secondary">
        {notes.join('\n')}
      </Text>
    )}
  </Column>
);

interface StatementLinesProps {
  title: string;
  statement: Statement;
  source: Remote;
  marking: Marking | undefined;
  /** Under the amount. */
  children?: ReactNode;
}

/** A statement or a draft, as a whole screen. A line leads to its stay, or else to the account. */
export function StatementLines({ title, statement, source, marking, children }: StatementLinesProps) {
  const { dealerId, dealerName, issuedOn, dueOn, closing, replaces } = statement;
  const { navigate } = useNavigation();
  const money = moneyFormat(statement.currency);
  const [label, cents] = closingOf(statement);
  const lines = useMemo(() => statement.lines.map((line, place) => ({ ...line, place })), [statement.lines]);

  const open = ({ assignmentId: id }: StatementLine) =>
    id ? navigate('Assignment', { id }) : navigate('Finance', { dealerId });
  const columns: TableColumn<StatementLine>[] = [
    { title: 'Description', flex: 5, cell: (line) => <Description {...line} /> },
    { title: 'Date', cell: ({ date }) => dateInWords(date) },
    { title: 'Days', flex: 0.6, numeric: true, cell: ({ days }) => days },
    { title: 'Rate', numeric: true, cell: ({ rate }) => rate && money(rate) },
    { title: 'Amount', numeric: true, cell: ({ amount }) => money(amount) },
  ];

  return (
    <TableScreen<(typeof lines)[number]>
      title={title}
      subtitle={dealerName}
      source={source}
      items={lines}
      keyOf={({ place }) => String(place)}
      columns={columns}
      onOpen={open}
      rowTestID="statement-line"
      empty={<Text ink="secondary">Nothing happened on the account. Its balance is carried on.</Text>}
      card={(line) => (
        <Card testID="statement-line">
          <MenuRow
            title={line.title}
            detail={line.notes.join('\n') + (line.rate ? `, at ${money(line.rate)} a day` : '')}
            trailing={<Text variant="strong">{money(line.amount)}</Text>}
            onPress={() => open(line)}
          />
        </Card>
      )}
    >
      <Hero
        label={dotted(label, periodInWords(statement))}
        amount={money(cents)}
        amountTestID="statement-closing"
        badge={marking && <Badge {...marking} onBrand testID="statement-status" />}
      >
        <Text ink="onBrand">
          {dotted(
            `Issued ${dateInWords(issuedOn)}`,
            toCents(closing) > 0 && `Due ${dateInWords(dueOn)}`,
            replaces.length > 0 && replacesInWords(replaces),
          )}
        </Text>
      </Hero>
      {children}
      <Sums statement={statement} />
    </TableScreen>
  );
}
