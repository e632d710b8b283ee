import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { spacing } from '@/theme';
import { layout } from '@/components/ui/Layout';
import { CellsInView, type CellsInViewProps } from './CellsInView';
import { pitchFor, spanInView } from './gridGeometry';

const MARGIN = spacing.gutter;
/** Drawn beyond the edge once scrolling has begun, so that a flick shows no blank. */
const SPARE_CELLS = 3;

export interface LotGridProps extends Pick<CellsInViewProps, 'withGaps' | 'onPress'> {
  map: CellsInViewProps['map'] | undefined;
  /** Stands in until the map comes. The room for it is measured meanwhile, so that it is drawn in one go. */
  children: ReactNode;
}

/** Scrolls both ways, and draws only the cells in view: a whole 30×30 lot is too large a bitmap for Android. */
export function LotGrid({ map, children, ...cells }: LotGridProps) {
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [firstRow, setFirstRow] = useState<number>();
  const [firstCol, setFirstCol] = useState<number>();
  // A hidden screen measures as nothing, which must not lose the place it was scrolled to.
  const measure = (measured: LayoutRectangle) => measured.width > 0 && setFrame(measured);

  const { rows = 1, cols = 1 } = map?.lot ?? {};
  const pitch = pitchFor(cols, (frame?.width ?? 0) - 2 * MARGIN);
  const cellAt = (offset: number) => Math.max(1, Math.ceil((offset - MARGIN) / pitch));
  const spare = (firstRow ?? firstCol) === undefined ? 0 : SPARE_CELLS;

  return (
    <View style={layout.grow} onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setFirstRow(cellAt(nativeEvent.contentOffset.y))}
      >
        {!map && children}
        <ScrollView
          horizontal
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => setFirstCol(cellAt(nativeEvent.contentOffset.x))}
          contentContainerStyle={styles.margin}
        >
          {map && frame && (
            <CellsInView
              {...cells}
              map={map}
              pitch={pitch}
              rowSpan={spanInView(firstRow ?? 1, frame.height - MARGIN, pitch, rows, spare)}
              colSpan={spanInView(firstCol ?? 1, frame.width - MARGIN, pitch, cols, spare)}
            />
          )}
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { flexGrow: 1, justifyContent: 'center', padding: MARGIN, paddingBottom: 2.5 * MARGIN },
});
