import type { MediaFile } from '@/device/media/types';
import { createListeners } from '@/lib/listeners';
import { failureOf } from '@/services/api';
import type { MediaStore } from '@/services/media';

import type { Connection } from './types';

/** Pictures and recordings on the server. One is fetched when a screen first asks for it. */
export function createRemoteMediaStore(
  { api, ask, write, crypto, queries }: Connection,
  addressOf: (file: MediaFile) => Promise<string>,
) {
  const listeners = createListeners<string>();
  /** Lets an import that broke off start again without sending everything twice. */
  const sent = new Set<string>();
  /** Asked for in vain: the device has not uploaded them yet, or the connection was down. */
  const awaited = new Set<string>();

  const download = (key: string) => ask((token, options) => api.getMedia(token, key, options));
  const missing = (keys: readonly string[]) =>
    ask((token, options) => api.missingMedia(token, keys, options));

  function announce(key: string) {
    awaited.delete(key);
    listeners.tell(key);
  }

  const media: MediaStore = {
    async add({ bytes }) {
      const key = await crypto.sha256(bytes);
      // A device may have deleted it since.
      if (!sent.has(key) || (await missing([key])).length > 0)
        await write((token, options) => api.putMedia(token, key, bytes, options));
      sent.add(key);
      announce(key);
      return key;
    },
    read: (key) =>
      download(key).catch((error: unknown) =>
        failureOf(error) === 'notFound' ? null : Promise.reject(error),
      ),
    async uri(key) {
      try {
        const queryFn = () => download(key).then(addressOf);
        return await queries.query({ queryKey: ['media', key], queryFn, staleTime: Infinity });
      } catch {
        awaited.add(key);
        return null;
      }
    },
    // The server removes the files that no record needs.
    discard: async () => undefined,
    onAdded: listeners.add,
  };

  async function lookForAwaited() {
    const keys = [...awaited];
    if (keys.length === 0) return;
    const absent = new Set(await missing(keys).catch(() => keys));
    for (const key of keys) if (!absent.has(key)) announce(key);
  }

  return { media: { ...media, missing }, lookForAwaited };
}
