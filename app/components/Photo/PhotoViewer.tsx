import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { serverPhotoSource } from '@/hooks/usePhotoSource';
import { useAppSelector } from '@/hooks/useRuntime';
import { device } from '@/utils/device/device';
import { prefetchPhoto } from '@/utils/device/prefetchPhoto';
import { isLocalPhoto, localPhotoName } from '@/utils/localPhotos';
import { IconButton } from '../Button/Button';
import { styles } from './Photo.styles';

export interface PhotoViewerProps {
  photos: string[];
  startAt: number;
  onClose: () => void;
}

/** The viewer fetches photos without our token, so it is handed files. Offline, the card's size may be cached. */
async function fileOf(photo: string, token: string | null, full: boolean): Promise<string | null> {
  if (isLocalPhoto(photo)) return device.photos.uri(localPhotoName(photo));
  const { uri, headers } = serverPhotoSource(photo, token, full ? undefined : 800);
  const path = (await prefetchPhoto(uri, headers)) && (await Image.getCachePathAsync(uri));
  return path ? `file://${path}` : null;
}

/** Photos on the whole screen, with pinch to zoom. */
export function PhotoViewer({ photos, startAt, onClose }: PhotoViewerProps): ReactElement {
  const token = useAppSelector((state) => state.session.token);
  const { top } = useSafeAreaInsets();
  const [images, setImages] = useState<{ uri: string }[]>([]);

  useEffect(() => {
    const files = photos.map(async (photo) => ({
      uri: (await fileOf(photo, token, true)) ?? (await fileOf(photo, token, false)) ?? '',
    }));
    void Promise.all(files).then(setImages);
  }, [photos, token]);

  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={images.length > 0 ? startAt : 0}
      keyExtractor={(_image, index) => String(index)}
      onRequestClose={onClose}
      HeaderComponent={() => (
        <View style={{ paddingTop: top }}>
          <IconButton
            icon="close"
            label="Close photo"
            color="ground"
            onPress={onClose}
            style={[styles.viewerButton, styles.close]}
          />
        </View>
      )}
    />
  );
}
