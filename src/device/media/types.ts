export interface MediaFile {
  bytes: Uint8Array;
  /** A MIME type. */
  type: string;
}

/** One account's pictures and recordings, each under the SHA-256 of its content. */
export interface MediaFolder {
  /** The file is there whole or not at all. */
  write(key: string, file: MediaFile): Promise<void>;
  read(key: string): Promise<MediaFile | null>;
  /** An address that an image or a player can load, or null if the file is not here. */
  uri(key: string): Promise<string | null>;
  keys(): Promise<string[]>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface Media {
  /** The folder of the space with this name. */
  folder(space: string): MediaFolder;
}
