import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLotMap } from '@/api/lots';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/ListScreen';
import { Loaded } from '@/components/ui/Loaded';
import { LotPicker } from '@/components/lots/LotPicker';
import { MapLegend } from '@/components/map/MapLegend';
import { MapScreen } from '@/components/map/MapScreen';
import { MenuRow } from '@/components/ui/MenuRow';
import { NoLots } from '@/components/lots/NoLots';
import { Screen } from '@/components/ui/Screen';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { SPACE_MARKINGS } from '@/utils/wording';

const TITLE = 'Lot map';

export function LotMapPage() {
  const { navigate } = useNavigation();
  const { lots, lot } = useCurrentLot();
  const map = useLotMap(lot?.id);
  // The grid holds only the cells in view, so the list is how a screen reader goes through them all.
  const [asList, setAsList] = useState(false);

  if (!lot) {
    return (
      <Screen title={TITLE} source={lots}>
        <Loaded source={lots}>{() => <NoLots />}</Loaded>
      </Screen>
    );
  }

  const screen = {
    title: TITLE,
    subtitle: lot.name,
    source: map,
    accessory: (
      <IconButton
        label={asList ? 'Show as a map' : 'Show as a list'}
        icon={asList ? 'grid-outline' : 'list-outline'}
        onPress={() => setAsList(!asList)}
      />
    ),
    children: (
      <>
        <LotPicker lots={lots.data} value={lot.id} onChange={chooseLot} />
        <MapLegend spaces={map.data?.spaces} />
      </>
    ),
  };

  if (!asList)
    return (
      <MapScreen {...screen} lotId={lot.id} onPress={({ space }) => space && navigate('Space', { id: space.id })} />
    );
  return (
    <ListScreen
      {...screen}
      items={map.data?.spaces}
      keyOf={({ id }) => id}
      renderItem={({ id, label, state, hasCharger }) => (
        <Card>
          <MenuRow
            title={label}
            detail={hasCharger ? 'Has a charger' : undefined}
            trailing={<Badge {...SPACE_MARKINGS[state]} />}
            onPress={() => navigate('Space', { id })}
          />
        </Card>
      )}
    />
  );
}
