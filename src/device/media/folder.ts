import { Directory, File, Paths } from 'expo-file-system';

import { MEDIA_EXTENSIONS } from '@/lib/mediaType';

import type { MediaFolder } from './types';

/** iOS chooses a decoder by the file's extension, which is also how a file remembers its type. */
const EXTENSIONS: Record<string, string> = MEDIA_EXTENSIONS;

/** Paths are worked out afresh each time, because an update can move the app's documents. */
export function openFolder(space: string): MediaFolder {
  const directory = new Directory(Paths.document, 'media', space);

  function find(key: string) {
    for (const [type, extension] of Object.entries(EXTENSIONS)) {
      const file = new File(directory, `${key}.${extension}`);
      if (file.exists) return { file, type };
    }
    return null;
  }

  return {
    async write(key, { bytes, type }) {
      if (find(key)) return;
      directory.create({ intermediates: true, idempotent: true });
      // A crash or a full disk must not leave half a recording under its final name.
      const part = new File(directory, '.part');
      part.create({ overwrite: true });
      part.write(bytes);
      part.rename(`${key}.${EXTENSIONS[type]}`);
    },
    async read(key) {
      const found = find(key);
      return found && { bytes: await found.file.bytes(), type: found.type };
    },
    uri: async (key) => find(key)?.file.uri ?? null,
    keys: async () =>
      directory.exists ? directory.list().flatMap(({ name }) => name.split('.')[0] || []) : [],
    async remove(keys) {
      for (const key of keys) find(key)?.file.delete();
    },
  };
}
