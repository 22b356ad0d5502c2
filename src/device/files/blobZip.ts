import {
  BlobReader,
  BlobWriter,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.js';

import { fromCodePage850 } from './codePage850';
import type { AddToZip, Zip } from './types';

export async function openBlobZip(blob: Blob): Promise<Zip | null> {
  const reader = new ZipReader(new BlobReader(blob), {
    useWebWorkers: false,
    checkCrc32: true,
    // No entry is written under its own name, and some zips list a root folder called "/".
    filenameValidation: 'tolerant',
  });
  const listed = await reader.getEntries().catch(() => null);
  if (!listed) return null;
  const files = listed.filter((entry) => !entry.directory);
  return {
    entries: files.map((file) => ({
      name: file.filenameUTF8 ? file.filename : fromCodePage850(file.rawFilename),
      size: file.uncompressedSize,
      encrypted: file.encrypted,
    })),
    read: (positions) => Promise.all(positions.map((at) => files[at].getData(new Uint8ArrayWriter()))),
  };
}

export async function writeBlobZip(fill: (add: AddToZip) => Promise<void>): Promise<Blob> {
  // Recordings and photographs hardly shrink, so compressing them would only cost time.
  const writer = new ZipWriter(new BlobWriter('application/zip'), { useWebWorkers: false, level: 0 });
  await fill(async (path, bytes) => void (await writer.add(path, new Uint8ArrayReader(bytes))));
  return writer.close();
}
