import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import { fromCodePage850 } from './codePage850';
import { createScratchFolder, fileIn, pathOf, remove } from './scratch';
import type { AddToZip, Zip } from './types';

/** iOS reads a Windows name as Latin-1, where its accented letters are controls or stray signs. */
const MISREAD_ON_IOS = /[\x80-\x9f]|^[ -~]*[a-z][\xa0-\xa5][ -~\xa0-\xa5]*$/i;

const nameOf = (listed: string) =>
  Platform.OS === 'ios' && MISREAD_ON_IOS.test(listed)
    ? fromCodePage850(Array.from(listed, (character) => character.charCodeAt(0)))
    : listed;

/** Android unpacks a backslash as a folder, and iOS as part of the name. */
const unpackedPath = (listed: string) => (Platform.OS === 'ios' ? listed : listed.replaceAll('\\', '/'));

async function list(source: string) {
  const listed = await listContents(source, 'UTF-8');
  // Read as UTF-8, Windows' "här" and "hör" become one name, and one would overwrite the other.
  return Platform.OS === 'android' && listed.some(({ path }) => path.includes('\ufffd'))
    ? { charset: 'IBM850', listed: await listContents(source, 'IBM850') }
    : { charset: 'UTF-8', listed };
}

export async function openNativeZip(file: File): Promise<Zip | null> {
  const contents = await list(pathOf(file)).catch(() => null);
  if (!contents) return null;
  const files = contents.listed.filter((entry) => !entry.isDirectory);

  return {
    entries: files.map(({ path, size, isEncrypted }) => ({
      name: nameOf(path),
      size,
      encrypted: isEncrypted,
    })),
    async read(positions) {
      const wanted = positions.map((at) => files[at]);
      const folder = createScratchFolder();
      try {
        const entries = wanted.map(({ path }) => path);
        await unzip(pathOf(file), pathOf(folder), { charset: contents.charset, entries });
        const unpacked = entries.map((path) => fileIn(folder, unpackedPath(path)));
        // iOS writes whatever an entry holds, so measure before anything comes into memory.
        if (unpacked.some(({ size }, at) => size !== wanted[at].size)) {
          throw new Error('An entry is not the size that its zip declares');
        }
        return await Promise.all(unpacked.map((each) => each.bytes()));
      } finally {
        remove(folder);
      }
    },
  };
}

export async function writeNativeZip(name: string, fill: (add: AddToZip) => Promise<void>): Promise<File> {
  const contents = createScratchFolder();
  const output = createScratchFolder();
  try {
    await fill(async (path, bytes) => {
      const file = fileIn(contents, path);
      file.create({ intermediates: true });
      file.write(bytes);
    });
    const file = fileIn(output, name);
    await zip(pathOf(contents), pathOf(file), NO_COMPRESSION);
    return file;
  } catch (error) {
    remove(output);
    throw error;
  } finally {
    remove(contents);
  }
}
