import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS, HOUR_MS, toInstant } from '@lotkeeper/core';
import { describe, expect, test } from 'vitest';
import { fillDemo } from '../../../scripts/demo/fill';
import { apiClient } from '../../../scripts/lib/api-client';
import { onPostgres } from '../support/database';
import { eventually, lotkeeper, scratchFolder, signIn, withDatabase } from './support';

const KILLS = 15;
const WRITERS = 4;

/** Each query lists what a write that was only half done would leave behind. */
const HALF_DONE = {
  'a space whose state and assignment disagree': `select id from spaces where (state in ('occupied', 'recharging'))
    <> exists (select from assignments where space_id = spaces.id and ended_at is null)`,
  'an assignment without its first event': `select id from assignments
    where not exists (select from assignment_events where assignment_id = assignments.id and kind = 'assigned')`,
  'an end without exactly one charge': `select id from assignments where (ended_at is not null)::int
    <> (select count(*) from ledger_entries where assignment_id = assignments.id and kind = 'overtime_charge')`,
  'a payment that pays less than its amount': `select id from ledger_entries e where kind = 'settlement' and amount_cents = 4000
    and amount_cents <> (select coalesce(sum(amount_cents), 0) from allocations where source_id = e.id)`,
  'a claimed id without its entry': `select id from claimed_ids
    where not exists (select from ledger_entries where claimed_ids.id in (payment_id, ledger_entries.id))`,
  'a running total that is not the sum of its allocations': `select id from assignments where paid_cents <> (select
    coalesce(sum(amount_cents), 0) from allocations where assignment_id = assignments.id)`,
};

describe.skipIf(onPostgres)('a server that is killed', () => {
  test(
    `${KILLS} times amid writes keeps all that it acknowledged, and nothing half done`,
    { timeout: 900_000 },
    async () => {
      const env = { DATA_DIR: scratchFolder() };
      let server = lotkeeper(env);
      let url = await server.serving();
      const token = await signIn(url, (await fillDemo(url))[0]);
      const call = (...request) => apiClient(url, token)(...request);
      const lot = await call('POST', '/lots', { name: 'Overflow', rows: 30, cols: 30 });
      const { spaces } = await call('GET', `/lots/${lot.id}/map`);
      const dealerId = (await call('GET', '/members')).items.find(({ role }) => role === 'dealer').id;

      const acknowledged = { assignments: [], releases: [], payments: [] };
      let cutOff = 0;

      // A car of 45.00 comes and goes, then 40.00 is paid. What is left over makes later payments split.
      async function writeUntilKilled() {
        const startedAt = toInstant(Date.now() - 9 * DAY_MS - 2 * HOUR_MS);
        try {
          for (;;) {
            const { id } = await call('POST', '/assignments', { spaceId: spaces.pop().id, dealerId, startedAt });
            acknowledged.assignments.push(id);
            acknowledged.releases.push((await call('POST', `/assignments/${id}/release`)).id);
            const payment = { id: randomUUID(), dealerId, amount: '40.00' };
            acknowledged.payments.push((await call('POST', '/settlements', payment)).paymentId);
          }
        } catch (error) {
          // fetch reports a lost connection as a TypeError. Anything else is a refusal by the server.
          if (!(error instanceof TypeError)) throw error;
          cutOff++;
        }
      }

      for (let kill = 0; kill < KILLS; kill++) {
        const paidBefore = acknowledged.payments.length;
        const writers = Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
        await Promise.race([
          writers,
          eventually(() => expect(acknowledged.payments.length).toBeGreaterThan(paidBefore)),
        ]);
        await pause((kill * 37) % 150);
        await server.stop('SIGKILL');
        await writers;
        server = lotkeeper(env);
        url = await server.serving();
      }
      expect(cutOff).toBe(KILLS * WRITERS);
      await server.stop('SIGKILL');

      await withDatabase(env, async (query) => {
        const missing = async (ids, kept) => {
          const found = new Set((await query(kept)).map(({ id }) => id));
          return ids.filter((id) => !found.has(id));
        };
        const { assignments, releases, payments } = acknowledged;
        expect(await missing(assignments, 'select id from assignments')).toEqual([]);
        expect(await missing(releases, 'select id from assignments where charged_cents = 4500')).toEqual([]);
        const paidInFull = 'select payment_id as id from ledger_entries group by 1 having sum(amount_cents) = 4000';
        expect(await missing(payments, paidInFull)).toEqual([]);
        for (const [fault, search] of Object.entries(HALF_DONE)) expect(await query(search), fault).toEqual([]);
      });
    },
  );

  test('during its very first start makes its database anew', async () => {
    const env = { DATA_DIR: scratchFolder() };
    const names = () => readdirSync(env.DATA_DIR);
    const killWhen = async (reached) => {
      const server = lotkeeper(env);
      await eventually(() => expect(reached()).toBe(true));
      await server.stop('SIGKILL');
    };
    const hasFiles = (name) => name.includes('database') && readdirSync(path.join(env.DATA_DIR, name)).length > 0;

    await killWhen(() => names().some(hasFiles));
    // And again, as it goes on to make its tables.
    await killWhen(() => names().includes('database'));

    const url = await lotkeeper(env).serving();
    expect(await fillDemo(url)).toHaveLength(6);
  });
});
