import { REFUSALS } from '@multiservice/domain';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { refusalOf } from '../../shared/api';
import { addMessage } from '../../shared/order-actions';
import { emitWithAck, useSocketConnected } from '../../shared/realtime';
import { useUser } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { chatOutboxSlice, messageCleared, messageRefused } from './outbox';

const RETRY_MS = 3000;

/** The server's words, unless trying again could help. */
function finalRefusal(error: unknown): string | undefined {
  const refusal = refusalOf(error);
  if (!refusal) return undefined;
  const { status } = REFUSALS[refusal.code];
  return status === 429 || status >= 500 ? undefined : refusal.message;
}

/** Sends the outbox in order, each message under its own id until it is acknowledged. */
export function OutboxSender(): null {
  const dispatch = useAppDispatch();
  const senderId = useUser().id;
  const connected = useSocketConnected();
  const next = useSelector(chatOutboxSlice.selectors.nextToSend);

  useEffect(() => {
    if (!next || !connected) return;
    let stopped = false;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const onAcknowledged = (): void => {
      if (stopped) return;
      // A repeat is acknowledged without an event.
      dispatch(addMessage({ ...next, senderId, sentAt: new Date().toISOString() }));
      dispatch(messageCleared(next.id));
    };
    const onFailed = (error: unknown): void => {
      if (stopped) return;
      const refusal = finalRefusal(error);
      if (refusal) dispatch(messageRefused({ id: next.id, refusal }));
      else retry = setTimeout(send, RETRY_MS);
    };
    const send = (): void => void emitWithAck('chat:send', next).then(onAcknowledged, onFailed);
    send();
    return () => {
      stopped = true;
      clearTimeout(retry);
    };
  }, [next, connected, senderId, dispatch]);
  return null;
}
