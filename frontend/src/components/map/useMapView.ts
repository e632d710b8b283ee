import { feeAt, PHASES, SPACE_STATES, stayOf, type Space, type StayOnMap } from '@lotkeeper/core';
import { useMemo } from 'react';
import { useMember } from '@/hooks/useMember';
import { useTick } from '@/hooks/useTick';
import { describeSpace, PHASE_MARKINGS, SPACE_MARKINGS } from '@/utils/wording';
import type { CellLook, SpaceLook } from './cellLooks';
import type { LegendEntry } from './MapLegend';

export interface MapView {
  by: 'state' | 'time';
  /** Other dealers' spaces are drawn pale. */
  dealerId?: string;
  soughtId?: string;
}

const LEGENDS = {
  state: SPACE_STATES.map((look) => ({ look, label: SPACE_MARKINGS[look].label })),
  time: [
    ...PHASES.map((look) => ({ look, label: PHASE_MARKINGS[look].label })),
    { look: 'free' as const, label: 'No car' },
  ],
};

/** How each space looks in a view. The map is redrawn at the moment that a stay changes its phase, and not between. */
export function useMapView(
  { by, dealerId, soughtId }: MapView,
  spaces: Space[] | undefined,
  stays: StayOnMap[] | undefined,
) {
  const { staff } = useMember();
  const { bySpace, steps } = useMemo(() => {
    const chosen = stays?.filter((stay) => !dealerId || stay.dealerId === dealerId) ?? [];
    const bySpace = new Map(chosen.map((stay) => [stay.spaceId, stayOf({ ...stay, endedAt: null })]));
    const fees = [...bySpace.values()].map((stay) => feeAt(stay, stay.startedAtMs));
    return { bySpace, steps: fees.flatMap((fee) => [fee.includedEndsAtMs + 1, fee.graceEndsAtMs + 1]) };
  }, [stays, dealerId]);
  const lastStepMs = useTick((nowMs) =>
    steps.reduce((last, stepMs) => (stepMs <= nowMs ? Math.max(last, stepMs) : last), 0),
  );

  function lookAt({ id, state }: Space): CellLook {
    const stay = bySpace.get(id);
    if (by === 'state' && (stay || !dealerId)) return state;
    if (state === 'available' || state === 'requested') return 'free';
    return stay ? feeAt(stay, lastStepMs).phase : 'taken';
  }

  function lookOf(space: Space): SpaceLook {
    const look = lookAt(space);
    const chosen = bySpace.has(space.id) && look !== 'free' && look !== 'available';
    const sought = space.id === soughtId;
    const whose = staff ? dealerId && "this dealer's" : 'yours';
    const phase = PHASES.find((one) => one === look);
    const words = [describeSpace(space), phase, chosen && whose, sought && 'found'];
    return { look, phase, own: chosen && !staff, sought, description: words.filter(Boolean).join(', ') };
  }

  const looks = by === 'time' && !stays ? undefined : spaces?.map(lookAt);
  const legend: LegendEntry[] = LEGENDS[by].map((entry) => ({
    ...entry,
    count: looks?.filter((look) => look === entry.look).length,
  }));
  return { lookOf, legend };
}
