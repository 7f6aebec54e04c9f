import type { Notice } from '@multiservice/domain';
import { askToNotify } from '../device/notifications';
import { emit, onServerEvent } from '../realtime';

/** How notices reach the phone. A push vendor would be a second implementation. */
export interface PushGateway {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (notice: Notice) => void): () => void;
}

/** The server sends a notice again on every connect until it is acknowledged. */
export const localGateway: PushGateway = {
  register: askToNotify,
  onMessage(handler) {
    const seen = new Set<string>();
    return onServerEvent('notice', (notice) => {
      if (!seen.has(notice.id)) handler(notice);
      seen.add(notice.id);
      emit('notice:ack', { id: notice.id });
    });
  },
};
