import type { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import { createScratchFolder, fileIn, pathOf, remove } from './scratch';
import type { AddToZip, Zip } from './types';

/** What an entry takes in the zip's directory beside its name, generously. */
const DIRECTORY_BYTES = 200;
const MAX_COMMENT_BYTES = 65_535;

const beyondAscii = (name: string) => /[^\0-\x7f]/.test(name);

/** iOS lists a name that is not UTF-8 as Latin-1, and does not tell. The directory, which ends the zip, does. */
function isListedAsLatin1(file: File, names: readonly string[]): boolean {
  const doubtful = names.find(beyondAscii);
  if (Platform.OS !== 'ios' || !doubtful) return false;
  const length = names.reduce((sum, name) => sum + DIRECTORY_BYTES + 3 * name.length, MAX_COMMENT_BYTES);
  const handle = file.open();
  try {
    handle.offset = Math.max(0, file.size - length);
    return !new TextDecoder().decode(handle.readBytes(Math.min(file.size, length))).includes(doubtful);
  } finally {
    handle.close();
  }
}

/** Android unpacks a backslash as a folder, and iOS as part of the name. */
const unpackedPath = (listed: string) => (Platform.OS === 'ios' ? listed : listed.replaceAll('\\', '/'));

async function list(source: string) {
  const listed = await listContents(source, 'UTF-8');
  // Read as UTF-8, Windows' "här" and "hör" become one name, and one would overwrite the other.
  return Platform.OS === 'android' && listed.some(({ path }) => path.includes('\ufffd'))
    ? { charset: 'IBM437', listed: await listContents(source, 'IBM437') }
    : { charset: 'UTF-8', listed };
}

export async function openNativeZip(file: File): Promise<Zip | null> {
  const contents = await list(pathOf(file)).catch(() => null);
  if (!contents) return null;
  const files = contents.listed.filter((entry) => !entry.isDirectory);
  const oldNames =
    contents.charset !== 'UTF-8' ||
    isListedAsLatin1(
      file,
      contents.listed.map(({ path }) => path),
    );

  return {
    entries: files.map(({ path, size, isEncrypted }) => ({
      name: path,
      oldName: oldNames && beyondAscii(path),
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
