import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CellsInView, type CellsInViewProps } from './CellsInView';
import { MARGIN, pitchFor, spanInView, type Cell, type Room } from './gridGeometry';

/** Drawn beyond the edge once scrolling has begun, so that a flick shows no blank. */
const SPARE_CELLS = 3;

export interface LotGridProps extends Pick<CellsInViewProps, 'map' | 'lookOf' | 'withGaps' | 'isHeld' | 'onPress'> {
  room: Room;
  /** Where it opens, if not at the first corner. */
  centre?: Cell;
}

/** Scrolls both ways, and draws only the cells in view: a whole 30×30 lot is too large a bitmap for Android. */
export function LotGrid({ room, centre, ...cells }: LotGridProps) {
  const [firstRow, setFirstRow] = useState<number>();
  const [firstCol, setFirstCol] = useState<number>();
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);

  const { rows, cols } = cells.map.lot;
  const pitch = pitchFor(cols, room.width - 2 * MARGIN);
  const cellAt = (offset: number) => Math.max(1, Math.ceil((offset - MARGIN) / pitch));
  const centring = (cell: number, length: number) => Math.max(0, MARGIN + (cell - 0.5) * pitch - length / 2);
  const spare = (firstRow ?? firstCol) === undefined ? 0 : SPARE_CELLS;

  return (
    <ScrollView
      ref={down}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setFirstRow(cellAt(nativeEvent.contentOffset.y))}
      onContentSizeChange={
        centre && (() => down.current?.scrollTo({ y: centring(centre.row, room.height), animated: false }))
      }
    >
      <ScrollView
        horizontal
        ref={across}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setFirstCol(cellAt(nativeEvent.contentOffset.x))}
        onContentSizeChange={
          centre && (() => across.current?.scrollTo({ x: centring(centre.col, room.width), animated: false }))
        }
        contentContainerStyle={styles.margin}
      >
        <CellsInView
          {...cells}
          pitch={pitch}
          rowSpan={spanInView(firstRow ?? 1, room.height - MARGIN, pitch, rows, spare)}
          colSpan={spanInView(firstCol ?? 1, room.width - MARGIN, pitch, cols, spare)}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  margin: { flexGrow: 1, justifyContent: 'center', padding: MARGIN, paddingBottom: 2.5 * MARGIN },
});
