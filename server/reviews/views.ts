import type { Page, PageQuery, Review } from '@campus/contract';
import type { Call } from '../context';
import { selectPage } from '../database/paging';
import { jsonOf, selectOne, sql, uuid } from '../database/sql';
import { found } from '../http/refusal';
import { personIn, readProfile } from '../people/views';

const NO_SUCH_REVIEW = 'This review isn’t available';

/** The review `v`. */
export const REVIEW = jsonOf<Review>({
  id: 'v.id',
  conversationId: 'v.conversation_id',
  raterId: 'v.rater_id',
  rateeId: 'v.ratee_id',
  stars: 'v.stars',
  comment: 'v.comment',
  createdAt: 'iso(v.created_at)',
  editedAt: 'iso(v.edited_at)',
  rater: personIn(sql`v.rater_id`, 'v.created_at'),
});

export async function readOwnReview({ db, me }: Call, id: string): Promise<Review> {
  const source = sql`reviews v WHERE v.id = ${uuid(id)} AND v.rater_id = ${uuid(me.id)}`;
  return found(await selectOne<Review>(db, REVIEW, source), NO_SUCH_REVIEW);
}

export async function reviewsOf(call: Call, rateeId: string, query: PageQuery): Promise<Page<Review>> {
  await readProfile(call, rateeId);
  const where = sql`v.ratee_id = ${uuid(rateeId)}`;
  return selectPage(
    call.db,
    { item: REVIEW, from: sql`reviews v`, where, by: ['v.created_at', 'v.id'] },
    query,
  );
}
