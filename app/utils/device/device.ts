import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Device } from '@/types/device';
import { notifier } from './notifier';
import { photoFiles } from './photoFiles';
import { platformParts } from './platformParts';

// Left alone, netinfo polls a Google address. The app's own calls and socket tell whether the server is in reach.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** This phone or browser. */
export const device: Device = {
  ...platformParts,
  photos: photoFiles,
  notifier,
  watchNetwork: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
