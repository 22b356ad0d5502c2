import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

export const scratchRoot = () => new Directory(Paths.cache, 'transfer');

export function createScratchFolder(): Directory {
  const folder = new Directory(scratchRoot(), randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

export function remove(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Escapes the path in full: expo-file-system leaves brackets alone, which Android then rejects. */
export const fileIn = (folder: Directory, path: string) =>
  new File(folder.uri.replace(/\/?$/, '/') + path.split('/').map(encodeURIComponent).join('/'));

/** The zip library drops `file://` from an address but does not unescape the rest. */
export const pathOf = (item: File | Directory) => decodeURIComponent(item.uri);
