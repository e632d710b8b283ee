import { useState } from 'react';
import { useLotMap } from '@/api/lots';
import { useStaysOnMap } from '@/api/map';
import { offeredPlace, placesFor, type Place } from '@/components/scan/places';
import { nextFreeSpace } from '@/utils/nextFreeSpace';

interface Arriving {
  lotId: string;
  dealerId: string | undefined;
  /** The car before this one. A choice holds for one car. */
  last: { spaceId?: string } | undefined;
  /** A car has been entered, so the place on offer must not change under the thumb that saves it. */
  entered: boolean;
}

/** The places for an arriving car, and the one that is chosen or on offer. */
export function usePlaces({ lotId, dealerId, last, entered }: Arriving) {
  const map = useLotMap(lotId).data;
  const stays = useStaysOnMap(lotId).data?.items;
  const [held, setHeld] = useState<{ place: Place; picked: boolean } & Omit<Arriving, 'entered'>>();

  const places = map && stays && placesFor(dealerId, map.spaces, stays);
  const offered = places && offeredPlace(places, nextFreeSpace(map, last?.spaceId), last?.spaceId);
  const sameCar = held && held.last === last && held.lotId === lotId;
  // A free space that the user picked suits any dealer.
  const suits = held?.dealerId === dealerId ? held?.picked || entered : held?.picked && held.place.kind === 'free';
  const chosen = sameCar && suits ? held.place : undefined;
  if (entered && !chosen && offered) setHeld({ place: offered, picked: false, lotId, dealerId, last });
  if (!entered && held && !held.picked) setHeld(undefined);

  const find = (value: string) => places?.find((place) => place.value === value);
  const place = chosen ? find(chosen.value) : offered;
  return {
    places,
    place,
    /** The label of a choice that someone else has since filled. */
    lapsed: places && chosen && !place ? chosen.label : undefined,
    choose(value: string) {
      const picked = find(value);
      if (picked) setHeld({ place: picked, picked: true, lotId, dealerId, last });
    },
  };
}
