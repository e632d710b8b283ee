import { useAssignment } from '../../src/api/assignments';
import { useVehicle } from '../../src/api/vehicles';
import { Badge } from '../../src/components/Badge';
import { Button } from '../../src/components/Button';
import { Card, Line } from '../../src/components/Card';
import { FeeCheckLine } from '../../src/components/fee/FeeCheckLine';
import { StayCard } from '../../src/components/fee/StayCard';
import { Loaded } from '../../src/components/Loaded';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { VehicleFacts } from '../../src/components/VehicleFacts';
import { serverNow } from '../../src/services/serverClock';
import { answerForAssignments } from '../../src/utils/feeCheck';
import { dayAndTime } from '../../src/utils/formatTime';
import { VEHICLE_MARKINGS } from '../../src/utils/wording';
import type { ScreenOf } from '../routes';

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
          </>
        )}
      </Loaded>
    </Screen>
  );
}
