import type { Lot } from '@lotkeeper/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDealers } from '@/api/dealers';
import { useLotMap } from '@/api/lots';
import { useStaysOnMap } from '@/api/map';
import { Picker } from '@/components/form/Picker';
import { LotPicker } from '@/components/lots/LotPicker';
import { NoLots } from '@/components/lots/NoLots';
import { MapLegend } from '@/components/map/MapLegend';
import { MapResults } from '@/components/map/MapResults';
import { MapScreen } from '@/components/map/MapScreen';
import { useMapView, type MapView } from '@/components/map/useMapView';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { Loaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { CarSearchBox, useCarSearch } from '@/components/vehicles/CarSearchBox';
import { chooseLot, useCurrentLot } from '@/hooks/useCurrentLot';
import { useMember } from '@/hooks/useMember';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import { dotted, PHASE_MARKINGS, SPACE_MARKINGS } from '@/utils/wording';
import type { TabRoutes } from '../routes';

const TITLE = 'Lot map';
const VIEWS = [
  { value: 'state', label: 'Spaces' },
  { value: 'time', label: 'Time on lot' },
] satisfies { value: MapView['by']; label: string }[];

function DealerFilter({ value, onChange }: { value: string; onChange: (dealerId: string) => void }) {
  const dealers = useDealers().data?.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  const options = [{ value: '', label: 'All dealers' }, ...dealers];
  return <Picker label="Dealer" icon="business-outline" options={options} value={value} onChange={onChange} />;
}

function MapOfLot({ lot, lots = [], sought }: { lot: Lot; lots?: Lot[]; sought: TabRoutes['Map'] }) {
  const soughtId = sought?.spaceId;
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const showOnMap = useShowOnMap();
  const search = useCarSearch();
  const [by, setBy] = useState<MapView['by']>('state');
  const [dealerId, setDealerId] = useState('');
  // The grid holds only the cells in view, so the list is how a screen reader goes through them all.
  const [asList, setAsList] = useState(false);
  const map = useLotMap(lot.id);
  const stays = useStaysOnMap(!staff || by === 'time' || dealerId ? lot.id : undefined);
  const spaces = map.data?.spaces;
  const { lookOf, legend } = useMapView({ by, dealerId, soughtId }, spaces, stays.data?.items);
  const severalLots = lots.length > 1;

  function show(place: { lotId: string; spaceId: string }) {
    Keyboard.dismiss();
    search.setTyped('');
    showOnMap(place);
  }

  const header = {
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
  };
  const controls = (
    <>
      {(severalLots || staff) && (
        <Row>
          {severalLots && (
            <Column grow>
              <LotPicker lots={lots} value={lot.id} onChange={chooseLot} />
            </Column>
          )}
          {staff && (
            <Column grow>
              <DealerFilter value={dealerId} onChange={setDealerId} />
            </Column>
          )}
        </Row>
      )}
      <Chips label="View" options={VIEWS} value={by} onChange={setBy} />
      <MapLegend entries={legend} />
    </>
  );

  if (!asList) {
    return (
      <MapScreen
        {...header}
        lotId={lot.id}
        lookOf={lookOf}
        centre={spaces?.find(({ id }) => id === soughtId)}
        centreRequest={sought}
        instead={search.q && <MapResults q={search.q} map={map.data} severalLots={severalLots} onShow={show} />}
        onPress={({ space }) => space && navigate('Space', { id: space.id })}
      >
        <CarSearchBox label="Find a car or a space" search={search} />
        {!search.q && controls}
      </MapScreen>
    );
  }
  return (
    <ListScreen
      {...header}
      items={spaces
        ?.map((space) => ({ ...space, ...lookOf(space) }))
        .filter(({ look }) => !dealerId || (look !== 'free' && look !== 'taken'))}
      keyOf={({ id }) => id}
      renderItem={({ id, label, state, hasCharger, phase, own }) => (
        <Card>
          <MenuRow
            title={label}
            detail={dotted(own && 'Yours', hasCharger && 'Has a charger')}
            trailing={<Badge {...(phase ? PHASE_MARKINGS[phase] : SPACE_MARKINGS[state])} />}
            onPress={() => navigate('Space', { id })}
          />
        </Card>
      )}
    >
      {controls}
    </ListScreen>
  );
}

export function LotMapPage({ navigation, route }: BottomTabScreenProps<TabRoutes, 'Map'>) {
  const { lots, lot } = useCurrentLot();
  // While it is drawn ahead, out of sight, any tap comes first.
  if (!useDeferredValue(true, navigation.isFocused())) return null;
  if (lot) return <MapOfLot lot={lot} lots={lots.data} sought={route.params} />;
  return (
    <Screen title={TITLE} source={lots}>
      <Loaded source={lots}>{() => <NoLots />}</Loaded>
    </Screen>
  );
}
