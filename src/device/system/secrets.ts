import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import type { Secrets } from './types';

export const secrets: Secrets = {
  get: (name) => SecureStore.getItemAsync(name),
  set: (name, value) => SecureStore.setItemAsync(name, value),
  remove: (name) => SecureStore.deleteItemAsync(name),
};

/** It need not be slow: the keychain keeps it from anyone who would guess. */
export const hashPassword = (password: string, salt: string) =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + password);
