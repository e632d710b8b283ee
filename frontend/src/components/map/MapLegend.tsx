import { SPACE_STATES, type Space, type SpaceState } from '@lotkeeper/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { SPACE_MARKINGS } from '@/utils/wording';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CellShapes } from './CellShapes';

const SWATCH = 22;

const Swatch = memo(function Swatch({ look }: { look: SpaceState }) {
  const cells = [{ x: 0, y: 0, look, hasCharger: false }];
  return <CellShapes cells={cells} size={SWATCH} width={SWATCH} height={SWATCH} marksAt={0.5} />;
});

export function MapLegend({ spaces }: { spaces: Space[] | undefined }) {
  return (
    <Row testID="map-legend" style={[layout.wrap, styles.legend]}>
      {SPACE_STATES.map((look) => (
        <Row key={look} gap="tight">
          <Swatch look={look} />
          <Text variant="caption">
            {SPACE_MARKINGS[look].label} {spaces?.filter(({ state }) => state === look).length}
          </Text>
        </Row>
      ))}
      <Row gap="tight">
        <Icon name="flash" size={14} ink="text" />
        <Text variant="caption">Charger</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.gap, rowGap: spacing.tight } });
