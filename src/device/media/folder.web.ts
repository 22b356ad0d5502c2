import { createStore, delMany, get, keys, setMany } from 'idb-keyval';

import pLimit from 'p-limit';

import { addressOf, bytesOf } from './blobAddress';
import type { MediaFolder } from './types';

export function openFolder(space: string): MediaFolder {
  const store = createStore(`${space}-media`, 'files');
  // A stored Blob stays on disk, so keeping its address costs no memory.
  const addresses = new Map<string, string>();

  // Files that arrive while a write is under way share the next transaction, which halves an import's cost.
  const queue = pLimit(1);
  const waiting: [string, Blob][] = [];
  let written = Promise.resolve();

  return {
    write(key, { bytes, type }) {
      if (waiting.length === 0) written = queue(() => setMany(waiting.splice(0), store));
      waiting.push([key, new Blob([bytes as Uint8Array<ArrayBuffer>], { type })]);
      return written;
    },
    async read(key) {
      const blob = await get<Blob>(key, store);
      return blob ? { bytes: await bytesOf(blob), type: blob.type } : null;
    },
    async uri(key) {
      if (!addresses.has(key)) {
        const blob = await get<Blob>(key, store);
        if (blob && !addresses.has(key)) addresses.set(key, await addressOf(blob));
      }
      return addresses.get(key) ?? null;
    },
    keys: () => keys<string>(store),
    async remove(unwanted) {
      await delMany([...unwanted], store);
      for (const key of unwanted) {
        URL.revokeObjectURL(addresses.get(key) ?? '');
        addresses.delete(key);
      }
    },
  };
}
