import type { Secrets } from './types';

/** A browser has no keychain. Its storage is private to our origin. */
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
