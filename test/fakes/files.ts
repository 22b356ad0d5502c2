import { pickedBlob } from '@/device/files/pickedBlob';
import type { AddToZip } from '@/device/files/types';

/** The browser's zip code on files in memory. A test sets `disk.chosen` and reads `disk.saved`. */
export function fakeFiles() {
  const disk = { chosen: null as File | null, saved: [] as File[], free: Infinity };
  return {
    disk,
    pick: async () => disk.chosen && pickedBlob(disk.chosen.name, disk.chosen),
    freeSpace: async () => disk.free,
    async writeZip(name: string, fill: (add: AddToZip) => Promise<void>) {
      const { writeBlobZip } = await import('@/device/files/blobZip');
      const file = new File([await writeBlobZip(fill)], name);
      return { name, save: async () => void disk.saved.push(file) };
    },
    tidy: async () => undefined,
  };
}
