import { priceLabel, type Listing } from '@campus/contract';
import { memo, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge/Badge';
import { Icon } from '@/components/Icon/Icon';
import { FactLine } from '@/components/Listings/FactLine';
import { NameAndRating } from '@/components/People/People';
import { Photo } from '@/components/Photo/Photo';
import { PhotoCounter } from '@/components/Photo/Thumb';
import { Txt } from '@/components/Txt/Txt';
import { useNow } from '@/hooks/useNow';
import { useIsOffline } from '@/hooks/useRuntime';
import { CATEGORY_ICONS } from '@/theme/icons';
import { layout } from '@/theme/theme';
import { agoLabel } from '@/utils/times';
import { capitalized, factsOf } from '@/utils/wording';
import { styles } from './SwipeCard.styles';

interface Props {
  listing: Listing;
  photoIndex: number;
  /** Is told how tall the photo is, for taps on its edges. */
  photoHeight: RefObject<number>;
}

export const CardFace = memo(function CardFace({
  listing,
  photoIndex,
  photoHeight: heightRef,
}: Props): ReactElement {
  const now = useNow();
  const isOffline = useIsOffline();
  const { photoUrls, category, description } = listing;
  const photo = photoUrls[photoIndex] ?? photoUrls[0];

  return (
    <>
      <View
        style={styles.picture}
        onLayout={({ nativeEvent }) => (heightRef.current = nativeEvent.layout.height)}
      >
        {photo ? (
          <Photo photo={photo} width={800} />
        ) : (
          <View style={[layout.cover, styles.unpictured]}>
            <Icon name={CATEGORY_ICONS[category]} size={64} color="accent" />
            {description !== '' && (
              <Txt numberOfLines={6} style={[layout.textCentered, styles.blurb]}>
                {description.replace(/\s+/g, ' ')}
              </Txt>
            )}
          </View>
        )}
        <PhotoCounter index={photoIndex} count={photoUrls.length} />
        {isOffline && (
          <View style={styles.offline}>
            <Badge label="offline" color="charcoal" />
          </View>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.spread}>
          <Txt kind="title">{priceLabel(listing)}</Txt>
          <Txt kind="caption" color="muted">
            {capitalized(category)} · {agoLabel(listing.createdAt, now)}
          </Txt>
        </View>
        <Txt kind="input" numberOfLines={2}>
          {listing.title}
        </Txt>
        {factsOf(listing, now).map((fact) => (
          <FactLine key={fact.icon} compact {...fact} />
        ))}
        <View style={styles.seller}>
          <NameAndRating person={listing.owner} />
        </View>
      </View>
    </>
  );
});
