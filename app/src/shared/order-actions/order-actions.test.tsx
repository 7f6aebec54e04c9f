import { DAY_MS, routes, type Order } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CallButton, CancelOrder, ChatButton, ReportProblem } from '.';
import {
  aCustomer,
  aMessage,
  anOrder,
  aProvider,
  pageOf,
  press,
  renderScreen,
  server,
  socket,
  WITH_DRIVER,
} from '../../testing';
import { useOrderQuery } from '../api';

async function showActions(order: Order, user = aCustomer()) {
  server.reply(routes.order, order);
  function Actions() {
    const { data } = useOrderQuery({ orderId: order.id });
    return [ChatButton, CallButton, CancelOrder, ReportProblem].map(
      (Action) => data && <Action key={Action.name} order={data} />,
    );
  }
  return renderScreen(Actions, { user });
}

test('cancelling is free while searching, and says what comes back', async () => {
  const order = anOrder({ payMethod: 'wallet' });
  server.reply(routes.cancelOrder, { ...order, version: 2, state: 'cancelled' });
  await showActions(order);
  await press('Cancel');
  expect(screen.getByText('54,000 VND goes back to your wallet.')).toBeOnTheScreen();
  await press('Cancel the order');

  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
  expect(server.calls(routes.cancelOrder)).toEqual([{ orderId: order.id }]);
});

test('a driver who accepts while the dialog is open makes a reason necessary', async () => {
  const order = anOrder();
  await showActions(order);
  await press('Cancel');
  await socket.push('order:state', { ...order, ...WITH_DRIVER, version: 2 });
  await screen.findByLabelText('Reason');
  await press('Cancel the order');
  await screen.findByRole('alert');
  await press('My plans changed');
  await press('Cancel the order');

  await waitFor(() =>
    expect(server.calls(routes.cancelOrder)).toEqual([
      { orderId: order.id, reason: 'My plans changed' },
    ]),
  );
});

test('an order under way offers a report instead of Cancel, retried under one id', async () => {
  const order = anOrder({ ...WITH_DRIVER, state: 'in_progress' });
  server.fail(routes.reportOrder, 'timeout');
  await showActions(order);
  await screen.findByRole('button', { name: 'Chat' });
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  await press('Report a problem');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Wrong way');
  await press('Send the report');
  await screen.findByText(/took too long/);
  server.reply(routes.reportOrder, {
    ...order,
    version: 2,
    report: 'open',
    customerReleased: true,
  });
  await press('Send the report');

  await screen.findByText(/An admin is looking into it/);
  const [first, second] = server.calls(routes.reportOrder);
  expect(second).toEqual(first);
  expect(screen.queryByRole('button', { name: 'Report a problem' })).toBeNull();
});

test('a decided report stays visible after the seven days for reporting', async () => {
  const endedAt = new Date(Date.now() - 8 * DAY_MS).toISOString();
  await showActions(anOrder({ ...WITH_DRIVER, state: 'completed', endedAt, report: 'rejected' }));
  await screen.findByText('The report was not upheld.');
  expect(screen.queryByRole('button')).toBeNull();
});

test("the badge counts the other side's messages, a doubled event once", async () => {
  const order = anOrder(WITH_DRIVER);
  const own = aMessage(order, { senderId: aCustomer().id });
  server.reply(routes.chatMessages, pageOf([own, aMessage(order)]));
  const { went } = await showActions(order);
  await screen.findByRole('button', { name: 'Chat, 1 unread' });
  const next = aMessage(order);
  await socket.push('chat:message', next);
  await socket.push('chat:message', next);

  await press('Chat, 2 unread');
  expect(went).toEqual([{ name: 'Chat', params: { orderId: order.id } }]);
});

test("a parcel's driver chooses whom to call, and dials the masked number", async () => {
  const order = anOrder({ ...WITH_DRIVER, type: 'goods', recipientName: 'Test Recipient' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  server.reply(routes.callNumber, { number: '+84 28 7300 0001' });
  await showActions(order, aProvider());
  await press('Call');
  await press(/Test Recipient/);

  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+842873000001'));
  expect(server.calls(routes.callNumber)).toEqual([{ orderId: order.id, to: 'recipient' }]);
});

test('without a number pool, calling points to the chat', async () => {
  server.refuse(routes.callNumber, 'calling_unavailable');
  await showActions(anOrder(WITH_DRIVER));
  await press('Call');
  expect(await screen.findByText('Calling unavailable, use chat')).toBeOnTheScreen();
});
