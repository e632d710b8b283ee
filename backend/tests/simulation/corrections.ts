import { expect } from 'vitest';
import { iso, onlyIn, spaceOf } from './model';
import { anyBilledThrough, anyPast, anySpace, anyTerms, termsBody } from './stays';

/** Ids are drawn anew by each run of a write, so only where they repeat can be compared. */
function withIdsNumbered(reply) {
  const seen = new Map();
  const numbered = (id) => seen.get(id) ?? seen.set(id, seen.size).get(id);
  return JSON.parse(JSON.stringify(reply).replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, numbered));
}

/** A dry run, which must change nothing, and then the write, which must say the same. */
async function previewed({ site, attempt, fingerprint }, name, accepted, method, path, change) {
  const body = { ...change, reason: 'Simulated' };
  const before = await fingerprint();
  const preview = await attempt(name, accepted, site.admin, method, path, { ...body, dryRun: true });
  expect(await fingerprint(), `a dry run of ${name}`).toEqual(before);
  const reply = await attempt(name, accepted, site.admin, method, path, body);
  expect(withIdsNumbered(preview), name).toEqual(withIdsNumbered(reply));
  return reply;
}

const recent = ({ model }) => model.stays.slice(-14);

const midway = ({ start, end = start }) => Math.floor((start + end) / 2);

/** `plan` gives the request's body and the model's change. */
const correction = (name, plan) => async (sim) => {
  const stay = sim.dice.pick(recent(sim));
  if (!stay) return;
  const { body, change, action, allowed = true } = plan(sim, stay);
  const after = { ...stay, ...change };
  const fits = after.voided || (after.start <= (after.end ?? Infinity) && !sim.model.overlaps(after));
  const [method, path] = action ? ['POST', `/assignments/${stay.id}/${action}`] : ['PATCH', `/assignments/${stay.id}`];
  if (await previewed(sim, name, allowed && !stay.voided && fits, method, path, body)) sim.model.correct(stay, change);
};

/** The stay is voided, and a like one takes its place. */
function handOver({ model }, stay, dealer, id) {
  const hadOwnTerms = model.dealers.some((other) => other.id === stay.dealerId && other.terms);
  const terms = dealer.terms ?? (hadOwnTerms ? model.terms : stay.terms);
  model.stays.push({ ...stay, id, dealerId: dealer.id, terms, places: [...stay.places], waivers: [] });
  model.correct(stay, { voided: true });
}

export const correctionActions = {
  arrival: correction('arrival', (sim, _stay, start = anyPast(sim)) => ({
    body: { startedAt: iso(start) },
    change: { start },
  })),

  departure: correction('departure', (sim, stay, end = sim.dice.pick([anyPast(sim), midway(stay)])) => ({
    body: { endedAt: iso(end) },
    change: { end },
    allowed: stay.end !== undefined,
  })),

  terms: correction('terms', (sim, _stay, terms = anyTerms(sim)) => ({
    body: { terms: termsBody(terms) },
    change: { terms },
  })),

  space: correction('space', (sim, _stay, spaceId = anySpace(sim)) => ({
    body: { spaceId },
    change: { places: onlyIn(spaceId) },
  })),

  billedThrough: correction('billedThrough', (sim, stay, billed = anyBilledThrough(sim, stay.start)) => ({
    body: { billedThrough: billed.date },
    change: billed.date === stay.billedThrough?.date ? {} : { billedThrough: billed },
  })),

  reopen: correction('reopen', (sim, stay, spaceId = sim.dice.pick([undefined, anySpace(sim)])) => ({
    action: 'reopen',
    body: { spaceId },
    change: {
      end: undefined,
      ...(spaceId &&
        spaceId !== spaceOf(stay) && {
          places: [...stay.places.filter(({ since }) => since < stay.end), { spaceId, since: stay.end }],
        }),
    },
    allowed: stay.end !== undefined,
  })),

  void: correction('void', () => ({ action: 'void', body: {}, change: { voided: true } })),

  async dealer(sim) {
    const stay = sim.dice.pick(recent(sim));
    if (!stay) return;
    const dealer = sim.dice.pick(sim.model.dealers.filter(({ id }) => id !== stay.dealerId));
    const made = await previewed(sim, 'dealer', !stay.voided, 'PATCH', `/assignments/${stay.id}`, {
      dealerId: dealer.id,
    });
    if (made) handOver(sim, stay, dealer, made.id);
  },

  async many(sim) {
    const { model, dice } = sim;
    const [terms, dealer] = [anyTerms(sim), dice.below(3) === 0 && dice.pick(model.dealers)];
    const stays = recent(sim).filter((stay) => dice.below(stay.voided ? 12 : 3) === 0 && stay.dealerId !== dealer.id);
    if (stays.length === 0) return;
    const body = {
      ids: stays.map(({ id }) => id),
      ...(dealer ? { dealerId: dealer.id } : { terms: termsBody(terms) }),
    };
    const accepted = stays.every(({ voided }) => !voided);
    const made = await previewed(sim, 'many', accepted, 'POST', '/assignments/corrections', body);
    if (!made) return;
    stays.forEach((stay, index) =>
      dealer ? handOver(sim, stay, dealer, made.items[index].id) : model.correct(stay, { terms }),
    );
  },
};
