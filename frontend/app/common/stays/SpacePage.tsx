import { useState } from 'react';
import { newerInLists } from '@/api/assignments';
import { useSpace } from '@/api/lots';
import { Badge } from '@/components/ui/Badge';
import { StayPanel } from '@/components/fee/StayPanel';
import { NotLoaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { showToast } from '@/store/overlays';
import { carName } from '@/utils/carName';
import { dotted, SPACE_MARKINGS } from '@/utils/wording';
import { RequestSheet } from '@/components/requests/RequestSheet';
import { MoreActionsSheet, StaffActions } from '@/components/stays/StaffActions';
import type { ScreenOf } from '../../routes';
import { DealerActions } from '@/components/stays/DealerActions';
import { SpacePast } from './SpacePast';
import { UnassignedSpace } from './UnassignedSpace';

export function SpacePage({ navigation, route }: ScreenOf<'Space'>) {
  const { id } = route.params;
  const { staff } = useMember();
  const detail = useSpace(id);
  const [sheet, setSheet] = useState<'request' | 'more' | null>(null);
  const closeSheet = () => setSheet(null);

  const { space, lot, removed } = detail.data ?? {};
  const listed = newerInLists(detail, detail.data?.assignment, ({ spaceId, endedAt }) => spaceId === id && !endedAt);
  const assignment = listed?.data ?? detail.data?.assignment;
  const state = listed && !detail.data?.assignment ? 'occupied' : space?.state;
  const marking = removed ? ({ label: 'Removed', tone: 'grey' } as const) : state && SPACE_MARKINGS[state];

  function backToMap() {
    showToast(`${space?.label} is requested`);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <Screen
      title={`Space ${space?.label ?? assignment?.spaceLabel ?? ''}`}
      subtitle={assignment ? dotted(carName(assignment), assignment.dealerName, assignment.lotName) : lot?.name}
      accessory={marking && <Badge {...marking} testID="space-state" />}
      source={listed ?? detail}
      overlay={
        sheet === 'request' && space && lot ? (
          <RequestSheet space={space} lot={lot} onSent={backToMap} onClose={closeSheet} />
        ) : (
          sheet === 'more' &&
          assignment && <MoreActionsSheet assignment={assignment} space={space} onClose={closeSheet} />
        )
      }
    >
      {assignment ? (
        <StayPanel
          assignment={assignment}
          source={detail}
          actions={
            staff ? (
              <StaffActions assignment={assignment} onMore={() => setSheet('more')} />
            ) : (
              <DealerActions assignment={assignment} />
            )
          }
        />
      ) : detail.data ? (
        <UnassignedSpace detail={detail.data} onRequest={() => setSheet('request')} />
      ) : (
        <NotLoaded source={detail} />
      )}
      {detail.data && <SpacePast detail={detail.data} />}
    </Screen>
  );
}
