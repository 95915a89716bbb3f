import type { ContactRequest } from '@campus/contract';
import { announceChats } from '../chats/views';
import type { Write } from '../context';
import { sql, uuid } from '../database/sql';
import { conflict, forbidden } from '../http/refusal';
import { NO_LONGER_AVAILABLE } from '../listings/access';
import { holdListing } from '../listings/lifecycle';
import { lockParties } from '../people/access';
import { settleRequests } from './lifecycle';
import { myRequest, readRequest } from './views';

type Answer = 'accepted' | 'declined' | 'withdrawn';

function whySettled({ status, expiredBecause }: ContactRequest): string {
  if (expiredBecause)
    return expiredBecause === 'unavailable' ? NO_LONGER_AVAILABLE : 'This request has expired';
  return `This request was already ${status}`;
}

/** Settles a request, and gives it as it stood before. */
async function answer(write: Write, id: string, status: Answer): Promise<ContactRequest> {
  await lockParties(write, sql`(SELECT ARRAY[r.from_id, r.to_id] FROM ${myRequest(write, id)})`);
  const request = await readRequest(write, id);

  if (status === 'withdrawn' && request.fromId !== write.me.id)
    throw forbidden('Only its sender can withdraw a request');
  if (status !== 'withdrawn' && request.toId !== write.me.id)
    throw forbidden('Only the owner can answer a request');
  if (request.status !== 'sent') throw conflict(whySettled(request));
  await settleRequests(write, sql`r.id = ${uuid(id)}`, status);
  return request;
}

export async function dropRequest(
  write: Write,
  id: string,
  status: 'declined' | 'withdrawn',
): Promise<ContactRequest> {
  await answer(write, id, status);
  return readRequest(write, id);
}

export async function acceptRequest(write: Write, id: string, hold: boolean): Promise<ContactRequest> {
  const { db, now } = write;
  const { listingId, fromId, toId } = await answer(write, id, 'accepted');
  const chat = await db.conversation.create({
    data: { requestId: id, listingId, ownerId: toId, requesterId: fromId, createdAt: now, activeAt: now },
  });
  if (hold)
    await holdListing(write, await db.listing.findUniqueOrThrow({ where: { id: listingId } }), chat.id);
  write.announce(announceChats, [chat.id]);
  return readRequest(write, id);
}
