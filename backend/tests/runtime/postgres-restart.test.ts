import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { fillDemo } from '../../../scripts/demo/fill';
import { startThrowawayPostgres } from '../../../scripts/lib/throwaway-postgres';
import { onPostgres } from '../support/database';
import { atEnd, clientAt, eventually, serve, signIn } from './support';

describe.runIf(onPostgres)('when PostgreSQL goes away and comes back', () => {
  let postgres;
  let manager;
  let dealerId;

  beforeAll(async () => {
    // One of its own, since the other test files are using theirs.
    postgres = await startThrowawayPostgres();
    atEnd(() => postgres.remove());
    const { url } = await serve({ DATABASE_URL: postgres.url });
    manager = clientAt(url, await signIn(url, (await fillDemo(url))[1]));
    dealerId = (await manager.get('/balances')).items[0].dealerId;
  });

  test.each(['fast', 'immediate'])('after a %s stop callers get a 503, and each retry pays once', async (mode) => {
    const payments = [];
    const outcomes = new Set();
    const pay = (payment) => manager.outcome('POST', '/settlements', payment);
    async function payUntilRefused() {
      for (let outcome = '200'; outcome === '200' && payments.length < 2500; outcomes.add(outcome)) {
        payments.push({ id: randomUUID(), dealerId, amount: '0.01', reference: mode });
        outcome = await pay(payments.at(-1));
      }
    }
    const payers = Promise.all(Array.from({ length: 20 }, payUntilRefused));
    await eventually(() => expect(outcomes).toContain('200'));
    await postgres.stop(mode);
    await payers;
    expect(outcomes).toEqual(new Set(['200', '503 unavailable']));
    expect(await manager.outcome('GET', '/health')).toBe('503 unavailable');

    await postgres.start();
    await eventually(() => manager.get('/health'));
    for (const payment of payments) expect(await pay(payment)).toBe('200');
    const entries = await manager.all(`/ledger?dealerId=${dealerId}`);
    expect(entries.filter(({ reference }) => reference === mode)).toHaveLength(payments.length);
  });
});
