interface ZipEntry {
  /** As the zip spells it, with either kind of slash. */
  name: string;
  /** The name is not UTF-8 but in an old code page, and a zip does not say which. */
  oldName: boolean;
  /** In bytes, unpacked. */
  size: number;
  encrypted: boolean;
}

/** A zip that stays on disk. Only the entries that are asked for come into memory. */
export interface Zip {
  /** Its files, without its folders. */
  entries: readonly ZipEntry[];
  /** Unpacks the entries at these positions. Rejects if one is not what the zip declares. */
  read(positions: readonly number[]): Promise<Uint8Array[]>;
}

export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Null if the file is not a readable zip. */
  openZip(): Promise<Zip | null>;
  /** Deletes any copy that was made in order to read it. */
  release(): void;
}

export type AddToZip = (path: string, bytes: Uint8Array) => Promise<void>;

export interface WrittenFile {
  name: string;
  /** Hands the file to the user: a download, the share sheet on iOS, a folder picker on Android. */
  save(): Promise<void>;
  /** The share sheet, where `save` is something else. */
  share?(): Promise<void>;
}

export interface Files {
  /** Empty if the user chose nothing. A browser opens its picker only straight after a press. */
  pick(): Promise<PickedFile[]>;
  /** A recording's samples, in one channel. Rejects if it cannot be decoded. Null on a phone, which has no decoder to offer. */
  decodeAudio: ((bytes: Uint8Array, sampleRate: number) => Promise<Float32Array>) | null;
  /** In bytes. */
  freeSpace(): Promise<number>;
  /** Builds a zip from what `fill` adds, one file at a time. If `fill` rejects, nothing is kept. */
  writeZip(name: string, fill: (add: AddToZip) => Promise<void>): Promise<WrittenFile>;
  /** Deletes what earlier runs left, such as the copy of a package that was being imported. */
  tidy(): Promise<void>;
}
