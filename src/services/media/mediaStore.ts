import type { MediaFolder } from '@/device/media/types';
import { createListeners } from '@/lib/listeners';

import type { DeviceMediaStore } from './types';

interface Dependencies {
  folder: MediaFolder;
  sha256(bytes: Uint8Array): Promise<string>;
  /** Runs the job with the keys in use, while no record can change. Skips it if they are not known. */
  withKeysInUse(job: (inUse: ReadonlySet<string>) => Promise<void>): Promise<void>;
  /** False while a file may be all that is left of its record. */
  mayRemove?(): boolean;
}

export function createDeviceMediaStore({
  folder,
  sha256,
  withKeysInUse,
  mayRemove = () => true,
}: Dependencies): DeviceMediaStore {
  const listeners = createListeners<string>();
  // An editor, an import or a sync adds a file before it saves the record that needs it. Each
  // `add` therefore claims its file until the app closes, and none of them has a lock to forget.
  const claims = new Map<string, number>();
  const claimsOn = (key: string) => claims.get(key) ?? 0;
  let removing: Promise<unknown> = Promise.resolve();

  const unusedOf = (keys: readonly string[], inUse: ReadonlySet<string>) =>
    keys.filter((key) => !inUse.has(key) && claimsOn(key) === 0);

  const removeUnused = (candidates: readonly string[]) =>
    withKeysInUse((inUse) => {
      const removal = folder.remove(mayRemove() ? unusedOf(candidates, inUse) : []);
      removing = removal.catch(() => undefined);
      return removal;
    });

  return {
    read: folder.read,
    uri: folder.uri,
    keys: folder.keys,
    async add(file) {
      const key = await sha256(file.bytes);
      claims.set(key, claimsOn(key) + 1);
      // A removal that began before the claim may be taking this very file.
      await removing;
      await folder.write(key, file);
      listeners.tell(key);
      return key;
    },
    onAdded: listeners.add,
    discard(keys) {
      for (const key of keys) claims.set(key, Math.max(0, claimsOn(key) - 1));
      return removeUnused(keys);
    },
    async unused() {
      let unused: string[] = [];
      await withKeysInUse(async (inUse) => void (unused = unusedOf(await folder.keys(), inUse)));
      return unused;
    },
    sweep: async () => removeUnused(await folder.keys()),
  };
}

/** For a space that keeps nothing. What cannot be removed now goes the next time. */
export const emptyFolder = (folder: MediaFolder) =>
  void folder
    .keys()
    .then(folder.remove)
    .catch(() => undefined);
