import type { SyncedRecord } from '@/types/records';

import type { SqlReader, SqlWriter } from '../database';

export interface Loss {
  /** An edit is `overruled` by a later one that was made without seeing it. */
  lost: 'deleted' | 'replaced' | 'overruled';
  /** As it was. */
  record: SyncedRecord;
  /** What was lost, unless the whole record was deleted. */
  fields: string[];
  /** The stamp of the edit that did it. */
  editedAt: number;
}

export type DeletedEntry = Loss & { id: string; removedAt: number };

export async function putDeleted(db: SqlWriter, entries: readonly DeletedEntry[]): Promise<void> {
  await db.runAsync(
    `INSERT OR REPLACE INTO recently_deleted (id, lost, data, fields, edited_at, removed_at)
     SELECT value ->> 'id', value ->> 'lost', value -> 'record', value -> 'fields',
       value ->> 'editedAt', value ->> 'removedAt'
     FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

/** Newest first. */
export async function listDeleted(db: SqlReader, idPrefix = ''): Promise<DeletedEntry[]> {
  const rows = await db.getAllAsync<
    Omit<DeletedEntry, 'record' | 'fields'> & { data: string; fields: string }
  >(
    `SELECT id, lost, data, fields, edited_at AS editedAt, removed_at AS removedAt FROM recently_deleted
     WHERE id BETWEEN ?1 AND ?1 || '~' ORDER BY removed_at DESC, rowid`,
    [idPrefix],
  );
  return rows.map(({ data, fields, ...entry }) => ({
    ...entry,
    record: JSON.parse(data),
    fields: JSON.parse(fields),
  }));
}

export async function forgetDeletedBefore(db: SqlWriter, moment: number): Promise<void> {
  await db.runAsync('DELETE FROM recently_deleted WHERE removed_at < ?', [moment]);
}

export async function forgetDeleted(db: SqlWriter, ids: readonly string[]): Promise<void> {
  await db.runAsync('DELETE FROM recently_deleted WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
