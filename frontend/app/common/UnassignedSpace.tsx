import type { SpaceDetail } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { TermsCard } from '../../src/components/form/TermsFields';
import { RequestCard } from '../../src/components/RequestCard';
import { Text } from '../../src/components/Text';
import { useMember } from '../../src/hooks/useMember';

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
  const { space, lot, request } = detail;
  const terms = <TermsCard terms={lot.terms} title="Terms for a new arrival" />;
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
