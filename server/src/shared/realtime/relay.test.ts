import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { Relay } from './relay';

test('a batch that an outage cut short does not spoil the next one', async () => {
  const channel = { publish: vi.fn().mockResolvedValue(undefined), listen: vi.fn() };
  const [sender, receiver] = [0, 1].map(() => new Relay(channel, pino({ level: 'silent' })));
  const [heard, onGap] = [[], vi.fn()];
  await receiver.listen((message) => heard.push(message), onGap);
  const [deliver, reportGap] = channel.listen.mock.lastCall;
  const partsOf = async (message) => {
    sender.send(message);
    await sender.drain();
    return channel.publish.mock.lastCall[0];
  };

  deliver((await partsOf('a'.repeat(20_000)))[0]);
  reportGap();
  (await partsOf('whole')).forEach(deliver);
  expect(heard).toEqual(['whole']);
  expect(onGap).toHaveBeenCalledOnce();
});
