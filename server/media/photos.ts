import { DAY, LIFETIMES, LIMITS } from '@campus/contract';
import { isMyChat } from '../chats/views';
import { earlier } from '../clock';
import type { Call, Write } from '../context';
import type { Db } from '../database/client';
import { idsOf, sql, time, uuid } from '../database/sql';
import { checkDailyLimit, lastDay } from '../http/limits';
import { invalid } from '../http/refusal';
import { isReadable } from '../listings/access';
import { lockStudents, profileVisible, viewerOf } from '../people/access';
import type { PhotoStore } from './store';

const PREFIX = '/media/';
/** Longer than a queued post is replayed, so that the photos uploaded for it are still there. */
const UNUSED_LIFETIME = LIFETIMES.replay + 7 * DAY;

// Conditions on a photo `p`. Only its uploader can have put it anywhere.
const URL_OF_PHOTO = sql`('/media/' || p.id)`;
const IN_REPORT = sql`EXISTS (SELECT FROM reports WHERE photo_urls @> ARRAY[${URL_OF_PHOTO}])`;
const IN_LISTING = sql`l.owner_id = p.uploader_id AND ${URL_OF_PHOTO} = ANY(l.photo_urls)`;

export function photoUrlOf(id: string): string {
  return PREFIX + id;
}

export async function recordUpload(write: Write, id: string): Promise<{ url: string }> {
  const { db, me, now } = write;
  await lockStudents(write);
  checkDailyLimit(
    await db.photo.findMany(lastDay({ uploaderId: me.id }, now)),
    LIMITS.uploadsPerDay,
    'photos',
    now,
  );
  await db.photo.create({ data: { id, uploaderId: me.id, createdAt: now } });
  return { url: photoUrlOf(id) };
}

/** Refuses photos that the caller didn't upload. `urls` holds no repeats. */
export async function checkOwnPhotos({ db, me }: Call, field: string, urls: string[]): Promise<void> {
  if (urls.length === 0) return;
  const ids = urls.map((url) => url.slice(PREFIX.length));
  const own = await db.photo.count({ where: { id: { in: ids }, uploaderId: me.id, erased: false } });
  if (own < ids.length) throw invalid(field, 'Use a photo that you uploaded');
}

/** Whether the caller uploaded a photo, or can now see a listing, profile, chat or report that holds it. */
export async function canSeePhoto(call: Call, id: string): Promise<boolean> {
  const viewer = viewerOf(call);
  const visible = await call.db.$queryRaw<unknown[]>`
    SELECT 1 FROM photos p JOIN users u ON u.id = p.uploader_id
    WHERE p.id = ${uuid(id)} AND (
      (u.id = ${viewer.id} AND NOT p.erased)
      OR (u.photo_url = ${URL_OF_PHOTO} AND ${profileVisible(viewer)})
      OR EXISTS (SELECT FROM listings l WHERE ${IN_LISTING} AND ${isReadable(viewer)})
      OR EXISTS (
        SELECT FROM messages m JOIN conversations c ON c.id = m.conversation_id
        WHERE m.photo_url = ${URL_OF_PHOTO} AND ${isMyChat(call)})
      OR (${call.me.isModerator} AND ${IN_REPORT}))`;
  return visible.length > 0;
}

/** Deletes the caller's photos, but for those in a report. The rows stay for a day, to be counted. */
export async function erasePhotos({ db, me, services, afterCommit }: Write): Promise<void> {
  await db.$executeRaw`
    UPDATE messages SET photo_url = NULL, text = coalesce(text, 'Photo removed')
    WHERE author_id = ${uuid(me.id)} AND photo_url IS NOT NULL`;
  await db.photo.updateMany({ where: { uploaderId: me.id }, data: { erased: true } });
  const ids = await idsOf(
    db,
    sql`SELECT id FROM photos p WHERE uploader_id = ${uuid(me.id)} AND NOT ${IN_REPORT}`,
  );
  afterCommit(() => services.photos.remove(ids));
}

export async function removeUnusedPhotos(db: Db, store: PhotoStore, now: Date): Promise<void> {
  const ids = await idsOf(
    db,
    sql`DELETE FROM photos p
      WHERE p.created_at <= CASE WHEN p.erased THEN ${time(earlier(now, DAY))} ELSE ${time(earlier(now, UNUSED_LIFETIME))} END
        AND NOT EXISTS (SELECT FROM listings l WHERE ${IN_LISTING} AND NOT l.deleted)
        AND NOT EXISTS (SELECT FROM users u WHERE u.id = p.uploader_id AND u.photo_url = ${URL_OF_PHOTO})
        AND NOT EXISTS (SELECT FROM messages m WHERE m.photo_url = ${URL_OF_PHOTO})
        AND NOT ${IN_REPORT}
      RETURNING id`,
  );
  await store.remove(ids);
}
