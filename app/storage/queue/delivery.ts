import type { Listing } from '@campus/contract';
import { chatCalls } from '@/api/chatCalls';
import type { Call, Client, Failure, Outcome } from '@/api/client';
import { listingCalls } from '@/api/listingCalls';
import { requestCalls } from '@/api/requestCalls';
import type { LiveSocket } from '@/api/socket';
import { serverCache } from '../cache/base';
import { listingEndpoints, OWN_LISTING_TAGS } from '../cache/listingEndpoints';
import { REQUEST_TAGS } from '../cache/requestEndpoints';
import { messagesSlice } from '../slices/messagesSlice';
import type { AppStore } from '../store';
import type { PhotoLocker } from './photoLocker';
import type { ListingWrite, MessageWrite, QueueItem } from './writes';

export interface Carriers {
  store: AppStore;
  client: Client;
  socket: LiveSocket;
  photos: PhotoLocker;
}

const { invalidateTags } = serverCache.util;
const { updateQueryData } = listingEndpoints.util;

async function uploadAll(photos: string[], locker: PhotoLocker): Promise<Outcome<string[]>> {
  const urls: string[] = [];
  for (const photo of photos) {
    const { data, error } = await locker.upload(photo);
    if (error) return { error };
    urls.push(data);
  }
  return { data: urls };
}

/** Shows a stored listing before its queue item goes, so that it never blinks out of My Listings. */
function showOwnListing(store: AppStore, listing: Listing): void {
  store.dispatch(updateQueryData('listing', listing.id, (cached) => ({ ...cached, ...listing })));
  store.dispatch(
    updateQueryData('myListings', undefined, ({ pages }) => {
      const cached = pages.flatMap((page) => page.items).find(({ id }) => id === listing.id);
      if (cached) Object.assign(cached, listing);
      else pages[0]?.items.unshift(listing);
    }),
  );
  store.dispatch(invalidateTags([...OWN_LISTING_TAGS]));
}

async function deliverListing(
  key: string,
  write: ListingWrite,
  { store, client, photos }: Carriers,
): Promise<Failure | undefined> {
  const uploaded = await uploadAll(write.content.photoUrls, photos);
  if (uploaded.error) return uploaded.error;
  const content = { ...write.content, photoUrls: uploaded.data };
  const call =
    write.kind === 'post'
      ? listingCalls.post({ ...content, id: write.listingId })
      : listingCalls.edit(write.listingId, content);
  const { data, error } = await client(call, { idempotencyKey: key });
  if (data) showOwnListing(store, data);
  return error;
}

async function deliverMessage(
  clientId: string,
  write: MessageWrite,
  { store, client, socket, photos }: Carriers,
): Promise<Failure | undefined> {
  const { conversationId, text } = write;
  const uploaded = await uploadAll(write.photoUrl ? [write.photoUrl] : [], photos);
  if (uploaded.error) return uploaded.error;
  const content = { clientId, text, photoUrl: uploaded.data[0] ?? null };
  const { data, error } = await (socket.sendMessage({ conversationId, ...content }) ??
    client(chatCalls.send(conversationId, content)));
  if (error) return error;

  const senderId = store.getState().session.user?.id ?? null;
  const message = {
    ...content,
    conversationId,
    senderId,
    kind: 'user' as const,
    sentAt: new Date().toISOString(),
    ...data,
  };
  store.dispatch(messagesSlice.actions.received({ message, fromAck: true }));
  return undefined;
}

/** Sends one item and shows its result in the caches. Gives the failure, if any. */
export async function deliver({ id, write }: QueueItem, carriers: Carriers): Promise<Failure | undefined> {
  const { store, client } = carriers;

  async function send<Reply>(
    call: Call<Reply>,
    stale: Parameters<typeof invalidateTags>[0],
  ): Promise<Failure | undefined> {
    const { error } = await client(call, { idempotencyKey: id });
    if (!error && stale.length > 0) store.dispatch(invalidateTags(stale));
    return error;
  }

  async function sendSave(call: Call, listingId: string, saved: boolean): Promise<Failure | undefined> {
    const failure = await send(call, ['Saved']);
    if (!failure) store.dispatch(updateQueryData('listing', listingId, (cached) => ({ ...cached, saved })));
    return failure;
  }

  switch (write.kind) {
    case 'post':
    case 'edit':
      return deliverListing(id, write, carriers);
    case 'message':
      return deliverMessage(id, write, carriers);
    case 'request': {
      const { listingId, note, offeredListingId } = write;
      return send(requestCalls.send({ listingId, note, offeredListingId }), [...REQUEST_TAGS]);
    }
    case 'swipe': {
      const call = listingCalls.swipe({ listingId: write.listingId, direction: write.direction });
      return write.direction === 'right' ? sendSave(call, write.listingId, true) : send(call, []);
    }
    case 'undo':
      return send(listingCalls.undoSwipe(write.listingId), ['Saved', 'Listing']);
    case 'save':
      return sendSave(listingCalls.setSaved(write.listingId, write.saved), write.listingId, write.saved);
  }
}
