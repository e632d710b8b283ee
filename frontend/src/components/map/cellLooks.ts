import type { Phase, Space, SpaceState } from '@lotkeeper/core';
import { colors, tones } from '@/theme';
import { orUnknown } from '@/utils/unknownKinds';
import { describeSpace } from '@/utils/wording';
import type { MARKS } from './gridGeometry';

/** A `gap` is a cell that is not a space. `free` and `taken` are the pale ones that a view is not about. */
export type CellLook = SpaceState | Phase | 'gap' | 'free' | 'taken';

// Each colour comes with a mark, for sunlight and for those who see colours otherwise.
const OCCUPIED: { fill: string; stroke: string; mark?: keyof typeof MARKS } = {
  fill: tones.grey.fill,
  stroke: tones.grey.fill,
  mark: 'car',
};
export const LOOKS = orUnknown<CellLook, typeof OCCUPIED>(() => OCCUPIED, {
  available: { fill: tones.green.fill, stroke: tones.green.fill },
  requested: { fill: tones.amber.tint, stroke: tones.amber.fill, mark: 'hourglass' },
  occupied: OCCUPIED,
  recharging: { fill: tones.blue.fill, stroke: tones.blue.fill, mark: 'car' },
  included: { fill: tones.green.fill, stroke: tones.green.fill, mark: 'tick' },
  grace: { fill: tones.amber.fill, stroke: tones.amber.fill, mark: 'warning' },
  overtime: { fill: tones.red.fill, stroke: tones.red.fill, mark: 'rising' },
  gap: { fill: colors.inset, stroke: colors.inset, mark: 'plus' },
  free: { fill: colors.surface, stroke: colors.hairline },
  taken: { fill: colors.hairline, stroke: colors.hairline, mark: 'car' },
});

/** How a view shows one space, and says so to a screen reader. */
export interface SpaceLook {
  look: CellLook;
  description: string;
  /** Where the view is by time on lot. */
  phase?: Phase;
  own?: boolean;
  sought?: boolean;
}

export const lookOfState = (space: Space): SpaceLook => ({ look: space.state, description: describeSpace(space) });
