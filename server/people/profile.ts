import type { Account, Badges, profileInput } from '@campus/contract';
import type { z } from 'zod';
import { checkCollege } from '../auth/colleges';
import { isMyChat, ownSide } from '../chats/views';
import type { Call, Write } from '../context';
import { uuid } from '../database/sql';
import { checkOwnPhotos } from '../media/photos';
import { isAwaitingAnswer } from '../requests/standing';
import { lockStudents } from './access';
import { readAccount } from './views';

export async function editProfile(write: Write, changes: z.output<typeof profileInput>): Promise<Account> {
  const { db, me, now, services } = write;
  const { college, photoUrl } = changes;
  await lockStudents(write);
  if (photoUrl) await checkOwnPhotos(write, 'photoUrl', [photoUrl]);
  if (college && college !== me.college) {
    checkCollege((await readAccount(db, me.id, now)).email, college, services.settings.campus.colleges);
    await db.listing.updateMany({ where: { ownerId: me.id }, data: { college } });
  }
  await db.user.update({ where: { id: me.id }, data: changes });
  return readAccount(db, me.id, now);
}

export async function countBadges(call: Call): Promise<Badges> {
  const me = uuid(call.me.id);
  const [badges] = await call.db.$queryRaw<[Badges]>`
    SELECT
      (SELECT count(*) FROM requests r WHERE r.to_id = ${me} AND ${isAwaitingAnswer(call.now)})::int AS requests,
      (SELECT coalesce(sum(${ownSide(me, 'unread')}), 0) FROM conversations c WHERE ${isMyChat(call)})::int AS unread`;
  return badges;
}
