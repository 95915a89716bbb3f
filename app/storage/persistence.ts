import { LIMITS, type Page } from '@campus/contract';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { MESSAGE_PAGE } from '@/api/chatCalls';
import type { serverCache } from './cache/base';
import { EMPTY_PILE, type DeckState } from './slices/deckSlice';
import type { MessagesState } from './slices/messagesSlice';

/** The version of everything stored on the device. Raise it only together with a migration. */
export const STORED_VERSION = 1;

const CACHED_CARDS = 2 * LIMITS.pageSize;
const CACHED_CHATS = 20;
const CACHED_QUERIES = /^(config|badges|myListings|saved|requests)\(|^chats\(\{\}\)$/;

type Queries = ReturnType<typeof serverCache.reducer>['queries'];

/** The start of every key that holds something of this account's. */
export function accountPrefix(accountId: string): string {
  return `campus:${accountId}:`;
}

function mapValues<Key extends string, Value>(
  record: Record<Key, Value>,
  change: (value: Value) => Value,
): Record<Key, Value> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, change(value)]);
  return Object.fromEntries(entries) as Record<Key, Value>;
}

export function cachedPiles(piles: DeckState['piles']): DeckState['piles'] {
  return mapValues(piles, ({ cards }) => ({ ...EMPTY_PILE, cards: cards.slice(0, CACHED_CARDS) }));
}

export function cachedMessages(byChat: MessagesState['byChat']): MessagesState['byChat'] {
  const lastSentAt = (id: string): string => byChat[id]?.at(-1)?.sentAt ?? '';
  const latest = Object.entries(byChat).sort(([a], [b]) => (lastSentAt(a) < lastSentAt(b) ? 1 : -1));
  return mapValues(Object.fromEntries(latest.slice(0, CACHED_CHATS)), (messages) =>
    messages.slice(-MESSAGE_PAGE),
  );
}

function firstPage(data: unknown): unknown {
  const { pages } = data as { pages?: Page<unknown>[] };
  return pages ? { pages: pages.slice(0, 1), pageParams: [null] } : data;
}

/** The last good reply of the lists that a start without a network shows. */
export function cachedQueries(queries: Queries): Queries {
  const kept = Object.entries(queries).flatMap(([key, query]) =>
    query?.data && CACHED_QUERIES.test(key)
      ? [[key, { ...query, status: QueryStatus.fulfilled, error: undefined, data: firstPage(query.data) }]]
      : [],
  );
  return Object.fromEntries(kept) as Queries;
}
