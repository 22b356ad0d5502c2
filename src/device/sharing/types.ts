/** Only a browser copies or downloads. Android does not tell when its share sheet is cancelled. */
export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'downloaded';

/** Each of these rejects if nothing was passed on. */
export interface Sharing {
  /** Whether sharing opens a sheet of the system's. */
  hasSheet: boolean;
  shareText(text: string): Promise<ShareOutcome>;
  sharePicture(png: Uint8Array): Promise<ShareOutcome>;
  copy(text: string): Promise<void>;
  /** The text on the clipboard. The system may first ask its user. */
  paste(): Promise<string>;
}
