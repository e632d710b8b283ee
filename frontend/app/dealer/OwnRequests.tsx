import type { SpaceRequest } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { dismissRequest, useOpenRequests } from '@/api/requests';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, layout } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAction } from '@/hooks/useAction';
import { dotted } from '@/utils/wording';

function Standing({ status }: Pick<SpaceRequest, 'status'>) {
  if (status === 'pending') return <Badge label="Waiting" tone="amber" />;
  return <Badge label={status === 'rejected' ? 'Rejected' : 'Cancelled'} tone="red" />;
}

/** What a dealer is waiting for, and what the lot turned down and why, until they dismiss it. */
export function OwnRequests() {
  const { navigate } = useNavigation();
  const requests = useOpenRequests().data;
  const dismiss = useAction(dismissRequest, undefined, { what: 'Dismissing the request' });
  if (!requests?.length) return null;

  return (
    <Card title="Your requests" testID="own-requests">
      {requests.map(({ id, spaceId, spaceLabel, lotName, status, reason, awaitsDismissal }) => (
        <Column key={id} gap="none">
          <MenuRow
            title={dotted(spaceLabel, lotName)}
            detail={reason ?? undefined}
            trailing={<Standing status={status} />}
            onPress={() => navigate('Space', { id: spaceId })}
          />
          {awaitsDismissal && (
            <Column style={layout.top}>
              <Button
                writes
                variant="text"
                label="Dismiss"
                description={`Dismiss ${dotted(spaceLabel, lotName)}`}
                onPress={() => dismiss.run(id)}
              />
            </Column>
          )}
        </Column>
      ))}
    </Card>
  );
}
