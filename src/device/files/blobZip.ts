// The one-file build. The other imports a part of itself lazily, which Expo then loads at start-up.
import {
  BlobWriter,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.cjs';

import type { AddToZip, Zip } from './types';

const MAX_READ_AHEAD = 8 * 1024 * 1024;

/** An entry's header, with its name, stands before its data. */
const HEADER_ALLOWANCE = 1024;

/** In a browser each read of a file is a trip to another process, so a batch is fetched in one. */
function createReadAhead(blob: Blob) {
  const slice = async (start: number, end: number) =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer());
  const nothing = { start: 0, bytes: new Uint8Array() };
  let held = nothing;

  async function readUint8Array(offset: number, length: number) {
    const at = offset - held.start;
    const isHeld = at >= 0 && at + length <= held.bytes.length;
    return isHeld ? held.bytes.slice(at, at + length) : slice(offset, offset + length);
  }
  return {
    source: Object.assign(new Reader(blob), { size: blob.size, readUint8Array }),
    async holding<Result>(start: number, end: number, read: () => Promise<Result>) {
      if (end - start <= MAX_READ_AHEAD) held = { start, bytes: await slice(start, end) };
      return read().finally(() => (held = nothing));
    },
  };
}

export async function openBlobZip(blob: Blob): Promise<Zip | null> {
  const readAhead = createReadAhead(blob);
  const reader = new ZipReader(readAhead.source, {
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
      name: file.filename,
      oldName: !file.filenameUTF8 && file.rawFilename.some((byte) => byte > 0x7f),
      size: file.uncompressedSize,
      encrypted: file.encrypted,
    })),
    async read(positions) {
      const wanted = positions.map((at) => files[at]);
      return readAhead.holding(
        Math.min(...wanted.map(({ offset }) => offset)),
        Math.max(...wanted.map(({ offset, compressedSize }) => offset + HEADER_ALLOWANCE + compressedSize)),
        () => Promise.all(wanted.map((file) => file.getData(new Uint8ArrayWriter()))),
      );
    },
  };
}

export async function writeBlobZip(fill: (add: AddToZip) => Promise<void>): Promise<Blob> {
  // Recordings and photographs hardly shrink, so compressing them would only cost time.
  const writer = new ZipWriter(new BlobWriter('application/zip'), { useWebWorkers: false, level: 0 });
  await fill(async (path, bytes) => void (await writer.add(path, new Uint8ArrayReader(bytes))));
  return writer.close();
}
