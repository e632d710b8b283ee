import { randomInt } from 'node:crypto';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import envPaths from 'env-paths';
import * as z from 'zod';

/** A fault that the person at the terminal can mend. Its message is the one line that they see. */
export class StartError extends Error {}

/** A database or a backup is not whole. Whoever reports it adds the newest good backup. */
export class DamageError extends StartError {}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** Has no trailing slash. With PORT=0 its port is only known once the server listens, so read it when needed. */
  publicUrl: string;
  smtpUrl?: string;
  mailFrom: string;
  trustProxy: string[] | false;
  setupCode: string;
  logLevel: (typeof LOG_LEVELS)[number];
}

const PORT_HINT = 'must be a whole number from 0 to 65535';
const PUBLIC_URL_HINT = 'must be an address with no path, like https://lot.example.com';
const PROXY_HINT = 'must list the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8, with commas between them';

const hasScheme = (scheme: RegExp) => (text: string) => scheme.test(text) && URL.canParse(text);
const isMailbox = (text: string) => {
  const address = /^[^<>\r\n]*<(.+)>$/.exec(text)?.[1] ?? text;
  return z.regexes.html5Email.test(address);
};

// No message repeats the value, since an address can hold a password.
const environment = z.object({
  HOST: z.union([z.hostname(), z.ipv6()], 'must be an IP address or a host name, like 127.0.0.1').default('127.0.0.1'),
  PORT: z.string().regex(/^\d+$/, PORT_HINT).transform(Number).pipe(z.number().max(65535, PORT_HINT)).default(4000),
  DATA_DIR: z.string().default(envPaths('lotkeeper', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .refine(hasScheme(/^postgres(ql)?:\/\//), 'must look like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: PUBLIC_URL_HINT, abort: true })
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, PUBLIC_URL_HINT)
    .transform((url) => url.origin)
    .optional(),
  SMTP_URL: z
    .string()
    .refine(hasScheme(/^smtps?:\/\/./), 'must look like smtps://user:password@mail.example.com')
    .optional(),
  MAIL_FROM: z.string().refine(isMailbox, 'must look like lot@example.com or North Lot <lot@example.com>').optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_HINT)))
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('warn'),
});

export const httpUrl = (host: string, port: number) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

// It is read off a terminal and typed on a phone, so it has no characters that look alike.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

const newSetupCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new StartError(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`)[0]);
  if (data.SMTP_URL && !data.MAIL_FROM) throw new StartError('MAIL_FROM must be set when SMTP_URL is.');

  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL ?? httpUrl(data.HOST, data.PORT),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? 'Lotkeeper <lotkeeper@localhost>',
    trustProxy: data.TRUST_PROXY ?? false,
    setupCode: newSetupCode(),
    logLevel: data.LOG_LEVEL,
  };
}
