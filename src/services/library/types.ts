import type { StoreApi } from 'zustand/vanilla';

import type { Cancel } from '@/lib/clock';
import type { FieldsOf, RecordKind, RecordOf, RecordRef, SettingsKind, SyncedRecord } from '@/types/records';

/** Every record by kind and id, tombstones included. A table is replaced when it changes. */
export type RecordTables = { readonly [Kind in RecordKind]: ReadonlyMap<string, RecordOf<Kind>> };

export type LibraryState = RecordTables & {
  /** False until categories, phrases and notes have been read. Settings are there from the start. */
  readonly loaded: boolean;
};

/** Fields to lay over the current record, or all that a new one needs. `deleted: true` deletes. */
export type RecordChange = {
  [Kind in RecordKind]: { kind: Kind; id: string; fields: Partial<FieldsOf<Kind>> };
}[RecordKind] & {
  /** When the edit was really made, if not now: a restored record must not beat later edits. */
  stamp?: Pick<SyncedRecord, 'updatedAt' | 'editId'>;
};

/** Changes that depend on other records, such as a place among them, are worked out once earlier saves are in. */
export type ChangesToSave = readonly RecordChange[] | ((tables: RecordTables) => readonly RecordChange[]);

export interface SaveOptions {
  /** Leaves `updatedAt` alone, so the change beats no real edit: use counts and onboarding choices. */
  keepStamp?: boolean;
}

export interface Revision {
  before: SyncedRecord | undefined;
  after: SyncedRecord;
}

/** Puts records that are stored already on screen, and takes `gone` off it. */
export type Publish = (records: readonly SyncedRecord[], gone?: readonly RecordRef[]) => void;

/** The synced records of one account: in SQLite for a communicator, on the server for a supporter. */
export interface Library {
  store: Omit<StoreApi<LibraryState>, 'setState'>;
  /** Names this device, or this supporter's page, in the stamps of its edits. */
  author(): string;
  settings<Kind extends SettingsKind>(kind: Kind): RecordOf<Kind>;
  /** Validates, stamps and stores all the changes or none. Rejects if it could not. */
  save(changes: ChangesToSave, options?: SaveOptions): Promise<void>;
  saveSettings<Kind extends SettingsKind>(
    kind: Kind,
    fields: Partial<FieldsOf<Kind>>,
    options?: SaveOptions,
  ): Promise<void>;
  /** Follows edits made here, as opposed to records that arrive from elsewhere. */
  onSaved(listener: (revisions: readonly Revision[]) => void): Cancel;
  /** Runs a job that writes records by other means, with no save in between. */
  exclusively<Result>(job: (publish: Publish) => Promise<Result>): Promise<Result>;
  /** Reads the remaining records and sets `loaded`. */
  load(read: () => Promise<readonly SyncedRecord[]>): Promise<void>;
}
