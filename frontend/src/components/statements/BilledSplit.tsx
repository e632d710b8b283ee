import { useNavigation } from '@react-navigation/native';
import { useAgeing } from '@/api/statements';
import { Card, Line, Rule } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { useMoney } from '@/hooks/useMember';

/** How much of a dealer's balance has been billed, and the way to their statements. */
export function BilledSplit({ dealerId }: { dealerId: string }) {
  const { navigate } = useNavigation();
  const money = useMoney();
  const debt = useAgeing(dealerId).data?.items[0];
  return (
    <Card testID="billed-split">
      {debt && debt.outstanding !== '0.00' && (
        <>
          <Line label="Billed" value={money(debt.billed)} testID="billed" />
          {debt.overdue !== '0.00' && <Line label="Of that, overdue" value={money(debt.overdue)} ink="red" />}
          <Line label="Not yet billed" value={money(debt.notBilled)} testID="not-billed" />
          <Rule />
        </>
      )}
      <MenuRow icon="document-text-outline" title="Statements" onPress={() => navigate('Statements', { dealerId })} />
    </Card>
  );
}
