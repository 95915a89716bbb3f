import type { Call } from '../context';
import type { Conversation } from '../database/generated/client';
import { selectOne, sql } from '../database/sql';
import { conflict, found, notFound } from '../http/refusal';
import { lockParties } from '../people/access';
import { myChat, NO_SUCH_CHAT } from './views';

export const CHAT_CLOSED = 'This chat is closed';

const MEMBERS = sql`ARRAY[c.owner_id, c.requester_id]`;

/** The two members of a chat that the caller is in. */
export async function membersOf(call: Call, id: string): Promise<string[]> {
  const members = await selectOne<string[]>(call.db, MEMBERS, myChat(call, id));
  return found(members, NO_SUCH_CHAT);
}

/** A chat that the caller is in, read with both its members locked. */
export async function lockChat(call: Call, id: string): Promise<Conversation> {
  if (!(await lockParties(call, sql`(SELECT ${MEMBERS} FROM ${myChat(call, id)})`)))
    throw notFound(NO_SUCH_CHAT);
  return call.db.conversation.findUniqueOrThrow({ where: { id } });
}

export async function lockOpenChat(call: Call, id: string): Promise<Conversation> {
  const chat = await lockChat(call, id);
  if (chat.closed) throw conflict(CHAT_CLOSED);
  return chat;
}
