import {
  fillIn,
  REFUSALS,
  routes,
  type ErrorBody,
  type RefusalCode,
  type ReplyOf,
  type Route,
} from '@multiservice/domain';
import { AxiosError } from 'axios';
import { http } from '../shared/api/http';
import { pageOf } from './factories';
import { phone } from './phone';

type Handler<Reply> = (args: any) => Reply | Promise<Reply>;

const handlers = new Map<Route, Handler<unknown>>();
let calls: { route: Route; args: any }[] = [];

const throwing = (error: unknown) => () => Promise.reject(error);

/** Throw this from a handler to refuse. */
export const refusal = (code: RefusalCode, extra: Partial<ErrorBody['error']> = {}) => ({
  status: REFUSALS[code].status,
  data: { error: { code, message: fillIn(REFUSALS[code], 'en', extra.details), ...extra } },
});

/** Answers the app's HTTP calls. A route with no answer is refused with `not_found`. */
export const server = {
  /** A handler gets the path parameters, query and body in one object. */
  reply<R extends Route>(route: R, reply?: ReplyOf<R> | Handler<ReplyOf<R>>) {
    handlers.set(route, typeof reply === 'function' ? (reply as Handler<unknown>) : () => reply);
  },
  refuse(route: Route, ...why: Parameters<typeof refusal>) {
    handlers.set(route, throwing(refusal(...why)));
  },
  fail(route: Route, how: 'offline' | 'timeout') {
    handlers.set(
      route,
      throwing(new AxiosError(how, how === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK')),
    );
  },
  /** Keeps the route waiting until the returned function gives its reply. */
  hold<R extends Route>(route: R) {
    let release: (reply: ReplyOf<R>) => void;
    const reply = new Promise((resolve) => (release = resolve));
    handlers.set(route, () => reply);
    return release!;
  },
  answers: (route: Route) => handlers.has(route),
  /** The arguments of each call of a route so far. */
  calls: (route: Route) => calls.filter((call) => call.route === route).map(({ args }) => args),
};

function match(method: string, url: string) {
  for (const route of Object.values<Route>(routes)) {
    const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (found && route.method === method) return { route, params: found.groups };
  }
  throw new Error(`${method} ${url} is no route of the domain`);
}

http.defaults.adapter = async (config) => {
  if (!phone.connected) throw new AxiosError('offline', 'ERR_NETWORK');
  const { route, params } = match(config.method!.toUpperCase(), config.url!);
  const body = typeof config.data === 'string' ? JSON.parse(config.data) : {};
  const args = { ...params, ...config.params, ...body };
  calls.push({ route, args });
  const response = { config, headers: {}, statusText: '' };
  try {
    const handler = handlers.get(route) ?? throwing(refusal('not_found'));
    return { ...response, status: 200, data: await handler(args) };
  } catch (error: any) {
    if (error instanceof Error) throw error;
    return { ...response, ...error };
  }
};

beforeEach(() => {
  calls = [];
  handlers.clear();
  server.reply(routes.health, { ok: true });
  server.reply(routes.wallet, { balanceVnd: 0, pendingVnd: 0 });
  for (const list of [routes.orders, routes.savedPlaces, routes.recentDestinations])
    server.reply(list, pageOf([]));
});
