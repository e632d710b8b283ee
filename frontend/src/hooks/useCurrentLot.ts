import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { fetchMapAhead, useLots } from '@/api/lots';
import { useDevice } from '@/store/device';

export const chooseLot = (lastLotId: string) => useDevice.setState({ lastLotId });

/** The lot that was last looked at on this device, or else the first. */
export function useCurrentLot() {
  const lots = useLots();
  const lastLotId = useDevice((device) => device.lastLotId);
  return { lots, lot: lots.data?.find(({ id }) => id === lastLotId) ?? lots.data?.[0] };
}

/** The dashboard has the network and the processor to itself for this long. */
const BEFORE_THE_MAP_MS = 500;

/** Loads the map and draws its tab out of sight, ahead of the tap that opens it. */
export function useMapAhead(dashboardLoaded: boolean): void {
  const navigation = useNavigation();
  const lotId = useCurrentLot().lot?.id;
  useEffect(() => {
    if (!lotId || !dashboardLoaded) return;
    const drawAhead = () => {
      if (navigation.isFocused() && navigation.getState()?.type === 'tab')
        navigation.dispatch(CommonActions.preload('Map'));
    };
    const timer = setTimeout(() => void fetchMapAhead(lotId).then(drawAhead), BEFORE_THE_MAP_MS);
    return () => clearTimeout(timer);
  }, [lotId, dashboardLoaded, navigation]);
}
