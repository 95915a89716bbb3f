import { randomBytes } from 'node:crypto';
import { LIFETIMES } from '@campus/contract';
import { later } from '../clock';
import type { Caller, Write } from '../context';
import type { Db } from '../database/client';
import { time } from '../database/sql';
import { isSuspended } from '../people/access';
import { hashToken } from './hashes';

interface Session extends Caller {
  suspended: boolean;
  suspendedUntil: Date | null;
}

/** Read afresh on every call, so that a sign-out or suspension holds at once in every process. */
export async function findSession(db: Db, tokenHash: string, now: Date): Promise<Session | undefined> {
  const [session] = await db.$queryRaw<Session[]>`
    SELECT u.id, u.college, u.role = 'moderator' AS "isModerator", u.display_name IS NOT NULL AS "hasProfile",
      u.deleted_at AS "deletedAt", s.token_hash AS "tokenHash", s.expires_at AS "expiresAt",
      ${isSuspended(now)} AS suspended, u.suspended_until AS "suspendedUntil"
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ${tokenHash}`;
  return session;
}

/** Those of the tokens that may hold a socket, each with the time at which it lapses. */
export async function liveSessions(db: Db, tokenHashes: string[], now: Date): Promise<Map<string, Date>> {
  const rows = await db.$queryRaw<{ hash: string; expiresAt: Date }[]>`
    SELECT s.token_hash AS hash, s.expires_at AS "expiresAt"
    FROM sessions s JOIN users u ON u.id = s.user_id
    WHERE s.token_hash = ANY(${tokenHashes}::text[]) AND s.expires_at > ${time(now)} AND NOT ${isSuspended(now)}`;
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
