import { FORMER_STUDENT } from '@campus/contract';
import { closeChats } from '../chats/closing';
import { isMyChat } from '../chats/views';
import type { Write } from '../context';
import { sql, uuid } from '../database/sql';
import { eraseListings } from '../listings/lifecycle';
import { erasePhotos } from '../media/photos';
import { expireRequests } from '../requests/lifecycle';
import { lockStudents } from './access';

/** Other students' stored replies to their own writes name the caller too. */
async function forgetNameInReplays({ db, me }: Write): Promise<void> {
  const name = `("id":"${me.id}","displayName":)"(?:[^"\\\\]|\\\\.)*"`;
  await db.$executeRaw`
    UPDATE idempotency_keys SET response = regexp_replace(response, ${name}, ${`\\1"${FORMER_STUDENT}"`}, 'g')
    WHERE strpos(response, ${me.id}) > 0 AND user_id IN (
      SELECT to_id FROM requests WHERE from_id = ${uuid(me.id)}
      UNION SELECT from_id FROM requests WHERE to_id = ${uuid(me.id)}
      UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${uuid(me.id)})`;
}

/**
 * Empties the caller's account. Its row stays under the address's hash, and with it the ratings received,
 * blocks against it, reports, declines, daily counts and any suspension.
 */
export async function eraseAccount(write: Write): Promise<void> {
  const { db, me } = write;
  await lockStudents(write);
  await expireRequests(write, sql`(r.from_id = ${uuid(me.id)} OR r.to_id = ${uuid(me.id)})`);
  await closeChats(write, isMyChat(write));
  await eraseListings(write);
  await erasePhotos(write);
  await forgetNameInReplays(write);

  const own = { where: { userId: me.id } };
  await db.swipe.deleteMany(own);
  await db.save.deleteMany(own);
  await db.session.deleteMany(own);
  await db.idempotencyKey.deleteMany(own);
  await db.presence.deleteMany(own);
  await db.block.deleteMany({ where: { blockerId: me.id } });

  // Dated after everything that the account took part in, even a write that started later and won the lock.
  await db.$executeRaw`
    UPDATE users SET email = NULL, display_name = NULL, photo_url = NULL, grad_year = NULL, push_token = NULL,
      role = 'student', email_updates = true,
      deleted_at = greatest(
        ${write.now},
        (SELECT max(created_at) FROM requests WHERE users.id IN (from_id, to_id)),
        (SELECT max(created_at) FROM conversations WHERE users.id IN (owner_id, requester_id)))
    WHERE id = ${uuid(me.id)}`;
  write.publish({ kind: 'revoke', userId: me.id });
}
