import type { Listing, Page, PageQuery, SwipeInput } from '@campus/contract';
import type { Call, Write } from '../context';
import { selectPage } from '../database/paging';
import { sql, time, uuid } from '../database/sql';
import { forbidden, found } from '../http/refusal';
import { isOnOffer, isReadable, LISTINGS, NO_LONGER_AVAILABLE } from '../listings/access';
import { listingsWhere, readListing } from '../listings/views';
import { viewerOf } from '../people/access';

/** Records a swipe in one statement. A right swipe also saves; a left one leaves any save as an earlier one. */
export async function recordSwipe(write: Write, { listingId, direction }: SwipeInput): Promise<void> {
  const viewer = viewerOf(write);
  const save =
    direction === 'right'
      ? sql`INSERT INTO saves (user_id, listing_id, by_swipe, at)
          SELECT user_id, listing_id, true, at FROM swiped ON CONFLICT DO NOTHING`
      : sql`UPDATE saves s SET by_swipe = false FROM swiped
          WHERE s.user_id = swiped.user_id AND s.listing_id = swiped.listing_id AND s.by_swipe`;
  const [card] = await write.db.$queryRaw<{ own: boolean }[]>`
    WITH card AS (
      SELECT l.id, l.owner_id = ${viewer.id} AS own FROM ${LISTINGS} WHERE l.id = ${uuid(listingId)} AND ${isOnOffer(viewer)}
    ), swiped AS (
      INSERT INTO swipes (user_id, listing_id, direction, at)
      SELECT ${viewer.id}, id, ${direction}::swipe_direction, ${time(write.now)} FROM card WHERE NOT own
      ON CONFLICT (user_id, listing_id) DO UPDATE SET direction = excluded.direction, at = excluded.at
      RETURNING *
    ), saved AS (${save}) ${write.keyStep('swiped')}
    SELECT own FROM card`;
  if (found(card, NO_LONGER_AVAILABLE).own) throw forbidden('This is your own listing');
}

export async function undoSwipe({ db, me }: Write, listingId: string): Promise<void> {
  await db.swipe.deleteMany({ where: { userId: me.id, listingId } });
  await db.save.deleteMany({ where: { userId: me.id, listingId, bySwipe: true } });
}

export async function saveListing(write: Write, listingId: string): Promise<void> {
  const { db, me, now } = write;
  await readListing(write, listingId);
  await db.save.upsert({
    where: { userId_listingId: { userId: me.id, listingId } },
    create: { userId: me.id, listingId, bySwipe: false, at: now },
    update: { bySwipe: false },
  });
}

export async function unsaveListing({ db, me }: Write, listingId: string): Promise<void> {
  await db.save.deleteMany({ where: { userId: me.id, listingId } });
}

export function savedListings(call: Call, query: PageQuery): Promise<Page<Listing>> {
  const viewer = viewerOf(call);
  const saved = listingsWhere(
    viewer,
    sql`s.user_id = ${viewer.id} AND l.status <> 'removed' AND ${isReadable(viewer)}`,
  );
  const from = sql`${LISTINGS} JOIN saves s ON s.listing_id = l.id`;
  return selectPage(call.db, { ...saved, from, by: ['s.at', 's.listing_id'] }, query);
}
