import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMember';
import { spacing } from '@/theme';
import type { CellLook } from './cellLooks';
import { CellShapes } from './CellShapes';

const SWATCH = 22;

const Swatch = memo(function Swatch({ look, own }: { look: CellLook; own?: boolean }) {
  const cells = [{ x: 0, y: 0, look, own, hasCharger: false }];
  return <CellShapes cells={cells} size={SWATCH} width={SWATCH} height={SWATCH} marksAt={0.5} />;
});

export interface LegendEntry {
  look: CellLook;
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
}

export function MapLegend({ entries }: { entries: LegendEntry[] }) {
  const { staff } = useMember();
  return (
    <Row testID="map-legend" style={[layout.wrap, styles.legend]}>
      {entries.map(({ look, label, count }) => (
        <Row key={look} gap="tight">
          <Swatch look={look} />
          <Text variant="caption">
            {label} {count}
          </Text>
        </Row>
      ))}
      {!staff && (
        <Row gap="tight">
          <Swatch own look="free" />
          <Text variant="caption">Yours</Text>
        </Row>
      )}
      <Row gap="tight">
        <Icon name="flash" size={14} ink="text" />
        <Text variant="caption">Charger</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: spacing.gap, rowGap: spacing.tight } });
