// What each dealer owes, by the specification alone. It shares no code with the server.
export const ZONE = 'America/Chicago';
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const money = (cents) => (cents / 100).toFixed(2);
export const cents = (amount) => Math.round(amount * 100);
export const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
export const iso = (ms) => new Date(ms).toISOString();

const days = new Intl.DateTimeFormat('sv', { timeZone: ZONE });
export const dateOf = (ms) => days.format(ms);

export function endOfDay(date) {
  let ms = Date.parse(date) + DAY;
  while (dateOf(ms) === date) ms += HOUR;
  return ms;
}

/** Counted day by day. */
export function feeOf({ terms, start, end = Infinity, voided }, ms) {
  const at = Math.min(ms, end);
  if (voided || at - start <= (terms.includedDays * 24 + terms.graceHours) * HOUR) return 0;
  let fee = 0;
  for (let day = start + terms.includedDays * DAY; day < at; day += DAY) fee += terms.cents;
  return fee;
}

export const billedBefore = (stay) => (stay.billedThrough ? feeOf(stay, stay.billedThrough.ms) : 0);
export const billable = (stay, ms) => Math.max(0, feeOf(stay, ms) - billedBefore(stay));
export const waived = (stay) => sum(stay.waivers.map((waiver) => waiver.cents));
export const costOf = (stay, ms) => Math.max(0, billable(stay, ms) - waived(stay));

/** When the car stood in each of its spaces. */
const spells = ({ places, start, end = Infinity }) =>
  places
    .map(({ spaceId, since }, index) => ({
      spaceId,
      from: Math.max(start, since),
      to: Math.min(end, places[index + 1]?.since ?? Infinity),
    }))
    .filter(({ from, to }) => from < to);

export const onlyIn = (spaceId) => [{ spaceId, since: -Infinity }];
export const spaceOf = (stay) => stay.places.at(-1).spaceId;

export function newModel(dealers, clock) {
  const model = {
    dealers,
    terms: { includedDays: 7, graceHours: 24, cents: 1500 },
    stays: [],
    /** Payments, other charges and credits, refunds and their reversals. Their cents are signed. */
    entries: [],
    /** The end of the last closed month. */
    closedEnd: null,

    running: () => model.stays.filter((stay) => stay.end === undefined && !stay.voided),
    isFree: (spaceId) => !model.running().some((stay) => spaceOf(stay) === spaceId),
    overlaps: (stay) =>
      model.stays
        .filter((other) => other.id !== stay.id && !other.voided)
        .flatMap(spells)
        .some((a) => spells(stay).some((b) => a.spaceId === b.spaceId && a.from < b.to && b.from < a.to)),

    isClosed: (date) => model.closedEnd !== null && endOfDay(date) <= model.closedEnd,
    mayBeGiven: (date) => date === undefined || (date <= dateOf(clock.now()) && !model.isClosed(date)),

    /** Changes a stay. Its waivers are cut to what is left of the fee, and restored if that has grown. */
    correct(stay, change) {
      const before = billable(stay, clock.now());
      let room = billable(Object.assign(stay, change), clock.now());
      const raised = room > before;
      for (const waiver of stay.waivers) {
        waiver.cents = Math.min(room, raised ? waiver.given : waiver.cents);
        room -= waiver.cents;
      }
    },

    /** By all that is known now. At a day's end it holds that day's entries, and none of the next. */
    balanceAt(dealerId, ms, lastDate = dateOf(ms - 1)) {
      const own = (records) => records.filter((record) => record.dealerId === dealerId);
      const dated = own(model.entries).filter(({ date }) => date <= lastDate);
      return sum(own(model.stays).map((stay) => costOf(stay, ms))) + sum(dated.map((entry) => entry.cents));
    },
    balance: (dealerId) => model.balanceAt(dealerId, clock.now(), dateOf(clock.now())),
  };
  return model;
}
