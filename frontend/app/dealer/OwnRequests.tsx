import { DAY_MS, toInstant } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useRequestHistory } from '@/api/requests';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { serverNow } from '@/services/serverClock';
import { dotted } from '@/utils/wording';

const REJECTION_SHOWN_MS = 3 * DAY_MS;

/** What a dealer is waiting for, and what was lately refused and why. */
export function OwnRequests() {
  const { navigate } = useNavigation();
  // To the day, so that the question stays the same from one draw to the next.
  const todayMs = Math.floor(serverNow() / DAY_MS) * DAY_MS;
  const requests = useRequestHistory(toInstant(todayMs - REJECTION_SHOWN_MS));
  if (requests.length === 0) return null;

  return (
    <Card title="Your requests" testID="own-requests">
      {requests.map(({ id, spaceId, spaceLabel, lotName, status, reason }) => (
        <MenuRow
          key={id}
          title={dotted(spaceLabel, lotName)}
          detail={reason ?? undefined}
          trailing={
            status === 'pending' ? <Badge label="Waiting" tone="amber" /> : <Badge label="Rejected" tone="red" />
          }
          onPress={() => navigate('Space', { id: spaceId })}
        />
      ))}
    </Card>
  );
}
