import type { Listing, ListingDetail } from '@campus/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { queuedPosts, unsentListings, unsentRequests, withUnsentChanges } from '@/storage/queue/pending';
import type { ListingWrite, QueueItem, RequestWrite } from '@/storage/queue/writes';
import { itemsOf } from '@/storage/cache/base';
import { listingEndpoints } from '@/storage/cache/listingEndpoints';
import type { RootState } from '@/storage/store';
import { failureOf } from './useAttempt';
import { useAccount, useAppSelector } from './useRuntime';

const selectMine = listingEndpoints.endpoints.myListings.select();
const selectSaved = listingEndpoints.endpoints.saved.select();

/** A copy that the app already has, to show at once and without a network. */
function knownListing(state: RootState, id: string): Listing | undefined {
  const inDeck = Object.values(state.deck.piles).flatMap(({ cards, lastSwipe }) =>
    lastSwipe ? [...cards, lastSwipe.listing] : cards,
  );
  return [...inDeck, ...itemsOf(selectMine(state).data), ...itemsOf(selectSaved(state).data)].find(
    (listing) => listing.id === id,
  );
}

export interface ListingView {
  listing: (Listing & Partial<ListingDetail>) | undefined;
  /** Whether the server says that the listing isn't there, or isn't this student's to see. */
  isGone: boolean;
  error: unknown;
  refetch: () => void;
  unsentContent: QueueItem<ListingWrite> | undefined;
  unsentRequest: QueueItem<RequestWrite> | undefined;
}

/** One listing as the student should see it: the server's, with their own unsent changes on top. */
export function useListing(id: string): ListingView {
  const account = useAccount();
  const items = useAppSelector((state) => state.queue.items);
  const known = useAppSelector((state) => knownListing(state, id));
  const queued = useMemo(
    () => queuedPosts(items, account).find((post) => post.id === id),
    [items, account, id],
  );
  const { currentData, error, refetch } = listingEndpoints.useListingQuery(queued ? skipToken : id);
  const isGone = error !== undefined && ['not_found', 'invalid'].includes(failureOf(error).code);
  const base = isGone ? undefined : (queued ?? currentData ?? known);
  const ownWrites = unsentListings(items).filter(({ write }) => write.listingId === id);

  return {
    listing: useMemo(() => base && withUnsentChanges(base, items), [base, items]),
    isGone,
    error,
    refetch: () => void refetch(),
    unsentContent: ownWrites.find(({ refusal }) => refusal) ?? ownWrites[0],
    unsentRequest: unsentRequests(items).find(({ write }) => write.listingId === id),
  };
}

/** The student's own listings, with unsent posts first and unsent edits applied. */
export function useOwnListings(): Listing[] {
  const account = useAccount();
  const items = useAppSelector((state) => state.queue.items);
  const data = useAppSelector((state) => selectMine(state).data);
  return useMemo(() => {
    const stored = itemsOf(data);
    const unsent = queuedPosts(items, account).filter((post) => !stored.some(({ id }) => id === post.id));
    return [...unsent, ...stored].map((listing) => withUnsentChanges(listing, items));
  }, [items, account, data]);
}
