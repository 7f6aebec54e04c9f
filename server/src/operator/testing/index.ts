import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { START } from '../../testing';

const CLOCK_OFFSET_MS = String(Date.parse(START) - Date.now());

export const SAFE_SETTINGS = {
  DATABASE_URL: 'postgres://multiservice@127.0.0.1/multiservice',
  DATA_DIR: '/var/lib/multiservice',
  PORT: '0',
  TRUST_PROXY: '127.0.0.1',
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  KANNEL_USERNAME: 'multiservice',
  KANNEL_PASSWORD: 'gateway-secret',
  SMS_SENDER: '8088',
  BANK_NAME: 'Test Bank',
  BANK_BIN: '970436',
  BANK_ACCOUNT_NUMBER: '0123456789',
  BANK_ACCOUNT_NAME: 'TEST ACCOUNT',
};

export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'multiservice-operator-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, { timeout: 90_000, interval: 50 });

/** Runs a program until it ends, or until the test does. */
export function launch(program: string, args: string[], env: object = {}, cwd?: string) {
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop()));
  const says = (pattern: RegExp) =>
    eventually(() => {
      const found = pattern.exec(output);
      if (!found) throw new Error(`${program} never said ${pattern}:\n${output}`);
      return found;
    });
  return { ended, stop, says, output: () => output };
}

export const multiservice = (settings: object, ...args: string[]) =>
  launch(
    process.execPath,
    ['--import', import.meta.resolve('tsx'), join(import.meta.dirname, 'cli.ts'), ...args],
    { SETTINGS_FILE: '/dev/null', CLOCK_OFFSET_MS, ...settings },
  );
