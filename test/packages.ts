import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BlobWriter,
  Uint8ArrayReader,
  ZipWriter,
  type ZipWriterConstructorOptions,
} from '@zip.js/zip.js/index-native.cjs';

import { encodeWav } from '@/lib/wav';

export const FIXTURES = join(__dirname, 'fixtures');

const fixture = (folder: string) => (name: string) =>
  new File([readFileSync(join(FIXTURES, folder, name))], name);
export const sampleBank = fixture('message-banks');
export const fieldSample = fixture('field');
export const releasedBackup = fixture('backups');
export const releasedExport = fixture('exports');

const bytesOf = (content: string | Uint8Array) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

/** Files that pass for a recording and a picture, each different for a different mark. */
export const clip = (mark: string | number) =>
  encodeWav(
    Float32Array.from(bytesOf(`${mark}`), (byte) => byte / 256),
    8000,
  );
export const picture = (mark: string | number) => Uint8Array.of(0x89, ...bytesOf(`PNG\r\n${mark}`));

export async function zipOf(
  files: Record<string, string | Uint8Array>,
  { name = 'bank.zip', ...options }: ZipWriterConstructorOptions & { name?: string } = {},
) {
  const writer = new ZipWriter(new BlobWriter(), {
    useWebWorkers: false,
    lastModDate: new Date(2027, 0),
    ...options,
  });
  for (const [path, content] of Object.entries(files))
    await writer.add(path, new Uint8ArrayReader(bytesOf(content)));
  return new File([await writer.close()], name);
}
