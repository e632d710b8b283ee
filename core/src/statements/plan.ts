import type { Cents } from '../money';
import { givenBy, linesOfStay, type Given, type Period, type StayLine, type StayOnAccount } from './lines';

/** A payment, refund, other charge or other credit, or the reversal of one. */
export interface Movement {
  id: string;
  date: string;
  /** What it adds to the balance. */
  signedCents: Cents;
  reversesId: string | null;
}

/** One dealer's account in a period: the movements dated in it, and every stay that may have a line. */
export interface Activity<Stay extends StayOnAccount, Move extends Movement> {
  openingCents: Cents;
  stays: Stay[];
  movements: Move[];
}

export interface AccountPlan<Stay, Move> {
  openingCents: Cents;
  closingCents: Cents;
  /** Each stay's lines summed, none under zero. Ageing counts these. */
  stayChargesCents: Cents;
  stays: { stay: Stay; lines: StayLine[]; given: Given }[];
  movements: Move[];
}

const sum = (amounts: Cents[]) => amounts.reduce((total, cents) => total + cents, 0);

/** An entry that was taken back on its own date was a slip, and tells the dealer nothing. */
function withoutSlips<Move extends Movement>(movements: Move[]): Move[] {
  const dates = new Map(movements.map(({ id, date }) => [id, date]));
  const slips = new Set(
    movements.flatMap(({ id, date, reversesId }) =>
      reversesId && dates.get(reversesId) === date ? [id, reversesId] : [],
    ),
  );
  return movements.filter(({ id }) => !slips.has(id));
}

/** The one plan of a statement. Drafts return it, a close stores it, and ageing makes it up to now. */
export function planAccount<Stay extends StayOnAccount, Move extends Movement>(
  activity: Activity<Stay, Move>,
  period: Period,
): AccountPlan<Stay, Move> {
  const { openingCents } = activity;
  const stays = activity.stays
    .map((stay) => ({ stay, lines: linesOfStay(stay, period), given: givenBy(stay, period.endMs) }))
    .filter(({ lines }) => lines.length > 0);
  const movements = withoutSlips(activity.movements);
  const stayTotals = stays.map(({ lines }) => sum(lines.map(({ amountCents }) => amountCents)));
  return {
    openingCents,
    closingCents: openingCents + sum(stayTotals) + sum(movements.map(({ signedCents }) => signedCents)),
    stayChargesCents: sum(stayTotals.filter((cents) => cents > 0)),
    stays,
    movements,
  };
}

/** A dealer with a line or a balance gets a statement. */
export const needsStatement = ({ openingCents, stays, movements }: AccountPlan<unknown, unknown>) =>
  openingCents !== 0 || stays.length > 0 || movements.length > 0;
