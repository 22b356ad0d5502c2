import type { SqlWriter } from '@/db/database';
import { keepLosses, keepReplaced, type Loss } from '@/db/repos/recentlyDeleted';
import { putRecords } from '@/db/repos/records';
import { eraseUnreadable, listUnsent, putUnreadable } from '@/db/repos/sync';
import { mergeRecords } from '@/lib/mergeRecords';
import { recordAt, type LibraryState, type Revision } from '@/services/library';
import type { PullReply } from '@/types/api';
import { recordKey, type SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';
import type { Changes } from './steps';

/** What someone would miss: not a record's place on the board, nor how often it was used. */
const contentOf = ({ updatedAt, editId, order, useCount, ...content }: SyncedRecord) =>
  JSON.stringify(content);

/** What to keep of an edit that lost to one made without seeing it. */
function lossOf(loser: SyncedRecord, winner: SyncedRecord, uuid: () => string): Loss | null {
  if (loser.kind !== 'phrase' && loser.kind !== 'category' && loser.kind !== 'note') return null;
  if (loser.deleted || contentOf(loser) === contentOf(winner)) return null;
  // With an id of its own it is restored beside the winner, and not over it.
  return { lost: 'record', record: winner.deleted ? loser : { ...loser, id: uuid() } };
}

/** Merges the server's copies with ours. Whatever of ours survives is left unsent. */
export async function mergePulled(
  { clock, uuid }: SyncContext,
  sql: SqlWriter,
  tables: LibraryState,
  { records, unreadable }: Pick<PullReply, 'records' | 'unreadable'>,
): Promise<Changes> {
  await eraseUnreadable(sql, records);
  await putUnreadable(sql, unreadable);
  if (records.length === 0) return {};

  const bases = new Map((await listUnsent(sql)).map((unsent) => [recordKey(unsent), unsent.serverEditId]));
  const stillUnsent: SyncedRecord[] = [];
  const changed: SyncedRecord[] = [];
  const replaced: Revision[] = [];
  const losses: Loss[] = [];

  for (const theirs of records) {
    const ours = recordAt(tables, theirs);
    const merged = ours ? mergeRecords(theirs, ours) : theirs;
    if (merged !== theirs) stillUnsent.push(merged);

    const base = bases.get(recordKey(theirs));
    const bothEdited = ours && base !== undefined && ours.editId !== base && theirs.editId !== base;
    const loss = bothEdited && lossOf(merged.editId === ours.editId ? theirs : ours, merged, uuid);
    if (loss) losses.push(loss);

    // Our own edits come back on the next pull, and need wake no screen.
    if (ours && JSON.stringify(ours) === JSON.stringify(merged)) continue;
    changed.push(merged);
    if (!loss) replaced.push({ before: ours, after: merged });
  }

  await keepReplaced(sql, replaced, clock.now());
  await keepLosses(sql, losses, clock.now());
  await putRecords(sql, records, { unsent: false });
  await putRecords(sql, stillUnsent, { unsent: true });
  return { changed };
}
