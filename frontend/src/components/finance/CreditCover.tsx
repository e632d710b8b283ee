import { toCents, type Assignment } from '@lotkeeper/core';
import { useBalances } from '@/api/ledger';
import { useMoney } from '@/hooks/useMember';
import { Text } from '@/components/ui/Text';

/** Says so where the dealer's credit meets a fee that is still running. */
export function CreditCover({ assignment: { dealerId, endedAt, due } }: { assignment: Assignment }) {
  const money = useMoney();
  const balance = useBalances(dealerId).data?.items[0];
  if (!balance || endedAt || toCents(due) === 0 || toCents(balance.covered) === 0) return null;
  const left = toCents(balance.credit) > 0 ? ` ${money(balance.credit)} of credit is left.` : '';
  return (
    <Text ink="green" testID="credit-cover">
      {toCents(balance.outstanding) === 0
        ? `Covered by credit, so there is nothing to pay.${left}`
        : `Credit covers ${money(balance.covered)} of this dealer's running fees.`}
    </Text>
  );
}
