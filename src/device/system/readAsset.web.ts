import { Asset } from 'expo-asset';

import { bytesOf } from '../media/blobAddress';

export async function readAsset(module: number, { afresh = false } = {}): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(module);
  // The cache in which the service worker keeps packs.
  if (afresh) await (await caches.open('languages')).delete(uri, { ignoreVary: true });
  const response = await fetch(uri, { cache: afresh ? 'reload' : 'default' });
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  // Read as a Blob, a large file holds the page up for a third as long.
  return bytesOf(await response.blob());
}
