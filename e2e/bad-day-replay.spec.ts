import type { Order } from '@multiservice/domain';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { button, expect, MARKET, test as base, World } from './support';
import { heading } from './support/trips';

/** A local Socket.IO server that says only what a test scripts. HTTP goes on to the stand-in. */
async function startScriptedServer(standInUrl: string) {
  const http = createServer((incoming, outgoing) => {
    const { url, method, headers } = incoming;
    const passedOn = request(standInUrl + url, { method, headers }, (reply) =>
      reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers)),
    );
    incoming.pipe(passedOn).on('error', () => outgoing.destroy());
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const io = new Server(http);
  io.on('connection', (socket) => socket.on('order:join', ({ orderId }) => socket.join(orderId)));
  const world = new World(`http://127.0.0.1:${(http.address() as AddressInfo).port}`);
  return Object.assign(world, { io });
}

const test = base.extend<{ world: Awaited<ReturnType<typeof startScriptedServer>> }>({
  async world({ world }, use) {
    const scripted = await startScriptedServer(world.url);
    await use(scripted);
    await scripted.io.close();
  },
});

test('Tracking follows scripted events, late and doubled ones included, and rejoins', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const order = await world.bookRide(customer);
  const page = await open(customer);
  const { io } = world;
  const room = io.to(order.id);
  const joined = async () => (await room.fetchSockets()).map(({ id }) => id);
  const provider = {
    name: 'Scripted Driver',
    plate: '51A-123.45',
    vehicleClass: 'car4',
    ratingAvg: 4.8,
    ratingCount: 12,
  };
  const state = (version: number, state: Order['state']) =>
    room.emit('order:state', { ...order, providerId: order.id, provider, version, state });
  const position = (heardAt: number, eta: number, ageMs = 0) =>
    room.emit('provider:position', { ...MARKET, orderId: order.id, heardAt, eta, ageMs });

  await button(page, /Finding a driver/).click();
  await expect.poll(joined).toHaveLength(1);
  state(3, 'arriving');
  state(2, 'accepted');
  state(3, 'arriving');
  await expect(page.getByText('Scripted Driver')).toBeVisible();
  position(2000, 240);
  await expect(page.getByText('4 min', { exact: true })).toBeVisible();
  await expect(heading(page, 'Driver on the way')).toBeVisible();

  position(3000, 120);
  position(1000, 600);
  position(2000, 240);
  state(4, 'in_progress');
  await expect(heading(page, 'In progress')).toBeVisible();
  await expect(page.getByText('2 min', { exact: true })).toBeVisible();

  const before = await joined();
  for (const socket of io.sockets.sockets.values()) socket.conn.close();
  await expect.poll(async () => (await joined()).some((id) => !before.includes(id))).toBe(true);
  position(4000, 60, 120_000);
  await expect(page.getByText('Driver last seen 2 min ago')).toBeVisible();

  state(5, 'completed');
  state(4, 'in_progress');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(heading(page, 'Completed')).toBeVisible();
});
