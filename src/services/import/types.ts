import type { Files } from '@/device/files/types';
import type { Crypto } from '@/device/system/types';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { Progress } from '@/types/progress';
import type { FieldsOf } from '@/types/records';

/** Why a whole package was turned down. */
export type RefusalReason =
  'damaged' | 'encrypted' | 'not_unicode' | 'nothing_to_import' | 'too_large' | 'no_space' | 'newer_backup';

export type MediaProblem = 'file_too_large' | 'unsupported_audio' | 'not_audio';
export type FileProblem = 'missing_file' | 'ambiguous_file';

export type IssueReason =
  | FileProblem
  | MediaProblem
  | 'link'
  | 'action'
  | 'hidden'
  | 'no_text'
  | 'text_truncated'
  | 'picture_left_out'
  | 'sound_left_out'
  | 'no_header'
  | 'list_not_used';

/** Where in a package something stands. */
export interface Place {
  /** In a message bank, counted from 1 over the data rows. */
  row?: number;
  /** As the manifest spells it. */
  file?: string;
  board?: string;
  /** What a button or a phrase shows. */
  label?: string;
}

export interface ImportIssue extends Place {
  reason: IssueReason;
}

export interface Refusal extends Place {
  reason: RefusalReason;
  skipped?: readonly ImportIssue[];
}

export interface Entry {
  /** With forward slashes, in NFC. */
  path: string;
  size: number;
  /** Its position in the zip, or its bytes if it is not in one. */
  source: number | Uint8Array;
}

export interface Package {
  /** The file's name without its extension. */
  name: string;
  zipped: boolean;
  entries: readonly Entry[];
  /** Unpacks the entries a few at a time, in order, and keeps at most one batch ahead of `visit`. */
  each(entries: readonly Entry[], visit: (entry: Entry, bytes: Uint8Array) => unknown): Promise<void>;
}

type PhraseFields = FieldsOf<'phrase'>;

/** A phrase as a package describes it, before its files have been looked into. */
export interface DraftPhrase {
  place: Place;
  fields: Pick<PhraseFields, 'text' | 'label'> &
    Partial<Pick<PhraseFields, 'lang' | 'symbol' | 'link' | 'color'>>;
  audio?: Entry;
  image?: Entry;
}

export interface DraftCategory<Phrase = DraftPhrase> {
  fields: Pick<FieldsOf<'category'>, 'name'> & Partial<Pick<FieldsOf<'category'>, 'icon' | 'color'>>;
  /** Tells it from a category with the same phrases, whatever the package has been renamed to. */
  origin: string;
  phrases: Phrase[];
}

export interface Draft<Phrase = DraftPhrase> {
  format: 'bank' | 'boards';
  categories: DraftCategory<Phrase>[];
  skipped: ImportIssue[];
  warnings: ImportIssue[];
  /** Recordings that no row names. */
  unlisted: string[];
}

export interface UnpackedPhrase extends DraftPhrase {
  audioKey: string | null;
  imageKey: string | null;
}

export interface Job {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

/** Where a package goes: a communicator's device, or an account on the web platform. */
export interface Destination {
  library: Library;
  media: Pick<MediaStore, 'add' | 'discard'>;
  device: { crypto: Pick<Crypto, 'sha256'>; files: Pick<Files, 'freeSpace'> };
}

export interface Report {
  /** The categories that hold the package's phrases. */
  categories: { id: string; name: string }[];
  added: number;
  alreadyHere: number;
  skipped: readonly ImportIssue[];
  warnings: readonly ImportIssue[];
  unlisted: readonly string[];
}
