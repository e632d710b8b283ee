import type { Entry, LedgerPage } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useBalances, useLedger } from '@/api/ledger';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { ExportButton } from '@/components/files/ExportButton';
import { AccountActions } from '@/components/finance/AccountActions';
import { AllocationsDialog } from '@/components/finance/AllocationsDialog';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { accruingRow, entryRow, LedgerCard, ledgerColumns } from '@/components/finance/LedgerRows';
import { PeriodFilter, type Period } from '@/components/finance/PeriodFilter';
import { ReverseDialog } from '@/components/finance/ReverseDialog';
import { BilledSplit } from '@/components/statements/BilledSplit';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout, Row } from '@/components/ui/Layout';
import { TableScreen } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useMember, useMoney } from '@/hooks/useMember';
import { answerForAssignments } from '@/utils/feeCheck';
import { isExcess } from '@/utils/ledgerRows';
import { counted, dotted } from '@/utils/wording';

/** Beyond this, running fees would push the payments out of sight. */
const ACCRUING_SHOWN_AT_FIRST = 3;

interface FinanceHistoryProps {
  dealerId?: string;
  spaceId?: string;
  children?: ReactNode;
}

/** From its history, since the space itself may have been removed. */
function spaceName({ items, accruing = [] }: LedgerPage, spaceId: string): string | undefined {
  const places = [...accruing, ...items, ...items.flatMap(({ allocations }) => allocations)];
  const place = places.find((one) => one.spaceId === spaceId);
  return place && dotted(`Space ${place.spaceLabel}`, place.lotName);
}

export function FinanceHistory({ dealerId, spaceId, children }: FinanceHistoryProps) {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const money = useMoney();
  const [period, setPeriod] = useState<Period>({});
  const [withZeros, setWithZeros] = useState(false);
  const [unfolded, setUnfolded] = useState(false);
  const [reversing, setReversing] = useState<Entry>();
  const [openedId, setOpenedId] = useState<string>();

  const filters = { dealerId, spaceId, ...period };
  const balances = useBalances(dealerId);
  const ledger = useLedger({ ...filters, sort: 'date', zeros: withZeros ? undefined : 'hide' });
  const withDealer = staff && !dealerId;
  const account = withDealer || spaceId ? undefined : balances.data?.items[0];

  // A running fee has no date, so it belongs to no period that has ended.
  const { accruing, accruingCount = 0 } = (!period.to && ledger.data) || {};
  const answer = useMemo(() => (accruing?.length ? answerForAssignments(accruing) : null), [accruing]);
  const running = accruing?.slice(0, unfolded ? undefined : ACCRUING_SHOWN_AT_FIRST) ?? [];
  const folded = accruingCount - running.length;
  const entries = ledger.data?.items.filter((entry) => spaceId || !isExcess(entry));
  const opened = entries?.find(({ id }) => id === openedId);

  function opener({ id, assignmentId, allocations, otherAllocations }: Entry) {
    if (allocations.length > 1 || otherAllocations.length > 0) return () => setOpenedId(id);
    return assignmentId ? () => navigate('Assignment', { id: assignmentId }) : undefined;
  }

  const rows = entries && [
    ...running.map((stay) => accruingRow(stay, () => navigate('Space', { id: stay.spaceId }))),
    ...entries.map((entry) => {
      const onReverse = staff ? () => setReversing(entry) : undefined;
      return entryRow(entry, { money, bySpace: !!spaceId, onOpen: opener(entry), onReverse });
    }),
  ];

  return (
    <>
      <TableScreen
        title="Finance"
        subtitle={spaceId ? ledger.data && spaceName(ledger.data, spaceId) : account?.displayName}
        source={ledger}
        items={rows}
        keyOf={({ key }) => key}
        columns={ledgerColumns(withDealer)}
        card={(row) => <LedgerCard row={row} withDealer={withDealer} />}
        onOpen={(row) => row.onOpen?.()}
        rowTestID="ledger-row"
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No transactions"
            hint={period.from ? 'Try other dates.' : 'Charges and payments show up here.'}
          />
        }
      >
        {!spaceId && (
          <BalanceHero label={withDealer ? 'Total outstanding' : 'Outstanding balance'} balances={balances} />
        )}
        {staff && account && <AccountActions balance={account} />}
        {account && <BilledSplit dealerId={account.dealerId} />}
        {children}
        <PeriodFilter period={period} onChange={setPeriod} />
        <Row style={[layout.spread, layout.wrap, layout.snug]}>
          <Button
            variant="text"
            label={`${withZeros ? 'Hide' : 'Show'} ${money(0)} charges`}
            onPress={() => setWithZeros(!withZeros)}
          />
          <ExportButton variant="text" url="/exports/ledger.csv" params={filters} fileName="ledger.csv" />
        </Row>
        {answer && <FeeCheckLine answer={answer} source={ledger} testID="list-check" />}
        {accruingCount > ACCRUING_SHOWN_AT_FIRST && (
          <Button
            variant="outlined"
            label={unfolded ? 'Show fewer running fees' : `Show ${counted(folded, 'more running fee')}`}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {unfolded && folded > 0 && (
          <Text ink="secondary">{counted(folded, 'smaller running fee')} not shown. See them by dealer.</Text>
        )}
      </TableScreen>
      {reversing && <ReverseDialog entry={reversing} onClose={() => setReversing(undefined)} />}
      {opened && <AllocationsDialog entry={opened} onClose={() => setOpenedId(undefined)} />}
    </>
  );
}
