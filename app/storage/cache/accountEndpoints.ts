import type {
  Account,
  Badges,
  CampusConfig,
  CodeRequestInput,
  Page,
  Person,
  ProfileInput,
  Review,
} from '@campus/contract';
import { accountCalls } from '@/api/accountCalls';
import { reviewCalls } from '@/api/chatCalls';
import type { Cursor } from '@/api/paging';
import { PAGED, serverCache } from './base';

export const accountEndpoints = serverCache.injectEndpoints({
  endpoints: (build) => ({
    config: build.query<CampusConfig, void>({ query: accountCalls.config, providesTags: ['Config'] }),
    me: build.query<Account, void>({ query: accountCalls.me, providesTags: ['Person'] }),
    badges: build.query<Badges, void>({ query: accountCalls.badges, providesTags: ['Badges'] }),
    person: build.query<Person, string>({ query: accountCalls.person, providesTags: ['Person'] }),
    reviews: build.infiniteQuery<Page<Review>, string, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => reviewCalls.ofPerson(queryArg, pageParam),
      providesTags: ['Person'],
    }),
    requestCode: build.mutation<null, CodeRequestInput>({ query: accountCalls.requestCode }),
    updateProfile: build.mutation<Account, ProfileInput>({
      query: accountCalls.update,
      invalidatesTags: ['Person', 'MyListings', 'Listing'],
    }),
    deleteAccount: build.mutation<null, void>({ query: accountCalls.remove }),
  }),
});
