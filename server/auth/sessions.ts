import { randomBytes } from 'node:crypto';
import { LIFETIMES } from '@campus/contract';
import { later, type Clock } from '../clock';
import type { Call, Caller, Write } from '../context';
import type { Db } from '../database/client';
import { gathered } from '../database/gather';
import { sql, time, type Sql } from '../database/sql';
import { isSuspended } from '../people/access';
import { hashToken } from './hashes';

interface Session extends Caller {
  suspended: boolean;
  suspendedUntil: Date | null;
}

const SESSIONS = sql`sessions s JOIN users u ON u.id = s.user_id`;

export type SessionFinder = (tokenHash: string) => Promise<Session | undefined>;

/** A session is read afresh for every call, so that a sign-out or suspension holds at once in every process. */
export function sessionFinder(db: Db, clock: Clock): SessionFinder {
  return gathered(async (tokenHashes: readonly string[]) => {
    const sessions = await db.$queryRaw<Session[]>`
      SELECT u.id, u.college, u.role = 'moderator' AS "isModerator", u.display_name IS NOT NULL AS "hasProfile",
        u.deleted_at AS "deletedAt", s.token_hash AS "tokenHash", s.expires_at AS "expiresAt",
        ${isSuspended(clock.now())} AS suspended, u.suspended_until AS "suspendedUntil"
      FROM ${SESSIONS} WHERE s.token_hash = ANY(${tokenHashes}::text[])`;
    const byHash = new Map(sessions.map((session) => [session.tokenHash, session]));
    return tokenHashes.map((hash) => byHash.get(hash));
  });
}

function isLive(now: Date): Sql {
  return sql`(s.expires_at > ${time(now)} AND NOT ${isSuspended(now)})`;
}

/** The caller's token still works, and they aren't suspended. */
export function isSignedIn({ me, now }: Call): Sql {
  return sql`EXISTS (SELECT FROM ${SESSIONS} WHERE s.token_hash = ${me.tokenHash} AND ${isLive(now)})`;
}

/** Those of the tokens that may hold a socket, each with the time at which it lapses. */
export async function liveSessions(db: Db, tokenHashes: string[], now: Date): Promise<Map<string, Date>> {
  const rows = await db.$queryRaw<{ hash: string; expiresAt: Date }[]>`
    SELECT s.token_hash AS hash, s.expires_at AS "expiresAt"
    FROM ${SESSIONS} WHERE s.token_hash = ANY(${tokenHashes}::text[]) AND ${isLive(now)}`;
  return new Map(rows.map(({ hash, expiresAt }) => [hash, expiresAt]));
}

/** A token for a student who has just verified. Their live tokens last as long; lapsed ones stay lapsed. */
export async function openSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = later(now, LIFETIMES.verification);
  await db.session.updateMany({ where: { userId, expiresAt: { gt: now } }, data: { expiresAt } });
  await db.session.create({ data: { tokenHash: hashToken(token), userId, expiresAt } });
  return token;
}

export async function signOut({ db, me, publish }: Write): Promise<void> {
  await db.session.deleteMany({ where: { tokenHash: me.tokenHash } });
  publish({ kind: 'revoke', userId: me.id, tokenHash: me.tokenHash });
}
