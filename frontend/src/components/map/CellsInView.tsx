import { LIMITS, type LotMap, type Space } from '@lotkeeper/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SpaceLook } from './cellLooks';
import { CellShapes, type CellShape } from './CellShapes';
import { CellTargets } from './CellTargets';
import type { CellTarget } from './CellTargets.shared';
import { GAP, type Cell, type Span } from './gridGeometry';

const NOT_A_SPACE: SpaceLook = { look: 'gap', description: 'not a space' };

const cellKey = (row: number, col: number) => row * LIMITS.lotSide + col;

export interface CellsInViewProps {
  map: LotMap;
  pitch: number;
  rowSpan: Span;
  colSpan: Span;
  lookOf: (space: Space) => SpaceLook;
  /** Draws the cells that are not spaces too, and lets them be tapped. */
  withGaps?: boolean;
  /** Such a cell ignores taps for now. */
  isHeld?: (cell: Cell) => boolean;
  onPress: (cell: { row: number; col: number; space: Space | undefined }) => void;
}

/** A part of the lot, in its place on a sheet the size of the whole. */
export function CellsInView({ map, pitch, rowSpan, colSpan, lookOf, withGaps, isHeld, onPress }: CellsInViewProps) {
  const { lot, spaces } = map;
  const byCell = useMemo(() => new Map(spaces.map((space) => [cellKey(space.row, space.col), space])), [spaces]);
  const lengthOf = (cells: number) => Math.max(0, cells * pitch - GAP);
  const origin = { left: (colSpan.first - 1) * pitch, top: (rowSpan.first - 1) * pitch };

  const shapes: CellShape[] = [];
  const targets: CellTarget[] = [];
  for (let row = rowSpan.first; row <= rowSpan.last; row++) {
    for (let col = colSpan.first; col <= colSpan.last; col++) {
      const key = cellKey(row, col);
      const space = byCell.get(key);
      if (!space && !withGaps) continue;
      const [left, top] = [(col - 1) * pitch, (row - 1) * pitch];
      const { description, ...look } = space ? lookOf(space) : NOT_A_SPACE;
      shapes.push({
        x: left - origin.left,
        y: top - origin.top,
        ...look,
        hasCharger: !!space?.hasCharger,
      });
      targets.push({
        key,
        left,
        top,
        label: space?.label,
        description: `${space?.label ?? `Row ${row}, column ${col}`}, ${description}`,
        held: isHeld?.({ row, col }),
        onPress: () => onPress({ row, col, space }),
      });
    }
  }

  return (
    <View testID="lot-grid" style={{ width: lengthOf(lot.cols), height: lengthOf(lot.rows) }}>
      <View pointerEvents="none" style={[styles.drawing, origin]}>
        <CellShapes
          cells={shapes}
          size={lengthOf(1)}
          width={lengthOf(colSpan.last - colSpan.first + 1)}
          height={lengthOf(rowSpan.last - rowSpan.first + 1)}
        />
      </View>
      <CellTargets targets={targets} size={lengthOf(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
