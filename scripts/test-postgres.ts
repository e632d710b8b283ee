import { spawnSync } from 'node:child_process';
import { startThrowawayPostgres } from './lib/throwaway-postgres';

// Ctrl-C stops the tests, and this process lives on to remove the database.
process.on('SIGINT', () => {});

const postgres = await startThrowawayPostgres(['fsync=off']);
try {
  const { status } = spawnSync('npx', ['vitest', 'run', '--project=backend*', ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  process.exitCode = status ?? 1;
} finally {
  await postgres.remove();
}
