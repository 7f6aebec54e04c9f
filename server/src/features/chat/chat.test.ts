import { randomUUID } from 'node:crypto';
import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { outcomeOf, startRide, startWorld, testOnPostgres } from '../../testing';

test('a message that is sent again over a new link is one message, and stays text', async () => {
  const { world, customer, driver, orderId } = await startRide('accepted');
  const driversPhone = await world.connect(driver);
  const message = { id: randomUUID(), orderId, text: `<b>Cổng số 2</b>'; --` };
  const cut = await world.connect(customer);
  cut.socket.emit('chat:send', message);
  cut.socket.io.engine.close();
  const phone = await world.connect(customer);
  for (const text of [message.text, message.text.normalize('NFD')])
    expect(await phone.ask('chat:send', { ...message, text })).toEqual({ ok: true });
  expect(await outcomeOf(driversPhone.ask('chat:send', message))).toBe('id_reused');
  expect(await driversPhone.hears('chat:message')).toMatchObject({
    ...message,
    senderId: customer.user.id,
  });
  expect((await driver.call(routes.chatMessages, { orderId })).items).toEqual(
    driversPhone.heard('chat:message'),
  );
});

test('a message has 1 to 1,000 characters, and the chat closes with its order', async () => {
  const { world, customer, driver, orderId } = await startRide('in_progress');
  const phone = await world.connect(customer);
  const send = (text) => outcomeOf(phone.ask('chat:send', { id: randomUUID(), orderId, text }));
  expect(await Promise.all([' ', 'a'.repeat(1001), 'a'.repeat(1000)].map(send))).toEqual([
    'invalid_input',
    'invalid_input',
    'ok',
  ]);
  await world.drive(driver, orderId);
  expect(await send('Too late')).toBe('chat_closed');
  expect((await customer.call(routes.chatMessages, { orderId })).items).toHaveLength(1);
});

testOnPostgres(
  'after a restart the ride and its chat are current, and events flow without a join',
  async () => {
    const { world, customer, driver, orderId } = await startRide('accepted');
    await world.close();
    const restarted = await startWorld({ database: world.database });
    await restarted.drive(restarted.host(driver), orderId, 'in_progress');
    await (
      await restarted.connect(driver)
    ).ask('chat:send', { id: randomUUID(), orderId, text: 'Meanwhile' });

    const phone = await restarted.connect(customer);
    const { call } = restarted.host(customer);
    expect(await call(routes.order, { orderId })).toMatchObject({ state: 'in_progress' });
    expect((await call(routes.chatMessages, { orderId })).items).toMatchObject([
      { text: 'Meanwhile' },
    ]);
    await restarted.drive(restarted.host(driver), orderId);
    expect(await phone.hears('order:state')).toMatchObject({ state: 'completed' });
  },
);
