import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { createListeners } from '@/lib/listeners';

function fakeSignal() {
  let value = true;
  const listeners = createListeners<boolean>();
  return {
    get: () => value,
    subscribe: listeners.add,
    set(next: boolean) {
      value = next;
      listeners.tell(next);
    },
  };
}

export function fakeSystem() {
  const secrets = new Map<string, string>();
  const markers = new Map<string, string>();
  return {
    platform: 'phone' as 'phone' | 'browser',
    secrets: {
      get: async (name: string) => secrets.get(name) ?? null,
      set: async (name: string, value: string) => void secrets.set(name, value),
      remove: async (name: string) => void secrets.delete(name),
    },
    markers: {
      get: (name: string) => markers.get(name) ?? null,
      set: (name: string, value: string) => void markers.set(name, value),
    },
    crypto: {
      hashPassword: async (password: string, salt: string) =>
        createHash('sha256')
          .update(salt + password)
          .digest('hex'),
      uuid: (): string => randomUUID(),
      sha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
    },
    haptics: { selected() {}, refused() {} },
    online: fakeSignal(),
    foreground: fakeSignal(),
    locales: () => ['en-GB'],
    loadFonts: async () => undefined,
    // In tests, importing a data file gives its path.
    readAsset: async (asset: number) => new Uint8Array(readFileSync(String(asset))),
  };
}
