import { recordKey, type Category, type Phrase, type RecordOf, type SyncedRecord } from '@/types/records';

import type { SqlReader, SqlWriter } from '../database';

/** A whole record as it was before it was deleted, or a phrase as it was with its earlier recording. */
export type Loss =
  { lost: 'record'; record: Phrase | Category | RecordOf<'note'> } | { lost: 'recording'; record: Phrase };

export type DeletedEntry = Loss & { id: string; removedAt: number };

function lossIn(before: SyncedRecord | undefined, after: SyncedRecord): Loss | null {
  if (before?.kind !== 'phrase' && before?.kind !== 'category' && before?.kind !== 'note') return null;
  if (after.deleted) return before.deleted ? null : { lost: 'record', record: before };
  return before.kind === 'phrase' && before.audioKey !== null && before.audioKey !== after.audioKey
    ? { lost: 'recording', record: before }
    : null;
}

export async function keepLosses(db: SqlWriter, losses: readonly Loss[], now: number): Promise<void> {
  if (losses.length === 0) return;
  // Each recording has an entry of its own, so that a third take does not push out the first.
  const rows = losses.map(({ lost, record }) => [
    lost === 'record' ? recordKey(record) : `${record.audioKey}/${record.id}`,
    lost,
    record,
  ]);
  await db.runAsync(
    `INSERT OR REPLACE INTO recently_deleted (id, lost, data, removed_at)
     SELECT value ->> 0, value ->> 1, value -> 2, ? FROM json_each(?)`,
    [now, JSON.stringify(rows)],
  );
}

/** Keeps whatever these revisions delete, and any recording that they replace. */
export const keepReplaced = (
  db: SqlWriter,
  revisions: readonly { before: SyncedRecord | undefined; after: SyncedRecord }[],
  now: number,
): Promise<void> =>
  keepLosses(
    db,
    revisions.flatMap(({ before, after }) => lossIn(before, after) ?? []),
    now,
  );

/** Newest first. */
export async function listDeleted(db: SqlReader): Promise<DeletedEntry[]> {
  const rows = await db.getAllAsync<{ id: string; lost: Loss['lost']; data: string; removedAt: number }>(
    'SELECT id, lost, data, removed_at AS removedAt FROM recently_deleted ORDER BY removed_at DESC, rowid',
    [],
  );
  return rows.map(({ data, ...entry }) => ({ ...entry, record: JSON.parse(data) }));
}

export async function forgetDeletedBefore(db: SqlWriter, moment: number): Promise<void> {
  await db.runAsync('DELETE FROM recently_deleted WHERE removed_at < ?', [moment]);
}

export async function forgetDeleted(db: SqlWriter, ids: readonly string[]): Promise<void> {
  await db.runAsync('DELETE FROM recently_deleted WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
