import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { serveSettings, SETTING_NAMES } from './settings';
import { SAFE_SETTINGS } from './testing';

const NOT_PEM = import.meta.filename;

test.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL must be set'],
  [{ DATABASE_URL: '.data/demo' }, 'DATABASE_URL must be a postgres://'],
  [{ DATABASE_URL: 'postgres://db.example.com/a' }, 'sslmode=verify-full'],
  [{ DATABASE_URL: 'postgres://db.example.com/a?sslmode=no-verify' }, 'sslmode=verify-full'],
  [{ DATABASE_URL: 'postgres://localhost/a?host=db.example.com' }, 'sslmode=verify-full'],
  [{ DATA_DIR: 'data' }, 'DATA_DIR must be the absolute path'],
  [{ TRUST_PROXY: '' }, 'TLS is missing'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  [{ TRUST_PROXY: '0.0.0.0/0' }, 'TRUST_PROXY must be'],
  [{ HOST: '0.0.0.0' }, 'HOST must be a loopback address'],
  [{ TLS_CERT_FILE: NOT_PEM }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set together'],
  [{ TLS_CERT_FILE: NOT_PEM, TLS_KEY_FILE: `${NOT_PEM}.gone` }, 'a readable private key'],
  [{ TLS_CERT_FILE: NOT_PEM, TLS_KEY_FILE: NOT_PEM }, 'a certificate and its key'],
  [{ KANNEL_URL: '' }, 'KANNEL_URL must be set'],
  [{ KANNEL_URL: 'http://sms.example.com/cgi-bin/sendsms' }, 'or else https://'],
  [{ BANK_ACCOUNT_NUMBER: '' }, 'BANK_ACCOUNT_NUMBER must be set'],
  [{ BANK_BIN: 'VCB' }, 'six-digit'],
  [{ CALL_POOL: '+842871000001' }, 'CALL_POOL and CALL_SWITCH_SECRET must be set together'],
  [{ CALL_POOL: '+842871000001', CALL_SWITCH_SECRET: 'short' }, 'at least 32 characters'],
  [{ PORT: '70000' }, 'PORT must be'],
])('%o is refused', (changes, cause) => {
  expect(() => serveSettings({ ...SAFE_SETTINGS, ...changes })).toThrow(cause);
});

test.each([
  'postgres://a:b@localhost:5432/a',
  'postgresql:///a?host=/var/run/postgresql',
  'postgres://db.example.com/a?sslmode=verify-full',
])('the database at %s is accepted', (DATABASE_URL) => {
  expect(serveSettings({ ...SAFE_SETTINGS, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test('.env.example lists every setting, and no other', () => {
  const example = readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8');
  expect(Object.keys(parseEnv(example)).sort()).toEqual(SETTING_NAMES.toSorted());
});
