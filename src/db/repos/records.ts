import type { RecordKind, RecordRef, SyncedRecord } from '@/types/records';

import type { SqlReader, SqlWriter } from '../database';

/** Tombstones included. One row comes back, because crossing to SQLite costs by the row. */
export async function listRecords(db: SqlReader, kinds: readonly RecordKind[]): Promise<SyncedRecord[]> {
  const rows = await db.getAllAsync<{ list: string | null }>(
    'SELECT group_concat(data) AS list FROM records WHERE kind IN (SELECT value FROM json_each(?))',
    [JSON.stringify(kinds)],
  );
  return JSON.parse(`[${rows.at(0)?.list ?? ''}]`) as SyncedRecord[];
}

/** Records that are not `unsent` are the server's own copies. */
export async function putRecords(
  db: SqlWriter,
  records: readonly SyncedRecord[],
  { unsent }: { unsent: boolean },
): Promise<void> {
  if (records.length === 0) return;
  await db.runAsync(
    `INSERT INTO records (kind, id, data, unsent, server_edit_id)
     SELECT value ->> 'kind', value ->> 'id', value, ?1, iif(?1, NULL, value ->> 'editId')
     FROM json_each(?2) WHERE true
     ON CONFLICT (kind, id) DO UPDATE SET data = excluded.data, unsent = excluded.unsent,
       server_edit_id = coalesce(excluded.server_edit_id, server_edit_id)`,
    [Number(unsent), JSON.stringify(records)],
  );
}

/** Fills gaps with records that stay on this device until someone edits them. */
export async function putStartingRecords(db: SqlWriter, records: readonly SyncedRecord[]): Promise<void> {
  await db.runAsync(
    `INSERT OR IGNORE INTO records (kind, id, data, unsent)
     SELECT value ->> 'kind', value ->> 'id', value, 0 FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

/** A condition on a table of records, whose parameter is `refList(refs)`. */
export const AMONG_REFS = '(kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export const refList = (refs: readonly { kind: string; id: string }[]) =>
  JSON.stringify(refs.map(({ kind, id }) => [kind, id]));

export async function eraseRecords(db: SqlWriter, refs: readonly RecordRef[]): Promise<void> {
  await db.runAsync(`DELETE FROM records WHERE ${AMONG_REFS}`, [refList(refs)]);
}
