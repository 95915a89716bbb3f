import type { PhotoWidth } from '@campus/contract';
import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useAppSelector } from '@/hooks/useRuntime';
import { layout } from '@/theme/theme';
import { Icon } from '../Icon/Icon';

interface Props {
  photo: string;
  /** Left out for the full size. */
  width?: PhotoWidth;
  fit?: 'cover' | 'contain';
}

/** Fills its parent, whose ground is the placeholder. A photo that failed is tried again on reconnecting. */
export const Photo = memo(function Photo({ photo, width, fit = 'cover' }: Props): ReactElement {
  const source = usePhotoSource(photo, width);
  const [failed, setFailed] = useState<string>();
  const attempt = useAppSelector((state) => `${photo} ${state.link.catchUps}`);

  if (failed === attempt) {
    return (
      <View style={[layout.cover, layout.centered]}>
        <Icon name="image-outline" size={28} color="outline" />
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={photo}
      contentFit={fit}
      cachePolicy="memory-disk"
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      accessible={false}
      onError={() => setFailed(attempt)}
      style={layout.cover}
    />
  );
});
