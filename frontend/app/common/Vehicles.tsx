import { VEHICLE_STATUSES, type VehicleStatus } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useVehicles } from '../../src/api/vehicles';
import { Badge } from '../../src/components/Badge';
import { Card } from '../../src/components/Card';
import { Chips } from '../../src/components/Chips';
import { EmptyState } from '../../src/components/EmptyState';
import { layout, Row } from '../../src/components/Layout';
import { ListScreen } from '../../src/components/ListScreen';
import { Text } from '../../src/components/Text';
import { VehicleTitle } from '../../src/components/VehicleFacts';
import { useMember } from '../../src/hooks/useMember';
import { dotted, VEHICLE_MARKINGS } from '../../src/utils/wording';

const STATUSES = VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_MARKINGS[value].label }));

export function Vehicles() {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const [status, setStatus] = useState<VehicleStatus>('on_lot');
  const vehicles = useVehicles(status);
  const { label, tone } = VEHICLE_MARKINGS[status];

  return (
    <ListScreen
      title="Vehicles"
      source={vehicles}
      items={vehicles.data?.items}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="car-outline"
          title={`No vehicles ${label.toLowerCase()}`}
          hint="Scan a VIN to add a vehicle"
          action={{ label: 'Scan a VIN', onPress: () => navigate('Tabs', { screen: 'Scan' }) }}
        />
      }
      renderItem={(vehicle) => (
        <Card testID="vehicle-row" onPress={() => navigate('Vehicle', { id: vehicle.id })}>
          <Row style={[layout.spread, layout.top]}>
            <VehicleTitle vehicle={vehicle} />
            <Badge tone={tone} label={(status === 'on_lot' && vehicle.spaceLabel) || label} />
          </Row>
          <Text variant="caption" ink="secondary" numberOfLines={2}>
            {dotted(vehicle.vin, staff && vehicle.dealerName)}
          </Text>
        </Card>
      )}
    >
      <Chips label="Status" options={STATUSES} value={status} onChange={setStatus} />
    </ListScreen>
  );
}
