// Conditions on a student, who is `u` in the query.
import { LIFETIMES } from '@campus/contract';
import { earlier } from '../clock';
import type { Call } from '../context';
import { raw, sql, time, uuid, type Sql } from '../database/sql';
import { signedOut } from '../http/refusal';

/** Whose eyes a query uses. The id is SQL, so that one query can serve both members of a chat. */
export interface Viewer {
  id: Sql;
  now: Date;
}

export function viewerOf({ me, now }: Call): Viewer {
  return { id: uuid(me.id), now };
}

export function isSuspended(now: Date): Sql {
  return sql`(u.status = 'suspended' AND (u.suspended_until IS NULL OR u.suspended_until > ${time(now)}))`;
}

/** Verified within the year, and not suspended. */
export function inGoodStanding(now: Date): Sql {
  return sql`(u.verified_at > ${time(earlier(now, LIFETIMES.verification))} AND NOT ${isSuspended(now)})`;
}

/** No block stands between them and the viewer. In this form PostgreSQL reads the viewer's blocks once. */
export function notBlocked({ id }: Viewer): Sql {
  return sql`(u.id IN (
    SELECT blocked_id FROM blocks WHERE blocker_id = ${id} UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${id}
  )) IS NOT TRUE`;
}

/** The viewer may open their profile. A deleted account's shows a former student. */
export function profileVisible(viewer: Viewer): Sql {
  return sql`((u.id = ${viewer.id} OR u.display_name IS NOT NULL OR u.deleted_at IS NOT NULL) AND ${notBlocked(viewer)})`;
}

/** The viewer may block or report them: a block or a deletion is no shelter from someone they dealt with. */
export function answerableTo(viewer: Viewer): Sql {
  return sql`(${profileVisible(viewer)}
    OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewer.id} AND blocked_id = u.id)
    OR EXISTS (
      SELECT FROM requests WHERE (from_id = ${viewer.id} AND to_id = u.id) OR (from_id = u.id AND to_id = ${viewer.id})
    ))`;
}

/** A row made at `timeColumn` belongs to the caller's present account, not to one that they deleted. */
export function sinceJoining({ me }: Call, timeColumn: string): Sql {
  return sql`${raw(timeColumn)} > ${time(me.deletedAt ?? new Date(0))}`;
}

/**
 * Makes writes that involve the caller or these students take turns, until the transaction ends. Whatever
 * changes a listing, or a request or deal on it, holds its owner's lock; so what it reads next stays true.
 */
export async function lockStudents(call: Call, ...others: string[]): Promise<void> {
  await lockParties(call, sql`${others}::uuid[]`);
}

/** The same, for the students in an SQL array. Tells whether that named anyone but the caller. */
export async function lockParties({ db, me }: Call, parties: Sql): Promise<boolean> {
  const locked = await db.$queryRaw<{ id: string; deletedAt: Date | null }[]>`
    SELECT id, deleted_at AS "deletedAt" FROM users
    WHERE id = ANY(${parties} || ${uuid(me.id)}) ORDER BY id FOR NO KEY UPDATE`;
  const deletedAt = locked.find(({ id }) => id === me.id)?.deletedAt;
  if (deletedAt?.getTime() !== me.deletedAt?.getTime()) throw signedOut();
  return locked.length > 1;
}
