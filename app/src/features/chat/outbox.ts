import type { ChatRequest } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Unsent extends ChatRequest {
  /** Why the server will never take it. */
  refusal?: string;
}

/** Messages that the server has not acknowledged, oldest first. They survive a restart. */
export const chatOutboxSlice = createSlice({
  name: 'chatOutbox',
  initialState: { unsent: [] as Unsent[] },
  reducers: {
    messageWritten(outbox, { payload }: PayloadAction<ChatRequest>) {
      outbox.unsent.push(payload);
    },
    messageRefused(outbox, { payload }: PayloadAction<Pick<Unsent, 'id' | 'refusal'>>) {
      const message = outbox.unsent.find(({ id }) => id === payload.id);
      if (message) message.refusal = payload.refusal;
    },
    messageCleared(outbox, { payload }: PayloadAction<string>) {
      outbox.unsent = outbox.unsent.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    unsent: (outbox) => outbox.unsent,
    nextToSend: (outbox) => outbox.unsent.find(({ refusal }) => refusal === undefined),
  },
});

export const { messageWritten, messageRefused, messageCleared } = chatOutboxSlice.actions;
