import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';
import { LOOKS, type CellLook, type SpaceLook } from './cellLooks';
import { MARKS, roundedBox } from './gridGeometry';

export interface CellShape extends Omit<SpaceLook, 'description'> {
  x: number;
  y: number;
  hasCharger: boolean;
}

const STROKE = 3;
const RING = 5;
const MARK_SPACING = 16;

interface CellShapesProps {
  cells: CellShape[];
  size: number;
  width: number;
  height: number;
  /** Of the whole drawing. */
  scale?: number;
  /** How far down a cell its marks sit. */
  marksAt?: number;
}

/** One path a look, however many cells there are. */
export function CellShapes({ cells, size, width, height, scale = 1, marksAt = 0.73 }: CellShapesProps) {
  const box = ({ x, y }: CellShape, stroke: number) =>
    roundedBox(x + stroke / 2, y + stroke / 2, size - stroke, size - stroke, Math.min(8, size / 5));
  const outlines = new Map<CellLook, string>();
  let [marks, ownRings, soughtRing] = ['', '', ''];
  for (const cell of cells) {
    const { x, y, look, hasCharger, own, sought } = cell;
    outlines.set(look, (outlines.get(look) ?? '') + box(cell, STROKE));
    if (own) ownRings += box(cell, STROKE);
    if (sought) soughtRing += box(cell, RING);
    const names = ([LOOKS[look].mark, own && 'star', hasCharger && 'bolt'] as const).filter((name) => !!name);
    names.forEach((name, index) => {
      marks += MARKS[name](x + size / 2 + (index - (names.length - 1) / 2) * MARK_SPACING, y + size * marksAt);
    });
  }
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`} aria-hidden>
      {[...outlines].map(([look, path]) => (
        <Path
          key={look}
          testID={`cells-${look}`}
          d={path}
          fill={LOOKS[look].fill}
          stroke={LOOKS[look].stroke}
          strokeWidth={STROKE}
        />
      ))}
      {!!ownRings && <Path testID="cells-own" d={ownRings} fill="none" stroke={colors.brand} strokeWidth={STROKE} />}
      {!!soughtRing && <Path testID="cell-sought" d={soughtRing} fill="none" stroke={colors.text} strokeWidth={RING} />}
      <Path d={marks} fill={colors.text} />
    </Svg>
  );
}
