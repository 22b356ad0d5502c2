import type { SqlWriter } from '@/db/database';
import type { Loss } from '@/db/repos/recentlyDeleted';
import { putRecords } from '@/db/repos/records';
import { eraseUnreadable, listNeverShared, putUnreadable } from '@/db/repos/sync';
import { differingFields, mergeRecords, overruledIn } from '@/lib/records';
import { keepLosses, lossesIn, recordAt, type LibraryState } from '@/services/library';
import type { PullReply } from '@/types/api';
import { DEFAULT_SETTINGS, type Phrase, type SyncedRecord } from '@/types/records';

import type { SyncContext } from '../types';
import type { Changes } from './steps';

const stampsOf = ({ updatedAt, editId, useCount, edits }: SyncedRecord) =>
  JSON.stringify([updatedAt, editId, useCount, edits]);

const isSame = (one: SyncedRecord, other: SyncedRecord) =>
  stampsOf(one) === stampsOf(other) && differingFields(one, other).length === 0;

/** What a merge costs either side, and whether an edit that `author` made is among it. */
function lossesOfMerge(ours: SyncedRecord, theirs: SyncedRecord, merged: SyncedRecord, author: string) {
  const own = overruledIn(ours, merged, ({ by }) => by === author);
  const editedAt = theirs.updatedAt;
  const overruled = (record: SyncedRecord, all: string[]): Loss[] => {
    const fields = all.filter((field) => field !== 'deleted');
    return fields.length > 0 ? [{ lost: 'overruled', record, fields, editedAt }] : [];
  };
  // An edit left unsent by 1.0.0 does not say which fields it changed, so it can undo words that it never saw.
  const mayUndo = ours.edits?.upTo !== ours.updatedAt;
  const losses = [
    ...(mayUndo ? lossesIn({ before: theirs, after: merged }) : []),
    ...lossesIn({ before: ours, after: { ...merged, updatedAt: editedAt } }).filter(
      ({ fields }) => !own.includes(fields[0]),
    ),
    ...overruled(ours, own),
    ...overruled(theirs, merged === theirs ? [] : overruledIn(theirs, merged)),
  ];
  return { losses, isOverruled: own.length > 0 };
}

/** The side that a merge took the recording from, unless either had it with the merged words. */
function rewordedIn(merged: SyncedRecord, sides: readonly SyncedRecord[]): Phrase[] {
  const recorded = sides.filter(
    (side): side is Phrase => Boolean(side.audioKey) && side.audioKey === merged.audioKey,
  );
  return recorded.some(({ text }) => text === merged.text) ? [] : recorded;
}

/** Merges the server's copies with ours. Whatever of ours survives is left unsent. */
export async function mergePulled(
  { library, settledTime }: SyncContext,
  sql: SqlWriter,
  tables: LibraryState,
  { records, unreadable }: Pick<PullReply, 'records' | 'unreadable'>,
): Promise<Changes> {
  await eraseUnreadable(sql, records);
  await putUnreadable(sql, unreadable);
  if (records.length === 0) return {};

  const unrelated = await listNeverShared(
    sql,
    records.filter(({ kind }) => kind in DEFAULT_SETTINGS),
  );
  const settled: SyncedRecord[] = [];
  const stillUnsent: SyncedRecord[] = [];
  const changed: SyncedRecord[] = [];
  const losses: Loss[] = [];
  const reworded: Phrase[] = [];
  let overruled = 0;

  for (const theirs of records) {
    const ours = recordAt(tables, theirs);
    // Our own edits come back on the next pull, and need wake no screen.
    const isEcho = ours !== undefined && isSame(ours, theirs);
    const merged =
      !ours || isEcho ? theirs : mergeRecords(theirs, ours, { unrelated: unrelated.includes(theirs.id) });
    // A tombstone here still holds what was deleted, which the server is never owed.
    const isOwed = merged !== theirs && !(merged.deleted && theirs.deleted);
    settled.push(isOwed ? theirs : merged);
    if (isOwed) stillUnsent.push(merged);
    if (isEcho) continue;
    changed.push(merged);
    if (!ours) continue;
    const cost = lossesOfMerge(ours, theirs, merged, library.author());
    losses.push(...cost.losses);
    overruled += Number(cost.isOverruled);
    reworded.push(...rewordedIn(merged, [ours, theirs]));
  }

  await keepLosses(sql, losses, settledTime.startOfAge());
  await putRecords(sql, settled, { unsent: false });
  await putRecords(sql, stillUnsent, { unsent: true });
  return { changed, overruled, reworded };
}
