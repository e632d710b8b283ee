import { toCents, type Assignment, type Entry } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useBalances, useLedger } from '@/api/ledger';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { BalanceHero } from '@/components/finance/BalanceHero';
import { AccruingRow, EntryRow } from '@/components/finance/LedgerRows';
import { ReverseDialog } from '@/components/finance/ReverseDialog';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { answerForAssignments } from '@/utils/feeCheck';
import { ledgerRows, type LedgerRow } from '@/utils/ledgerRows';
import { counted } from '@/utils/wording';

/** Beyond this, running fees would push the payments out of sight. */
const ACCRUING_SHOWN_AT_FIRST = 3;

interface FinanceHistoryProps {
  dealerId?: string;
  spaceId?: string;
  children?: ReactNode;
}

type HistoryRow = Assignment | LedgerRow | { folded: number };

export function FinanceHistory({ dealerId, spaceId, children }: FinanceHistoryProps) {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const balances = useBalances(dealerId);
  const ledger = useLedger({ dealerId, spaceId });
  const [unfolded, setUnfolded] = useState(false);
  const [reversing, setReversing] = useState<Entry>();

  const { items: entries, accruing, accruingCount = 0 } = ledger.data ?? {};
  const answer = useMemo(() => (accruing?.length ? answerForAssignments(accruing) : null), [accruing]);
  const shown = (unfolded ? accruing : accruing?.slice(0, ACCRUING_SHOWN_AT_FIRST)) ?? [];
  const folded = accruingCount - shown.length;
  const rows: HistoryRow[] | undefined = entries && [
    ...shown,
    ...(folded > 0 ? [{ folded }] : []),
    ...ledgerRows(entries, !!spaceId),
  ];

  const spaceLabel = spaceId && (entries?.[0] ?? accruing?.[0])?.spaceLabel;
  const dealer = dealerId ? balances.data?.items[0] : undefined;
  const withDealer = staff && !dealerId;

  function renderRow(row: HistoryRow) {
    if ('entry' in row) return <EntryRow row={row} withDealer={withDealer} onReverse={() => setReversing(row.entry)} />;
    if ('fee' in row) return <AccruingRow assignment={row} withDealer={withDealer} />;
    if (unfolded) {
      return <Text ink="secondary">{counted(row.folded, 'smaller running fee')} not shown. See them by dealer.</Text>;
    }
    return (
      <Button
        variant="outlined"
        label={`Show ${counted(row.folded, 'more running fee')}`}
        onPress={() => setUnfolded(true)}
      />
    );
  }

  return (
    <>
      <ListScreen
        title="Finance"
        subtitle={spaceLabel ? `Space ${spaceLabel}` : dealer?.displayName}
        source={ledger}
        items={rows}
        keyOf={(row) => ('entry' in row ? row.entry.id : 'fee' in row ? row.id : 'folded')}
        renderItem={renderRow}
        empty={<EmptyState icon="receipt-outline" title="No transactions" hint="Charges and payments show up here." />}
      >
        {!spaceId && (
          <BalanceHero label={withDealer ? 'Total outstanding' : 'Outstanding balance'} balances={balances} />
        )}
        {staff && dealer && (
          <Button
            writes
            label="Settle"
            disabled={toCents(dealer.outstanding) === 0}
            onPress={() => navigate('Settle', { dealerId: dealer.dealerId })}
          />
        )}
        {children}
        {answer && <FeeCheckLine answer={answer} source={ledger} testID="list-check" />}
      </ListScreen>
      {reversing && <ReverseDialog entry={reversing} onClose={() => setReversing(undefined)} />}
    </>
  );
}
