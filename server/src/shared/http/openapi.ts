import { id, routes, type Route } from '@multiservice/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const PATH_NAME = /:(\w+)/g;

const refusal = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});

const describe = (schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });

const json = (schema: z.ZodType, io: 'input' | 'output'): object => ({
  content: { 'application/json': { schema: describe(schema, io) } },
});

function parameters(place: 'path' | 'query', fields: z.ZodType): object[] {
  const { properties = {}, required = [] } = describe(fields, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

const idsIn = (path: string): z.ZodType =>
  z.object(Object.fromEntries([...path.matchAll(PATH_NAME)].map(([, name]) => [name!, id])));

function operation(name: string, route: Route): object {
  const { summary, access, path, params = idsIn(path), query, body, reply } = route;
  return {
    operationId: name,
    summary,
    description: typeof access === 'string' ? undefined : `Roles: ${access.join(', ')}`,
    security: access === 'anyone' ? [] : [{ token: [] }],
    parameters: [...parameters('path', params), ...(query ? parameters('query', query) : [])],
    requestBody: body && { required: true, ...json(body, 'input') },
    responses: {
      200: { description: 'Done', ...(reply && json(reply, 'output')) },
      default: { $ref: '#/components/responses/refusal' },
    },
  };
}

function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const methods = (paths[route.path.replace(PATH_NAME, '{$1}')] ??= {});
    methods[route.method.toLowerCase()] = operation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Multi Service', version: '1' },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', ...json(refusal, 'output') } },
    },
  };
}

export function serveOpenApi(fastify: FastifyInstance): void {
  let text: string | undefined;
  fastify.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((text ??= JSON.stringify(openApiDocument()))),
  );
}
