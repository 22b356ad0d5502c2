import type { MediaFile, Take } from '@/device/media/types';
import type { Cancel } from '@/lib/clock';
import type { Phrase } from '@/types/records';

export type Recorded = Pick<Phrase, 'audioKey' | 'waveform' | 'trim'>;

/** A take that may be guarded against a crash. */
export interface GuardedTake extends Take {
  /** Ends the guard, given the clip once it is in the media store, or null if it is not wanted. */
  close?(recorded: Recorded | null): Promise<void>;
}

/** Pictures and recordings by key: on the device for a communicator, on the server for a supporter. */
export interface MediaStore {
  /** Stores the file and gives its key. */
  add(file: MediaFile): Promise<string>;
  read(key: string): Promise<MediaFile | null>;
  /** An address that an image or a player can load, or null if the file has not arrived yet. */
  uri(key: string): Promise<string | null>;
  /** Takes back one `add` for each key, and removes the files that nothing else needs. */
  discard(keys: readonly string[]): Promise<void>;
  /** Follows files as they are stored. A record can arrive long before its media. */
  onAdded(listener: (key: string) => void): Cancel;
}

/** The media store on a communicator's device. */
export interface DeviceMediaStore extends MediaStore {
  keys(): Promise<string[]>;
  /** The files that `sweep` would remove. */
  unused(): Promise<string[]>;
  /** Removes the files that nothing needs, except those added since the app started. */
  sweep(): Promise<void>;
}
