import { toCents, type Assignment, type Space } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { setRecharging } from '@/api/assignments';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/store/connection';

function SettleButton({ assignment: { id, dealerId } }: { assignment: Assignment }) {
  const { navigate } = useNavigation();
  return <Button writes grow label="Settle" onPress={() => navigate('Settle', { dealerId, assignmentId: id })} />;
}

export function StaffActions({ assignment, onMore }: { assignment: Assignment; onMore: () => void }) {
  const { navigate } = useNavigation();
  return (
    <Row>
      <SettleButton assignment={assignment} />
      <Button
        writes
        grow
        variant="outlined"
        label="Release"
        onPress={() => navigate('Release', { id: assignment.id })}
      />
      <IconButton outlined label="More actions" icon="ellipsis-horizontal" onPress={onMore} />
    </Row>
  );
}

export function EndedStayActions({ assignment }: { assignment: Assignment }) {
  const { navigate } = useNavigation();
  if (toCents(assignment.due) === 0) return null;
  return (
    <Row>
      <SettleButton assignment={assignment} />
      <Button writes grow variant="outlined" label="Waive" onPress={() => navigate('Waive', { id: assignment.id })} />
    </Row>
  );
}

interface MoreActionsProps {
  assignment: Assignment;
  space: Space | undefined;
  onClose: () => void;
}

export function MoreActionsSheet({ assignment: { id, vehicle, dealerId }, space, onClose }: MoreActionsProps) {
  const { navigate } = useNavigation();
  const offline = useIsOffline();
  const recharge = useAction((on: boolean) => setRecharging(id, on));
  const recharging = space?.state === 'recharging';

  const actions: (ComponentProps<typeof MenuRow> | null)[] = [
    {
      icon: 'barcode-outline',
      title: vehicle ? 'Replace the vehicle' : 'Check in a vehicle',
      onPress: () => navigate('CheckIn', { assignmentId: id }),
    },
    {
      icon: 'flash-outline',
      title: recharging ? 'Stop recharging' : 'Start recharging',
      detail: space?.hasCharger === false ? 'This space has no charger' : undefined,
      disabled: offline || !space?.hasCharger,
      onPress: () => recharge.run(!recharging),
    },
    { icon: 'swap-horizontal-outline', title: 'Move to another space', onPress: () => navigate('Move', { id }) },
    { icon: 'calendar-outline', title: 'Correct the arrival', onPress: () => navigate('CorrectArrival', { id }) },
    { icon: 'gift-outline', title: 'Waive part of the fee', onPress: () => navigate('Waive', { id }) },
    vehicle && {
      icon: 'pricetag-outline',
      title: 'Mark sold',
      onPress: () => navigate('MarkSold', { id: vehicle.id }),
    },
    {
      icon: 'receipt-outline',
      title: "Dealer's payments",
      detail: 'See them all, or reverse one',
      disabled: false,
      onPress: () => navigate('Finance', { dealerId }),
    },
  ];

  return (
    <Sheet title="More actions" onClose={onClose}>
      {actions.map(
        (action) =>
          action && (
            <MenuRow
              key={action.title}
              disabled={offline}
              {...action}
              onPress={() => {
                action.onPress();
                onClose();
              }}
            />
          ),
      )}
    </Sheet>
  );
}
