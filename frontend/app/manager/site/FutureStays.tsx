import { isolate, type FutureAssignment } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useFutureAssignments } from '@/api/site';
import { ClockNotice, inFull } from '@/components/site/ClockNotice';
import { Card, Line } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/services/serverClock';
import { dotted } from '@/utils/wording';

function Time({ label, at }: { label: string; at: string }) {
  const future = Date.parse(at) > serverNow();
  const marked = { detail: 'In the future', ink: 'red', strong: true } as const;
  return <Line label={label} value={inFull(Date.parse(at))} {...(future && marked)} />;
}

function FutureStay({ id, spaceLabel, lotName, dealerName, startedAt, endedAt }: FutureAssignment) {
  const { navigate } = useNavigation();
  return (
    <Card
      title={dotted(spaceLabel, isolate(lotName), isolate(dealerName))}
      onPress={() => navigate('Assignment', { id })}
    >
      <Time label="Arrived" at={startedAt} />
      {endedAt && <Time label="Left" at={endedAt} />}
    </Card>
  );
}

export function FutureStays() {
  const stays = useFutureAssignments();
  return (
    <ListScreen
      title="Dated in the future"
      source={stays}
      items={stays.data}
      keyOf={({ id }) => id}
      renderItem={(stay) => <FutureStay {...stay} />}
      empty={<EmptyState icon="checkmark-circle-outline" title="No stay is dated in the future" />}
    >
      <ClockNotice />
      {!!stays.data?.length && (
        <Text ink="secondary">
          These were entered while the server’s clock ran ahead. Open each one and use Put right to give the true time.
        </Text>
      )}
    </ListScreen>
  );
}
