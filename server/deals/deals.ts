import { isOpenListing, outlastsDeals, type doneInput, type MeetupInput } from '@campus/contract';
import type { z } from 'zod';
import { lockOpenChat } from '../chats/access';
import { addNotice } from '../chats/messages';
import { announceChats, DEAL_OPEN, myChat } from '../chats/views';
import type { Write } from '../context';
import type { Conversation } from '../database/generated/client';
import { selectOne, sql, uuid } from '../database/sql';
import { conflict, forbidden, invalid } from '../http/refusal';
import { NO_LONGER_AVAILABLE } from '../listings/access';
import {
  endListing,
  holdListing,
  releaseHolds,
  releaseListing,
  type ListingRow,
} from '../listings/lifecycle';

const ALREADY_DONE = 'This deal is already done';

function listingOf({ db }: Write, { listingId }: Conversation): Promise<ListingRow> {
  return db.listing.findUniqueOrThrow({ where: { id: listingId } });
}

async function changeChat(
  write: Write,
  id: string,
  data: Partial<Conversation>,
  notice?: string,
): Promise<void> {
  await write.db.conversation.update({ where: { id }, data });
  if (notice) await addNotice(write, sql`c.id = ${uuid(id)}`, notice);
  write.announce(announceChats, [id]);
}

export async function setMeetup(write: Write, id: string, { at, place }: MeetupInput): Promise<void> {
  const chat = await lockOpenChat(write, id);
  const meetupAt = new Date(at);
  if (chat.meetupAt?.getTime() === meetupAt.getTime() && chat.meetupPlace === place) return;
  const notice = `Meet-up ${chat.meetupAt ? 'changed' : 'set'}: ${place}`;
  await changeChat(write, id, { meetupAt, meetupPlace: place }, notice);
}

export async function setHold(write: Write, id: string, held: boolean): Promise<void> {
  const chat = await lockOpenChat(write, id);
  if (chat.ownerId !== write.me.id) throw forbidden('Only the owner can hold or release a listing');
  const listing = await listingOf(write, chat);
  if (held && chat.dealCompletedAt) throw conflict(ALREADY_DONE);
  if (held) await holdListing(write, listing, id);
  else if (listing.heldFor === id) await releaseListing(write, listing);
}

async function completeTradedOffer(write: Write, { requestId }: Conversation): Promise<void> {
  const { offeredListingId: id } = await write.db.request.findUniqueOrThrow({ where: { id: requestId } });
  const offered = id && (await write.db.listing.findUnique({ where: { id } }));
  if (offered && isOpenListing(offered)) await endListing(write, offered, 'sold');
}

async function completeDeal(write: Write, chat: Conversation, listing: ListingRow): Promise<void> {
  const keepActive = chat.keepActive && isOpenListing(listing);
  const { id, tradedOffer } = chat;
  const done = { ownerDone: true, requesterDone: true, dealCompletedAt: write.now, keepActive, tradedOffer };
  await changeChat(write, id, done, 'Deal done. You can now rate each other.');
  await (keepActive ? releaseHolds(write, [id]) : endListing(write, listing, 'sold'));
  if (tradedOffer) await completeTradedOffer(write, chat);
}

export async function confirmDeal(
  write: Write,
  id: string,
  answers: z.output<typeof doneInput>,
): Promise<void> {
  const chat = await lockOpenChat(write, id);
  if (chat.dealCompletedAt) return;
  if (!(await selectOne<boolean>(write.db, DEAL_OPEN, myChat(write, id))))
    throw conflict(NO_LONGER_AVAILABLE);

  const listing = await listingOf(write, chat);
  const isOwner = chat.ownerId === write.me.id;
  if (isOwner && answers.keepActive && !outlastsDeals(listing)) {
    throw invalid('keepActive', 'Only a service can stay active after a deal');
  }
  const mark = isOwner
    ? { ownerDone: true, keepActive: answers.keepActive }
    : { requesterDone: true, tradedOffer: answers.tradedOffer };
  const marked = { ...chat, ...mark };
  if (marked.ownerDone && marked.requesterDone) return completeDeal(write, marked, listing);

  const isRepeat = chat.ownerDone || chat.requesterDone;
  await changeChat(
    write,
    id,
    mark,
    isRepeat ? undefined : `The ${isOwner ? 'owner' : 'requester'} marked the deal done`,
  );
}

export async function unconfirmDeal(write: Write, id: string): Promise<void> {
  const chat = await lockOpenChat(write, id);
  if (chat.dealCompletedAt) throw conflict(ALREADY_DONE);
  const [role, mark] =
    chat.ownerId === write.me.id
      ? (['owner', 'ownerDone'] as const)
      : (['requester', 'requesterDone'] as const);
  if (chat[mark]) await changeChat(write, id, { [mark]: false }, `The ${role} took back “deal done”`);
}
