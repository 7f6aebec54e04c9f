import { existsSync } from 'node:fs';
import { routes } from '@multiservice/domain';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findPostgres, findProgram } from '../../../scripts/programs.js';
import { freePort, newPhone, newTestDatabase, World, type Person } from '../testing';
import { serve } from './serve';
import { serveSettings } from './settings';
import { eventually, multiservice, SAFE_SETTINGS, temporaryFolder } from './testing';
import { fetchTrusting, startCaddy } from './testing/caddy';
import { FAKE_SMSC, startKannel } from './testing/kannel';

const missing = Object.entries({
  postgresql: findPostgres(),
  kannel: findProgram('bearerbox'),
  'kannel-extras': existsSync(FAKE_SMSC),
  caddy: findProgram('caddy'),
}).flatMap(([name, found]) => (found ? [] : [name]));
const leftOut = [missing.length > 0 && !process.env.CI, `needs ${missing.join(', ')}`] as const;

async function startServices() {
  const kannel = await startKannel();
  const storage = { DATABASE_URL: await newTestDatabase(), DATA_DIR: temporaryFolder() };
  return { kannel, settings: { ...SAFE_SETTINGS, ...storage, KANNEL_URL: kannel.url } };
}

class LiveWorld extends World {
  constructor(
    url: string,
    private readonly messageTo: (phone: string) => Promise<string>,
  ) {
    super(url);
  }

  override async signIn(phone: string): Promise<Person> {
    await this.call(routes.requestCode, { phone });
    const code = (await this.messageTo(phone)).slice(0, 6);
    const { accessToken: token, user } = await this.call(routes.verifyCode, { phone, code });
    return { token, user: user!, call: (route, args) => this.call(route, args, token) };
  }
}

test('a gateway that is down is reported, and uses up no attempt', async ({ skip }) => {
  skip(...leftOut);
  const { kannel, settings } = await startServices();
  const { server, url } = await serve(serveSettings({ ...settings, LOG_LEVEL: 'silent' }));
  onTestFinished(() => server.close());
  const ask = (phone: string) => new World(url).call(routes.requestCode, { phone });
  const [first, second] = [newPhone(), newPhone()];

  for (let attempt = 0; attempt < 6; attempt++)
    await expect(ask(first)).rejects.toMatchObject({ code: 'code_not_sent' });
  const messageTo = await kannel.connectCarrier();
  await ask(first);
  await ask(second);
  expect(await messageTo(second)).toMatch(
    /^\d{6} là mã đăng nhập Multi Service\. Đừng chia sẻ mã này\.$/,
  );
  await kannel.stop();
  await expect(ask(newPhone())).rejects.toMatchObject({ code: 'code_not_sent' });
});

test(
  'a ride across two servers behind Caddy outlives a restart',
  { timeout: 300_000 },
  async ({ skip }) => {
    skip(...leftOut);
    const { kannel, settings } = await startServices();
    async function startServer(port: number) {
      const server = multiservice({ ...settings, PORT: String(port) }, 'serve');
      await server.says(/"listening"/);
      return server;
    }
    const ports = await Promise.all([freePort(), freePort()]);
    const [servers, added, messageTo] = await Promise.all([
      Promise.all(ports.map(startServer)),
      multiservice(settings, 'admin', 'add', '090 000 0001', 'Admin').ended,
      kannel.connectCarrier(),
    ]);
    expect(added).toMatchObject({ code: 0 });
    const { url, ca } = await startCaddy(ports);
    vi.stubGlobal('fetch', fetchTrusting(ca));
    onTestFinished(() => void vi.unstubAllGlobals());

    const world = new LiveWorld(url, messageTo);
    const customer = await world.customer();
    await world.topUp(customer, 100_000);
    const driver = await world.onlineProvider('driver');
    async function openApp({ token }: Person) {
      const socket = io(url, {
        auth: { token },
        transports: ['websocket'],
        ca: String(ca),
        forceNew: true,
      });
      onTestFinished(() => void socket.close());
      const app = { socket, drops: 0, states: [] as string[] };
      socket.on('disconnect', () => app.drops++);
      socket.on('order:state', (order) => app.states.push(order.state));
      await eventually(() => expect(socket.connected).toBe(true));
      return app;
    }
    // Caddy gives the second socket to the server that has none.
    const apps = [await openApp(customer), await openApp(driver)];
    const { id: orderId } = await world.bookRide(customer, { payMethod: 'wallet' });
    await eventually(async () => expect(await world.offerTo(driver)).toBe(orderId));
    await world.drive(driver, orderId, 'in_progress');

    expect(await servers[0].stop('SIGTERM')).toMatchObject({ code: 0 });
    servers.push(await startServer(ports[0]));
    await eventually(() => expect(apps.map((app) => app.socket.connected)).toEqual([true, true]));
    expect(apps.map((app) => app.drops).sort()).toEqual([0, 1]);
    for (const { socket } of apps) await socket.emitWithAck('order:join', { orderId });
    await driver.call(routes.stepOrder, { orderId, state: 'completed' });
    for (const app of apps) await eventually(() => expect(app.states).toContain('completed'));

    expect([await world.balanceOf(customer), await world.balanceOf(driver)]).toEqual([
      46_000, 54_000,
    ]);
    expect(await multiservice(settings, 'audit').ended).toMatchObject({ code: 0 });
    const logs = servers.map((server) => server.output()).join('');
    expect(logs).toMatch(
      new RegExp(
        `"route":"/orders/:orderId/state","status":200,"ms":\\d+,"userId":"${driver.user.id}"`,
      ),
    );
    for (const secret of [
      customer.user.phone!.slice(-9),
      customer.token,
      settings.KANNEL_PASSWORD,
      `/orders/${orderId}`,
    ])
      expect(logs).not.toContain(secret);
  },
);
