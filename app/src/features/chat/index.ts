export { Chat } from './Chat';
export { chatOutboxSlice } from './outbox';
export { OutboxSender } from './OutboxSender';
