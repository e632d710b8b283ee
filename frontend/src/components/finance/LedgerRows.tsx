import { dateInWords, isReversible, type Assignment, type Entry } from '@lotkeeper/core';
import type { ReactNode } from 'react';
import { useIsCovered } from '@/api/ledger';
import { useLiveFee } from '@/hooks/useLiveFee';
import { useMoney } from '@/hooks/useMember';
import type { MoneyFormat } from '@/utils/formatMoney';
import { carAndLot, describeEntry, isExcess, partOfPayment, spacesOf, wholeCents } from '@/utils/ledgerRows';
import { counted, dotted, vehicleName } from '@/utils/wording';
import { ReceiptButton } from '@/components/statements/ReceiptButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout, Row } from '@/components/ui/Layout';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** An entry or a running fee, in the parts that a card and a table both show. */
export interface LedgerRow {
  key: string;
  title: string;
  /** A running fee has none. */
  date?: string;
  dealerName: string;
  car: string;
  note: ReactNode;
  amount: ReactNode;
  by?: string;
  actions?: ReactNode;
  onOpen?: () => void;
}

function RunningAmount({ assignment }: { assignment: Assignment }) {
  return <Text variant="cardTitle">{useMoney()(useLiveFee(assignment).amountCents)}</Text>;
}

function RunningNote({ assignment }: { assignment: Assignment }) {
  const covered = useIsCovered(assignment.dealerId);
  return dotted(`${counted(useLiveFee(assignment).chargedDays, 'day')} so far`, covered && 'Covered by credit');
}

/** A running fee stands in for its charge until the car leaves. */
export function accruingRow(assignment: Assignment, onOpen: () => void): LedgerRow {
  const { id, spaceLabel, dealerName, vehicle, description, lotName } = assignment;
  return {
    key: id,
    title: dotted('Overtime charge', spaceLabel),
    dealerName,
    car: carAndLot({ car: vehicle ? vehicleName(vehicle) : description, vin: vehicle?.vin ?? null, lotName }),
    note: <RunningNote assignment={assignment} />,
    amount: <RunningAmount assignment={assignment} />,
    onOpen,
  };
}

interface EntryRowOptions {
  money: MoneyFormat;
  /** A space's history shows its share of a payment. */
  bySpace: boolean;
  onOpen: (() => void) | undefined;
  /** For staff. */
  onReverse: (() => void) | undefined;
}

export function entryRow(entry: Entry, { money, bySpace, onOpen, onReverse }: EntryRowOptions): LedgerRow {
  const { title, sign, ink } = describeEntry(entry);
  const excess = !bySpace && entry.excess && `${money(entry.excess)} of it as credit`;
  const reversible = onReverse && isReversible(entry.kind) && !entry.reversed && !isExcess(entry);
  return {
    key: entry.id,
    title: dotted(title, spacesOf(entry)),
    date: dateInWords(entry.date),
    dealerName: entry.dealerName,
    car: carAndLot(entry) || dotted(...new Set(entry.allocations.map(({ lotName }) => lotName))),
    note: dotted(entry.reference, partOfPayment(entry, entry.amount, money), excess),
    amount: (
      <Text variant="cardTitle" ink={ink}>
        {sign + money(bySpace ? entry.amount : wholeCents(entry))}
      </Text>
    ),
    by: entry.createdByName,
    actions: (
      <Row>
        <ReceiptButton entry={entry} />
        {reversible && <Button writes variant="text" label="Reverse" onPress={onReverse} />}
      </Row>
    ),
    onOpen,
  };
}

function Small({ children }: { children: ReactNode }) {
  if (!children) return null;
  return (
    <Text variant="caption" ink="secondary" style={layout.shrink}>
      {children}
    </Text>
  );
}

const ACCRUING = <Badge label="Accruing" tone="red" />;

export function LedgerCard({ row, withDealer }: { row: LedgerRow; withDealer: boolean }) {
  const summary = (
    <Column gap="tight">
      <Row gap="gap">
        <Text variant="cardTitle" style={layout.grow}>
          {row.title}
        </Text>
        {row.amount}
      </Row>
      <Small>{dotted(withDealer && row.dealerName, row.car)}</Small>
      <Row style={layout.spread}>
        <Small>{row.note}</Small>
        {!row.date && ACCRUING}
      </Row>
    </Column>
  );
  return (
    <Card edge={row.date ? undefined : 'red'} testID="ledger-row">
      {row.onOpen ? <Touchable onPress={row.onOpen}>{summary}</Touchable> : summary}
      {!!row.date && (
        <Row style={layout.spread}>
          <Small>{dotted(row.date, `by ${row.by}`)}</Small>
          <Row style={layout.snug}>{row.actions}</Row>
        </Row>
      )}
    </Card>
  );
}

const DEALER_COLUMN: TableColumn<LedgerRow> = { title: 'Dealer', flex: 3, cell: (row) => row.dealerName };

export const ledgerColumns = (withDealer: boolean): TableColumn<LedgerRow>[] => [
  { title: 'Entry', flex: 4, cell: (row) => row.title },
  { title: 'Date', flex: 2.4, cell: (row) => row.date ?? ACCRUING },
  ...(withDealer ? [DEALER_COLUMN] : []),
  { title: 'Car and lot', flex: 4, cell: (row) => <Small>{row.car}</Small> },
  { title: 'Reference', flex: 3.6, cell: (row) => <Small>{row.note}</Small> },
  { title: 'By', flex: 2, cell: (row) => <Small>{row.by}</Small> },
  { title: 'Amount', flex: 2.8, numeric: true, cell: (row) => row.amount },
  { title: 'Actions', flex: 4.6, numeric: true, cell: (row) => row.actions },
];
