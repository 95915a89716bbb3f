// Every change of a request's status. Only a sent request can change, and only once.
import type { ContactRequest } from '@campus/contract';
import type { Write } from '../context';
import { idsOf, sql, time, type Sql } from '../database/sql';
import { announceRequests } from './views';

/** Settles the sent requests `r` that match. One that is past its time expires instead. */
export async function settleRequests(
  write: Write,
  where: Sql,
  status: Exclude<ContactRequest['status'], 'sent'>,
): Promise<void> {
  const now = time(write.now);
  const cause = status === 'expired' ? 'unavailable' : null;
  const ids = await idsOf(
    write.db,
    sql`UPDATE requests r SET settled_at = least(r.expires_at, ${now}),
        status = CASE WHEN r.expires_at > ${now} THEN ${status}::request_status ELSE 'expired' END,
        expired_because = CASE WHEN r.expires_at > ${now} THEN ${cause}::expiry_cause ELSE 'unanswered' END
      WHERE r.status = 'sent' AND ${where} RETURNING r.id`,
  );
  write.announce(announceRequests, ids);
}

export function expireRequests(write: Write, where: Sql): Promise<void> {
  return settleRequests(write, where, 'expired');
}
