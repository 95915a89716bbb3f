import { LIFETIMES, type ListingDetail } from '@campus/contract';
import { earlier } from '../clock';
import { jsonOf, sql, time, type Sql } from '../database/sql';
import type { Viewer } from '../people/access';

export type StandingRequest = NonNullable<ListingDetail['myRequest']>;

/** The request `r` is sent and not past its time. Its row may still say sent after that. */
export function isAwaitingAnswer(now: Date): Sql {
  return sql`(r.status = 'sent' AND r.expires_at > ${time(now)})`;
}

const STANDING = jsonOf<StandingRequest>({ id: 'r.id', status: 'r.status', conversationId: 'c.id' });

/** The viewer's request on the listing `l` that rules out another: an open one, or a recent decline. */
export function standingRequest({ id, now }: Viewer): Sql {
  return sql`(
    SELECT ${STANDING} FROM requests r LEFT JOIN conversations c ON c.request_id = r.id
    WHERE r.listing_id = l.id AND r.from_id = ${id} AND (
      ${isAwaitingAnswer(now)}
      OR (r.status = 'accepted' AND c.deal_completed_at IS NULL AND NOT c.closed)
      OR (r.status = 'declined' AND r.settled_at > ${time(earlier(now, LIFETIMES.decline))}))
    LIMIT 1)`;
}
