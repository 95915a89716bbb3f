import type { Message } from '@campus/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MessagesState {
  /** Each chat's known messages, oldest first. */
  byChat: Record<string, Message[]>;
}

const initialState: MessagesState = { byChat: {} };

function merged(...lists: Message[][]): Message[] {
  const bySeq = new Map(lists.flat().map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

/** Where the last hole in a list of messages ends; 0 if it has none. */
export function lastGapEnd(messages: Message[]): number {
  const gapEnd = messages.findLastIndex(
    (message, index) => index > 0 && messages[index - 1]?.seq !== message.seq - 1,
  );
  return Math.max(gapEnd, 0);
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    /** One new message. The server's own copy replaces one that was made up from an ack, never the reverse. */
    received({ byChat }, { payload }: PayloadAction<{ message: Message; fromAck?: boolean }>) {
      const { message, fromAck } = payload;
      const known = byChat[message.conversationId] ?? [];
      byChat[message.conversationId] = fromAck ? merged([message], known) : merged(known, [message]);
    },
    /** A page of history. Older messages that don't join up with it go, and load again on scrolling up. */
    loaded({ byChat }, { payload: { id, page } }: PayloadAction<{ id: string; page: Message[] }>) {
      const all = merged(byChat[id] ?? [], page);
      const pageEnd = Math.max(0, ...page.map(({ seq }) => seq));
      byChat[id] = all.slice(lastGapEnd(all.filter(({ seq }) => seq <= pageEnd)));
    },
  },
});
