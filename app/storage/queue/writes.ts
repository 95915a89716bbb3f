import type { FieldErrors, ListingContent, SwipeDirection } from '@campus/contract';
import { isLocalPhoto } from '@/utils/localPhotos';

interface AboutListing {
  listingId: string;
  title: string;
}

export type ListingWrite = { kind: 'post' | 'edit'; listingId: string; content: ListingContent };
export type RequestWrite = AboutListing & {
  kind: 'request';
  note: string | null;
  offeredListingId: string | null;
};
export type MessageWrite = {
  kind: 'message';
  conversationId: string;
  recipient: string;
  text: string | null;
  photoUrl: string | null;
};

/** Something the student did that the server has yet to hear of. Its photos may still be local. */
export type Write =
  | ListingWrite
  | RequestWrite
  | MessageWrite
  | (AboutListing & { kind: 'swipe'; direction: SwipeDirection })
  | (AboutListing & { kind: 'undo' })
  | (AboutListing & { kind: 'save'; saved: boolean });

export interface Refusal {
  message: string;
  fields?: FieldErrors;
  /** When the queue tries again by itself; without it, the item waits for Retry. */
  retryAt?: number;
}

export interface QueueItem<Kind extends Write = Write> {
  version: number;
  /** Also the write's idempotency key, and a message's `clientId`. */
  id: string;
  /** Its place in line: the time it was made, raised where needed so that it only ever grows. */
  order: number;
  /** When it was made, or last retried by hand. */
  askedAt: number;
  write: Kind;
  refusal: Refusal | null;
}

/** The chat or listings that a write is about. Writes that share one leave in order. */
function subjectsOf(write: Write): string[] {
  if (write.kind === 'message') return [write.conversationId];
  if (write.kind === 'request' && write.offeredListingId) return [write.listingId, write.offeredListingId];
  return [write.listingId];
}

export function localPhotosOf(write: Write): string[] {
  if ('content' in write) return write.content.photoUrls.filter(isLocalPhoto);
  return write.kind === 'message' && write.photoUrl && isLocalPhoto(write.photoUrl) ? [write.photoUrl] : [];
}

/** The items that may leave now, as far as order goes. */
export function nextInLine(items: QueueItem[], now: number): QueueItem[] {
  const taken = new Set<string>();
  return items.filter(({ write, refusal }) => {
    const subjects = subjectsOf(write);
    const isFirst = !subjects.some((subject) => taken.has(subject));
    // An item that waits for Retry lets later ones pass, unless they need the listing that it would create.
    const stepsAside = refusal !== null && refusal.retryAt === undefined && write.kind !== 'post';
    if (!stepsAside) subjects.forEach((subject) => taken.add(subject));
    return isFirst && (refusal === null || (refusal.retryAt ?? Infinity) <= now);
  });
}
