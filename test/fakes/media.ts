import type { MediaFile } from '@/device/media/types';

export function fakeMedia(_clock: unknown) {
  const spaces = new Map<string, Map<string, MediaFile>>();
  return {
    folder(space: string) {
      const files = spaces.get(space) ?? new Map<string, MediaFile>();
      spaces.set(space, files);
      return {
        write: async (key: string, file: MediaFile) => void files.set(key, file),
        read: async (key: string) => files.get(key) ?? null,
        uri: async (key: string) => (files.has(key) ? `media:${key}` : null),
        keys: async () => [...files.keys()],
        remove: async (keys: readonly string[]) => keys.forEach((key) => files.delete(key)),
      };
    },
  };
}
