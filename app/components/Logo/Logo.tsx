import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import logo from '@/assets/logo.png';

export const APP_NAME = 'Campus Marketplace';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={logo}
      accessibilityLabel=""
      accessible={false}
      draggable={false}
      style={{ width: size, height: size }}
    />
  );
}
