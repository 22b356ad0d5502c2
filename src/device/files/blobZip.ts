// The one-file build. The other imports a part of itself lazily, which Expo then loads at start-up.
import {
  BlobWriter,
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';
import CRC32 from 'crc-32';
// Not fflate, since Expo loads at start-up whatever two lazy parts share.
import { inflateRaw } from 'pako';

import type { AddToZip, Zip } from './types';

const MAX_READ_AHEAD = 8 * 1024 * 1024;

/** An entry's header, with its name, stands before its data. */
const HEADER_ALLOWANCE = 1024;

/** Up to this size, setting up the zip library's streams takes longer than unpacking. */
const SMALL_BYTES = 32 * 1024;
const METHODS = { stored: 0, deflated: 8 };
const HEADER = { bytes: 30, nameLengthAt: 26, extraLengthAt: 28 };

const isSmall = ({ compressedSize, uncompressedSize, compressionMethod }: FileEntry) =>
  Math.max(compressedSize, uncompressedSize) <= SMALL_BYTES &&
  uncompressedSize > 0 &&
  Object.values(METHODS).includes(compressionMethod);

async function unpackSmall(file: FileEntry, source: Reader<Blob>) {
  const header = new DataView((await source.readUint8Array(file.offset, HEADER.bytes)).buffer);
  const named = header.getUint16(HEADER.nameLengthAt, true) + header.getUint16(HEADER.extraLengthAt, true);
  const packed = await source.readUint8Array(file.offset + HEADER.bytes + named, file.compressedSize);
  const bytes = file.compressionMethod === METHODS.stored ? packed : inflateRaw(packed);
  if (bytes.length !== file.uncompressedSize || CRC32.buf(bytes) >>> 0 !== file.crc32)
    throw new Error('An entry is not what its zip declares');
  return bytes;
}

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
        async () => {
          const small = new Map<FileEntry, Uint8Array>();
          for (const file of wanted.filter(isSmall))
            small.set(file, await unpackSmall(file, readAhead.source));
          return Promise.all(
            wanted.map(async (file) => small.get(file) ?? file.getData(new Uint8ArrayWriter())),
          );
        },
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
