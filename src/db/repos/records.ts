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

export async function putRecords(
  db: SqlWriter,
  records: readonly SyncedRecord[],
  { unsent }: { unsent: boolean },
): Promise<void> {
  await db.runAsync(
    `INSERT OR REPLACE INTO records (kind, id, data, unsent)
     SELECT value ->> 'kind', value ->> 'id', value, ? FROM json_each(?)`,
    [Number(unsent), JSON.stringify(records)],
  );
}

export async function eraseRecords(db: SqlWriter, refs: readonly RecordRef[]): Promise<void> {
  await db.runAsync(
    `DELETE FROM records WHERE (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(refs.map(({ kind, id }) => [kind, id]))],
  );
}
