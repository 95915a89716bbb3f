import type { Page } from '@campus/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import type { Call, Client, Failure } from '@/api/client';
import type { Cursor } from '@/api/paging';

export const TAGS = [
  'Listing',
  'MyListings',
  'Saved',
  'Happening',
  'Requests',
  'Chats',
  'Chat',
  'Badges',
  'Person',
  'Blocks',
  'Reports',
  'Config',
] as const;

type AnyCall = Omit<Call, 'proof'> & { proof?: string };

const baseQuery: BaseQueryFn<AnyCall, unknown, Failure> = (call, { extra }) =>
  (extra as Client)(call as Call<Record<string, unknown>>);

/** The cache of server data. Each resource adds its endpoints from a file of its own. */
export const serverCache = createApi({
  reducerPath: 'server',
  baseQuery,
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo({ type, key, payload }: UnknownAction) {
    if (type !== REHYDRATE || !String(key).endsWith(':server') || !payload) return undefined;
    // Only replies are stored; each query provides its tags anew when it is next fetched.
    return { ...payload, mutations: {}, provided: { tags: {}, keys: {} } } as never;
  },
  endpoints: () => ({}),
});

/** How every list pages. */
export const PAGED = {
  initialPageParam: null as Cursor,
  getNextPageParam: (last: Page<unknown>): Cursor => last.nextCursor,
};

/** The items of all loaded pages. An item that moved between two loads stands once. */
export function itemsOf<Item extends { id: string }>(data: { pages: Page<Item>[] } | undefined): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
