import type { LibraryState } from '@/services/library';
import type { RecordRef, SyncedRecord } from '@/types/records';

/** Tombstones included. */
export const everyRecord = ({ loaded, ...tables }: LibraryState): SyncedRecord[] =>
  Object.values(tables).flatMap((table): SyncedRecord[] => [...table.values()]);

export const recordAt = (tables: LibraryState, { kind, id }: RecordRef): SyncedRecord | undefined =>
  tables[kind].get(id);
