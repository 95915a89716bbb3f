import type { Conversation } from '@campus/contract';
import { itemsOf } from '@/storage/cache/base';
import { ALL_CHATS, chatEndpoints } from '@/storage/cache/chatEndpoints';
import { useAppSelector } from './useRuntime';

const selectChats = chatEndpoints.endpoints.chats.select(ALL_CHATS);

interface ConversationView {
  chat: Conversation | undefined;
  error: unknown;
  refetch: () => void;
}

/** One chat. Its entry in the cached list stands in until, or unless, the server answers. */
export function useConversation(id: string): ConversationView {
  const { currentData, error, refetch } = chatEndpoints.useChatQuery(id);
  const listed = useAppSelector((state) => itemsOf(selectChats(state).data).find((chat) => chat.id === id));
  return { chat: currentData ?? listed, error, refetch: () => void refetch() };
}
