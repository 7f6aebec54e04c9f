import {
  id,
  type BodyOf,
  type Language,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
  type Route,
} from '@multiservice/domain';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Caller, Visitor } from '../caller';
import { toRefusal } from '../failure';
import { MAX_BODY_BYTES, type Gate } from '../gate';
import type { Installation } from '../installation';
import type { ServerOptions } from '../options';
import type { RateRule } from '../rate-limits';
import { parseInput, Refusal } from '../refusal';
import { logRequests } from './request-log';
import { serveWebApp, wantsWebApp } from './web-app';

declare module 'fastify' {
  interface FastifyRequest {
    visitor?: Visitor;
  }
}

const REQUEST_TIMEOUT_MS = 60_000;
const DRAIN_CHECK_MS = 50;
const DONE = { ok: true };

export interface Call<R extends Route> {
  user: R['access'] extends 'anyone' ? undefined : R['access'] extends 'session' ? Visitor : Caller;
  params: ParamsOf<R>;
  query: QueryOf<R>;
  body: BodyOf<R>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A route with no `reply` schema answers `{ ok: true }`, unless its handler gives bytes. */
type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<R extends { reply: unknown } ? ReplyOf<R> : void | Buffer>;

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The account's language once there is a profile, and before that the one the app asks for. */
export function languageOf({ visitor, headers }: FastifyRequest): Language {
  if (visitor?.role) return visitor.language;
  return headers['accept-language']?.toLowerCase().startsWith('en') ? 'en' : 'vi';
}

export class Http {
  readonly fastify: FastifyInstance;

  constructor(
    private readonly options: ServerOptions,
    private readonly gate: Gate,
    private readonly installation: Installation,
  ) {
    const refuse = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
      const refusal = toRefusal(error, gate.log, `${request.method} ${request.routeOptions.url}`);
      const { seconds } = refusal.details ?? {};
      if (seconds) reply.header('retry-after', seconds);
      void reply.code(refusal.status).send(refusal.toBody(languageOf(request)));
    };
    this.fastify = Fastify({
      ...(options.tls && { https: options.tls }),
      trustProxy: options.trustProxy,
      bodyLimit: MAX_BODY_BYTES,
      requestTimeout: REQUEST_TIMEOUT_MS,
      // While draining, a request that still arrives is served and its connection closed.
      return503OnClosing: false,
      frameworkErrors: refuse,
    });
    this.fastify.decorateRequest('visitor');
    logRequests(this.fastify, gate.log);
    this.fastify.setErrorHandler(refuse);
    this.fastify.setNotFoundHandler((request, reply) => {
      if (options.webDir && wantsWebApp(request)) return reply.sendFile('index.html');
      throw new Refusal('not_found');
    });
    if (options.webDir) serveWebApp(this.fastify, options.webDir);
  }

  /** Serves a route: checks the caller, parses the input with its schemas, then calls `handler`. */
  handle<R extends Route>(route: R, handler: Handler<R>): void {
    const headers = {
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      ...((this.options.tls || this.options.trustProxy) && {
        'strict-transport-security': 'max-age=31536000',
      }),
    };
    this.fastify.route({
      method: route.method,
      url: route.path,
      onRequest: (request, reply) => {
        reply.headers(headers);
        // Clients label even an empty body, which Fastify would then fail to parse.
        const { 'content-length': length = '0', 'transfer-encoding': chunked } = request.headers;
        if (length === '0' && !chunked) delete request.headers['content-type'];
        return this.admit(route, request);
      },
      handler: async (request, reply) => {
        const call = {
          user: request.visitor,
          params: parseParams(route, request.params as object),
          query: route.query && parseInput(route.query, request.query),
          body: route.body && parseInput(route.body, request.body ?? {}),
          request,
          reply,
        };
        return (await handler(call as Call<R>)) ?? DONE;
      },
    });
  }

  /** Counts a use against the request's network address, and returns the way to take it back. */
  limitAddress(rule: RateRule, request: FastifyRequest): () => void {
    if (this.options.sharedAddress) return () => {};
    // A phone on IPv6 has a whole /64 to itself.
    const network = request.ip.replace(/^((?:[\da-f]+:){4}).*/i, '$1');
    const subject = this.installation.keyedHash(network);
    this.gate.limiter.take(rule, subject);
    return () => this.gate.limiter.giveBack(rule, subject);
  }

  /** Stops listening, and resolves once the requests under way are answered. */
  async close(): Promise<void> {
    // A connection that is busy now would otherwise be kept alive after its reply.
    const timer = setInterval(() => this.fastify.server.closeIdleConnections(), DRAIN_CHECK_MS);
    await this.fastify.close().finally(() => clearInterval(timer));
  }

  private async admit({ access, method }: Route, request: FastifyRequest): Promise<void> {
    if (access === 'anyone') {
      if (method !== 'GET') this.limitAddress('signedOutPerAddress', request);
      return;
    }
    const visitor = (request.visitor = await this.gate.authenticate(bearerOf(request)));
    if (!visitor) throw new Refusal('signed_out');
    this.gate.limiter.take('requestsPerUser', visitor.id);
    if (access === 'session') return;
    if (!visitor.role) throw new Refusal('profile_required');
    if (!access.includes(visitor.role)) throw new Refusal('not_for_role');
  }
}

function parseParams(route: Route, params: object): unknown {
  if (route.params) return parseInput(route.params, params);
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(params)) {
    const parsed = id.safeParse(value);
    if (!parsed.success) throw new Refusal('not_found');
    ids[name] = parsed.data;
  }
  return ids;
}
