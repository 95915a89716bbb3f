import {
  DAY,
  LIFETIMES,
  ratingClosesAt,
  type Review,
  type reviewInput,
  type reviewPatchInput,
} from '@campus/contract';
import type { z } from 'zod';
import { lockChat } from '../chats/access';
import { announceChats } from '../chats/views';
import type { Write } from '../context';
import { conflict } from '../http/refusal';
import { readOwnReview } from './views';

/** The other member of a chat whose deal can be rated now. A closed chat's can. */
async function lockRatee(write: Write, chatId: string): Promise<string> {
  const { dealCompletedAt, ownerId, requesterId } = await lockChat(write, chatId);
  if (!dealCompletedAt) throw conflict('You can rate once you have both marked the deal done');
  if (write.now.getTime() >= ratingClosesAt(dealCompletedAt)) {
    throw conflict(`Ratings close ${LIFETIMES.rating / DAY} days after the deal`);
  }
  return ownerId === write.me.id ? requesterId : ownerId;
}

/** Totals are counted afresh from the reviews, so they can't drift. */
async function publishReview(
  write: Write,
  { id, rateeId, conversationId }: Pick<Review, 'id' | 'rateeId' | 'conversationId'>,
): Promise<Review> {
  await write.db.$executeRaw`
    UPDATE users u SET (rating_sum, rating_count, rater_count) = (
      SELECT sum(stars), count(*), count(DISTINCT rater_id) FROM reviews WHERE ratee_id = u.id)
    WHERE u.id = ${rateeId}::uuid`;
  write.announce(announceChats, [conversationId]);
  return readOwnReview(write, id);
}

export async function writeReview(write: Write, input: z.output<typeof reviewInput>): Promise<Review> {
  const { db, me, now } = write;
  const rateeId = await lockRatee(write, input.conversationId);
  if (await db.review.count({ where: { conversationId: input.conversationId, raterId: me.id } })) {
    throw conflict('You already rated this deal. You can edit that review.');
  }
  return publishReview(
    write,
    await db.review.create({ data: { ...input, raterId: me.id, rateeId, createdAt: now } }),
  );
}

export async function editReview(
  write: Write,
  id: string,
  edit: z.output<typeof reviewPatchInput>,
): Promise<Review> {
  await lockRatee(write, (await readOwnReview(write, id)).conversationId);
  const review = await readOwnReview(write, id);
  const { stars, comment } = { ...review, ...edit };
  if (stars === review.stars && comment === review.comment) return review;
  await write.db.review.update({ where: { id }, data: { stars, comment, editedAt: write.now } });
  return publishReview(write, review);
}
