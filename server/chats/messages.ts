import type { Message, messageInput, messagesQuery, Page } from '@campus/contract';
import { z } from 'zod';
import type { Call, Write } from '../context';
import { pageFrom, parseCursor } from '../database/paging';
import { allOf, raw, selectOne, sql, time, uuid, type Sql } from '../database/sql';
import { conflict, found } from '../http/refusal';
import { checkOwnPhotos } from '../media/photos';
import { frameFor } from '../realtime/bus';
import { CHAT_CLOSED, membersOf } from './access';
import { isMyChat, MESSAGE, myChat, NO_SUCH_CHAT, ownSide } from './views';

type Content = Pick<Message, 'kind' | 'clientId' | 'text' | 'photoUrl'>;

/** A new line is unread for a member, unless they wrote it; then their mark follows it if they were caught up. */
function afterNewLine(side: 'owner' | 'requester'): string {
  const [id, unread, mark] = ['id', 'unread', 'read_seq'].map((column) => `${side}_${column}`);
  return `${unread} = ${unread} + (${id} <> author)::int,
    ${mark} = CASE WHEN ${id} = author AND ${unread} = 0 THEN last_seq + 1 ELSE ${mark} END`;
}

const MARKS_AFTER_NEW_LINE = raw(`${afterNewLine('owner')}, ${afterNewLine('requester')}`);

/** Adds a line to each open chat `c` that matches. One statement numbers and stores it, so `seq` has no gaps. */
async function append(write: Write, where: Sql, authorId: string, content: Content): Promise<Message[]> {
  const added = await write.db.$queryRaw<{ data: Message; members: string[] }[]>`
    WITH chat AS (
      UPDATE conversations c SET last_seq = last_seq + 1, active_at = greatest(active_at, ${time(write.now)}),
        ${MARKS_AFTER_NEW_LINE}
      FROM (SELECT ${uuid(authorId)} AS author) line
      WHERE NOT c.closed AND ${where}
      RETURNING id, author, last_seq, active_at, owner_id, requester_id
    ), m AS (
      INSERT INTO messages (conversation_id, seq, id, kind, author_id, client_id, text, photo_url, sent_at)
      SELECT id, last_seq, gen_random_uuid(), ${content.kind}::message_kind, author, ${content.clientId},
        ${content.text}, ${content.photoUrl}, active_at
      FROM chat RETURNING *
    )
    SELECT ${MESSAGE} AS data, ARRAY[chat.owner_id, chat.requester_id] AS members
    FROM m JOIN chat ON chat.id = m.conversation_id`;
  for (const { data, members } of added) write.publish(frameFor(members, { type: 'message:new', data }));
  return added.map(({ data }) => data);
}

/** Adds a notice to the open chats `c` that match. It is stored, so it holds no names and no clock times. */
export async function addNotice(
  write: Write,
  where: Sql,
  text: string,
  causedBy = write.me.id,
): Promise<void> {
  await append(write, where, causedBy, { kind: 'notice', clientId: null, text, photoUrl: null });
}

export type MessageContent = z.output<typeof messageInput>;

function sentBefore({ me }: Call, { clientId }: MessageContent): Sql {
  return sql`messages m WHERE m.author_id = ${uuid(me.id)} AND m.client_id = ${clientId}`;
}

/** Saves a message if it is new, its chat is the caller's and open, and `provided` holds. */
export async function storeIfNew(
  write: Write,
  chatId: string,
  input: MessageContent,
  provided?: Sql,
): Promise<Message | undefined> {
  const { me, now, services } = write;
  const giveBack = services.limits.messages.take(me.id, now);
  let message: Message | undefined;
  try {
    if (input.photoUrl) await checkOwnPhotos(write, 'photoUrl', [input.photoUrl]);
    const where = sql`c.id = ${uuid(chatId)} AND ${isMyChat(write)} AND NOT EXISTS (SELECT FROM ${sentBefore(write, input)})`;
    [message] = await append(write, allOf(where, provided), me.id, { kind: 'user', ...input });
    return message;
  } finally {
    if (!message) giveBack();
  }
}

/** Saves a message, or gives the one that this `clientId` already made. */
export async function storeMessage(write: Write, chatId: string, input: MessageContent): Promise<Message> {
  const message = await storeIfNew(write, chatId, input);
  if (message) return message;

  await membersOf(write, chatId);
  const first = await selectOne<Message>(write.db, MESSAGE, sentBefore(write, input));
  if (!first) throw conflict(CHAT_CLOSED);
  if (first.conversationId !== chatId) throw conflict('This clientId was used in another chat');
  return first;
}

const seqCursor = z.tuple([
  z.enum(['after', 'before']),
  z
    .string()
    .regex(/^\d{1,9}$/)
    .transform(Number),
]);

/** Newest first or, from `after`, oldest first. A cursor carries on in its own direction. */
export async function listMessages(
  call: Call,
  chatId: string,
  { after, cursor, limit }: z.output<typeof messagesQuery>,
): Promise<Page<Message>> {
  await membersOf(call, chatId);
  const [direction, seq] = cursor
    ? parseCursor(cursor, seqCursor)
    : [after === undefined ? 'before' : 'after', after];
  const [comparison, order] = direction === 'after' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  const rows = await call.db.$queryRaw<{ item: Message; cursor: string }[]>`
    SELECT ${MESSAGE} AS item, ${direction} || '_' || m.seq AS cursor FROM messages m
    WHERE ${allOf(sql`m.conversation_id = ${uuid(chatId)}`, seq !== undefined && sql`m.seq ${comparison} ${seq}`)}
    ORDER BY m.seq ${order} LIMIT ${limit + 1}`;
  return pageFrom(rows, limit);
}

/** Moves the caller's read mark forward, at most to the last message. */
export async function moveReadMark(write: Write, chatId: string, upTo: number): Promise<void> {
  const { db, me } = write;
  const [chat] = await db.$queryRaw<
    { ownerId: string; requesterId: string; mark: number; lastSeq: number }[]
  >`
    SELECT c.owner_id AS "ownerId", c.requester_id AS "requesterId", c.last_seq AS "lastSeq",
      ${ownSide(uuid(me.id), 'read_seq')} AS mark
    FROM ${myChat(write, chatId)} FOR NO KEY UPDATE`;
  const { ownerId, requesterId, mark, lastSeq } = found(chat, NO_SUCH_CHAT);
  const seq = Math.min(upTo, lastSeq);
  if (seq <= mark) return;

  const side = raw(me.id === ownerId ? 'owner' : 'requester');
  await db.$executeRaw`
    UPDATE conversations c SET ${side}_read_seq = ${seq}, ${side}_unread = (
      SELECT count(*) FROM messages WHERE conversation_id = c.id AND seq > ${seq} AND author_id <> ${uuid(me.id)})
    WHERE c.id = ${uuid(chatId)}`;
  const data = { conversationId: chatId, readerId: me.id, seq };
  write.publish(frameFor([ownerId, requesterId], { type: 'message:read', data }));
}
