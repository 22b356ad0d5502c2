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
  const taken = new Set(folder.list().map(({ name }) => name));
  const stem = unusedName(Paths.parse(file).name, (candidate) => taken.has(`${candidate}.zip`));
  if (taken.has(file.name)) await file.move(fileIn(file.parentDirectory, `${stem}.zip`));
  await file.copy(folder);
}

export const createFiles = (): Files => ({
  async pick() {
    // Any type may be picked: a filter greys out files that a mail or cloud app has mislabelled.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return {
      name: picked.name,
      size: copy.size,
      bytes: () => copy.bytes(),
      openZip: () => openNativeZip(copy),
      release: () => remove(copy),
    };
  },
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
