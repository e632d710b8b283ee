import { readdirSync } from 'node:fs';
import { test } from './support/fixtures';
import { expectOneWrite, type WriteRow } from './support/writes';

const ROW_TIMEOUT_MS = 30_000;

const subjects: Record<string, WriteRow[]> = {};
for (const file of readdirSync(new URL('writes', import.meta.url))) {
  subjects[file.replace('.ts', '')] = (await import(`./writes/${file}`)).default;
}

for (const [subject, rows] of Object.entries(subjects)) {
  test(`${subject}: a double tap and a lost reply write once`, async ({ server, site, open }) => {
    test.setTimeout(test.info().timeout + rows.length * ROW_TIMEOUT_MS);
    for (const row of rows) await test.step(row.control, () => expectOneWrite(row, { server, site, open }));
  });
}
