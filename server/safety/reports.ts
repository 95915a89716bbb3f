import { LIMITS, type Message, type Report, type ReportCase, type reportInput } from '@campus/contract';
import type { z } from 'zod';
import { membersOf } from '../chats/access';
import { listMessages } from '../chats/messages';
import type { Call, Write } from '../context';
import { jsonOf, selectOne, sql, uuid, type Fields } from '../database/sql';
import { checkDailyLimit, lastDay } from '../http/limits';
import { found, invalid } from '../http/refusal';
import { isInRequestOf, isReadable, LISTINGS, NO_LONGER_AVAILABLE } from '../listings/access';
import { LISTING_FIELDS } from '../listings/views';
import { answerableTo, lockStudents, viewerOf } from '../people/access';
import { readPerson } from '../people/views';

type ListingCopy = NonNullable<ReportCase['listing']>;

export const NO_SUCH_REPORT = 'This report isn’t available';

/** The fields of the report `t`. */
export const REPORT_FIELDS: Fields<Report> = {
  id: 't.id',
  reporterId: 't.reporter_id',
  targetType: 't.target_type',
  targetId: 't.target_id',
  reason: 't.reason',
  detail: 't.detail',
  status: 't.status',
  createdAt: 'iso(t.created_at)',
};

export async function readReport({ db }: Call, id: string): Promise<Report> {
  const report = await selectOne<Report>(db, jsonOf(REPORT_FIELDS), sql`reports t WHERE t.id = ${uuid(id)}`);
  return found(report, NO_SUCH_REPORT);
}

/** Whoever dealt with a listing can report it even after its owner hid it from them. */
async function copyListing(call: Call, id: string): Promise<ListingCopy> {
  const viewer = viewerOf(call);
  const source = sql`${LISTINGS} WHERE l.id = ${uuid(id)} AND (${isReadable(viewer)} OR ${isInRequestOf(viewer)})`;
  return found(await selectOne<ListingCopy>(call.db, jsonOf(LISTING_FIELDS), source), NO_LONGER_AVAILABLE);
}

async function copyMessages(call: Call, chatId: string, accusedId: string): Promise<Message[]> {
  if (!(await membersOf(call, chatId)).includes(accusedId)) {
    throw invalid('conversationId', 'Choose a chat that you have with this student');
  }
  return (await listMessages(call, chatId, { limit: LIMITS.reportedMessages })).items.reverse();
}

export async function fileReport(write: Write, input: z.output<typeof reportInput>): Promise<Report> {
  const { db, me, now } = write;
  const { conversationId, ...report } = input;
  await lockStudents(write);

  const listing = report.targetType === 'listing' ? await copyListing(write, report.targetId) : undefined;
  const accusedId =
    listing?.ownerId ?? (await readPerson(db, report.targetId, answerableTo(viewerOf(write)))).id;
  if (accusedId === me.id) throw invalid('targetId', 'You can’t report yourself or your own listing');
  const messages = conversationId ? await copyMessages(write, conversationId, accusedId) : [];
  checkDailyLimit(
    await db.report.findMany(lastDay({ reporterId: me.id }, now)),
    LIMITS.reportsPerDay,
    'reports',
    now,
  );

  const photoUrls = [...(listing?.photoUrls ?? []), ...messages.flatMap(({ photoUrl }) => photoUrl ?? [])];
  const copies = { listingCopy: listing, messagesCopy: messages, photoUrls };
  const { id } = await db.report.create({
    data: { ...report, ...copies, reporterId: me.id, accusedId, createdAt: now },
  });
  return readReport(write, id);
}
