import type { SpaceState } from '@lotkeeper/core';
import Svg, { Path } from 'react-native-svg';
import { colors, tones } from '@/theme';
import { MARKS, roundedBox } from './gridGeometry';

/** A `gap` is a cell that is not a space. */
export type CellLook = SpaceState | 'gap';

export interface CellShape {
  x: number;
  y: number;
  look: CellLook;
  hasCharger: boolean;
}

const STROKE = 3;
const MARK_SPACING = 16;

// Each colour comes with a mark, for sunlight and for those who see colours otherwise.
const LOOKS: Record<CellLook, { fill: string; stroke: string; mark?: keyof typeof MARKS }> = {
  available: { fill: tones.green.fill, stroke: tones.green.fill },
  requested: { fill: tones.amber.tint, stroke: tones.amber.fill, mark: 'hourglass' },
  occupied: { fill: tones.grey.fill, stroke: tones.grey.fill, mark: 'car' },
  recharging: { fill: tones.blue.fill, stroke: tones.blue.fill, mark: 'car' },
  gap: { fill: colors.inset, stroke: colors.inset, mark: 'plus' },
};

interface CellShapesProps {
  cells: CellShape[];
  size: number;
  width: number;
  height: number;
  /** How far down a cell its marks sit. */
  marksAt?: number;
}

/** One path a state, however many cells there are. */
export function CellShapes({ cells, size, width, height, marksAt = 0.73 }: CellShapesProps) {
  const outlines = new Map<CellLook, string>();
  let marks = '';
  for (const { x, y, look, hasCharger } of cells) {
    const box = roundedBox(x + STROKE / 2, y + STROKE / 2, size - STROKE, size - STROKE, Math.min(8, size / 5));
    outlines.set(look, (outlines.get(look) ?? '') + box);
    const names = [LOOKS[look].mark, hasCharger && ('bolt' as const)].filter((name) => !!name);
    names.forEach((name, index) => {
      marks += MARKS[name](x + size / 2 + (index - (names.length - 1) / 2) * MARK_SPACING, y + size * marksAt);
    });
  }
  return (
    <Svg width={width} height={height} aria-hidden>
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
      <Path d={marks} fill={colors.text} />
    </Svg>
  );
}
