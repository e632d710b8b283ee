import type { LotMap, Space } from '@lotkeeper/core';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/theme';
import type { SpaceLook } from './cellLooks';
import { CellShapes } from './CellShapes';
import { CellTargets } from './CellTargets';
import type { CellTarget } from './CellTargets.shared';
import { GAP, MARGIN, SMALLEST_PITCH as PITCH, type Cell, type Room } from './gridGeometry';

interface WholeLotProps {
  map: LotMap;
  room: Room;
  lookOf: (space: Space) => SpaceLook;
  onZoom: (centre: Cell) => void;
}

/** The lot, drawn small enough to fit. Its cells are too small for a thumb, so a tap zooms in on a block of them. */
export function WholeLot({ map: { lot, spaces }, room, lookOf, onZoom }: WholeLotProps) {
  const [width, height] = [lot.cols * PITCH - GAP, lot.rows * PITCH - GAP];
  const scale = Math.min(1, (room.width - 2 * MARGIN) / width, (room.height - 3 * MARGIN) / height);
  const cellsASide = Math.ceil(sizes.target / (PITCH * scale));
  const blockSize = cellsASide * PITCH * scale;
  const labelled = cellsASide === 1;

  const blocks = new Map<number, CellTarget>();
  for (const { row, col, label } of spaces) {
    const [down, across] = [Math.floor((row - 1) / cellsASide), Math.floor((col - 1) / cellsASide)];
    const key = down * lot.cols + across;
    if (blocks.has(key)) continue;
    const middleOf = (block: number) => block * cellsASide + Math.ceil(cellsASide / 2);
    blocks.set(key, {
      key,
      left: across * blockSize,
      top: down * blockSize,
      label: labelled ? label : undefined,
      description: `Zoom in on ${label}`,
      onPress: () => onZoom({ row: middleOf(down), col: middleOf(across) }),
    });
  }
  const cells = spaces.map((space) => ({
    ...lookOf(space),
    x: (space.col - 1) * PITCH,
    y: (space.row - 1) * PITCH,
    hasCharger: space.hasCharger,
  }));

  return (
    <View style={styles.room}>
      <View testID="whole-lot" style={{ width: width * scale, height: height * scale }}>
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <CellShapes
            cells={cells}
            size={PITCH - GAP}
            width={width}
            height={height}
            scale={scale}
            marksAt={labelled ? undefined : 0.5}
          />
        </View>
        <CellTargets targets={[...blocks.values()]} size={labelled ? blockSize - GAP * scale : blockSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, alignItems: 'center', padding: MARGIN, overflow: 'hidden' } });
