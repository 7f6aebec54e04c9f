import { z } from 'zod';
import type { Role } from './vocabulary';

/** `anyone` needs no token, `session` a token but no profile, and a list one of those roles. */
export type Access = 'anyone' | 'session' | readonly Role[];

/** One HTTP call. The server's handler, the app's query and the OpenAPI document all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /** Without it, every `:name` in the path is a uuid. */
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply?: z.ZodType;
}

export const route = <const R extends Route>(definition: R): R => definition;

type NamesIn<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | NamesIn<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Sent<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;
type Parsed<Schema, Otherwise = undefined> = Schema extends z.ZodType
  ? z.output<Schema>
  : Otherwise;

export type ParamsOf<R extends Route> = Parsed<R['params'], Record<NamesIn<R['path']>, string>>;
export type QueryOf<R extends Route> = Parsed<R['query']>;
export type BodyOf<R extends Route> = Parsed<R['body']>;
export type ReplyOf<R extends Route> = Parsed<R['reply'], void>;
/** What a client passes: path parameters and query or body fields in one object. */
export type ArgsOf<R extends Route> = ParamsOf<R> & Sent<R['query']> & Sent<R['body']>;

export interface HttpCall {
  method: Route['method'];
  url: string;
  params?: object;
  data?: object;
}

/** Sorts a client's arguments into the path and the query or body. */
export function toHttpCall<R extends Route>({ method, path }: R, args?: ArgsOf<R>): HttpCall {
  const rest: Record<string, unknown> = { ...(args as object) };
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  return method === 'GET' || method === 'DELETE'
    ? { method, url, params: rest }
    : { method, url, data: rest };
}

export const PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: z.string().max(100).optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
