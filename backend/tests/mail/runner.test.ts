import { once } from 'node:events';
import { HOUR_MS } from '@lotkeeper/core';
import { expect, test, vi } from 'vitest';
import { startJobs } from '../../src/jobs/runner';
import { fakeClock } from '../support/server';

test('chores run at the start and by the clock, whatever the others do, and a lasting failure is logged once', async () => {
  const [clock, log] = [fakeClock(), { error: vi.fn() }];
  const [hourly, atStart, failing] = [vi.fn(), vi.fn(), vi.fn().mockRejectedValue(new Error('Down'))];
  const jobs = startJobs(
    [
      { name: 'Endless', everyMs: 0, run: (stopping) => once(stopping, 'abort') },
      { name: 'Sweeping', everyMs: 0, run: failing },
      { name: 'Hourly', everyMs: HOUR_MS, run: hourly },
      { name: 'At the start', everyMs: Infinity, run: atStart },
    ],
    { clock, log },
  );
  await vi.waitFor(() => expect(failing.mock.calls.length).toBeGreaterThan(1), 10_000);
  expect(hourly).toHaveBeenCalledTimes(1);
  clock.advance(-HOUR_MS);
  await vi.waitFor(() => expect(hourly).toHaveBeenCalledTimes(2), 10_000);
  await jobs.stop();

  expect(atStart).toHaveBeenCalledTimes(1);
  expect(log.error.mock.calls.map(([, line]) => line)).toEqual(['Sweeping failed']);
});
