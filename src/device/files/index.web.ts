import { getDocumentAsync } from 'expo-document-picker';

import { download } from './download';
import { pickedBlob } from './pickedBlob';
import type { Files } from './types';

export const createFiles = (): Files => ({
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? pickedBlob(file.name, file) : null;
  },
  async freeSpace() {
    // Safari gained `estimate` in version 17.
    const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
    return quota - usage;
  },
  async writeZip(name, fill) {
    const blob = await (await import('./blobZip')).writeBlobZip(fill);
    return { name, save: async () => download(name, blob) };
  },
  tidy: async () => undefined,
});
