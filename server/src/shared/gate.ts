import type { Logger } from 'pino';
import type { Authenticate } from './caller';
import type { RateLimiter } from './rate-limits';

/** What HTTP and sockets both put in front of a handler. */
export interface Gate {
  log: Logger;
  limiter: RateLimiter;
  authenticate: Authenticate;
}

/** The most that a JSON body or a socket message may hold. */
export const MAX_BODY_BYTES = 256 * 1024;
