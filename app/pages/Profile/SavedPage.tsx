import type { ReactElement } from 'react';
import { Button } from '@/components/Button/Button';
import { ListingList } from '@/components/Listings/ListingList';
import { Screen } from '@/components/Screen/Screen';
import { EmptyNotice } from '@/components/States/States';
import { useAppSelector } from '@/hooks/useRuntime';
import { withUnsentChanges } from '@/storage/queue/pending';
import { itemsOf } from '@/storage/cache/base';
import { listingEndpoints } from '@/storage/cache/listingEndpoints';
import type { PageProps } from '@/types/navigation';

export function SavedPage({ navigation }: PageProps<'Saved'>): ReactElement {
  const query = listingEndpoints.useSavedInfiniteQuery();
  const queued = useAppSelector((state) => state.queue.items);
  const listings = itemsOf(query.currentData).filter((listing) => withUnsentChanges(listing, queued).saved);
  const empty = (
    <EmptyNotice icon="heart-outline" text="Nothing saved yet. Swipe right, or tap the heart on a listing.">
      <Button label="Start swiping" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
    </EmptyNotice>
  );
  return (
    <Screen title="Saved">
      <ListingList query={query} items={listings} empty={empty} />
    </Screen>
  );
}
