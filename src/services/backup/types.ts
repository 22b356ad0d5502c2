import type { Loss } from '@/db/repos/recentlyDeleted';
import type { Files, WrittenFile } from '@/device/files/types';
import type { MediaStore } from '@/services/media';
import type { PersonalData } from '@/types/backup';

/** What only a communicator's device has. The web platform restores without it. */
export interface Personal {
  collect(onUnreadable?: () => void): Promise<PersonalData>;
  /** Adds to the history, and keeps the larger of two counts. False if it could not all be stored. */
  merge(data: PersonalData): Promise<boolean>;
  /** Puts the backup's access method on trial. */
  tryMethod(data: PersonalData): void;
}

export interface Origin {
  media: Pick<MediaStore, 'read'>;
  device: { files: Pick<Files, 'writeZip'> };
}

export interface Written {
  file: WrittenFile;
  /** Pictures and recordings that have not reached this device yet. */
  missingMedia: number;
  /** Damage kept something from being read. */
  incomplete?: boolean;
}

/** A record as the backup has it, and the fields in which the one here was left to differ. */
export type Difference = Omit<Loss, 'editedAt'>;

export interface RestoreReport {
  /** Those that were added, revived or brought up to date. */
  phrases: number;
  notes: number;
  settings: boolean;
  /** Whether the backup had history or learned words, and they were merged. */
  personal: boolean;
  personalFailed: boolean;
  missingMedia: number;
  differences: Difference[];
}
