import {
  DEFAULT_SETTINGS,
  type RecordKind,
  type RecordOf,
  type RecordRef,
  type SettingsKind,
  type SyncedRecord,
} from '@/types/records';

import type { Library, LibraryState, RecordTables } from './types';

/** Every record, once all are read. Without them a backup would be hollow and a merge would overwrite. */
export async function loadedTables(library: Library): Promise<LibraryState> {
  const tables = await library.exclusively(async () => library.store.getState());
  if (!tables.loaded) throw new Error('The phrases could not be read');
  return tables;
}

export const emptyTables = (): RecordTables => ({
  profile: new Map(),
  appearance: new Map(),
  access: new Map(),
  typing: new Map(),
  shortcut: new Map(),
  substitution: new Map(),
  category: new Map(),
  phrase: new Map(),
  note: new Map(),
});

/** Copies only the tables that change, so that followers of the others are not woken. */
export function withRecords(
  tables: RecordTables,
  records: readonly SyncedRecord[],
  gone: readonly RecordRef[] = [],
): RecordTables {
  const changed: Partial<Record<RecordKind, Map<string, SyncedRecord>>> = {};
  const tableOf = (kind: RecordKind) => (changed[kind] ??= new Map<string, SyncedRecord>(tables[kind]));
  for (const record of records) tableOf(record.kind).set(record.id, record);
  for (const { kind, id } of gone) tableOf(kind).delete(id);
  return { ...tables, ...changed } as RecordTables;
}

export const settingsIn = <Kind extends SettingsKind>(tables: RecordTables, kind: Kind): RecordOf<Kind> =>
  tables[kind].get(kind) ?? DEFAULT_SETTINGS[kind];

/** A table without its tombstones. */
export const living = <Item extends SyncedRecord>(table: ReadonlyMap<string, Item>): Item[] =>
  [...table.values()].filter((record) => !record.deleted);

/** Tombstones included. */
export const everyRecord = ({ loaded, ...tables }: LibraryState): SyncedRecord[] =>
  Object.values(tables).flatMap((table): SyncedRecord[] => [...table.values()]);

export const recordAt = (tables: RecordTables, { kind, id }: RecordRef): SyncedRecord | undefined =>
  tables[kind].get(id);
