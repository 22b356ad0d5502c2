import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';

import { loadFonts } from './loadFonts';
import { markers } from './markers';
import { watchOnline } from './online';
import { readAsset } from './readAsset';
import { hashPassword, secrets } from './secrets';
import type { System } from './types';

/** Many devices cannot vibrate, and a selection must not fail with them. */
const feel = (effect: Promise<void>) => void effect.catch(() => undefined);

export const createSystem = (): System => ({
  platform: Platform.OS === 'web' ? 'browser' : 'phone',
  secrets,
  markers,
  readAsset,
  loadFonts,
  crypto: {
    uuid: randomUUID,
    hashPassword,
    sha256: async (bytes) =>
      toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))),
  },
  haptics: {
    selected: () => feel(selectionAsync()),
    refused: () => feel(notificationAsync(NotificationFeedbackType.Warning)),
  },
  online: watchOnline(),
  foreground: {
    get: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  },
  locales: () => getLocales().map(({ languageTag }) => languageTag),
});
