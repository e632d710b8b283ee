import path from 'node:path';
import { expect, test } from 'vitest';
import { readSettings, StartError } from '../../src/settings';

test('with nothing set, it listens on loopback, trusts no proxy and keeps its data outside the project', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: '  ' });
  expect(settings).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    publicUrl: 'http://127.0.0.1:4000',
    trustProxy: false,
  });
  expect(settings.databaseUrl).toBeUndefined();
  expect(path.relative(process.cwd(), settings.dataDir)).toMatch(/^\.\./);
});

test('the setup code is new at each start, and cannot be set', () => {
  const codes = Array.from({ length: 20 }, () => readSettings({ SETUP_CODE: 'CHOSEN' }).setupCode);
  expect(new Set(codes).size).toBe(20);
  expect(codes.join('')).toMatch(/^[A-HJKMNP-Z2-9]{200}$/);
});

test.each([
  [{ HOST: '::1', PORT: ' 8080 ' }, { publicUrl: 'http://[::1]:8080' }],
  [{ PUBLIC_URL: 'HTTPS://Lot.Example.com/' }, { publicUrl: 'https://lot.example.com' }],
  [{ TRUST_PROXY: '127.0.0.1, ::1,10.0.0.0/8' }, { trustProxy: ['127.0.0.1', '::1', '10.0.0.0/8'] }],
  [{ DATA_DIR: 'here' }, { dataDir: path.resolve('here') }],
  [{ MAIL_FROM: 'Müller & Söhne <lot@example.com>' }, { mailFrom: 'Müller & Söhne <lot@example.com>' }],
])('reads %o', (env, expected) => {
  expect(readSettings(env)).toMatchObject(expected);
});

test.each([
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['PORT', '4e3'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'lot.example.com'],
  ['PUBLIC_URL', 'https://example.com/lot'],
  ['PUBLIC_URL', 'https://user:hush@example.com'],
  ['DATABASE_URL', 'mysql://user:hush@localhost/lot'],
  ['SMTP_URL', 'user:hush@mail.example.com'],
  ['MAIL_FROM', 'North Lot'],
  ['MAIL_FROM', 'lot@example.com\nBcc: other@example.com'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%j in one line that names the setting and no secret', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(StartError);
  expect(read).toThrow(new RegExp(`^${name} must (?!.*hush)[^\\n]+$`));
});

test('a mail server needs a sender', () => {
  expect(() => readSettings({ SMTP_URL: 'smtp://localhost' })).toThrow('MAIL_FROM must be set');
});
