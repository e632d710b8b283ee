import type { Vehicle } from '@lotkeeper/core';
import { vehicleName } from '@/utils/wording';
import { Badge } from '@/components/ui/Badge';
import { Line } from '@/components/ui/Card';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function VehicleTitle({ vehicle }: { vehicle: Vehicle | null }) {
  return (
    <Row style={[layout.wrap, layout.shrink]}>
      <Text variant="cardTitle" style={layout.shrink}>
        {vehicleName(vehicle)}
      </Text>
      {vehicle && !vehicle.verified && <Badge label="Unverified" tone="amber" />}
    </Row>
  );
}

export function VehicleFacts({ vehicle, dealerName }: { vehicle: Vehicle | null; dealerName: string }) {
  return (
    <>
      <VehicleTitle vehicle={vehicle} />
      {vehicle && <Line label="VIN" value={vehicle.vin} />}
      <Line label="Dealer" value={dealerName} />
    </>
  );
}
