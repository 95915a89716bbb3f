import type { Listing, Page } from '@campus/contract';
import type { ReactElement } from 'react';
import { useNow } from '@/hooks/useNow';
import { itemsOf } from '@/storage/cache/base';
import type { BadgeLook } from '../Badge/Badge';
import { PagedList, type ListQuery } from '../PagedList/PagedList';
import { ListingRow } from './ListingRow';

interface Props {
  query: ListQuery & { currentData?: { pages: Page<Listing>[] } };
  /** The query's own listings, unless given. */
  items?: Listing[];
  empty: ReactElement;
  header?: ReactElement;
  badgeOf?: (listing: Listing) => BadgeLook | null;
  onOpen?: () => void;
}

export function ListingList({
  query,
  items = itemsOf(query.currentData),
  badgeOf,
  onOpen,
  ...rest
}: Props): ReactElement {
  const now = useNow();
  return (
    <PagedList
      query={query}
      items={items}
      renderItem={(listing) => (
        <ListingRow listing={listing} now={now} badge={badgeOf?.(listing)} onOpen={onOpen} />
      )}
      {...rest}
    />
  );
}
