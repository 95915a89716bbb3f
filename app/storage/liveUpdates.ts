import type { ServerFrame } from '@campus/contract';
import { serverCache } from './cache/base';
import { chatEndpoints, DEAL_TAGS } from './cache/chatEndpoints';
import { REQUEST_TAGS } from './cache/requestEndpoints';
import { deckSlice } from './slices/deckSlice';
import { messagesSlice } from './slices/messagesSlice';
import type { AppThunk } from './store';

const { invalidateTags } = serverCache.util;
const { updateQueryData } = chatEndpoints.util;

/** Brings the caches in line with an event from the socket. */
export function applyFrame(frame: ServerFrame): AppThunk {
  return (dispatch, getState) => {
    switch (frame.type) {
      case 'message:new':
        dispatch(messagesSlice.actions.received({ message: frame.data }));
        dispatch(invalidateTags(['Chats', 'Badges']));
        break;
      case 'message:read': {
        const { conversationId, readerId, seq } = frame.data;
        if (readerId === getState().session.user?.id) dispatch(invalidateTags(['Chats', 'Badges']));
        else {
          dispatch(
            updateQueryData('chat', conversationId, (chat) => ({
              ...chat,
              otherReadSeq: Math.max(chat.otherReadSeq, seq),
            })),
          );
        }
        break;
      }
      case 'request:new':
      case 'request:update':
        dispatch(invalidateTags([...REQUEST_TAGS]));
        break;
      case 'deal:update': {
        const { id, listing } = frame.data;
        dispatch(updateQueryData('chat', id, () => frame.data));
        if (listing.status !== 'active') dispatch(deckSlice.actions.dropped([listing.id]));
        dispatch(invalidateTags([...DEAL_TAGS]));
        break;
      }
      case 'happening:update':
        dispatch(invalidateTags(['Happening']));
        break;
    }
  };
}
