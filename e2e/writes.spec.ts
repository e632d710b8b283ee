import { readdirSync } from 'node:fs';
import { PASSWORD } from '../backend/tests/support/furnish';
import { expect, test } from './support/fixtures';
import { button, fill } from './support/screen';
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

const FIRST_WRITE: WriteRow = {
  control: 'Create organisation',
  route: 'POST /organisation',
  async arrange({ server, open }) {
    const signUp = { email: 'admin@example.com', password: PASSWORD, displayName: 'Office' };
    const founder = server.as((await server.as().post('/auth/signup', signUp)).token);
    const page = await open(founder);
    await fill(page, { 'Organisation name': 'North Yard' });
    const saved = async () => expect(await founder.get('/me')).toMatchObject({ organisation: { name: 'North Yard' } });
    return { tap: button(page, 'Create organisation'), saved };
  },
};

test('the organisation: a double tap and a lost reply write once', ({ server, open }) =>
  expectOneWrite(FIRST_WRITE, { server, open }));

test('every write that a member can make has a row', async ({ server }) => {
  const { paths } = await server.as().get('/openapi.json');
  const plain = (route) => route.replace(/:\w+|\{\w+\}/g, '*');
  const tried = [FIRST_WRITE, ...Object.values(subjects).flat()].map(({ route }) => plain(route));
  const writes = Object.entries(paths)
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => plain(`${method.toUpperCase()} ${path}`)))
    .filter((route) => !/^(GET|HEAD) | \/auth\//.test(route));
  expect(writes).toContain('POST /settlements');
  expect(writes.filter((route) => !tried.includes(route))).toEqual([]);
});
