import type { Logger } from 'pino';
import { databaseErrorOf, isConnectionLoss } from './database/errors';
import { Refusal } from './refusal';

/** What a client is told about any error. One that nobody expected is logged. */
export function toRefusal(error: unknown, log: Logger, during: string): Refusal {
  if (error instanceof Refusal) return error;
  const { code, constraint } = databaseErrorOf(error);
  // Two users sent the same new id at the same moment.
  if (code === '23505' && constraint?.endsWith('_pkey')) return new Refusal('id_reused');
  const { statusCode = 500 } = error as { statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('malformed_request');
  log.error({ err: error, during }, 'request failed');
  return new Refusal(isConnectionLoss(error) ? 'unavailable' : 'server_error');
}
