import type { Conversation, DoneInput, MeetupInput, Page, Review, ReviewInput } from '@campus/contract';
import { chatCalls, reviewCalls, type ChatSelection } from '@/api/chatCalls';
import type { Cursor } from '@/api/paging';
import { PAGED, serverCache } from './base';

/** What shows the state of a deal: its chat, its listings, and both members' ratings. */
export const DEAL_TAGS = [
  'Chat',
  'Chats',
  'Badges',
  'Listing',
  'MyListings',
  'Saved',
  'Requests',
  'Person',
] as const;

export const ALL_CHATS: ChatSelection = {};

export const chatEndpoints = serverCache.injectEndpoints({
  endpoints: (build) => ({
    chats: build.infiniteQuery<Page<Conversation>, ChatSelection, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => chatCalls.list(queryArg, pageParam),
      providesTags: ['Chats'],
    }),
    chat: build.query<Conversation, string>({ query: chatCalls.one, providesTags: ['Chat'] }),
    markRead: build.mutation<null, { id: string; seq: number }>({
      query: ({ id, seq }) => chatCalls.markRead(id, seq),
      invalidatesTags: (_reply, failure) => (failure ? [] : ['Chats', 'Badges']),
    }),
    setMeetup: build.mutation<Conversation, { id: string } & MeetupInput>({
      query: ({ id, ...meetup }) => chatCalls.setMeetup(id, meetup),
      invalidatesTags: ['Chat', 'Chats'],
    }),
    setHold: build.mutation<Conversation, { id: string; held: boolean }>({
      query: ({ id, held }) => chatCalls.setHold(id, held),
      invalidatesTags: DEAL_TAGS,
    }),
    markDone: build.mutation<Conversation, { id: string } & DoneInput>({
      query: ({ id, ...answers }) => chatCalls.markDone(id, answers),
      invalidatesTags: DEAL_TAGS,
    }),
    takeBackDone: build.mutation<Conversation, string>({
      query: chatCalls.takeBackDone,
      invalidatesTags: DEAL_TAGS,
    }),
    rate: build.mutation<Review, { reviewId?: string; review: ReviewInput }>({
      query: ({ reviewId, review }) =>
        reviewId ? reviewCalls.edit(reviewId, review) : reviewCalls.write(review),
      invalidatesTags: DEAL_TAGS,
    }),
  }),
});
