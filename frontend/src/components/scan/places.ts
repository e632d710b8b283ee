import type { Space, StayOnMap } from '@lotkeeper/core';
import type { Option } from '@/components/form/Picker';

/** Where staff can put a dealer's car: a free space, one of the dealer's own with or without a car, or none. */
export type Place = Option &
  (
    | { kind: 'free'; spaceId: string }
    | { kind: 'waiting' | 'taken'; spaceId: string; assignmentId: string; startedAt: string }
    | { kind: 'none' }
  );

const NOT_PARKED: Place = { kind: 'none', value: 'none', label: 'Not parked yet', detail: 'Saved as off lot' };
const DETAILS = { waiting: "This dealer's, with no car yet", taken: "This dealer's: replaces its car" };

/** A place's value changes with its kind, so a choice lapses when someone else fills that space. */
export function placesFor(dealerId: string | undefined, spaces: Space[], stays: StayOnMap[]): Place[] {
  const own = new Map(stays.filter((stay) => stay.dealerId === dealerId).map((stay) => [stay.spaceId, stay]));
  const places = spaces.flatMap(({ id: spaceId, label, state, hasCharger }): Place[] => {
    const stay = own.get(spaceId);
    if (stay) {
      const kind = stay.hasCar ? 'taken' : 'waiting';
      return [
        {
          kind,
          value: `${kind} ${stay.id}`,
          label,
          detail: DETAILS[kind],
          spaceId,
          assignmentId: stay.id,
          startedAt: stay.startedAt,
        },
      ];
    }
    const detail = hasCharger ? 'Has a charger' : undefined;
    return state === 'available' ? [{ kind: 'free', value: spaceId, label, detail, spaceId }] : [];
  });
  const ofKind = (kind: Place['kind']) => places.filter((place) => place.kind === kind);
  return [...ofKind('waiting'), ...ofKind('free'), ...ofKind('taken'), NOT_PARKED];
}

/** The dealer's one space that waits for a car, since its clock already runs. Else the next free one. */
export function offeredPlace(places: Place[], nextFreeId: string, lastSpaceId?: string): Place | undefined {
  const waiting = places.filter((place) => place.kind === 'waiting' && place.spaceId !== lastSpaceId);
  return waiting.length === 1 ? waiting[0] : places.find(({ value }) => value === nextFreeId);
}
