import type { MediaFile } from '@/device/media/types';

/** Pictures and recordings by key: on the device for a communicator, on the server for a supporter. */
export interface MediaShelf {
  /** Stores the file and gives its key. */
  add(file: MediaFile): Promise<string>;
  read(key: string): Promise<MediaFile | null>;
  /** An address that an image or a player can load, or null if the file has not arrived yet. */
  uri(key: string): Promise<string | null>;
}
