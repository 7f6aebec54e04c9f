import { pino, type Logger } from 'pino';
import type { ServerOptions } from './options';

/** An error without its message, which may quote what a user typed or a query's parameters. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  const header = error.stack?.indexOf(error.message) ?? -1;
  const frames = header < 0 ? '' : error.stack!.slice(header + error.message.length);
  return {
    type: error.constructor.name,
    code,
    constraint,
    at: frames.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause ? withoutValues(error.cause) : undefined,
  };
}

/** Logs hold ids only, so that erasure has nothing to find in them. */
export const createLog = (level: ServerOptions['logLevel'] = 'info'): Logger =>
  pino({ level, serializers: { err: withoutValues } });
