import type { Account, Listing } from '@campus/contract';
import type { ListingWrite, MessageWrite, QueueItem, RequestWrite } from './writes';

/** For each listing with a queued swipe or undo, the last of them. */
export function unsentSwipes(items: QueueItem[]): Record<string, 'swipe' | 'undo'> {
  const last: Record<string, 'swipe' | 'undo'> = {};
  for (const { write } of items) {
    if (write.kind === 'swipe' || write.kind === 'undo') last[write.listingId] = write.kind;
  }
  return last;
}

export function unsentMessages(items: QueueItem[], conversationId: string): QueueItem<MessageWrite>[] {
  return items.filter(
    (item): item is QueueItem<MessageWrite> =>
      item.write.kind === 'message' && item.write.conversationId === conversationId,
  );
}

export function unsentRequests(items: QueueItem[]): QueueItem<RequestWrite>[] {
  return items.filter((item): item is QueueItem<RequestWrite> => item.write.kind === 'request');
}

export function unsentListings(items: QueueItem[]): QueueItem<ListingWrite>[] {
  return items.filter((item): item is QueueItem<ListingWrite> => 'content' in item.write);
}

/** Queued posts as the listings that they will be, newest first. */
export function queuedPosts(items: QueueItem[], owner: Account): Listing[] {
  return unsentListings(items)
    .filter(({ write }) => write.kind === 'post')
    .reverse()
    .map(({ write, order }) => ({
      ...write.content,
      id: write.listingId,
      ownerId: owner.id,
      owner: { ...owner, displayName: owner.displayName ?? '' },
      college: owner.college,
      status: 'active',
      saved: false,
      createdAt: new Date(order).toISOString(),
      updatedAt: new Date(order).toISOString(),
    }));
}

/** A listing as it will be once the queued edits, swipes and saves have landed. */
export function withUnsentChanges<Shown extends Listing>(listing: Shown, items: QueueItem[]): Shown {
  let shown = listing;
  let savedBeforeSwipe = listing.saved;
  for (const { write, refusal } of items) {
    if (write.kind === 'message' || write.listingId !== listing.id) continue;
    if (write.kind === 'edit') shown = { ...shown, ...write.content };
    // A refused save rolls back.
    if (write.kind === 'save' && !refusal) shown = { ...shown, saved: (savedBeforeSwipe = write.saved) };
    if (write.kind === 'swipe' && write.direction === 'right') shown = { ...shown, saved: true };
    if (write.kind === 'undo') shown = { ...shown, saved: savedBeforeSwipe };
  }
  return shown;
}
