import type { ContactRequest, Page, PageQuery, RequestBox } from '@campus/contract';
import type { Announcing, Call } from '../context';
import { selectPage } from '../database/paging';
import { jsonOf, selectOne, sql, time, uuid, type Sql } from '../database/sql';
import { found } from '../http/refusal';
import { briefOf } from '../listings/views';
import { sinceJoining, viewerOf, type Viewer } from '../people/access';
import { personIn } from '../people/views';
import { frameFor } from '../realtime/bus';
import { isAwaitingAnswer } from './standing';

const NO_SUCH_REQUEST = 'This request isn’t available';

const FROM = personIn(sql`r.from_id`, 'r.created_at');
const TO = personIn(sql`r.to_id`, 'r.created_at');

function requestFor(viewer: Viewer): Sql {
  const overdue = sql`r.status = 'sent' AND r.expires_at <= ${time(viewer.now)}`;
  return jsonOf<ContactRequest>({
    id: 'r.id',
    listingId: 'r.listing_id',
    fromId: 'r.from_id',
    toId: 'r.to_id',
    note: 'r.note',
    status: sql`CASE WHEN ${overdue} THEN 'expired' ELSE r.status END`,
    expiredBecause: sql`CASE WHEN ${overdue} THEN 'unanswered' ELSE r.expired_because END`,
    createdAt: 'iso(r.created_at)',
    expiresAt: 'iso(r.expires_at)',
    from: FROM,
    to: TO,
    listing: briefOf('r.listing_id', viewer),
    offeredListing: briefOf('r.offered_listing_id', viewer),
    conversationId: '(SELECT id FROM conversations WHERE request_id = r.id)',
  });
}

/** The request with this id, as `r`, if the caller sent or received it. */
export function myRequest(call: Call, id: string): Sql {
  return sql`requests r
    WHERE r.id = ${uuid(id)} AND ${uuid(call.me.id)} IN (r.from_id, r.to_id) AND ${sinceJoining(call, 'r.created_at')}`;
}

export async function readRequest(call: Call, id: string): Promise<ContactRequest> {
  return found(
    await selectOne<ContactRequest>(call.db, requestFor(viewerOf(call)), myRequest(call, id)),
    NO_SUCH_REQUEST,
  );
}

export function listRequests(
  call: Call,
  query: PageQuery & { box: RequestBox },
): Promise<Page<ContactRequest>> {
  const viewer = viewerOf(call);
  const where =
    query.box === 'incoming'
      ? sql`r.to_id = ${viewer.id} AND ${isAwaitingAnswer(call.now)}`
      : sql`r.from_id = ${viewer.id} AND ${sinceJoining(call, 'r.created_at')}`;
  return selectPage(
    call.db,
    { item: requestFor(viewer), from: sql`requests r`, where, by: ['r.created_at', 'r.id'] },
    query,
  );
}

/** Tells the owner of a new request, and both students of any later status. */
export async function announceRequests({ db, now, publish }: Announcing, ids: string[]): Promise<void> {
  const views = await db.$queryRaw<{ viewerId: string; data: ContactRequest }[]>`
    SELECT viewer.id AS "viewerId", ${requestFor({ id: sql`viewer.id`, now })} AS data
    FROM requests r JOIN users viewer ON viewer.id IN (r.from_id, r.to_id)
    WHERE r.id = ANY(${ids}::uuid[]) AND (r.status <> 'sent' OR viewer.id = r.to_id)
      AND (r.created_at <= viewer.deleted_at) IS NOT TRUE`;
  for (const { viewerId, data } of views) {
    publish(frameFor([viewerId], { type: data.status === 'sent' ? 'request:new' : 'request:update', data }));
  }
}
