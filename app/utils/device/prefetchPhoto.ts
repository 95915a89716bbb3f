import { Image } from 'expo-image';

export function prefetchPhoto(uri: string, headers: Record<string, string>): Promise<boolean> {
  return Image.prefetch(uri, { headers, cachePolicy: 'disk' });
}
