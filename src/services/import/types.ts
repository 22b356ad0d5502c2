import type { Files } from '@/device/files/types';
import type { Crypto } from '@/device/system/types';
import type { Library } from '@/services/library';
import type { MediaStore } from '@/services/media';
import type { LanguageTag } from '@/types/enums';
import type { Progress } from '@/types/progress';
import type { FieldsOf } from '@/types/records';

/** Why a whole package was turned down. */
export type RefusalReason =
  | 'damaged'
  | 'unknown_kind'
  | 'encrypted'
  | 'protected_grids'
  | 'not_unicode'
  | 'old_file_names'
  | 'columns_unknown'
  | 'nothing_to_import'
  | 'too_large'
  | 'no_space'
  | 'newer_backup';

export type MediaProblem = 'file_too_large' | 'unsupported_audio' | 'convert_in_browser' | 'not_audio';
export type FileProblem = 'missing_file' | 'ambiguous_file';

export type IssueReason =
  | FileProblem
  | MediaProblem
  | 'old_file_names'
  | 'link'
  | 'action'
  | 'hidden'
  | 'no_text'
  | 'repeated'
  | 'title'
  | 'reworded'
  | 'text_truncated'
  | 'label_from_key'
  | 'link_left_out'
  | 'layout_left_out'
  | 'picture_left_out'
  | 'sound_left_out'
  | 'package_inside'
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

export interface PackageEntry {
  /** With forward slashes, in NFC. */
  path: string;
  size: number;
  /** Its position in the zip or, if it is not in one, the way to its bytes. */
  source: number | (() => Promise<Uint8Array>);
  /** Its name is in an old code page, so any letter beyond A to Z may be the wrong one. */
  oldName?: boolean;
}

export interface Package {
  /** The file's name without its extension. */
  name: string;
  zipped: boolean;
  entries: readonly PackageEntry[];
  /** Unpacks the entries a few at a time, in order, and keeps at most one batch ahead of `visit`. */
  each(
    entries: readonly PackageEntry[],
    visit: (entry: PackageEntry, bytes: Uint8Array) => unknown,
    batchEntries?: number,
  ): Promise<void>;
}

export type ColumnRole = 'text' | 'label' | 'file' | 'category';

/** How a table is read. A column is counted from 0, and is -1 if there is none. */
export type Columns = Record<ColumnRole, number> & { hasHeadings: boolean };

/** What the preview asks about a table. Tables that are laid out alike share one. */
export interface ColumnQuestion {
  key: string;
  file: string;
  /** The first two rows, of which the first may be headings. */
  top: string[][];
  namesFiles: boolean;
  columns: Columns;
  /** `headings` said which column is which, the table has a `single` column of words, or the `user` chose. */
  settledBy: 'headings' | 'single' | 'user' | null;
}

/** What the user has said in the preview about how to read a package. */
export interface Reading {
  lang?: LanguageTag;
  /** Which to take from boards that come in several languages and name none as the one in use. */
  ownLang?: LanguageTag;
  /** By the question's key. */
  columns?: Record<string, Partial<Columns> | undefined>;
}

/** Where the user wants the phrases: in a category that exists, or in a new one by another name. */
export interface Placement {
  categoryId?: string;
  name?: string;
}

type PhraseFields = FieldsOf<'phrase'>;

/** A phrase as a package describes it, before its files have been looked into. */
export interface DraftPhrase {
  place: Place;
  /** Its id where it came from, if Sayleaf exported it. */
  id?: string;
  fields: Pick<PhraseFields, 'text' | 'label'> & Partial<PhraseFields>;
  /** The `origin` of the category that it opens. */
  opens?: string;
  audio?: PackageEntry;
  image?: PackageEntry;
}

export interface DraftCategory<Phrase = DraftPhrase> {
  /** Its id where it came from, if Sayleaf exported it. */
  id?: string;
  fields: Pick<FieldsOf<'category'>, 'name'> & Partial<FieldsOf<'category'>>;
  /** Tells it from the package's other categories, and stays the same when it gains or loses phrases. */
  origin: string;
  phrases: Phrase[];
}

export interface Draft<Phrase = DraftPhrase> {
  format: 'bank' | 'list' | 'boards';
  categories: DraftCategory<Phrase>[];
  skipped: ImportIssue[];
  warnings: ImportIssue[];
  /** Recordings that no row names. */
  unlisted: string[];
  questions: ColumnQuestion[];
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
  device: { crypto: Pick<Crypto, 'sha256'>; files: Pick<Files, 'freeSpace' | 'decodeAudio'> };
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
