import { toCents, type Balance } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

/** What staff can write to a dealer's account. */
export function AccountActions({ balance: { dealerId, credit } }: { balance: Balance }) {
  const { navigate } = useNavigation();
  return (
    <>
      <Row>
        <Button writes grow label="Settle" onPress={() => navigate('Settle', { dealerId })} />
        <Button writes grow variant="outlined" label="Charge" onPress={() => navigate('Charge', { dealerId })} />
        <Button writes grow variant="outlined" label="Credit" onPress={() => navigate('Credit', { dealerId })} />
      </Row>
      {toCents(credit) > 0 && (
        <Button writes variant="outlined" label="Refund" onPress={() => navigate('Refund', { dealerId })} />
      )}
    </>
  );
}
