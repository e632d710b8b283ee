import { dateOf, DAY, endOfDay, feeOf, HOUR, iso, money, onlyIn } from './model';

const reason = 'Simulated';

export const anyTerms = ({ dice }) => ({
  includedDays: dice.below(8),
  graceHours: dice.pick([0, 24, 72]),
  cents: dice.pick([0, 20, 1499, 1500, 1500]),
});
export const termsBody = ({ cents, ...terms }) => ({ ...terms, rate: money(cents) });
export const anySpace = ({ site, dice }) => dice.pick(Object.values(site.spaces));
export const anyPast = ({ site, dice }) => site.clock.now() - dice.below(300) * HOUR - dice.below(2);

/** A day of the stay, and the instant up to which that bills it. */
export function anyBilledThrough({ site: { clock }, dice }, start) {
  const date = dateOf(Math.min(clock.now(), start + dice.below(12) * DAY));
  return { date, ms: Math.min(clock.now(), endOfDay(date)) };
}

const onRunning = (action) => (sim) => {
  const stay = sim.dice.pick(sim.model.running());
  return stay && action(sim, stay);
};

export const stayActions = {
  async setTerms(sim) {
    sim.model.terms = anyTerms(sim);
    await sim.site.admin.patch(`/lots/${sim.site.lot.id}`, { terms: termsBody(sim.model.terms) });
  },

  async assign(sim) {
    const { site, model, dice, attempt } = sim;
    const [dealer, spaceId, start] = [dice.pick(model.dealers), anySpace(sim), anyPast(sim)];
    const billed = dice.below(3) === 0 ? anyBilledThrough(sim, start) : undefined;
    const stay = { dealerId: dealer.id, places: onlyIn(spaceId), start, billedThrough: billed, waivers: [] };
    const body = { spaceId, dealerId: dealer.id, startedAt: iso(start), billedThrough: billed?.date };
    const made = await attempt('assign', !model.overlaps(stay), site.manager, 'POST', '/assignments', body);
    if (made) model.stays.push({ ...stay, id: made.id, terms: dealer.terms ?? model.terms });
  },

  async request(sim) {
    const { site, model, dice, attempt } = sim;
    const [dealer, spaceId] = [dice.pick(model.dealers), anySpace(sim)];
    const made = await attempt('request', model.isFree(spaceId), dealer, 'POST', '/requests', { spaceId });
    if (!made) return;
    const { assignmentId: id } = await site.manager.post(`/requests/${made.id}/approve`);
    const terms = dealer.terms ?? model.terms;
    model.stays.push({ id, dealerId: dealer.id, places: onlyIn(spaceId), start: site.clock.now(), terms, waivers: [] });
  },

  move: onRunning(async (sim, stay) => {
    const { site, model, attempt } = sim;
    const spaceId = anySpace(sim);
    if (await attempt('move', model.isFree(spaceId), site.manager, 'POST', `/assignments/${stay.id}/move`, { spaceId }))
      stay.places.push({ spaceId, since: site.clock.now() });
  }),

  release: onRunning(async (sim, stay) => {
    const { site, model, dice, attempt } = sim;
    const end = dice.pick([site.clock.now(), anyPast(sim)]);
    const body = { expectedFee: money(feeOf(stay, end)), ...(end < site.clock.now() && { endedAt: iso(end), reason }) };
    if (await attempt('release', end >= stay.start, site.manager, 'POST', `/assignments/${stay.id}/release`, body))
      model.correct(stay, { end });
  }),

  sell: onRunning(async ({ site: { clock }, model, dice, attempt }, stay) => {
    const owner = model.dealers.find(({ id }) => id === stay.dealerId);
    const vin = `1HGCM8263${String(model.stays.indexOf(stay)).padStart(8, '0')}`;
    const car = { vin, assignmentId: stay.id, make: 'Honda', model: 'Accord', year: 2003 };
    const vehicle = (await owner.get(`/assignments/${stay.id}`)).vehicle ?? (await owner.post('/vehicles', car));
    const slip = dice.pick([0, 1, 1]);
    const body = { expectedFee: money(feeOf(stay, clock.now()) + slip) };
    if (await attempt('sell', slip === 0, owner, 'POST', `/vehicles/${vehicle.id}/sell`, body)) stay.end = clock.now();
  }),
};
