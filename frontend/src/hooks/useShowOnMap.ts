import { useNavigation } from '@react-navigation/native';
import { chooseLot } from './useCurrentLot';

/** Opens the map of a space's lot, with that space in the middle and ringed. */
export function useShowOnMap() {
  const { navigate } = useNavigation();
  return ({ lotId, spaceId }: { lotId: string; spaceId: string }) => {
    chooseLot(lotId);
    navigate('Tabs', { screen: 'Map', params: { spaceId } }, { pop: true });
  };
}
