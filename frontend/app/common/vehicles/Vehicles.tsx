import { VEHICLE_STATUSES, type VehicleStatus } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLots } from '@/api/lots';
import { useVehicles } from '@/api/vehicles';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { CarSearchBox, useCarSearch } from '@/components/vehicles/CarSearchBox';
import { VehicleTitle } from '@/components/vehicles/VehicleFacts';
import { useMember } from '@/hooks/useMember';
import { dotted, VEHICLE_MARKINGS } from '@/utils/wording';

const STATUSES = VEHICLE_STATUSES.map((value) => ({ value, label: VEHICLE_MARKINGS[value].label }));

export function Vehicles() {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const [status, setStatus] = useState<VehicleStatus>('on_lot');
  const search = useCarSearch();
  const { q } = search;
  // A search looks at every status, so that a car that has left is found too.
  const vehicles = useVehicles(q ? { q } : { status });
  const severalLots = (useLots().data?.length ?? 0) > 1;

  return (
    <ListScreen
      title="Vehicles"
      source={vehicles}
      items={vehicles.data?.items}
      keyOf={({ id }) => id}
      empty={
        q ? (
          <EmptyState
            icon="search-outline"
            title="Nothing matches"
            hint="Try fewer words. A car with no VIN is found on the dashboard."
          />
        ) : (
          <EmptyState
            icon="car-outline"
            title={`No vehicles ${VEHICLE_MARKINGS[status].label.toLowerCase()}`}
            hint="Scan a VIN to add a vehicle"
            action={{ label: 'Scan a VIN', onPress: () => navigate('Tabs', { screen: 'Scan' }) }}
          />
        )
      }
      renderItem={(vehicle) => (
        <Card testID="vehicle-row" onPress={() => navigate('Vehicle', { id: vehicle.id })}>
          <Row style={[layout.spread, layout.top]}>
            <VehicleTitle vehicle={vehicle} />
            <Badge
              {...VEHICLE_MARKINGS[vehicle.status]}
              {...(vehicle.status === 'on_lot' && vehicle.spaceLabel && { label: vehicle.spaceLabel })}
            />
          </Row>
          <Text variant="caption" ink="secondary" numberOfLines={2}>
            {dotted(vehicle.vin, vehicle.stockNumber, staff && vehicle.dealerName, severalLots && vehicle.lotName)}
          </Text>
        </Card>
      )}
    >
      <CarSearchBox label="Search vehicles" search={search} />
      {!q && <Chips label="Status" options={STATUSES} value={status} onChange={setStatus} />}
    </ListScreen>
  );
}
