import { useLots } from '@/api/lots';
import { useDevice } from '@/store/device';

export const chooseLot = (lastLotId: string) => useDevice.setState({ lastLotId });

/** The lot that was last looked at on this device, or else the first. */
export function useCurrentLot() {
  const lots = useLots();
  const lastLotId = useDevice((device) => device.lastLotId);
  return { lots, lot: lots.data?.find(({ id }) => id === lastLotId) ?? lots.data?.[0] };
}
