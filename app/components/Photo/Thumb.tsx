import type { ListingBrief } from '@campus/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '@/theme/icons';
import { Icon } from '../Icon/Icon';
import { Txt } from '../Txt/Txt';
import { Photo } from './Photo';
import { styles } from './Photo.styles';

/** A listing's first photo in a square, or its category's icon. */
export function Thumb({
  listing,
  size,
}: {
  listing: Pick<ListingBrief, 'photoUrls' | 'category'>;
  size: number;
}): ReactElement {
  const [photo] = listing.photoUrls;
  return (
    <View style={[styles.tile, !photo && styles.washed, { width: size, height: size }]}>
      {photo ? (
        <Photo photo={photo} width={256} />
      ) : (
        <Icon name={CATEGORY_ICONS[listing.category]} size={size * 0.42} color="accent" />
      )}
    </View>
  );
}

export function Avatar({ photo, size = 44 }: { photo: string | null; size?: number }): ReactElement {
  return (
    <View style={[styles.tile, styles.round, { width: size, height: size }]}>
      {photo ? <Photo photo={photo} width={256} /> : <Icon name="person" size={size * 0.5} color="outline" />}
    </View>
  );
}

/** "1 / 3" in the corner of a pager. */
export function PhotoCounter({ index, count }: { index: number; count: number }): ReactElement | null {
  if (count < 2) return null;
  return (
    <View style={styles.counter}>
      <Txt kind="barCaption" color="ground">
        {index + 1} / {count}
      </Txt>
    </View>
  );
}
