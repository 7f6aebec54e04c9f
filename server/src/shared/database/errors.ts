interface DatabaseError {
  code?: string;
  constraint?: string;
  message?: string;
}

/** The driver's error, which Drizzle wraps in its own. */
export const databaseErrorOf = (error: unknown): DatabaseError =>
  ((error as Error | undefined)?.cause ?? error ?? {}) as DatabaseError;

export function isConnectionLoss(error: unknown): boolean {
  const { code = '', message = '' } = databaseErrorOf(error);
  return /^(08|57P|ECONN|EPIPE|ETIMEDOUT)/.test(code) || /connect/i.test(code ? '' : message);
}

/** Thrown by a command that finds it locked the wrong rows, to start it again. */
export class StartAgain extends Error {}

const DEADLOCK = '40P01';

export const isWorthRetrying = (error: unknown): boolean =>
  error instanceof StartAgain || databaseErrorOf(error).code === DEADLOCK;
