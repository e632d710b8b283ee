import { exactLabelTest, type Assignment, type LotMap } from '@lotkeeper/core';
import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { useAssignments } from '@/api/assignments';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotLoaded } from '@/components/ui/Loaded';
import { MenuRow } from '@/components/ui/MenuRow';
import { page, useBottomRoom } from '@/components/ui/Screen';
import { useMember } from '@/hooks/useMember';
import { spacing } from '@/theme';
import { carName, stockLabel } from '@/utils/carName';
import { dotted, SPACE_MARKINGS } from '@/utils/wording';

interface MapResultsProps {
  q: string;
  map: LotMap | undefined;
  severalLots: boolean;
  onShow: (place: { lotId: string; spaceId: string }) => void;
}

/** What a search on the map finds. A parked car, or a space by its label, is shown in its place. */
export function MapResults({ q, map, severalLots, onShow }: MapResultsProps) {
  const { navigate } = useNavigation();
  const { staff } = useMember();
  const found = useAssignments({ q });
  const stays = found.data?.items;
  const isExact = exactLabelTest(q);
  const listed = new Set(stays?.filter(({ endedAt }) => !endedAt).map(({ spaceId }) => spaceId));
  const space = map?.spaces.find(({ id, label }) => isExact(label) && !listed.has(id));

  function row(stay: Assignment) {
    const { id, lotId, lotName, spaceId, spaceLabel, dealerName, vehicle, endedAt } = stay;
    return (
      <MenuRow
        icon={endedAt ? 'time-outline' : 'location-outline'}
        title={dotted(spaceLabel, carName(stay))}
        detail={dotted(staff && dealerName, severalLots && lotName, stockLabel(stay), vehicle?.vin)}
        trailing={endedAt && <Badge tone="grey" label="Left" />}
        onPress={() => (endedAt ? navigate('Assignment', { id }) : onShow({ lotId, spaceId }))}
      />
    );
  }
  const nothing = stays ? (
    <EmptyState icon="search-outline" title="Nothing matches" hint="Try fewer words." />
  ) : (
    <NotLoaded source={found} blocks={1} />
  );
  return (
    <FlatList
      testID="map-results"
      data={stays}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={
        map &&
        space &&
        stays && (
          <MenuRow
            icon="location-outline"
            title={`Space ${space.label}`}
            trailing={<Badge {...SPACE_MARKINGS[space.state]} />}
            onPress={() => onShow({ lotId: map.lot.id, spaceId: space.id })}
          />
        )
      }
      ListEmptyComponent={space && stays ? null : nothing}
      onEndReached={found.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[page.width, page.padding, { gap: spacing.gap }, useBottomRoom()]}
    />
  );
}
