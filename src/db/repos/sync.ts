import type { AnyRecord, PullQuery } from '@/types/api';
import type { RecordRef, SyncedRecord } from '@/types/records';

import type { SqlReader, SqlWriter } from '../database';
import { AMONG_REFS, refList } from './records';

/** Where the next pull starts, and the server's time when it said so. */
export interface SyncPosition {
  query: PullQuery;
  serverTime: number;
}

/** True of an edit that the server lacks, and false where only a use count has grown. */
const EDITED = `unsent AND server_edit_id IS NOT data ->> 'editId'`;
const REF = `json_object('kind', kind, 'id', id)`;

async function gather<Item>(
  db: SqlReader,
  item: string,
  source: string,
  params: string[] = [],
): Promise<Item[]> {
  const rows = await db.getAllAsync<{ list: string }>(
    `SELECT json_group_array(${item}) AS list FROM ${source}`,
    params,
  );
  return rows.flatMap(({ list }) => JSON.parse(list) as Item[]);
}

export const readPosition = async (db: SqlReader) =>
  (await gather<SyncPosition>(db, 'json(data)', 'sync_position')).at(0);

export async function putPosition(db: SqlWriter, position: SyncPosition): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO sync_position VALUES (1, ?)', [JSON.stringify(position)]);
}

/** The next pull then brings everything. */
export const forgetPosition = (db: SqlWriter) => db.execAsync('DELETE FROM sync_position');

export const listUnsent = (db: SqlReader) => gather<RecordRef>(db, REF, 'records WHERE unsent');

/** The records whose present version the server once held. */
export const listShared = (db: SqlReader) =>
  gather<RecordRef>(db, REF, `records WHERE server_edit_id IS NOT NULL AND NOT (${EDITED})`);

/** The records that the server once held, and that have been edited here since. */
export const listEditedSinceShared = (db: SqlReader) =>
  gather<RecordRef>(db, REF, `records WHERE server_edit_id IS NOT NULL AND ${EDITED}`);

/** The ids of those of the records that are here, and that the server is not known to have had. */
export const listNeverShared = async (db: SqlReader, refs: readonly RecordRef[]): Promise<string[]> =>
  refs.length === 0
    ? []
    : gather<string>(db, 'id', `records WHERE server_edit_id IS NULL AND ${AMONG_REFS}`, [refList(refs)]);

/** The server need not hear that something which it never had is gone. */
export async function withholdDeletions(db: SqlWriter): Promise<void> {
  await db.runAsync(
    `UPDATE records SET unsent = 0 WHERE unsent AND server_edit_id IS NULL AND data ->> 'deleted'`,
    [],
  );
}

/** A choice made during onboarding is no edit. */
export async function countUnsentEdits(db: SqlReader): Promise<number> {
  const rows = await db.getAllAsync<{ edits: number }>(
    `SELECT count(*) AS edits FROM records WHERE ${EDITED} AND data ->> 'updatedAt' > 0`,
    [],
  );
  return rows.at(0)?.edits ?? 0;
}

export async function markMissingOnServer(db: SqlWriter, refs: readonly RecordRef[]): Promise<void> {
  await db.runAsync(`UPDATE records SET unsent = 1, server_edit_id = NULL WHERE ${AMONG_REFS}`, [
    refList(refs),
  ]);
}

/** Leaves the data as if it had never been synced. */
export const forgetServer = (db: SqlWriter): Promise<void> =>
  db.execAsync(`
    UPDATE records SET unsent = 1, server_edit_id = NULL;
    DELETE FROM sync_position;
    DELETE FROM uploaded_media;
  `);

export const listUnreadable = (db: SqlReader) => gather<AnyRecord>(db, 'json(data)', 'unreadable_records');

export async function putUnreadable(db: SqlWriter, records: readonly AnyRecord[]): Promise<void> {
  if (records.length === 0) return;
  await db.runAsync(
    `INSERT OR REPLACE INTO unreadable_records (kind, id, data)
     SELECT value ->> 'kind', value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

export async function eraseUnreadable(
  db: SqlWriter,
  records: readonly (AnyRecord | SyncedRecord)[],
): Promise<void> {
  if (records.length === 0) return;
  await db.runAsync(`DELETE FROM unreadable_records WHERE ${AMONG_REFS}`, [refList(records)]);
}

export const listUploaded = (db: SqlReader) => gather<string>(db, 'key', 'uploaded_media');

export async function markUploaded(db: SqlWriter, keys: readonly string[]): Promise<void> {
  await db.runAsync('INSERT OR IGNORE INTO uploaded_media SELECT value FROM json_each(?)', [
    JSON.stringify(keys),
  ]);
}

export async function forgetUploaded(db: SqlWriter, keys: readonly string[]): Promise<void> {
  await db.runAsync('DELETE FROM uploaded_media WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}
