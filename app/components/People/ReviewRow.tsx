import type { Review } from '@campus/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/theme';
import { agoLabel, counted } from '@/utils/times';
import { Icon } from '../Icon/Icon';
import { Txt } from '../Txt/Txt';
import { styles } from './People.styles';

export const STARS = [1, 2, 3, 4, 5];

export function ReviewRow({ review, now }: { review: Review; now: number }): ReactElement {
  return (
    <View style={[styles.review, layout.gutters, layout.ruled]}>
      <View style={layout.wrap}>
        <View role="img" accessible aria-label={counted(review.stars, 'star')} style={styles.stars}>
          {STARS.map((star) => (
            <Icon key={star} name={star <= review.stars ? 'star' : 'star-outline'} size={15} color="star" />
          ))}
        </View>
        <Txt kind="small" style={layout.shrink}>
          {review.rater.displayName}
        </Txt>
        <Txt kind="caption" color="muted">
          {agoLabel(review.createdAt, now)}
          {review.editedAt && ' · edited'}
        </Txt>
      </View>
      {review.comment && <Txt>{review.comment}</Txt>}
    </View>
  );
}
