import { useEffect } from 'react';
import { findListedAssignment, useAssignment } from '@/api/assignments';
import { StayPanel } from '@/components/fee/StayPanel';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { dotted, vehicleName } from '@/utils/wording';
import { EndedStayActions } from '@/components/stays/StaffActions';
import type { ScreenOf } from '../../routes';

/** An ended assignment. A running one is shown as its space, wherever it has moved to. */
export function AssignmentPage({ navigation, route }: ScreenOf<'Assignment'>) {
  const { id } = route.params;
  const { staff } = useMember();
  const detail = useAssignment(id);
  const assignment = detail.data ?? findListedAssignment((listed) => listed.id === id)?.data;

  // A cached copy may be from before the car left, so it decides only when the server gives no answer.
  const settled = !detail.isFetching && (!detail.isStale || detail.isError);
  const runningIn = settled && assignment?.endedAt === null ? assignment.spaceId : null;
  useEffect(() => {
    if (runningIn) navigation.replace('Space', { id: runningIn });
  }, [runningIn, navigation]);

  return (
    <Screen
      title={assignment?.endedAt ? `Past stay in ${assignment.spaceLabel}` : 'Assignment'}
      subtitle={assignment && dotted(vehicleName(assignment.vehicle), assignment.dealerName)}
      source={detail}
    >
      {assignment?.endedAt ? (
        <StayPanel
          assignment={assignment}
          source={detail}
          actions={staff && <EndedStayActions assignment={assignment} />}
        />
      ) : (
        <NotLoaded source={detail} />
      )}
    </Screen>
  );
}
