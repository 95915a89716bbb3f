import type { Page, PageQuery, Person } from '@campus/contract';
import { closeChats } from '../chats/closing';
import type { Call, Write } from '../context';
import { selectPage } from '../database/paging';
import { raw, sql, uuid, type Sql } from '../database/sql';
import { invalid } from '../http/refusal';
import { answerableTo, lockStudents, viewerOf } from '../people/access';
import { PERSON, readPerson } from '../people/views';
import { expireRequests } from '../requests/lifecycle';

export async function blockStudent(write: Write, blockedId: string): Promise<Person> {
  const { db, me, now } = write;
  if (blockedId === me.id) throw invalid('blockedId', 'You can’t block yourself');
  await lockStudents(write, blockedId);
  const blocked = await readPerson(db, blockedId, answerableTo(viewerOf(write)));
  await db.block.createMany({ data: { blockerId: me.id, blockedId, at: now }, skipDuplicates: true });

  const [one, other] = [uuid(me.id), uuid(blockedId)];
  const areTheTwo = (columns: string): Sql =>
    sql`(${raw(columns)}) IN ((${one}, ${other}), (${other}, ${one}))`;
  await expireRequests(write, areTheTwo('r.from_id, r.to_id'));
  await closeChats(write, areTheTwo('c.owner_id, c.requester_id'));
  return blocked;
}

export async function unblockStudent({ db, me }: Write, blockedId: string): Promise<void> {
  await db.block.deleteMany({ where: { blockerId: me.id, blockedId } });
}

export function blockedStudents({ db, me }: Call, query: PageQuery): Promise<Page<Person>> {
  const from = sql`blocks b JOIN users u ON u.id = b.blocked_id`;
  return selectPage(
    db,
    { item: PERSON, from, where: sql`b.blocker_id = ${uuid(me.id)}`, by: ['b.at', 'u.id'] },
    query,
  );
}
