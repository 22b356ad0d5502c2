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

/** The user, or the device's settings, refused the permission. */
export type Denied = 'denied';

/** A microphone that is recording. */
export interface Take {
  /** Names what a rescuable take has stored so far. That stays, even after `stop`, until it is removed. */
  remnant: string | null;
  /** How loud it is now: 0 at full scale, and negative below. */
  decibels(): number;
  /** Frees the microphone and gives the clip, in a form that every platform plays. */
  stop(): Promise<MediaFile>;
}

/** A computer's camera, which has no camera app to go with it. */
export interface Webcam {
  /** Fills the view, given as its ref, with the live picture. */
  showIn(view: unknown): void;
  capture(): Promise<MediaFile>;
  close(): void;
}

export type PictureSource = 'camera' | 'gallery';

/** Requests to the system around the app. */
export interface SystemRequests {
  /** Null in a browser, whose settings a page cannot open. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Rejects if the page did not open. */
  openLink(url: string): Promise<void>;
  /** Asks a browser not to clear the app's data by itself. Resolves to whether it agreed. */
  keepStorage(): Promise<boolean>;
}

export interface Media extends SystemRequests {
  /** The folder of the space with this name. */
  folder(space: string): MediaFolder;
  /** The caller restores the audio mode afterwards, however the take ends. */
  startRecording(rescuable?: boolean): Promise<Take | Denied>;
  /** The clip in a take's remnant, or null if it holds none. Rejects if storage cannot be read. */
  readRemnant(remnant: string): Promise<MediaFile | null>;
  removeRemnant(remnant: string): Promise<void>;
  /** A picture scaled down and without its metadata, or null if the user chose none. */
  pickPicture(source: PictureSource): Promise<MediaFile | Denied | null>;
  /** Null where `pickPicture` can use the camera. */
  openWebcam: (() => Promise<Webcam | Denied>) | null;
}
