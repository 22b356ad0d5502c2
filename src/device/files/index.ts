import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { unusedName } from '@/lib/fileName';

import { openNativeZip, writeNativeZip } from './nativeZip';
import { fileIn, remove, scratchRoot } from './scratch';
import type { Files } from './types';

async function copyToChosenFolder(file: File) {
  // The picker rejects when its user backs out.
  const folder = await Directory.pickDirectoryAsync().catch(() => null);
  if (!folder) return;
  const taken = new Set(folder.list().map((item) => item.name));
  const { name, ext } = Paths.parse(file);
  const stem = unusedName(name, (candidate) => taken.has(candidate + ext));
  if (taken.has(file.name)) await file.move(fileIn(file.parentDirectory, stem + ext));
  await file.copy(folder);
}

export const createFiles = (): Files => ({
  async pick() {
    // Expo's knows only UTF-8. Mediabunny decodes a recording's tags, which are often UTF-16, to reach its codec.
    Object.assign(globalThis, { TextDecoder });
    // Any type may be picked: a filter greys out files that a mail or cloud app has mislabelled.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const copy = new File(uri);
      return {
        name,
        size: copy.size,
        bytes: () => copy.bytes(),
        openZip: () => openNativeZip(copy),
        release: () => remove(copy),
      };
    });
  },
  decodeAudio: null,
  freeSpace: async () => Paths.availableDiskSpace,
  async writeZip(name, fill) {
    const file = await writeNativeZip(name, fill);
    const share = () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    // Android's share sheet has no "Save to Files", and a backup must work with no other app.
    const ways =
      Platform.OS === 'android' ? { save: () => copyToChosenFolder(file), share } : { save: share };
    return { name, ...ways };
  },
  async tidy() {
    remove(scratchRoot());
    remove(new Directory(Paths.cache, 'DocumentPicker'));
  },
});
