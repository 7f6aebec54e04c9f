import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  FIVE_KM_NORTH,
  MARKET,
  newPhone,
  newTestDatabase,
  queryOnce,
  startWorld,
  testOnPostgres,
} from '../testing';
import { backUp, restore } from './backup';
import { setFees } from './fees';
import { serve } from './serve';
import { serveSettings } from './settings';
import { multiservice, SAFE_SETTINGS, temporaryFolder } from './testing';
import { fetchTrusting } from './testing/caddy';

const newStorage = async () => ({
  DATABASE_URL: await newTestDatabase(),
  DATA_DIR: temporaryFolder(),
});

async function startOperated() {
  const settings = await newStorage();
  const world = await startWorld({
    database: { url: settings.DATABASE_URL },
    dataDir: settings.DATA_DIR,
  });
  return { settings, world, run: (...args: string[]) => multiservice(settings, ...args).ended };
}

test('serve with no settings names every cause at once', async () => {
  const { code, output } = await multiservice({}, 'serve').ended;
  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL[^]*KANNEL_URL[^]*BANK_NAME[^]*TLS is missing/);
});

testOnPostgres('serve refuses a database that holds demo data', async () => {
  const { settings } = await startOperated();
  await expect(serve(serveSettings({ ...SAFE_SETTINGS, ...settings }))).rejects.toThrow(
    'demo data',
  );
});

testOnPostgres(
  'serve speaks TLS with its own certificate, and has no stand-in routes',
  async () => {
    const storage = await newStorage();
    const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(storage.DATA_DIR, name));
    const selfSigned =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], {
      stdio: 'pipe',
    });
    const tls = { TRUST_PROXY: '', TLS_CERT_FILE: cert, TLS_KEY_FILE: key, LOG_LEVEL: 'silent' };
    const { server, url } = await serve(serveSettings({ ...SAFE_SETTINGS, ...storage, ...tls }));
    try {
      const ask = fetchTrusting(readFileSync(cert));
      expect(await (await ask(`${url}/health`)).json()).toEqual({ ok: true });
      expect((await ask(`${url}/stand-in/clock`, { method: 'POST' })).status).toBe(404);
    } finally {
      await server.close();
    }
  },
);

testOnPostgres('an added admin reviews until removed, and the last one stays', async () => {
  const { world, run } = await startOperated();
  const phone = newPhone();
  expect(await run('admin', 'add', phone, 'Second admin')).toMatchObject({ code: 0 });
  const admin = await world.signIn(phone);
  expect((await admin.call(routes.reviewQueue)).items).toEqual([]);
  expect(await run('admin', 'remove', phone)).toMatchObject({ code: 0 });
  await expect(admin.call(routes.reviewQueue)).rejects.toMatchObject({ code: 'not_for_role' });
  const last = await world.admin();
  expect(await run('admin', 'remove', last.user.phone!)).toMatchObject({ code: 1 });
  expect((await last.call(routes.me)).role).toBe('admin');
});

testOnPostgres('new fees price the next ride, and leave a live one alone', async () => {
  const { world, run } = await startOperated();
  const customer = await world.customer();
  const { id: orderId } = await world.bookRide(customer);
  expect(await run('fees', 'set', 'ride', 'car4', '--base', '20.000')).toMatchObject({ code: 0 });
  const { options } = await customer.call(routes.quote, {
    type: 'ride',
    pickup: MARKET,
    dropoff: FIVE_KM_NORTH,
  });
  expect(options).toContainEqual(
    expect.objectContaining({ vehicleClass: 'car4', totalVnd: 62_000 }),
  );
  expect((await customer.call(routes.order, { orderId })).totalVnd).toBe(54_000);
  await expect(setFees(world.server, 'hotel', undefined, { baseVnd: 1 })).rejects.toThrow(
    'day pass only',
  );
  expect((await run('fees', 'show')).output).toMatch(/'ride'.*'car4'.*20000.*20000.*8000/);
});

testOnPostgres('audit fails when an order and the ledger disagree', async () => {
  const { world, run, settings } = await startOperated();
  const customer = await world.customer();
  await world.topUp(customer, 100_000);
  const { id } = await world.bookRide(customer, { payMethod: 'wallet' });
  await queryOnce(settings.DATABASE_URL, `update orders set pay_method = 'cash'`);
  expect(await run('audit')).toMatchObject({ code: 1, output: expect.stringContaining(id) });
});

testOnPostgres('back up, erase, restore: still erased', async () => {
  const { world, run, settings } = await startOperated();
  const [leaving, staying] = [
    await world.customer({ name: 'Leaving' }),
    await world.customer({ name: 'Staying' }),
  ];
  await world.topUp(staying, 70_000);
  const file = join(temporaryFolder(), 'backup.dump');
  expect(await run('backup', file)).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(backUp(settings, file)).rejects.toThrow('exists already');
  await leaving.call(routes.requestDeletion);
  await world.decide(leaving, 'deletion');

  await expect(restore(settings, file)).rejects.toThrow('empty database');
  const fresh = await newStorage();
  await expect(restore(fresh, file)).rejects.toThrow('erased.jsonl');
  const { DATABASE_URL } = fresh;
  expect(await multiservice({ ...settings, DATABASE_URL }, 'restore', file).ended).toMatchObject({
    code: 0,
  });

  const dump = execFileSync('pg_dump', [DATABASE_URL], { encoding: 'utf8' });
  expect(dump).toContain('Staying');
  expect(dump).not.toContain('Leaving');
  expect(dump).not.toContain(leaving.user.phone);
  const restored = await startWorld({ database: { url: DATABASE_URL } });
  expect(await restored.balanceOf(restored.host(staying))).toBe(70_000);
});
