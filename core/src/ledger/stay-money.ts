import { feeAt, standingFee, type Stay } from '../fee';
import type { Cents } from '../money';

/** What can still be forgiven of a fee, paid or not. */
export const waivableCents = (feeCents: Cents, waivedCents: Cents, billedBeforeCents: Cents): Cents =>
  Math.max(0, feeCents - waivedCents - billedBeforeCents);

export interface BilledStay extends Stay {
  voidedAtMs: number | null;
  billedThroughMs: number | null;
  /** As the ledger has it so far. */
  billedBeforeCents: Cents;
}

/** A waiver as staff gave it, and how much of it stands now. */
export interface GivenWaiver {
  givenCents: Cents;
  standingCents: Cents;
}

export interface StayMoney {
  /** Null where no charge stands: the stay is running, or void. */
  chargeCents: Cents | null;
  billedBeforeCents: Cents;
  /** One for each waiver that was given. */
  waiverCents: Cents[];
}

/**
 * What must stand in the ledger for a stay. Waivers, oldest first, get what is left of the fee after what was billed
 * before. One that was cut grows again only where a correction has raised that part of the fee from what it was
 * `before`: time alone restores nothing, or the balance would jump at a plain release.
 */
export function moneyOfStay(
  stay: BilledStay,
  waivers: readonly GivenWaiver[],
  nowMs: number,
  before?: Stay,
): StayMoney {
  const { endedAtMs, voidedAtMs, billedThroughMs } = stay;
  const feeCents = standingFee(stay, nowMs).amountCents;
  const billedBeforeCents = billedThroughMs === null ? 0 : Math.min(feeCents, feeAt(stay, billedThroughMs).amountCents);

  let roomCents = feeCents - billedBeforeCents;
  const raised = before && roomCents > standingFee(before, nowMs).amountCents - stay.billedBeforeCents;
  const waiverCents = waivers.map(({ givenCents, standingCents }) => {
    const cents = Math.min(roomCents, raised ? givenCents : standingCents);
    roomCents -= cents;
    return cents;
  });

  return { chargeCents: endedAtMs === null || voidedAtMs !== null ? null : feeCents, billedBeforeCents, waiverCents };
}
