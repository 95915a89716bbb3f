import { priceLabel, type Listing } from '@campus/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge, STATUS_BADGES } from '@/components/Badge/Badge';
import { Button } from '@/components/Button/Button';
import { Icon } from '@/components/Icon/Icon';
import { FactLine } from '@/components/Listings/FactLine';
import { PersonSummary } from '@/components/People/People';
import { Screen } from '@/components/Screen/Screen';
import { Awaiting, EmptyNotice } from '@/components/States/States';
import { Touch } from '@/components/Touch/Touch';
import { Heading, Txt } from '@/components/Txt/Txt';
import { useListing } from '@/hooks/useListing';
import { useNow } from '@/hooks/useNow';
import { useAccount } from '@/hooks/useRuntime';
import { layout } from '@/theme/theme';
import type { PageProps } from '@/types/navigation';
import { agoLabel } from '@/utils/times';
import { capitalized, factsOf } from '@/utils/wording';
import { OwnerBar, VisitorBar } from './ListingBars';
import { PhotoPager } from './PhotoPager';

function ListingBody({ listing }: { listing: Listing }): ReactElement {
  const now = useNow();
  const badge = STATUS_BADGES[listing.status];
  return (
    <View style={layout.padded}>
      <View style={layout.tight}>
        {badge && <Badge {...badge} />}
        <Heading kind="title" selectable>
          {listing.title}
        </Heading>
        <Txt kind="price">{priceLabel(listing)}</Txt>
        <Txt kind="caption" color="muted">
          {capitalized(listing.tab)} · {capitalized(listing.category)} · {agoLabel(listing.createdAt, now)}
        </Txt>
      </View>
      {factsOf(listing, now).map((fact) => (
        <FactLine key={fact.icon} {...fact} />
      ))}
      {listing.description !== '' && <Txt selectable>{listing.description}</Txt>}
    </View>
  );
}

export function ListingPage({ route, navigation }: PageProps<'Listing'>): ReactElement {
  const view = useListing(route.params.id);
  const { id: myId } = useAccount();
  const { listing } = view;

  if (!listing) {
    return (
      <Screen title="Listing">
        {view.isGone ? (
          <EmptyNotice icon="pricetag-outline" text="This listing is no longer available.">
            <Button tone="outline" label="Go back" onPress={() => navigation.goBack()} />
          </EmptyNotice>
        ) : (
          <Awaiting error={view.error} onRetry={view.refetch} />
        )}
      </Screen>
    );
  }

  const isMine = listing.ownerId === myId;
  const report = (): void =>
    navigation.navigate('Report', { targetType: 'listing', targetId: listing.id, name: listing.title });
  return (
    <Screen title="Listing" actions={!isMine && <Button small tone="link" label="Report" onPress={report} />}>
      <ScrollView>
        {listing.photoUrls.length > 0 && <PhotoPager photos={listing.photoUrls} />}
        <Touch
          onPress={() => navigation.navigate('Person', { id: listing.ownerId })}
          style={[layout.listRow, layout.ruled]}
        >
          <PersonSummary person={listing.owner} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </Touch>
        <ListingBody listing={listing} />
      </ScrollView>
      {isMine ? <OwnerBar {...view} listing={listing} /> : <VisitorBar {...view} listing={listing} />}
    </Screen>
  );
}
