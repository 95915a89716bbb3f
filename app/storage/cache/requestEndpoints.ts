import type { Allowance, ContactRequest, Page, RequestBox } from '@campus/contract';
import type { Cursor } from '@/api/paging';
import { requestCalls, type RequestAnswer } from '@/api/requestCalls';
import { PAGED, serverCache } from './base';

/** What shows a request's state. */
export const REQUEST_TAGS = ['Requests', 'Badges', 'Listing'] as const;

export const requestEndpoints = serverCache.injectEndpoints({
  endpoints: (build) => ({
    requests: build.infiniteQuery<Page<ContactRequest>, RequestBox, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => requestCalls.list(queryArg, pageParam),
      providesTags: ['Requests'],
    }),
    allowance: build.query<Allowance, void>({ query: requestCalls.allowance, providesTags: ['Requests'] }),
    answerRequest: build.mutation<ContactRequest, RequestAnswer>({
      query: requestCalls.answer,
      invalidatesTags: [...REQUEST_TAGS, 'Chats', 'MyListings'],
    }),
  }),
});
