// Every setting of a real server is checked here, and listed in `.env.example`.
import { existsSync, readFileSync, statSync } from 'node:fs';
import { isAbsolute } from 'node:path';
import { createSecureContext } from 'node:tls';
import { parseEnv } from 'node:util';
import { bankAccount, wholeNumber } from '@multiservice/domain';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function isSafeDatabase(url: string): boolean {
  const { hostname, searchParams } = new URL(url);
  const host = searchParams.getAll('host').at(-1) || decodeURIComponent(hostname);
  const isLocal = LOOPBACK.test(host) || host.startsWith('/');
  return isLocal || searchParams.getAll('sslmode').at(-1) === 'verify-full';
}

const isSafeGateway = (url: string): boolean =>
  new URL(url).protocol === 'https:' || LOOPBACK.test(new URL(url).hostname);

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((typed) => typed.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const file = z.string().transform((path, context) => {
  try {
    return readFileSync(path);
  } catch {
    context.addIssue('unreadable');
    return z.NEVER;
  }
});

const storage = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, abort: true })
    .refine(isSafeDatabase)
    .describe(
      'a postgres:// address on loopback or a Unix socket, or else with ?sslmode=verify-full',
    ),
  DATA_DIR: z
    .string()
    .refine(isAbsolute)
    .describe('the absolute path of the folder for the journal of erasures'),
});

const serving = storage.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000).describe('a number from 0 to 65535'),
  TLS_CERT_FILE: file.optional().describe('a readable certificate chain'),
  TLS_KEY_FILE: file.optional().describe('a readable private key'),
  TRUST_PROXY: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))
    .refine((proxies) => !proxies.some((proxy) => proxy.endsWith('/0')))
    .optional()
    .describe("your proxies' own IP addresses or ranges, with commas between them"),
  KANNEL_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine(isSafeGateway)
    .describe("your SMS gateway's sendsms address, on loopback or else https://"),
  KANNEL_USERNAME: z.string().describe("the name of Kannel's sendsms-user"),
  KANNEL_PASSWORD: z.string().describe("the password of Kannel's sendsms-user"),
  SMS_SENDER: z.string().describe('the sender name or number that your carrier gave you'),
  BANK_NAME: bankAccount.shape.bankName.describe('the name of the bank that receives top-ups'),
  BANK_BIN: z
    .string()
    .regex(/^\d{6}$/)
    .describe("the bank's six-digit VietQR number"),
  BANK_ACCOUNT_NUMBER: bankAccount.shape.accountNumber.describe('4 to 25 letters or digits'),
  BANK_ACCOUNT_NAME: bankAccount.shape.accountName.describe("the account holder's name"),
  CALL_POOL: listOf(z.string().regex(/^\+84\d{8,10}$/))
    .optional()
    .describe('numbers such as +842871000001, with commas between them'),
  CALL_SWITCH_SECRET: z
    .string()
    .regex(/^\S{32,}$/)
    .optional()
    .describe('at least 32 characters, without spaces'),
  MAP_DATA_DIR: z
    .string()
    .refine((path) => statSync(path, { throwIfNoEntry: false })?.isDirectory())
    .optional()
    .describe('the folder of a map pack'),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
});

export type StorageSettings = z.output<typeof storage>;
export type ServeSettings = z.output<typeof serving>;

export const SETTING_NAMES = Object.keys(serving.shape);

function unsafeCombinations(given: Environment): string[] {
  const pairs = [
    ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
    ['CALL_POOL', 'CALL_SWITCH_SECRET'],
  ] as const;
  const causes = pairs
    .filter(([one, other]) => !given[one] !== !given[other])
    .map((pair) => `${pair.join(' and ')} must be set together`);
  if (given.TLS_CERT_FILE) return causes;
  if (!given.TRUST_PROXY)
    causes.push('TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY');
  else if (given.HOST && !LOOPBACK.test(given.HOST))
    causes.push('HOST must be a loopback address while the server has no certificate of its own');
  return causes;
}

/** Throws with every cause at once. No value is quoted, since some are passwords. */
function check<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  environment: Environment,
  moreCauses: (given: Environment) => string[] = () => [],
): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  const wrong = new Set(result.error?.issues.map((issue) => String(issue.path[0])));
  const causes = [...wrong]
    .map(
      (name) => `${name} must be ${given[name] ? '' : 'set to '}${schema.shape[name]!.description}`,
    )
    .concat(moreCauses(given));
  if (result.success && !causes.length) return result.data;
  throw new Error(['Fix these settings (see .env.example):', ...causes].join('\n  - '));
}

/** The process's environment, over the file that SETTINGS_FILE names or else `.env`. */
function readEnvironment(): Environment {
  const path = process.env.SETTINGS_FILE || (existsSync('.env') && '.env');
  return { ...(path ? parseEnv(readFileSync(path, 'utf8')) : {}), ...process.env };
}

export const storageSettings = (environment: Environment = readEnvironment()): StorageSettings =>
  check(storage, environment);

export function serveSettings(environment: Environment = readEnvironment()): ServeSettings {
  const settings = check(serving, environment, unsafeCombinations);
  try {
    createSecureContext({ cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE });
  } catch {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, as PEM');
  }
  return settings;
}
