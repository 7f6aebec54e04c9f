import { routes } from '@multiservice/domain';
import { act, screen } from '@testing-library/react-native';
import { anOrder, pageOf, renderScreen, server, socket, WITH_DRIVER } from '../../testing';
import { List, Page, Text } from '../ui';
import { useActiveOrdersQuery } from './orders';

const ActiveOrders = () => (
  <Page title="Active" scroll={false}>
    <List
      query={useActiveOrdersQuery()}
      renderItem={(order) => <Text>{order.state}</Text>}
      empty={{ icon: 'inbox', title: 'None' }}
    />
  </Page>
);

const searching = anOrder();
const accepted = { ...searching, ...WITH_DRIVER, version: 2 };

test('a late event never replaces a newer version', async () => {
  server.reply(routes.orders, pageOf([accepted]));
  await renderScreen(ActiveOrders);
  await screen.findByText('accepted');

  await socket.push('order:state', searching);
  expect(screen.getByText('accepted')).toBeOnTheScreen();
});

test('a slow reply never brings back an order that has ended', async () => {
  const release = server.hold(routes.orders);
  await renderScreen(ActiveOrders);

  await socket.push('order:state', { ...accepted, state: 'completed', version: 5 });
  await act(async () => release(pageOf([accepted])));
  expect(await screen.findByText('None')).toBeOnTheScreen();
});

test('an order made while the list was being refetched stays in it', async () => {
  await renderScreen(ActiveOrders);
  await screen.findByText('None');
  const release = server.hold(routes.orders);
  await socket.drop();
  await socket.restore();

  await socket.push('order:state', searching);
  await act(async () => release(pageOf([])));
  expect(await screen.findByText('searching')).toBeOnTheScreen();
});

test('what changed while the socket was down is fetched once on reconnecting', async () => {
  server.reply(routes.orders, pageOf([searching]));
  await renderScreen(ActiveOrders);
  await screen.findByText('searching');
  await socket.drop();
  const before = server.calls(routes.orders).length;

  server.reply(routes.orders, pageOf([accepted]));
  await socket.restore();
  await screen.findByText('accepted');
  expect(server.calls(routes.orders)).toHaveLength(before + 1);
});
