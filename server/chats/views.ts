// In these queries the conversation is `c` and a message is `m`.
import type { Conversation, conversationsQuery, Message, Page } from '@campus/contract';
import type { z } from 'zod';
import type { Announcing, Call } from '../context';
import { selectPage } from '../database/paging';
import { allOf, jsonOf, raw, selectOne, sql, uuid, type Sql } from '../database/sql';
import { found } from '../http/refusal';
import { briefOf } from '../listings/views';
import { sinceJoining, viewerOf, type Viewer } from '../people/access';
import { personIn } from '../people/views';
import { frameFor } from '../realtime/bus';
import { REVIEW } from '../reviews/views';

export const NO_SUCH_CHAT = 'This chat isn’t available';

export const MESSAGE = jsonOf<Message>({
  id: 'm.id',
  conversationId: 'm.conversation_id',
  seq: 'm.seq',
  kind: 'm.kind',
  senderId: `CASE m.kind WHEN 'user' THEN m.author_id END`,
  clientId: 'm.client_id',
  text: 'm.text',
  photoUrl: 'm.photo_url',
  sentAt: 'iso(m.sent_at)',
});

/** A deal can still be confirmed. A listing that its owner completed or deleted by hand keeps its one deal. */
export const DEAL_OPEN = sql`(c.deal_completed_at IS NULL AND NOT c.closed
  AND (SELECT NOT (sold OR taken_down) FROM listings WHERE id = c.listing_id))`;

type SideColumn = 'id' | 'unread' | 'read_seq';

/** The member's own one of a pair of `owner_…` and `requester_…` columns. */
export function ownSide(memberId: Sql, column: SideColumn): Sql {
  return sql`CASE c.owner_id WHEN ${memberId} ${raw(`THEN c.owner_${column} ELSE c.requester_${column} END`)}`;
}

function otherSide(memberId: Sql, column: SideColumn): Sql {
  return sql`CASE c.owner_id WHEN ${memberId} ${raw(`THEN c.requester_${column} ELSE c.owner_${column} END`)}`;
}

export function isMyChat(call: Call): Sql {
  const me = uuid(call.me.id);
  return sql`((c.owner_id = ${me} OR c.requester_id = ${me}) AND ${sinceJoining(call, 'c.created_at')})`;
}

/** The chat with this id, if the caller is in it. */
export function myChat(call: Call, id: string): Sql {
  return sql`conversations c WHERE c.id = ${uuid(id)} AND ${isMyChat(call)}`;
}

function chatFor(viewer: Viewer): Sql {
  return jsonOf<Conversation>({
    id: 'c.id',
    requestId: 'c.request_id',
    listingId: 'c.listing_id',
    memberIds: 'ARRAY[c.owner_id, c.requester_id]',
    dealDoneBy: `array_remove(
      ARRAY[CASE WHEN c.owner_done THEN c.owner_id END, CASE WHEN c.requester_done THEN c.requester_id END], NULL)`,
    dealCompletedAt: 'iso(c.deal_completed_at)',
    createdAt: 'iso(c.created_at)',
    activeAt: 'iso(c.active_at)',
    other: personIn(otherSide(viewer.id, 'id'), 'c.created_at'),
    listing: briefOf('c.listing_id', viewer),
    offeredListing: sql`(SELECT ${briefOf('r.offered_listing_id', viewer)} FROM requests r WHERE r.id = c.request_id)`,
    note: '(SELECT note FROM requests WHERE id = c.request_id)',
    lastMessage: sql`(SELECT ${MESSAGE} FROM messages m WHERE m.conversation_id = c.id AND m.seq = c.last_seq)`,
    unreadCount: ownSide(viewer.id, 'unread'),
    otherReadSeq: otherSide(viewer.id, 'read_seq'),
    closed: 'c.closed',
    held: '(SELECT held_for IS NOT DISTINCT FROM c.id FROM listings WHERE id = c.listing_id)',
    dealOpen: DEAL_OPEN,
    meetup: `CASE WHEN c.meetup_at IS NOT NULL THEN json_build_object('at', iso(c.meetup_at), 'place', c.meetup_place) END`,
    myReview: sql`(SELECT ${REVIEW} FROM reviews v WHERE v.conversation_id = c.id AND v.rater_id = ${viewer.id})`,
  });
}

export async function readChat(call: Call, id: string): Promise<Conversation> {
  return found(
    await selectOne<Conversation>(call.db, chatFor(viewerOf(call)), myChat(call, id)),
    NO_SUCH_CHAT,
  );
}

export function listChats(
  call: Call,
  query: z.output<typeof conversationsQuery>,
): Promise<Page<Conversation>> {
  const where = allOf(
    isMyChat(call),
    !!query.listingId && sql`c.listing_id = ${uuid(query.listingId)}`,
    query.done && sql`c.deal_completed_at IS NOT NULL`,
  );
  const item = chatFor(viewerOf(call));
  return selectPage(call.db, { item, from: sql`conversations c`, where, by: ['c.active_at', 'c.id'] }, query);
}

/** Sends each member the chat as they see it. */
export async function announceChats({ db, now, publish }: Announcing, ids: string[]): Promise<void> {
  const views = await db.$queryRaw<{ viewerId: string; data: Conversation }[]>`
    SELECT viewer.id AS "viewerId", ${chatFor({ id: sql`viewer.id`, now })} AS data
    FROM conversations c JOIN users viewer ON viewer.id IN (c.owner_id, c.requester_id)
    WHERE c.id = ANY(${ids}::uuid[]) AND (c.created_at <= viewer.deleted_at) IS NOT TRUE`;
  for (const { viewerId, data } of views) publish(frameFor([viewerId], { type: 'deal:update', data }));
}
