import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { cents, costOf, dateOf, DAY, money } from './model';

/** The most that is allowed, a cent more, or anything. */
const around = ({ dice }, most) => Math.max(1, dice.pick([most, most, most + 1, dice.below(9000)]));

const anyDate = ({ site, dice }) =>
  dice.below(2) ? undefined : dateOf(site.clock.now() - dice.pick([-2, 0, 1, 3, 9, 25]) * DAY);

const dated = ({ site }, date) => date ?? dateOf(site.clock.now());

const otherEntry = (kind, path, sign, mostOf) => async (sim) => {
  const { site, model, dice, attempt } = sim;
  const [{ id: dealerId }, date] = [dice.pick(model.dealers), anyDate(sim)];
  const most = mostOf?.(model.balance(dealerId));
  const amount = around(sim, most ?? dice.below(30_000));
  const opening = kind !== 'refund' && dice.below(5) === 0 ? true : undefined;
  const body = { dealerId, amount: money(amount), reference: 'Simulated', date, opening };
  const accepted = amount <= (most ?? Infinity) && model.mayBeGiven(date);
  const made = await attempt(kind, accepted, site.manager, 'POST', path, body);
  if (!made) return;
  expect(made.date).toBe(dated(sim, date));
  model.entries.push({ id: made.id, dealerId, kind, cents: sign * amount, date: made.date, opening });
};

export const moneyActions = {
  async settle(sim) {
    const { site, model, dice, attempt } = sim;
    const [{ id: dealerId }, date, id] = [dice.pick(model.dealers), anyDate(sim), randomUUID()];
    const owed = model.balance(dealerId);
    const amount = around(sim, owed);
    const excess = amount === owed ? dice.pick([0, 500, 20_000]) : 0;
    const stay = dice.pick([undefined, ...model.stays.filter((one) => one.dealerId === dealerId).slice(-3)]);
    const due = stay && cents((await site.manager.get(`/assignments/${stay.id}`)).due);
    const body = { id, dealerId, amount: money(amount), excess: money(excess), date, assignmentId: stay?.id };
    const accepted = amount <= owed && model.mayBeGiven(date);
    const made = await attempt('settle', accepted, site.manager, 'POST', '/settlements', body);
    if (!made) return;
    if (due > 0) {
      const first = { assignmentId: stay.id, amount: money(Math.min(due, amount)) };
      expect(made.entries[0].allocations[0]).toMatchObject(first);
    }
    if (dice.below(4) === 0) expect(await site.manager.post('/settlements', body)).toEqual(made);
    const shared = { dealerId, paymentId: id, date: dated(sim, date) };
    model.entries.push({ ...shared, id, kind: 'settlement', cents: -amount });
    if (excess) model.entries.push({ ...shared, id: made.entries[1].id, kind: 'other_credit', cents: -excess });
  },

  charge: otherEntry('other_charge', '/charges', 1),
  credit: otherEntry('other_credit', '/credits', -1),
  refund: otherEntry('refund', '/refunds', 1, (balance) => -balance),

  async reverse(sim) {
    const { site, model, dice, attempt } = sim;
    const [entry, given] = [dice.pick(model.entries.slice(-12)), anyDate(sim)];
    if (!entry) return;
    const reversible = !entry.reversed && !entry.kind.endsWith('reversal');
    const accepted = reversible && model.mayBeGiven(given) && !(given < entry.date);
    const body = { reason: 'Simulated', date: given };
    const made = await attempt('reverse', accepted, site.manager, 'POST', `/ledger/${entry.id}/reverse`, body);
    if (!made) return;
    const date = given ?? (model.isClosed(entry.date) ? dated(sim) : entry.date);
    const taken = entry.paymentId ? model.entries.filter(({ paymentId }) => paymentId === entry.paymentId) : [entry];
    expect(made.entries).toMatchObject(taken.map(({ id }) => ({ reversesId: id, date })));
    taken.forEach((one, index) => {
      one.reversed = true;
      const kind = one.cents < 0 ? 'reversal' : 'charge_reversal';
      model.entries.push({ id: made.entries[index].id, dealerId: one.dealerId, kind, cents: -one.cents, date });
    });
  },

  async waive(sim) {
    const { site, model, dice, attempt } = sim;
    const stay = dice.pick(model.stays.filter(({ voided }) => !voided).slice(-10));
    if (!stay) return;
    const most = costOf(stay, site.clock.now());
    const [amount, id] = [around(sim, dice.pick([most, Math.floor(most / 3)])), randomUUID()];
    const body = { id, amount: money(amount), reason: id };
    if (await attempt('waive', amount <= most, site.manager, 'POST', `/assignments/${stay.id}/waivers`, body))
      stay.waivers.push({ id, given: amount, cents: amount });
  },

  /** A waiver that was cut or restored stands as another entry, with the same reason. */
  async unwaive({ site: { manager }, model, dice, attempt }) {
    const stay = dice.pick(model.stays.filter(({ waivers }) => waivers.length > 0).slice(-8));
    if (!stay) return;
    const waiver = dice.pick(stay.waivers);
    const { entries } = await manager.get(`/assignments/${stay.id}`);
    const { id } = entries.findLast(({ kind, reference }) => kind === 'waiver' && reference === waiver.id);
    if (await attempt('unwaive', waiver.cents > 0, manager, 'POST', `/ledger/${id}/reverse`, { reason: 'Simulated' }))
      Object.assign(waiver, { given: 0, cents: 0 });
  },
};
