import type { Assignment } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';

export function DealerActions({ assignment: { id, vehicle } }: { assignment: Assignment }) {
  const { navigate } = useNavigation();
  return vehicle ? (
    <Button writes label="Mark sold" onPress={() => navigate('MarkSold', { id: vehicle.id })} />
  ) : (
    <Button
      writes
      icon="barcode-outline"
      label="Check in a vehicle"
      onPress={() => navigate('CheckIn', { assignmentId: id })}
    />
  );
}
