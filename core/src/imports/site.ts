import type { Span } from '../stay-times';
import type { Stay } from '../fee';
import type { Cents } from '../money';
import type { ListedCar } from './cars';

type StayTerms = Pick<Stay, 'includedDays' | 'graceHours' | 'rateCents'>;

/** A time during which a space or a VIN is spoken for. */
export interface Booking extends Span {
  /** The other car, in words that fit "taken by …". */
  by: string;
}

export interface ImportSpace {
  id: string;
  label: string;
  bookings: Booking[];
}

export interface ImportLot {
  id: string;
  name: string;
  terms: StayTerms;
  /** In label order. */
  spaces: ImportSpace[];
}

export interface ImportDealer {
  /** Null for one that the import would make. */
  id: string | null;
  name: string;
  active: boolean;
  terms: StayTerms | null;
  /** The opening balance that it has already. */
  openingCents: Cents | null;
}

/** What tells one stay of a dealer from another. */
export interface StayMarks {
  arrivalDate: string;
  vin: string | null;
  stockNumber: string | null;
}

export interface KnownStay extends StayMarks {
  id: string;
  dealerId: string;
  lotName: string;
  spaceLabel: string;
  running: boolean;
  /** As first imported, with the dealer's name as that file had it. */
  imported: (StayMarks & { dealerId: string; dealerName: string }) | null;
}

/** All that a plan needs to know of the organisation. */
export interface ImportSite {
  nowMs: number;
  today: string;
  lots: ImportLot[];
  dealers: ImportDealer[];
  stays: KnownStay[];
  parkedVins: ({ vin: string } & Booking)[];
}

export interface ImportChoices {
  lotId: string;
  dealerId?: string;
  /** Names in the file, each with the id of the dealer that it means. */
  dealers: Record<string, string>;
  billedThroughMs: number | null;
  openingBalances: [name: string, cents: Cents][];
}

export interface PlannedStay extends Stay {
  lot: ImportLot;
  space: ImportSpace;
  dealer: ImportDealer;
  arrivalDate: string;
  billedBeforeCents: Cents;
  dueCents: Cents;
}

export type RowOutcome =
  | { status: 'new'; stay: PlannedStay }
  | { status: 'known'; known: KnownStay }
  | { status: 'left' }
  | { status: 'bad'; problem: string };

export type PlannedRow = { car: ListedCar; dealer: ImportDealer | null } & RowOutcome;
