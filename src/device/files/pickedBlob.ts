import type { PickedFile } from './types';

/** A file as a browser or Node hands it over. Neither makes a copy. */
export const pickedBlob = (name: string, blob: Blob): PickedFile => ({
  name,
  size: blob.size,
  bytes: async () => new Uint8Array(await blob.arrayBuffer()),
  openZip: async () => (await import('./blobZip')).openBlobZip(blob),
  release: () => undefined,
});
