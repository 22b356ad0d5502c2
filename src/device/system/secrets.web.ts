import { toHex } from '@exodus/bytes/hex.js';

import type { Secrets } from './types';

/** A browser has no keychain. Its storage is private to our origin. */
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

/** Slow, because whoever has the browser can read its storage. */
export async function hashPassword(password: string, salt: string) {
  const bytesOf = (text: string) => new TextEncoder().encode(text);
  const key = await crypto.subtle.importKey('raw', bytesOf(password), 'PBKDF2', false, ['deriveBits']);
  const method = { name: 'PBKDF2', hash: 'SHA-256', salt: bytesOf(salt), iterations: 600_000 };
  return toHex(new Uint8Array(await crypto.subtle.deriveBits(method, key, 256)));
}
