import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useDatabase } from '../support/database';
import { openSite } from '../support/site';
import { checkAllocations, checkBalances, checkHistory } from './checks';
import { correctionActions } from './corrections';
import { HOUR, newModel, ZONE } from './model';
import { moneyActions } from './money';
import { months } from './months';
import { stayActions, termsBody } from './stays';

const database = useDatabase();
const STEPS = Number(process.env.SIMULATION_STEPS ?? 400);
const MOST_STEPS = 3 * STEPS;
const SEED = Number(process.env.SIMULATION_SEED ?? 45);
const DRAWS_A_STEP = 12;

async function openSimulation() {
  const site = await openSite(database);
  const terms = { includedDays: 2, graceHours: 0, cents: 999 };
  const third = { ...(await site.join('dealer', 'City Cars')), terms };
  await site.admin.patch(`/dealers/${third.id}`, { terms: termsBody(terms) });
  await site.admin.patch('/organisation', { timeZone: ZONE });
  // The run lasts longer than a sign-in does.
  await database.sql("update sign_ins set expires_at = '2100-01-01'");

  const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: MOST_STEPS * DRAWS_A_STEP });
  const below = (limit) => draws.pop() % limit;
  const outcomes = {};
  return {
    site,
    outcomes,
    model: newModel([site.dealer, site.rival, third], site.clock),
    dice: { below, pick: (items) => items[below(items.length || 1)] },
    /** The model says beforehand whether the server must accept the call. */
    async attempt(name, accepted, who, method, path, body) {
      const reply = await who.send(method, path, body);
      expect(reply.status, `${name} ${JSON.stringify([body, reply.body])}`).toBeOneOf(accepted ? [200] : [409, 422]);
      (outcomes[name] ??= new Set()).add(accepted);
      return accepted && reply.body;
    },
    fingerprint: () =>
      database.sql(`select (select max(seq) from ledger_entries) as entries, (select max(seq) from allocations) as paid,
        (select max(revision) from assignments) as stays, (select max(seq) from assignment_events) as events`),
  };
}

test('through months of mixed actions, the accounts are those of a simple model', { timeout: 900_000 }, async () => {
  const sim = await openSimulation();
  const { site, dice, outcomes } = sim;
  const actions = Object.entries({ ...stayActions, ...correctionActions, ...moneyActions, ...months.actions });
  const often = actions.filter(([name]) => ['assign', 'settle', 'waive'].includes(name));

  // It goes on until each call has been both accepted and refused, and the statements have had every kind of line.
  const notYetSeen = () => [
    ...Object.keys(outcomes).filter((name) => outcomes[name].size < 2),
    ...months.notYetSeen(sim),
  ];

  for (let step = 0; step < (notYetSeen().length > 0 ? MOST_STEPS : STEPS); step++) {
    if (dice.below(4) === 0) site.clock.advance(dice.pick([1, HOUR, 7 * HOUR, 24 * HOUR, 96 * HOUR]));
    const [name, action] = dice.pick([...actions, ...often, ...often]);
    try {
      await action(sim);
      await checkBalances(sim);
      await checkAllocations(sim, database);
      await months.check(sim);
    } catch (error) {
      throw Object.assign(error, { message: `Step ${step}, ${name}: ${error.message}` });
    }
  }

  await checkHistory(sim);
  await months.finish(sim);
  expect(notYetSeen()).toEqual([]);
});
