import { InvalidArgumentError } from 'commander';

const DRAIN_MS = 20_000;

export function readPort(typed: string): number {
  if (!/^\d{1,5}$/.test(typed.trim()) || Number(typed) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(typed);
}

/** Drains on SIGTERM or Ctrl-C. A drain that hangs is cut short. */
export function closeOnSignal(close: () => Promise<unknown>): void {
  let closing = false;
  for (const signal of ['SIGTERM', 'SIGINT'])
    process.on(signal, () => {
      // npm passes on the Ctrl-C that this process has already had from the terminal.
      if (closing) return;
      closing = true;
      setTimeout(() => process.exit(1), DRAIN_MS).unref();
      void close().then(() => process.exit(0));
    });
}
