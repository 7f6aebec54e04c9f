import { routes } from '@multiservice/domain';
import { button, expect, test } from './support';

test('a customer and a driver chat, through a lost connection, until the ride ends', async ({
  world,
  open,
}) => {
  const driver = await world.onlineProvider('driver');
  const customer = await world.customer();
  const { id: orderId } = await world.bookRide(customer);
  await world.drive(driver, orderId, 'arriving');
  const [riding, driving] = [await open(customer), await open(driver)];
  await button(riding, /Driver on the way/).click();
  await button(riding, 'Call').click();
  await expect(riding.getByText('Calling unavailable, use chat')).toBeVisible();

  await button(riding, 'Chat').click();
  await riding.getByLabel('Message').fill('Tôi ở <b>cửa Bắc</b>');
  await riding.getByLabel('Message').press('Enter');
  await expect(riding.getByText('· Sent')).toBeVisible();
  await button(driving, 'Chat, 1 unread').click();
  await expect(driving.getByText('Tôi ở <b>cửa Bắc</b>')).toBeVisible();

  await driving.context().setOffline(true);
  await button(driving, 'Held up in traffic').click();
  await expect(driving.getByText(/Waiting for a connection|Sending…/)).toBeVisible();
  await driving.context().setOffline(false);
  await expect(riding.getByText('Held up in traffic')).toBeVisible();
  await expect(driving.getByText('· Sent')).toBeVisible();
  expect((await customer.call(routes.chatMessages, { orderId })).items).toHaveLength(2);

  await button(driving, 'Back').last().click();
  await expect(button(driving, 'Chat')).toBeVisible();
  await driver.call(routes.stepOrder, { orderId, state: 'in_progress' });
  await driver.call(routes.stepOrder, { orderId, state: 'completed' });
  await expect(riding.getByText('the chat is read-only')).toBeVisible();
});
