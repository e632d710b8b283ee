import { overlaps } from '../stay-times';
import { searchKey } from '../search';
import { isolate } from '../text';
import { quoteCell } from './cells';
import type { Booking, ImportLot, ImportSite, ImportSpace } from './site';

/** "a-1", "A 01" and "A1" are one space. */
const spaceKey = (label: string) =>
  searchKey(label)
    .replace(/[._/#]/g, '')
    .replace(/^(\D+)0+/, '$1');

export interface Arriving {
  lotName: string;
  spaceLabel: string;
  vin: string | null;
  booking: Booking;
}

export type Place = { lot: ImportLot; space: ImportSpace } | { problem: string };

const clash = (bookings: Booking[], booking: Booking) => bookings.find((other) => overlaps(other, booking));

/** Hands out spaces and VINs, so that no two cars have the same at once. It leaves `site` as it is. */
export function carPark(site: ImportSite, lotId: string) {
  const lots = site.lots.map((lot) => {
    const spaces = lot.spaces.map((space) => ({ ...space, bookings: [...space.bookings] }));
    return { lot, spaces, byLabel: new Map(spaces.map((space) => [spaceKey(space.label), space])) };
  });
  const lotsByName = new Map(lots.map((entry) => [searchKey(entry.lot.name), entry]));
  const chosenLot = lots.find(({ lot }) => lot.id === lotId);
  const vins = new Map<string, Booking[]>(site.parkedVins.map((parked) => [parked.vin, [parked]]));

  return {
    /** Why the VIN cannot be had, or null once it is booked. */
    bookVin({ vin, booking }: Arriving): string | null {
      if (vin === null) return null;
      const bookings = vins.get(vin) ?? [];
      const other = clash(bookings, booking);
      if (other) return `VIN ${vin} is already used by ${other.by}`;
      bookings.push(booking);
      vins.set(vin, bookings);
      return null;
    },

    /** The space that the row names, or else the first that is free for its whole stay. */
    bookSpace({ lotName, spaceLabel, booking }: Arriving): Place {
      const found = lotName ? lotsByName.get(searchKey(lotName)) : chosenLot;
      if (!found) return { problem: `There is no lot named ${quoteCell(lotName)}` };
      const { lot, spaces, byLabel } = found;

      const space = spaceLabel
        ? byLabel.get(spaceKey(spaceLabel))
        : spaces.find(({ bookings }) => !clash(bookings, booking));
      if (!space) {
        const name = isolate(lot.name);
        return spaceLabel
          ? { problem: `Space ${quoteCell(spaceLabel)} is not on the map of ${name}` }
          : { problem: `${name} has no space left that has been free since this arrival. An Admin can add spaces` };
      }
      const other = clash(space.bookings, booking);
      if (other) return { problem: `Space ${space.label} is taken by ${other.by}` };
      space.bookings.push(booking);
      return { lot, space };
    },
  };
}
