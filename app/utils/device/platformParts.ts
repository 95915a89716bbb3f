import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { PlatformParts } from '@/types/device';

/** A release build is told its server. In development, the server runs beside Expo's own. */
function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (configured) return configured.trim().replace(/\/+$/, '');
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!host) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s HTTPS address when building the app.');
  return `http://${host}:${(process.env.EXPO_PUBLIC_API_PORT as string | undefined) ?? 3000}`;
}

export const platformParts: PlatformParts = {
  serverUrl: findServer(),
  newId: randomUUID,
  disk: AsyncStorage,
  vault: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  // A phone runs one copy of the app.
  siblings: { tell: () => undefined, listen: () => () => undefined },
};
