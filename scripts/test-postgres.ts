import { spawnSync } from 'node:child_process';
import { startThrowawayPostgres } from './lib/throwaway-postgres';

// Ctrl-C stops the tests, and this process lives on to remove the database.
process.on('SIGINT', () => {});

// Long, and about the server's own logic. `npm test` runs them.
const NOT_ABOUT_THE_ENGINE = [
  'simulation/*',
  'mail/quarter',
  'imports/reading',
  'imports/limits',
  'statements/pdf',
  'runtime/demo',
  'http',
];
const leftOut = NOT_ABOUT_THE_ENGINE.map((name) => `--exclude=backend/tests/${name}.test.ts`);

const postgres = await startThrowawayPostgres(['fsync=off']);
try {
  const { status } = spawnSync(
    'npx',
    ['vitest', 'run', '--project=backend*', ...(process.argv.length > 2 ? process.argv.slice(2) : leftOut)],
    {
      stdio: 'inherit',
      env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    },
  );
  process.exitCode = status ?? 1;
} finally {
  await postgres.remove();
}
