import { expect } from 'vitest';
import { billedBefore, cents, costOf, feeOf, money, sum, waived } from './model';

export async function checkBalances({ site, model }) {
  const { items } = await site.manager.get('/balances');
  expect(items.map(({ dealerId, outstanding, credit }) => ({ dealerId, outstanding, credit }))).toEqual(
    model.dealers.map(({ id }) => ({
      dealerId: id,
      outstanding: money(Math.max(0, model.balance(id))),
      credit: money(Math.max(0, -model.balance(id))),
    })),
  );
}

/** No money pays more than its amount, and nothing is paid more than it costs. */
export async function checkAllocations({ site, model }, database) {
  const most = new Map([
    ...model.stays.map((stay) => [stay.id, costOf(stay, site.clock.now())]),
    ...model.entries.map((entry) => [entry.id, entry.reversed ? 0 : Math.abs(entry.cents)]),
  ]);
  const allocated = await database.sql(`select id, sum(amount_cents)::bigint as cents
    from allocations, unnest(array[source_id, coalesce(assignment_id, charge_id)]) id group by id`);
  expect(allocated.filter((row) => !(row.cents >= 0 && row.cents <= most.get(row.id)))).toEqual([]);
}

const RAISING = ['overtime_charge', 'other_charge', 'refund', 'reversal'];

/** The whole history, as the API tells it. */
export async function checkHistory({ site: { manager, clock }, model }) {
  const entries = await manager.all('/ledger');
  const allocations = entries.flatMap((entry) => entry.allocations);
  const amountsOn = (stay, records) => records.filter((one) => one.assignmentId === stay.id).map((one) => one.amount);
  const charges = entries.filter(({ kind, reversed }) => kind === 'overtime_charge' && !reversed);
  const assignments = [...(await manager.all('/assignments')), ...(await manager.all('/assignments?status=void'))];

  expect(assignments).toHaveLength(model.stays.length);
  for (const stay of model.stays) {
    const [fee, paid] = [money(feeOf(stay, clock.now())), sum(amountsOn(stay, allocations).map(cents))];
    expect(assignments.find(({ id }) => id === stay.id)).toMatchObject({
      fee: { amount: fee },
      billedBefore: money(billedBefore(stay)),
      waived: money(waived(stay)),
      paid: money(paid),
      due: money(costOf(stay, clock.now()) - paid),
    });
    expect(amountsOn(stay, charges)).toEqual(stay.voided || stay.end === undefined ? [] : [fee]);
  }

  const posted = sum(entries.map(({ kind, amount }) => (RAISING.includes(kind) ? 1 : -1) * cents(amount)));
  const running = sum(model.running().map((stay) => feeOf(stay, clock.now())));
  expect(posted + running).toBe(sum(model.dealers.map(({ id }) => model.balance(id))));
}
