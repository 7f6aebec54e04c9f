import { REFUSALS, routes, type ChatMessage, type RefusalCode } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Chat, OutboxSender } from '.';
import {
  aCustomer,
  aMessage,
  anOrder,
  pageOf,
  press,
  renderApp,
  renderScreen,
  server,
  socket,
  WITH_DRIVER,
} from '../../testing';

const order = anOrder(WITH_DRIVER);
const sends = () => socket.sent.filter(([event]) => event === 'chat:send').map(([, sent]) => sent);
const refuse = (code: RefusalCode) => ({ error: { code, message: REFUSALS[code].en } });

async function openChat(stored: ChatMessage[] = []) {
  server.reply(routes.order, order);
  server.reply(routes.chatMessages, () => pageOf([...stored]));
  const ChatAndSender = () => (
    <>
      <Chat />
      <OutboxSender />
    </>
  );
  await renderScreen(ChatAndSender, { params: { orderId: order.id } });
  await screen.findByText(stored[0]?.text ?? 'No messages yet');
}

async function write(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await press('Send');
}

test('a message whose acknowledgement is cut off is resent under its id and shows once', async () => {
  const stored: ChatMessage[] = [];
  await openChat(stored);
  let cut!: (error: Error) => void;
  socket.acknowledge = (_, sent) => {
    stored.push(aMessage(order, { ...sent, senderId: aCustomer().id }));
    return new Promise((_, reject) => (cut = reject));
  };
  await write('At the north gate');
  await screen.findByText('Sending…');
  await socket.drop();
  cut(new Error('socket has been disconnected'));
  await screen.findByText('Waiting for a connection');

  socket.acknowledge = async () => ({ ok: true });
  await socket.restore();
  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('At the north gate')).toHaveLength(1);
  expect(sends()).toEqual([sends()[0], sends()[0]]);
});

test('messages written offline survive a restart and go out in order, with no chat open', async () => {
  await openChat();
  await socket.drop();
  await write('First');
  await press('I am here');
  await renderApp();
  expect(sends()).toEqual([]);

  await socket.restore();
  await waitFor(() => expect(sends().map(({ text }) => text)).toEqual(['First', 'I am here']));
});

test('a message that came while the link was down appears on reconnecting', async () => {
  const stored = [aMessage(order)];
  await openChat(stored);
  await socket.drop();
  stored.unshift(aMessage(order, { text: 'Two minutes' }));
  await socket.restore();
  expect(await screen.findByText('Two minutes')).toBeOnTheScreen();
});

test('a message held back by the rate limit goes out by itself', async () => {
  await openChat();
  socket.acknowledge = async () =>
    sends().length === 1 ? refuse('too_many_requests') : { ok: true };
  await write('Hello');
  await screen.findByText(/· Sent$/);
  expect(sends()).toHaveLength(2);
});

test('once the order ends the chat is read-only, and a late message says why it failed', async () => {
  await openChat([aMessage(order)]);
  socket.acknowledge = async () => refuse('chat_closed');
  await write('Too late');
  await socket.push('order:state', { ...order, version: 2, state: 'completed' });

  await screen.findByText(/Not sent. This order has ended/);
  expect(screen.getByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
  await press('Remove');
  expect(screen.queryByText('Too late')).toBeNull();
});

test('a message that is too long is kept, with its limit beside it', async () => {
  await openChat();
  await write('a'.repeat(1001));
  expect(screen.getByRole('alert')).toHaveTextContent(/1,?000/);
  expect(sends()).toEqual([]);
});
