import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { serverPhotoSource, type PhotoSource } from '@/hooks/usePhotoSource';
import { useAppSelector } from '@/hooks/useRuntime';
import { device } from '@/utils/device/device';
import { isLocalPhoto, localPhotoName } from '@/utils/localPhotos';
import { IconButton } from '../Button/Button';
import { styles } from './Photo.styles';

export interface PhotoViewerProps {
  photos: string[];
  startAt: number;
  onClose: () => void;
}

async function sourceOf(photo: string, token: string | null): Promise<PhotoSource> {
  if (!isLocalPhoto(photo)) return serverPhotoSource(photo, token);
  return { uri: (await device.photos.uri(localPhotoName(photo))) ?? '' };
}

/** Photos on the whole screen, with pinch to zoom. */
export function PhotoViewer({ photos, startAt, onClose }: PhotoViewerProps): ReactElement | null {
  const token = useAppSelector((state) => state.session.token);
  const { top } = useSafeAreaInsets();
  const [images, setImages] = useState<PhotoSource[]>();

  useEffect(() => {
    void Promise.all(photos.map((photo) => sourceOf(photo, token))).then(setImages);
  }, [photos, token]);

  if (!images) return null;
  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={startAt}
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
