import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useBusy } from '@/hooks/useAttempt';
import { useIsOffline } from '@/hooks/useRuntime';
import { Awaiting, FailureNotice, Roomy, Spinner } from '../States/States';
import { IN_READING_ORDER } from './readingOrder';

/** What a list needs of an infinite query. */
export interface ListQuery {
  currentData?: unknown;
  error?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface Props<Item> {
  query: ListQuery;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A list with its loading, empty and error states, paging, and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  empty,
  header,
}: Props<Item>): ReactElement {
  const [isRefreshing, refresh] = useBusy();
  const isOffline = useIsOffline();
  const refetch = async (): Promise<void> => void (await query.refetch());
  // Offline, the banner explains why a cached list may be old.
  const failure =
    query.error && !(isOffline && query.currentData) ? (
      <FailureNotice error={query.error} onRetry={refetch} />
    ) : null;

  if (items.length === 0) {
    return (
      <Roomy>
        {header}
        {query.currentData ? (failure ?? empty) : <Awaiting error={query.error} onRetry={refetch} />}
      </Roomy>
    );
  }
  return (
    <FlashList
      {...IN_READING_ORDER}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : failure}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={() => void refresh(refetch)}
      keyboardShouldPersistTaps="handled"
      // Left on, this would hide a new first row above the top edge.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
