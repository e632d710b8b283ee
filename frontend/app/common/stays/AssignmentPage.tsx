import { useEffect } from 'react';
import { newerInLists, useAssignment } from '@/api/assignments';
import { StayPanel } from '@/components/fee/StayPanel';
import { EndedStayActions, VoidStayActions } from '@/components/stays/StaffActions';
import { Card } from '@/components/ui/Card';
import { NotLoaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { carName } from '@/utils/carName';
import { dotted } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

/** An ended or void assignment. A running one is shown as its space, wherever it has moved to. */
export function AssignmentPage({ navigation, route }: ScreenOf<'Assignment'>) {
  const { id } = route.params;
  const { staff } = useMember();
  const detail = useAssignment(id);
  const listed = newerInLists(detail, detail.data, (other) => other.id === id);
  const assignment = listed?.data ?? detail.data;

  // A cached copy may be from before the car left, so it decides only when the server gives no answer.
  const settled = !detail.isFetching && (!detail.isStale || detail.isError);
  const runningIn = settled && assignment?.endedAt === null ? assignment.spaceId : null;
  useEffect(() => {
    if (!runningIn) return;
    const behind = navigation.getState().routes.at(-2);
    if (behind?.name === 'Space' && (behind.params as { id: string }).id === runningIn) navigation.goBack();
    else navigation.replace('Space', { id: runningIn });
  }, [runningIn, navigation]);

  if (!assignment?.endedAt) {
    return (
      <Screen title="Assignment" source={detail}>
        <NotLoaded source={detail} />
      </Screen>
    );
  }
  const { voidedAt, spaceId, spaceLabel, lotName, dealerName } = assignment;
  const Actions = voidedAt ? VoidStayActions : EndedStayActions;
  return (
    <Screen
      title={`${voidedAt ? 'Void' : 'Past'} stay in ${spaceLabel}`}
      subtitle={dotted(carName(assignment), dealerName, lotName)}
      source={listed ?? detail}
    >
      <StayPanel assignment={assignment} source={detail} actions={staff && <Actions assignment={assignment} />} />
      <Card>
        <MenuRow
          icon="grid-outline"
          title={`Space ${spaceLabel}`}
          detail="Its other stays and payments"
          onPress={() => navigation.push('Space', { id: spaceId })}
        />
      </Card>
    </Screen>
  );
}
