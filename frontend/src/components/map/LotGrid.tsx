import type { LotMap, Space } from '@lotkeeper/core';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, Text, View, type LayoutRectangle } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';
import { describeSpace } from '../../utils/wording';
import { layout } from '../Layout';
import { CellShapes, type CellShape } from './CellShapes';
import { GAP, pitchFor, spanInView } from './gridGeometry';

const MARGIN = spacing.gutter;
/** Drawn beyond the edge once scrolling has begun, so that a flick shows no blank. */
const SPARE_CELLS = 2;

interface LotGridProps {
  map: LotMap;
  /** Draws the cells that are not spaces too, and lets them be tapped. */
  withGaps?: boolean;
  onPress: (cell: { row: number; col: number; space: Space | undefined }) => void;
}

/** Draws only the cells in view: a whole 30×30 lot is slow to paint, and too large a bitmap for Android. */
function Window({ map, withGaps, onPress, frame }: LotGridProps & { frame: LayoutRectangle }) {
  const { rows, cols } = map.lot;
  const [firstRow, setFirstRow] = useState<number>();
  const [firstCol, setFirstCol] = useState<number>();
  const byCell = useMemo(() => new Map(map.spaces.map((space) => [`${space.row} ${space.col}`, space])), [map.spaces]);

  const pitch = pitchFor(cols, frame.width - 2 * MARGIN);
  const size = pitch - GAP;
  const cellAt = (offset: number) => Math.max(1, Math.ceil((offset - MARGIN) / pitch));
  const spare = (firstRow ?? firstCol) === undefined ? 0 : SPARE_CELLS;
  const rowSpan = spanInView(firstRow ?? 1, frame.height, pitch, rows, spare);
  const colSpan = spanInView(firstCol ?? 1, frame.width, pitch, cols, spare);
  const origin = { left: (colSpan.first - 1) * pitch, top: (rowSpan.first - 1) * pitch };

  const shapes: CellShape[] = [];
  const targets = [];
  for (let row = rowSpan.first; row <= rowSpan.last; row++) {
    for (let col = colSpan.first; col <= colSpan.last; col++) {
      const space = byCell.get(`${row} ${col}`);
      if (!space && !withGaps) continue;
      const [left, top] = [(col - 1) * pitch, (row - 1) * pitch];
      shapes.push({
        x: left - origin.left,
        y: top - origin.top,
        look: space?.state ?? 'gap',
        hasCharger: !!space?.hasCharger,
      });
      targets.push(
        // Bare text, since a hundred Pressables take several times as long to mount.
        <Text
          key={`${row} ${col}`}
          role="button"
          aria-label={space ? `${space.label}, ${describeSpace(space)}` : `Row ${row}, column ${col}, not a space`}
          allowFontScaling={false}
          onPress={() => onPress({ row, col, space })}
          style={[
            styles.target,
            { left, top, width: size, height: size, paddingTop: size * 0.18, paddingBottom: size * 0.42 },
          ]}
        >
          {space?.label}
        </Text>,
      );
    }
  }

  return (
    <ScrollView
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setFirstRow(cellAt(nativeEvent.contentOffset.y))}
    >
      <ScrollView
        horizontal
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setFirstCol(cellAt(nativeEvent.contentOffset.x))}
        contentContainerStyle={styles.margin}
      >
        <View testID="lot-grid" style={{ width: cols * pitch - GAP, height: rows * pitch - GAP }}>
          <View pointerEvents="none" style={[styles.drawing, origin]}>
            <CellShapes
              cells={shapes}
              size={size}
              width={Math.max(0, (colSpan.last - colSpan.first + 1) * pitch - GAP)}
              height={Math.max(0, (rowSpan.last - rowSpan.first + 1) * pitch - GAP)}
            />
          </View>
          {targets}
        </View>
      </ScrollView>
    </ScrollView>
  );
}

export function LotGrid(props: LotGridProps) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  // A hidden screen measures as nothing, which must not lose the place it was scrolled to.
  const measure = (measured: LayoutRectangle) => measured.width > 0 && setFrame(measured);
  return (
    <View style={layout.grow} onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
      {frame && <Window key={props.map.lot.id} {...props} frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { flexGrow: 1, justifyContent: 'center', padding: MARGIN, paddingBottom: 2.5 * MARGIN },
  drawing: { position: 'absolute' },
  target: {
    position: 'absolute',
    borderRadius: radii.badge,
    color: colors.text,
    fontSize: typography.strong.fontSize,
    fontWeight: typography.strong.fontWeight,
    textAlign: 'center',
  },
});
