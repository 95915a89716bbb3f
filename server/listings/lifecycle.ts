// Every change of a listing's status. The caller holds the lock of the listing's owner.
import { isOpenListing } from '@campus/contract';
import { addNotice } from '../chats/messages';
import { announceChats } from '../chats/views';
import type { Announcing, Write } from '../context';
import type { Listing } from '../database/generated/client';
import { idsOf, sql, uuid } from '../database/sql';
import { conflict } from '../http/refusal';
import { frameFor } from '../realtime/bus';
import { expireRequests } from '../requests/lifecycle';
import { NO_LONGER_AVAILABLE } from './access';

export type ListingRow = Omit<Listing, 'titleTerms' | 'terms'>;

async function announceHappening({ publish }: Announcing): Promise<void> {
  publish(frameFor('everyone', { type: 'happening:update', data: {} }));
}

/** Tells those whose screens show these listings: the chats about them and, for events, everyone. */
export async function announceListings({ db, announce }: Write, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const changed = sql`ANY(${ids}::uuid[])`;
  const [{ chats, events }] = await db.$queryRaw<[{ chats: string[]; events: string[] }]>`SELECT
    ARRAY(SELECT id FROM listings WHERE id = ${changed} AND tab = 'events') AS events,
    ARRAY(
      SELECT id FROM conversations WHERE listing_id = ${changed}
      UNION SELECT c.id FROM requests r JOIN conversations c ON c.request_id = r.id
      WHERE r.offered_listing_id = ${changed}) AS chats`;
  announce(announceChats, chats);
  announce(announceHappening, events);
}

async function change(write: Write, { id }: ListingRow, data: Partial<ListingRow>): Promise<void> {
  await write.db.listing.update({
    where: { id },
    data: { ...data, updatedAt: write.now },
    select: { id: true },
  });
  await announceListings(write, [id]);
}

export async function holdListing(write: Write, listing: ListingRow, chatId: string): Promise<void> {
  if (listing.heldFor === chatId) return;
  if (!isOpenListing(listing)) throw conflict(NO_LONGER_AVAILABLE);
  if (listing.heldFor) throw conflict('This is on hold for someone else. Release that hold first.');
  await change(write, listing, { status: 'pending', heldFor: chatId });
  await addNotice(write, sql`c.id = ${uuid(chatId)}`, 'The owner put this on hold for this chat');
}

/** Ends the holds that these chats have. */
export async function releaseHolds(write: Write, chatIds: string[]): Promise<void> {
  const released = await idsOf(
    write.db,
    sql`UPDATE listings l SET status = 'active', held_for = NULL, updated_at = ${write.now}
      FROM conversations c WHERE c.id = ANY(${chatIds}::uuid[]) AND l.id = c.listing_id AND l.held_for = c.id
      RETURNING l.id`,
  );
  await announceListings(write, released);
}

export async function releaseListing(write: Write, { heldFor }: ListingRow): Promise<void> {
  if (!heldFor) return;
  await releaseHolds(write, [heldFor]);
  await addNotice(write, sql`c.id = ${uuid(heldFor)}`, 'The owner released the hold');
}

/** The ways in which a listing ends. None leads back, and a removed listing stays removed. */
const ENDINGS = {
  completedByHand: { status: 'completed' },
  sold: { status: 'completed', sold: true },
  deleted: { status: 'removed', deleted: true },
  takenDown: { status: 'removed', takenDown: true },
} as const;

export async function endListing(
  write: Write,
  listing: ListingRow,
  ending: keyof typeof ENDINGS,
): Promise<void> {
  const status = listing.status === 'removed' ? 'removed' : ENDINGS[ending].status;
  await change(write, listing, { ...ENDINGS[ending], status, heldFor: null });

  if (ending === 'sold' || ending === 'takenDown') {
    // No other deal can follow, so nobody is left being asked to confirm one.
    await write.db.conversation.updateMany({
      where: { listingId: listing.id, dealCompletedAt: null },
      data: { ownerDone: false, requesterDone: false },
    });
  }
  if (!isOpenListing(listing)) return;
  await expireRequests(write, sql`r.listing_id = ${uuid(listing.id)}`);
  await addNotice(
    write,
    sql`c.listing_id = ${uuid(listing.id)} AND c.deal_completed_at IS NULL`,
    'This listing is no longer available',
    ending === 'takenDown' ? write.me.id : listing.ownerId,
  );
}

/** Removes and blanks all the caller's listings. The rows stay, since other students' chats name them. */
export async function eraseListings(write: Write): Promise<void> {
  const erased = await idsOf(
    write.db,
    sql`UPDATE listings SET status = 'removed', deleted = true, held_for = NULL, updated_at = ${write.now},
        title = 'Deleted listing', description = '', wants_in_trade = NULL, photo_urls = '{}', place = NULL,
        room_type = NULL, destination = NULL, title_terms = '', terms = ''
      WHERE owner_id = ${uuid(write.me.id)} RETURNING id`,
  );
  await announceListings(write, erased);
}
