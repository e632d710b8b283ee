import { toInstant, type Corrected, type reopenInput } from '@lotkeeper/core';
import type * as z from 'zod';
import type { Transaction } from '../context';
import { setSpaceState } from '../lots/spaces';
import { stateChanged } from '../refusals';
import { bringVehicleBack } from './cars';
import { correctingOne } from './correcting';
import { findAssignment, requireNotVoid } from './detail';
import { recordEvent } from './events';
import { findSpaceIn, requireFree, requireUnused, type WayOn } from './space-rules';
import { updateStays } from './store';

const ANOTHER_SPACE: WayOn = { field: 'spaceId', advice: 'Choose a space that has been free since the departure' };

/** Takes back a release or a sale. In another space, the car counts as having moved there at the false departure. */
export async function reopenAssignment(
  work: Transaction,
  id: string,
  input: z.output<typeof reopenInput>,
): Promise<Corrected> {
  const stay = await findAssignment(work, id);
  const { endedAtMs, lotId, spaceLabel } = stay;
  requireNotVoid(stay);
  if (endedAtMs === null) throw stateChanged(`This car is now parked, in ${spaceLabel}`);

  const { spaceId = stay.spaceId, reason } = input;
  const space = await findSpaceIn(work, lotId, spaceId);
  const fromMs = Math.min(endedAtMs, work.nowMs);
  await requireFree(work, space);
  await requireUnused(work, [{ assignmentId: id, spaceId, fromMs, untilMs: Infinity }], () => ANOTHER_SPACE);

  return correctingOne(work, stay, input, async () => {
    await updateStays(work, [{ ...stay, spaceId, endedAtMs: null, vehicleId: await bringVehicleBack(work, stay) }]);
    await setSpaceState(work, spaceId, 'occupied');
    if (spaceId !== stay.spaceId) {
      const move = { leftSpaceId: stay.spaceId, atMs: fromMs };
      await recordEvent(work, stay, { kind: 'moved', from: spaceLabel, to: space.label, move });
    }
    await recordEvent(work, stay, { kind: 'reopened', from: toInstant(endedAtMs), reason });
  });
}
