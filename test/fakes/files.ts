import { pickedBlob } from '@/device/files/pickedBlob';
import type { AddToZip, Files } from '@/device/files/types';

/** The browser's zip code on files in memory. A test sets `disk.chosen` and reads `disk.saved`. */
export function fakeFiles() {
  const disk = { chosen: [] as File[], saved: [] as File[], free: Infinity };
  return {
    disk,
    pick: async () => disk.chosen.map((file) => pickedBlob(file.name, file)),
    decodeAudio: null as Files['decodeAudio'],
    freeSpace: async () => disk.free,
    async writeZip(name: string, fill: (add: AddToZip) => Promise<void>) {
      const { writeBlobZip } = await import('@/device/files/blobZip');
      const file = new File([await writeBlobZip(fill)], name);
      return { name, save: async () => void disk.saved.push(file) };
    },
    tidy: async () => undefined,
  };
}
