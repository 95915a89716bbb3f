import { LIFETIMES, type Listing, type ListingQuery, type Page, type PageQuery } from '@campus/contract';
import { earlier, later } from '../clock';
import type { Call } from '../context';
import { pageFrom, rowsAfter, selectPage } from '../database/paging';
import { allOf, selectOne, sql, time, type Sql } from '../database/sql';
import { isOnOffer, LISTINGS } from '../listings/access';
import { searchOf } from '../listings/terms';
import { listingsWhere } from '../listings/views';
import { viewerOf } from '../people/access';

/** A trade-only listing has no price, so any bound but a minimum of 0 leaves it out. */
function passesFilters(call: Call, { tab, categories, min, max, trade, free, college }: ListingQuery): Sql {
  return allOf(
    sql`l.tab = ${tab}::market_tab`,
    categories.length === 1 && sql`l.category = ${categories[0]}`,
    categories.length > 1 && sql`l.category = ANY(${categories}::text[])`,
    !!min && sql`l.price_usd >= ${min}`,
    max !== null && sql`l.price_usd <= ${max}`,
    trade && sql`l.pricing_type = 'trade'`,
    free && sql`l.pricing_type = 'free'`,
    college === 'mine' && sql`l.college = ${call.me.college}::college`,
    isOnOffer(viewerOf(call)),
  );
}

/** `IS NOT TRUE` has PostgreSQL hash the student's swipes once; NOT EXISTS can rescan them for each listing. */
function inDeck(call: Call, query: ListingQuery): Sql {
  const me = viewerOf(call).id;
  return sql`${passesFilters(call, query)} AND l.status = 'active' AND l.owner_id <> ${me}
    AND (l.id IN (
      SELECT listing_id FROM swipes
      WHERE user_id = ${me} AND (direction = 'right' OR at > ${time(earlier(call.now, LIFETIMES.skip))})
    )) IS NOT TRUE`;
}

/** Starts a cursor that is past the title matches. */
const IN_DESCRIPTIONS = '~';

/** The listings whose title has every word, then the other matches; each group newest first. */
async function search(call: Call, query: ListingQuery, text: string): Promise<Page<Listing>> {
  const { cursor = '', limit } = query;
  const words = sql`${searchOf(text)}::tsquery`;
  const matches = (condition: Sql, page: PageQuery): Promise<{ item: Listing; cursor: string }[]> =>
    rowsAfter(call.db, listingsWhere(viewerOf(call), allOf(condition, passesFilters(call, query))), page);

  const pastTitles = cursor.startsWith(IN_DESCRIPTIONS);
  const inTitles = pastTitles ? [] : await matches(sql`l.title_terms @@ ${words}`, query);
  if (inTitles.length > limit) return pageFrom(inTitles, limit);

  const others = await matches(sql`l.terms @@ ${words} AND NOT l.title_terms @@ ${words}`, {
    cursor: pastTitles ? cursor.slice(IN_DESCRIPTIONS.length) : undefined,
    limit: limit - inTitles.length,
  });
  return pageFrom(
    [...inTitles, ...others.map((row) => ({ ...row, cursor: IN_DESCRIPTIONS + row.cursor }))],
    limit,
  );
}

export function browse(call: Call, query: ListingQuery): Promise<Page<Listing>> {
  if (query.q) return search(call, query, query.q);
  return selectPage(call.db, listingsWhere(viewerOf(call), inDeck(call, query)), query);
}

export async function countListings(call: Call, query: ListingQuery): Promise<{ count: number }> {
  const where = query.q
    ? allOf(sql`l.terms @@ ${searchOf(query.q)}::tsquery`, passesFilters(call, query))
    : inDeck(call, query);
  return {
    count: (await selectOne<number>(call.db, sql`count(*)::int`, sql`${LISTINGS} WHERE ${where}`)) ?? 0,
  };
}

export function happeningNow(call: Call, query: PageQuery): Promise<Page<Listing>> {
  const viewer = viewerOf(call);
  const from = time(earlier(call.now, LIFETIMES.happeningBefore));
  const until = time(later(call.now, LIFETIMES.happeningAhead));
  const events = listingsWhere(
    viewer,
    sql`l.event_start BETWEEN ${from} AND ${until} AND ${isOnOffer(viewer)}`,
  );
  return selectPage(call.db, { ...events, by: ['l.event_start', 'l.id'], oldestFirst: true }, query);
}
