import { toCents, waivableCents, type Assignment, type AssignmentDetail, type Space } from '@lotkeeper/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { setRecharging } from '@/api/assignments';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useIsOffline } from '@/store/connection';

function SettleButton({ assignment: { id, dealerId } }: { assignment: Assignment }) {
  const { navigate } = useNavigation();
  return <Button writes grow label="Settle" onPress={() => navigate('Settle', { dealerId, assignmentId: id })} />;
}

function PutRightButton({ id }: { id: string }) {
  const { navigate } = useNavigation();
  return (
    <Button writes variant="text" icon="build-outline" label="Put right" onPress={() => navigate('PutRight', { id })} />
  );
}

export function StaffActions({ assignment, onMore }: { assignment: Assignment; onMore: () => void }) {
  const { navigate } = useNavigation();
  const { id } = assignment;
  return (
    <Column gap="tight">
      <Row>
        <SettleButton assignment={assignment} />
        <Button writes grow variant="outlined" label="Release" onPress={() => navigate('Release', { id })} />
        <IconButton outlined label="More actions" icon="ellipsis-horizontal" onPress={onMore} />
      </Row>
      <PutRightButton id={id} />
    </Column>
  );
}

export function EndedStayActions({ assignment }: { assignment: Assignment }) {
  const { navigate } = useNavigation();
  const { id, fee, due, waived, billedBefore } = assignment;
  return (
    <Column gap="tight">
      {waivableCents(toCents(fee.amount), toCents(waived), toCents(billedBefore)) > 0 && (
        <Row>
          {toCents(due) > 0 && <SettleButton assignment={assignment} />}
          <Button writes grow variant="outlined" label="Waive" onPress={() => navigate('Waive', { id })} />
        </Row>
      )}
      <PutRightButton id={id} />
    </Column>
  );
}

export function VoidStayActions({ assignment }: { assignment: Assignment & Partial<AssignmentDetail> }) {
  const navigation = useNavigation();
  const { id, lotId, spaceId, replacedById } = assignment;
  const openReplacement = () => navigation.dispatch(StackActions.push('Assignment', { id: replacedById }));
  return replacedById ? (
    <Button variant="outlined" label="Open the stay that replaced it" onPress={openReplacement} />
  ) : (
    <Button writes label="Enter again" onPress={() => navigation.navigate('Assign', { lotId, spaceId, again: id })} />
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
  const recharging = space?.state === 'recharging';
  const recharge = useAction((on: boolean) => setRecharging(id, on), undefined, {
    what: 'Recharging',
    success: recharging ? 'Recharging has stopped' : 'Recharging has started',
  });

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
      writes: true,
      disabled: offline || !space?.hasCharger,
      onPress: () => recharge.run(!recharging),
    },
    { icon: 'swap-horizontal-outline', title: 'Move to another space', onPress: () => navigate('Move', { id }) },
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
