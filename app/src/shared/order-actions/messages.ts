import { isActive, routes, type ChatMessage, type Order } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { api, paged } from '../api';
import { useServerEvent } from '../realtime';
import { useAppDispatch, type Thunk } from '../store';
import { itemsOf } from '../ui';

/** Recovers a message whose event was lost although the socket stayed up. */
const BACKSTOP_MS = 30_000;
const CHATS_REMEMBERED = 100;

const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    chatMessages: paged(build, routes.chatMessages, {
      providesTags: (_, __, { orderId }) => [{ type: 'Chat', id: orderId }],
    }),
  }),
});

/** Puts a message into its chat, once however often it arrives. */
export function addMessage(
  message: ChatMessage,
): Thunk<void, { api: ReturnType<typeof api.reducer> }> {
  return (dispatch, state) => {
    const chat = { orderId: message.orderId };
    dispatch(
      chatApi.util.updateQueryData('chatMessages', chat, (cached) => {
        if (!itemsOf(cached).some(({ id }) => id === message.id))
          cached.pages[0]?.items.unshift(message);
      }),
    );
    // A reply that is on its way may be older than this message.
    if (!chatApi.endpoints.chatMessages.select(chat)(state()).isSuccess)
      dispatch(api.util.invalidateTags([{ type: 'Chat', id: message.orderId }]));
  };
}

/** An order's chat, newest first, kept current. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RTK Query does not name this type
export function useChatMessages(order: Order | undefined) {
  const dispatch = useAppDispatch();
  useServerEvent('chat:message', (message) => {
    if (message.orderId === order?.id) dispatch(addMessage(message));
  });
  return chatApi.useChatMessagesInfiniteQuery(order ? { orderId: order.id } : skipToken, {
    pollingInterval: order && isActive(order.state) ? BACKSTOP_MS : 0,
  });
}

/** The newest message that the user has seen in each recent chat. */
export const chatReadSlice = createSlice({
  name: 'chatRead',
  initialState: { newestSeen: [] as Pick<ChatMessage, 'id' | 'orderId'>[] },
  reducers: {
    chatRead(chats, { payload: { id, orderId } }: PayloadAction<ChatMessage>) {
      const others = chats.newestSeen.filter((seen) => seen.orderId !== orderId);
      chats.newestSeen = [{ id, orderId }, ...others].slice(0, CHATS_REMEMBERED);
    },
  },
  selectors: { newestSeen: (chats) => chats.newestSeen },
});
export const { chatRead } = chatReadSlice.actions;

export function useUnreadCount(order: Order | undefined, userId: string): number {
  const messages = itemsOf(useChatMessages(order).currentData);
  const newestSeen = useSelector(chatReadSlice.selectors.newestSeen);
  const seenId = newestSeen.find(({ orderId }) => orderId === order?.id)?.id;
  const seenAt = messages.findIndex(({ id }) => id === seenId);
  const unseen = seenAt < 0 ? messages : messages.slice(0, seenAt);
  return unseen.filter(({ senderId }) => senderId !== userId).length;
}
