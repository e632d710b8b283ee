import { feeAt } from '../fee';
import { LIMITS } from '../limits';
import type { Cents } from '../money';
import { arrivalProblem, departureProblem } from '../stay-times';
import { isolate } from '../text';
import type { CarTime, ListedCar } from './cars';
import { dealerDirectory } from './dealers';
import { matchStays, type Sought } from './matching';
import { carPark, type Arriving, type Place } from './parking';
import type { ImportChoices, ImportDealer, ImportSite, PlannedRow, RowOutcome } from './site';

export interface DealerTotal {
  dealer: ImportDealer;
  /** Its new rows. */
  cars: number;
  dueCents: Cents;
  /** The opening balance that the import gives it. */
  openingCents: Cents;
}

export interface ImportPlan {
  /** In the file's order. */
  rows: PlannedRow[];
  totals: DealerTotal[];
  newDealers: ImportDealer[];
  /** Names with an opening balance that are neither in the file nor a dealer's. */
  strangers: string[];
}

/** A row whose cells could be read. */
interface Candidate extends Sought, Arriving {
  car: ListedCar;
  dealer: ImportDealer;
  startedAtMs: number;
  endedAtMs: number | null;
}

const bad = (problem: string): RowOutcome => ({ status: 'bad', problem });

function candidateOf(car: ListedCar, arrival: CarTime, dealer: ImportDealer, site: ImportSite): Candidate {
  const noonOrNow = ({ atMs, date, timed }: CarTime) =>
    !timed && date === site.today ? Math.min(atMs, site.nowMs) : atMs;
  const { line, departure, dealerName, lotName, spaceLabel, vin, stockNumber } = car;
  let startedAtMs = noonOrNow(arrival);
  let endedAtMs = departure && noonOrNow(departure);
  // On the one day, the noon that stands for no time must not put the two out of order.
  if (endedAtMs !== null && departure?.date === arrival.date) {
    if (!arrival.timed) startedAtMs = Math.min(startedAtMs, endedAtMs);
    if (!departure.timed) endedAtMs = Math.max(startedAtMs, endedAtMs);
  }
  const sought = { dealerId: dealer.id, dealerName, arrivalDate: arrival.date, vin, stockNumber };
  const booking = { fromMs: startedAtMs, untilMs: endedAtMs ?? Infinity, by: `the car on line ${line}` };
  return { car, dealer, lotName, spaceLabel, startedAtMs, endedAtMs, booking, ...sought };
}

/** What becomes of a row that the lot does not know, unless it needs a space. */
function turnAway(candidate: Candidate, nowMs: number, billedThroughMs: number | null): RowOutcome | null {
  const { dealer, stockNumber, startedAtMs, endedAtMs } = candidate;
  if (endedAtMs !== null) {
    const problem = departureProblem(endedAtMs, startedAtMs, nowMs);
    if (problem) return bad(problem);
    if (billedThroughMs === null || endedAtMs <= billedThroughMs) return { status: 'left' };
  }
  const problem = arrivalProblem(startedAtMs, nowMs);
  if (problem) return bad(problem);
  if (!dealer.active) return bad(`${isolate(dealer.name)} is inactive, and gets no new space`);
  if (stockNumber && stockNumber.length > LIMITS.nameLength) {
    return bad(`The stock number has over ${LIMITS.nameLength} characters`);
  }
  return null;
}

function admit(candidate: Candidate, place: Place, nowMs: number, billedThroughMs: number | null): RowOutcome {
  if ('problem' in place) return bad(place.problem);
  const { dealer, arrivalDate, startedAtMs, endedAtMs } = candidate;
  const { includedDays, graceHours, rateCents } = dealer.terms ?? place.lot.terms;
  const stay = { includedDays, graceHours, rateCents, startedAtMs, endedAtMs };
  const billedBeforeCents = billedThroughMs === null ? 0 : feeAt(stay, billedThroughMs).amountCents;
  const dueCents = feeAt(stay, nowMs).amountCents - billedBeforeCents;
  return { status: 'new', stay: { dealer, arrivalDate, billedBeforeCents, dueCents, ...stay, ...place } };
}

function decide(candidates: Candidate[], site: ImportSite, { lotId, billedThroughMs }: ImportChoices) {
  const outcomes = new Map<ListedCar, RowOutcome>();
  const matches = matchStays(candidates, site.stays);
  const park = carPark(site, lotId);

  const arriving = candidates.filter((candidate) => {
    const known = matches.get(candidate);
    const outcome = known ? ({ status: 'known', known } as const) : turnAway(candidate, site.nowMs, billedThroughMs);
    const vinProblem = outcome ? null : park.bookVin(candidate);
    if (outcome) outcomes.set(candidate.car, outcome);
    if (vinProblem) outcomes.set(candidate.car, bad(vinProblem));
    return !outcomes.has(candidate.car);
  });

  // Rows that name a space go first. Cars that have left go last, so they never crowd out one that is parked.
  const turn = ({ spaceLabel, endedAtMs }: Candidate) => (spaceLabel ? 0 : endedAtMs === null ? 1 : 2);
  for (const candidate of arriving.sort((a, b) => turn(a) - turn(b))) {
    outcomes.set(candidate.car, admit(candidate, park.bookSpace(candidate), site.nowMs, billedThroughMs));
  }
  return outcomes;
}

function whyUnread({ problem, dealerName }: ListedCar): string {
  if (problem) return problem;
  const tooLong = dealerName.length > LIMITS.nameLength;
  return tooLong ? `The dealer's name has over ${LIMITS.nameLength} characters` : 'There is no dealer';
}

/** All that an import does. The preview returns this, and the write stores it. */
export function planImport(cars: ListedCar[], site: ImportSite, choices: ImportChoices): ImportPlan {
  const directory = dealerDirectory(site, choices);
  const owned = cars.map((car) => ({ car, dealer: directory.ofRow(car.dealerName) }));
  const candidates = owned.flatMap(({ car, dealer }) =>
    dealer && car.arrival && !car.problem ? [candidateOf(car, car.arrival, dealer, site)] : [],
  );
  const outcomes = decide(candidates, site, choices);
  const rows = owned.map(({ car, dealer }) => ({ car, dealer, ...(outcomes.get(car) ?? bad(whyUnread(car))) }));

  const totalsByDealer = new Map<ImportDealer, DealerTotal>();
  function totalOf(dealer: ImportDealer): DealerTotal {
    const total = totalsByDealer.get(dealer) ?? { dealer, cars: 0, dueCents: 0, openingCents: 0 };
    totalsByDealer.set(dealer, total);
    return total;
  }
  for (const row of rows) {
    // A dealer whose cars have all left is listed too, since it may still owe.
    const total = row.dealer && row.status !== 'bad' && totalOf(row.dealer);
    if (!total || row.status !== 'new') continue;
    total.cars += 1;
    total.dueCents += row.stay.dueCents;
  }

  const strangers: string[] = [];
  for (const [name, cents] of choices.openingBalances) {
    const dealer = directory.named(name);
    if (dealer) totalOf(dealer).openingCents += dealer.openingCents === null ? cents : 0;
    else strangers.push(name);
  }

  const totals = [...totalsByDealer.values()];
  const needed = totals.filter(({ dealer, cars, openingCents }) => !dealer.id && (cars > 0 || openingCents !== 0));
  return { rows, totals, newDealers: needed.map(({ dealer }) => dealer), strangers };
}
