import { priceLabel, type Listing } from '@campus/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';
import { agoLabel } from '@/utils/times';
import { capitalized, factsOf } from '@/utils/wording';
import { Badge, STATUS_BADGES, type BadgeLook } from '../Badge/Badge';
import { Thumb } from '../Photo/Thumb';
import { Touch } from '../Touch/Touch';
import { Txt } from '../Txt/Txt';
import { styles } from './Listings.styles';

interface Props {
  listing: Listing;
  now: number;
  /** Shown in place of the listing's status. */
  badge?: BadgeLook | null;
  onOpen?: () => void;
}

/** The one row for search, Saved, My Listings, profiles and Happening Now. */
export function ListingRow({ listing, now, badge, onOpen }: Props): ReactElement {
  const navigation = useNavigation();
  const shownBadge = badge ?? STATUS_BADGES[listing.status];

  function open(): void {
    onOpen?.();
    navigation.navigate('Listing', { id: listing.id });
  }

  return (
    <Touch onPress={open} style={[layout.listRow, layout.ruled, styles.row]}>
      <Thumb listing={listing} size={121} />
      <View style={[layout.fill, layout.tight]}>
        {shownBadge && <Badge {...shownBadge} />}
        <Txt kind="strong" numberOfLines={2}>
          {listing.title}
        </Txt>
        <Txt kind="caption" color="muted">
          {capitalized(listing.category)} · {agoLabel(listing.createdAt, now)}
        </Txt>
        {factsOf(listing, now)
          .slice(0, 2)
          .map(({ icon, text }) => (
            <Txt key={icon} kind="caption" numberOfLines={2}>
              {text}
            </Txt>
          ))}
        <Txt kind="price">{priceLabel(listing)}</Txt>
      </View>
    </Touch>
  );
}
