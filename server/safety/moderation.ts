import {
  DAY,
  type ModerationInput,
  type Page,
  type PageQuery,
  type Report,
  type ReportCase,
} from '@campus/contract';
import { later } from '../clock';
import type { Call, Write } from '../context';
import { selectPage } from '../database/paging';
import { jsonOf, raw, sql, uuid, type Sql } from '../database/sql';
import { conflict, forbidden, found, invalid } from '../http/refusal';
import { announceListings, endListing } from '../listings/lifecycle';
import { lockStudents } from '../people/access';
import { PERSON_FIELDS } from '../people/views';
import { NO_SUCH_REPORT, readReport, REPORT_FIELDS } from './reports';

function withEmail(idColumn: string): Sql {
  const person = jsonOf<ReportCase['accused']>({ ...PERSON_FIELDS, email: 'u.email' });
  return sql`(SELECT ${person} FROM users u WHERE u.id = ${raw(idColumn)})`;
}

const CASE = jsonOf<ReportCase>({
  ...REPORT_FIELDS,
  reporter: withEmail('t.reporter_id'),
  accused: withEmail('t.accused_id'),
  listing: 't.listing_copy',
  messages: 't.messages_copy',
});

/** Reports about the moderator are left out: a target never learns who reported. */
export function openReports({ db, me }: Call, query: PageQuery): Promise<Page<ReportCase>> {
  const where = sql`t.status = 'open' AND t.accused_id <> ${uuid(me.id)}`;
  return selectPage(
    db,
    { item: CASE, from: sql`reports t`, where, by: ['t.created_at', 't.id'], oldestFirst: true },
    query,
  );
}

/** Suspends for some days or, with null, for good. A longer suspension stays as it is. */
async function suspend(write: Write, id: string, days: number | null): Promise<void> {
  const { db, now } = write;
  const until = days === null ? null : later(now, days * DAY);
  await db.user.updateMany({
    where: { id, ...(until && { OR: [{ status: 'active' }, { suspendedUntil: { lt: until } }] }) },
    data: { status: 'suspended', suspendedUntil: until },
  });
  write.publish({ kind: 'revoke', userId: id });
  const events = await db.listing.findMany({ where: { ownerId: id, tab: 'events', endsAt: { gt: now } } });
  await announceListings(
    write,
    events.map((event) => event.id),
  );
}

export async function decideReport(
  write: Write,
  id: string,
  { action, days = null }: ModerationInput,
): Promise<Report> {
  const { db, me, now } = write;
  const { accusedId, targetType, targetId } = found(
    await db.report.findUnique({ where: { id } }),
    NO_SUCH_REPORT,
  );
  if (accusedId === me.id) throw forbidden('Another moderator must decide a report about you');
  if (action === 'remove_listing' && targetType !== 'listing')
    throw invalid('action', 'This report isn’t about a listing');
  await lockStudents(write, accusedId);
  if ((await readReport(write, id)).status !== 'open') throw conflict('This report is already closed');

  if (action === 'suspend_user') await suspend(write, accusedId, days);
  if (action === 'remove_listing') {
    await endListing(write, await db.listing.findUniqueOrThrow({ where: { id: targetId } }), 'takenDown');
  }
  await db.report.updateMany({
    where: action === 'dismiss' ? { id } : { targetType, targetId, status: 'open' },
    data: {
      status: action === 'dismiss' ? 'dismissed' : 'actioned',
      action,
      moderatorId: me.id,
      decidedAt: now,
    },
  });
  return readReport(write, id);
}
