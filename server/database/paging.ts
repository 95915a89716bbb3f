import { idSchema, timeInput, type Page, type PageQuery } from '@campus/contract';
import { z } from 'zod';
import { invalid } from '../http/refusal';
import type { Db } from './client';
import { allOf, raw, sql, time, uuid, type Sql } from './sql';

/** Reads a cursor's parts. To clients a cursor is opaque. */
export function parseCursor<Parts>(cursor: string, parts: z.ZodType<Parts>): Parts {
  const parsed = parts.safeParse(cursor.split('_'));
  if (!parsed.success) throw invalid('cursor', 'Not a cursor of this list');
  return parsed.data;
}

/** A page from up to `limit + 1` rows; the extra one shows that more follow. */
export function pageFrom<Item>(rows: { item: Item; cursor: string }[], limit: number): Page<Item> {
  return {
    items: rows.slice(0, limit).map(({ item }) => item),
    nextCursor: (rows.length > limit && rows[limit - 1]?.cursor) || null,
  };
}

export interface ListSource {
  item: Sql;
  from: Sql;
  where: Sql;
  /** The time column and the id column that order the list. */
  by: [string, string];
  oldestFirst?: boolean;
}

const position = z.tuple([timeInput.transform((iso) => new Date(iso)), idSchema]);

/** Up to `limit + 1` rows after a position, so that rows added or removed meanwhile shift nothing. */
export function rowsAfter<Item>(
  db: Db,
  { item, from, where, by: [timeColumn, idColumn], oldestFirst }: ListSource,
  { cursor, limit }: PageQuery,
): Promise<{ item: Item; cursor: string }[]> {
  const [comparison, direction] = oldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  const last = cursor ? parseCursor(cursor, position) : undefined;
  const after =
    last && sql`${raw(`(${timeColumn}, ${idColumn}) ${comparison}`)} (${time(last[0])}, ${uuid(last[1])})`;
  return db.$queryRaw`
    SELECT ${item} AS item, ${raw(`iso(${timeColumn}) || '_' || ${idColumn}`)} AS cursor
    FROM ${from}
    WHERE ${allOf(where, after)}
    ORDER BY ${raw(`${timeColumn} ${direction}, ${idColumn} ${direction}`)}
    LIMIT ${limit + 1}`;
}

export async function selectPage<Item>(db: Db, source: ListSource, query: PageQuery): Promise<Page<Item>> {
  return pageFrom(await rowsAfter<Item>(db, source, query), query.limit);
}
