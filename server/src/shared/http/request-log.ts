import { routes } from '@multiservice/domain';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, whose query may hold an address or a position. */
export function logRequests(fastify: FastifyInstance, log: Logger): void {
  fastify.addHook('onResponse', ({ method, routeOptions, visitor }, reply, done) => {
    const { url: route } = routeOptions;
    const { statusCode: status, elapsedTime } = reply;
    const level = route === routes.health.path && status === 200 ? 'debug' : 'info';
    log[level](
      { method, route, status, ms: Math.round(elapsedTime), userId: visitor?.id },
      'request',
    );
    done();
  });
}
