import { isolate } from '@lotkeeper/core';
import { assignSpace } from '@/api/assignments';
import { correctAssignment } from '@/api/corrections';
import { saveVehicle } from '@/api/vehicles';
import type { Place } from '@/components/scan/places';
import type { ScannedCar } from '@/components/scan/scanForm';
import { carName } from '@/utils/carName';
import { vehicleName } from '@/utils/wording';

export interface Arrival {
  vin?: string;
  spaceId?: string;
  notice: string;
}

/** Whatever the place, it is one write. `replacedId` is the vehicle that the user saw there. */
export async function saveArrival(car: ScannedCar & { dealerId: string }, place: Place, replacedId: string | null) {
  const { vin, make, model, year, description, stockNumber, dealerId } = car;
  const vehicle = vin === undefined ? undefined : { vin, make, model, year };
  const arrival = (name = ''): Arrival => ({
    vin,
    spaceId: place.kind === 'none' ? undefined : place.spaceId,
    notice: `${isolate(name)} is ${place.kind === 'none' ? 'saved, off lot' : `checked in to ${place.label}`}`,
  });

  if (place.kind === 'free') {
    const stay = await assignSpace({ spaceId: place.spaceId, dealerId, vehicle, description, stockNumber });
    return arrival(carName(stay));
  }
  const assignmentId = place.kind === 'none' ? undefined : place.assignmentId;
  if (vehicle) {
    return arrival(
      vehicleName(
        await saveVehicle({ ...vehicle, dealerId, assignmentId, stockNumber, expectedVehicleId: replacedId }),
      ),
    );
  }
  if (place.kind !== 'waiting') throw new Error('A car with no VIN needs a space that has no car.');
  await correctAssignment(place.assignmentId, {
    description,
    stockNumber,
    expected: { description: null, vehicle: null },
  });
  return arrival(description);
}
