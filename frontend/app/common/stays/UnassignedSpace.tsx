import type { SpaceDetail } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useTermsFor } from '@/api/dealers';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TermsCard } from '@/components/lots/TermsFields';
import { RequestCard } from '@/components/requests/RequestCard';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';

const STANDINGS = {
  available: 'This space is free',
  requested: 'Another dealer has asked for this space',
  occupied: 'Another dealer has this space',
  recharging: "Another dealer's car is recharging here",
};

/** A space with no assignment that this member may see. */
export function UnassignedSpace({ detail, onRequest }: { detail: SpaceDetail; onRequest: () => void }) {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const { space, lot, request, removed } = detail;
  const applying = useTermsFor(lot, request?.dealerId);
  const terms = applying && <TermsCard terms={applying} title="Terms for a new arrival" />;
  if (removed) return <Card title="This space is no longer on the map" />;
  if (request) {
    return (
      <>
        <RequestCard request={request} />
        {terms}
      </>
    );
  }

  const open = space.state === 'available' || space.state === 'requested';
  return (
    <>
      <Card title={STANDINGS[space.state]}>
        <Text ink="secondary">
          Row {space.row}, column {space.col}, {space.hasCharger ? 'with a charger' : 'no charger'}.
        </Text>
        {staff && (
          <Button writes label="Assign" onPress={() => navigate('Assign', { lotId: lot.id, spaceId: space.id })} />
        )}
        {!staff && open && <Button writes label="Request" onPress={onRequest} />}
      </Card>
      {open && terms}
    </>
  );
}
