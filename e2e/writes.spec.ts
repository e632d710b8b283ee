import { readdirSync } from 'node:fs';
import { expect, test } from './support/fixtures';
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

test('every write that a member can make has a row', async ({ server }) => {
  const { paths } = await server.as().get('/openapi.json');
  const plain = (route) => route.replace(/:\w+|\{\w+\}/g, '*');
  const tried = Object.values(subjects).flatMap((rows) => rows.map(({ route }) => plain(route)));
  const writes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => plain(`${method.toUpperCase()} ${path}`)))
    .filter((route) => !/^(GET|HEAD) | \/auth\//.test(route));
  expect(writes).toContain('POST /settlements');
  expect(writes.filter((route) => !tried.includes(route))).toEqual([]);
});
