import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { startWorld } from '../../testing';

test('the OpenAPI document describes every route, from its schemas', async () => {
  const { paths } = await (await startWorld()).send('GET', '/openapi.json');
  const operations = Object.values<any>(paths).flatMap((methods) => Object.values<any>(methods));
  expect(operations.map((one) => one.operationId).sort()).toEqual(Object.keys(routes).sort());
  const { requestBody, security } = paths['/auth/verify'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['phone', 'code']);
  expect(security).toEqual([]);
  expect(paths['/orders/{orderId}'].get).toMatchObject({
    security: [{ token: [] }],
    parameters: [{ name: 'orderId', in: 'path', required: true }],
  });
});
