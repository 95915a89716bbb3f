import { z } from 'zod';
import { flagQuery, idSchema, pageQuery, photoUrlInput, timeInput, timeSchema } from './common';
import { TEXT_LIMITS } from './limits';
import { listingBriefSchema, type ListingBrief } from './listings';
import { personSchema } from './people';
import { reviewSchema } from './reviews';
import { line, orNull, paragraph } from './text';

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  /** Counts 1, 2, 3… in its chat, without gaps. */
  seq: z.number(),
  kind: z.enum(['user', 'notice']),
  senderId: z.string().nullable(),
  clientId: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  sentAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  listingId: z.string(),
  memberIds: z.array(z.string()),
  dealDoneBy: z.array(z.string()),
  dealCompletedAt: timeSchema.nullable(),
  createdAt: timeSchema,
  /** The time of the last message, or of the acceptance. Lists are ordered by it. */
  activeAt: timeSchema,
  other: personSchema,
  listing: listingBriefSchema,
  offeredListing: listingBriefSchema.nullable(),
  /** The request's note. */
  note: z.string().nullable(),
  lastMessage: messageSchema.nullable(),
  /** Messages and notices after the reader's read mark, but for those the reader caused. */
  unreadCount: z.number(),
  /** The last `seq` that the other member has read. */
  otherReadSeq: z.number(),
  closed: z.boolean(),
  /** Whether the listing is on hold for this chat's requester. */
  held: z.boolean(),
  /** Whether this chat's deal can still be confirmed. */
  dealOpen: z.boolean(),
  meetup: z.object({ at: timeSchema, place: z.string() }).nullable(),
  myReview: reviewSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** `listingId` keeps the chats about one listing; `done=true` keeps those whose deal is done. */
export const conversationsQuery = pageQuery.extend({ listingId: idSchema.optional(), done: flagQuery });

const LARGEST_SEQ = 2 ** 31 - 1;
export const messagesQuery = pageQuery.extend({
  after: z.coerce.number().int().min(0).max(LARGEST_SEQ).optional(),
});

export const messageInput = z
  .object({
    clientId: z
      .string('Give the message a clientId')
      .regex(/^[!-~]{1,100}$/, 'Use 1 to 100 ASCII characters'),
    text: orNull(paragraph(TEXT_LIMITS.message)),
    photoUrl: orNull(photoUrlInput),
  })
  .refine(({ text, photoUrl }) => text !== null || photoUrl !== null, {
    path: ['text'],
    message: 'Write a message or add a photo',
  });
export type MessageInput = z.input<typeof messageInput>;

export const readInput = z.object({ seq: z.int().min(0).max(LARGEST_SEQ) });

export const meetupInput = z.object({ at: timeInput, place: line({ ...TEXT_LIMITS.phrase, min: 1 }) });
export type MeetupInput = z.input<typeof meetupInput>;

/** `keepActive` is the owner's answer and `tradedOffer` the requester's; the other's is ignored. */
export const doneInput = z.object({
  keepActive: z.boolean().default(false),
  tradedOffer: z.boolean().default(false),
});
export type DoneInput = z.input<typeof doneInput>;

/** Whether the owner may keep this listing up after a deal. */
export function outlastsDeals({ tab }: Pick<ListingBrief, 'tab'>): boolean {
  return tab === 'services';
}
