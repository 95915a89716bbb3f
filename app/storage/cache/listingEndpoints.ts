import type { Listing, ListingDetail, Page } from '@campus/contract';
import { listingCalls, type ListingSearch } from '@/api/listingCalls';
import type { Cursor } from '@/api/paging';
import { PAGED, serverCache } from './base';

/** What shows a listing of one's own. */
export const OWN_LISTING_TAGS = ['Listing', 'MyListings', 'Happening', 'Requests'] as const;

export const listingEndpoints = serverCache.injectEndpoints({
  endpoints: (build) => ({
    listing: build.query<ListingDetail, string>({ query: listingCalls.one, providesTags: ['Listing'] }),
    deckCount: build.query<{ count: number }, ListingSearch>({ query: listingCalls.count }),
    search: build.infiniteQuery<Page<Listing>, ListingSearch, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => listingCalls.browse(queryArg, pageParam),
      providesTags: ['Listing'],
    }),
    happening: build.infiniteQuery<Page<Listing>, void, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => listingCalls.happening(pageParam),
      providesTags: ['Happening'],
    }),
    myListings: build.infiniteQuery<Page<Listing>, void, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => listingCalls.mine(pageParam),
      providesTags: ['MyListings'],
    }),
    saved: build.infiniteQuery<Page<Listing>, void, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ pageParam }) => listingCalls.saved(pageParam),
      providesTags: ['Saved'],
    }),
    listingsOfPerson: build.infiniteQuery<Page<Listing>, string, Cursor>({
      infiniteQueryOptions: PAGED,
      query: ({ queryArg, pageParam }) => listingCalls.ofPerson(queryArg, pageParam),
      providesTags: ['Listing'],
    }),
    setListingStatus: build.mutation<Listing, { id: string; status: 'completed' | 'active' }>({
      query: ({ id, status }) => listingCalls.edit(id, { status }),
      invalidatesTags: OWN_LISTING_TAGS,
    }),
    deleteListing: build.mutation<null, string>({
      query: listingCalls.remove,
      invalidatesTags: OWN_LISTING_TAGS,
    }),
  }),
});
