import { SPACE_STATES, type Space } from '@lotkeeper/core';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { SPACE_MARKINGS } from '../../utils/wording';
import { Icon } from '../Icon';
import { layout, Row } from '../Layout';
import { Text } from '../Text';
import { CellShapes } from './CellShapes';

const SWATCH = 22;

export function MapLegend({ spaces }: { spaces: Space[] }) {
  return (
    <Row testID="map-legend" style={[layout.wrap, styles.legend]}>
      {SPACE_STATES.map((look) => (
        <Row key={look} gap="tight">
          <CellShapes
            cells={[{ x: 0, y: 0, look, hasCharger: false }]}
            size={SWATCH}
            width={SWATCH}
            height={SWATCH}
            marksAt={0.5}
          />
          <Text variant="caption">
            {SPACE_MARKINGS[look].label} {spaces.filter(({ state }) => state === look).length}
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
