import { useAssignment } from '@/api/assignments';
import { useVehicle } from '@/api/vehicles';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { FeeCheckLine } from '@/components/fee/FeeCheckLine';
import { StayCard } from '@/components/fee/StayCard';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { VehicleFacts } from '@/components/vehicles/VehicleFacts';
import { serverNow } from '@/services/serverClock';
import { answerForAssignments } from '@/utils/feeCheck';
import { dayAndTime } from '@/utils/formatTime';
import { VEHICLE_MARKINGS } from '@/utils/wording';
import type { ScreenOf } from '../../routes';

export function VehiclePage({ navigation, route }: ScreenOf<'Vehicle'>) {
  const { id } = route.params;
  const record = useVehicle(id);
  const stay = useAssignment(record.data?.assignmentId ?? null);
  return (
    <Screen
      title="Vehicle"
      accessory={record.data && <Badge {...VEHICLE_MARKINGS[record.data.status]} />}
      source={record}
    >
      <Loaded source={record}>
        {(vehicle) => (
          <>
            <Card>
              <VehicleFacts vehicle={vehicle} dealerName={vehicle.dealerName} />
              {vehicle.soldAt !== null && (
                <Line label="Sold" value={dayAndTime(Date.parse(vehicle.soldAt), serverNow())} />
              )}
            </Card>
            {stay.data && (
              <>
                <StayCard assignment={stay.data} />
                <FeeCheckLine answer={answerForAssignments([stay.data])} source={stay} testID="list-check" />
              </>
            )}
            {vehicle.status === 'off_lot' && (
              <Text ink="secondary">It is in no space. To check it in, scan its VIN again and choose the space.</Text>
            )}
            {vehicle.status !== 'sold' && (
              <Button writes label="Mark sold" onPress={() => navigation.navigate('MarkSold', { id })} />
            )}
            <Button
              writes
              variant="outlined"
              label="Correct the vehicle"
              onPress={() => navigation.navigate('CorrectVehicle', { id })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
