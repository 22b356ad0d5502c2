import type { DeletedEntry } from '@/db/repos/recentlyDeleted';
import { blankTombstone, isBlank, keptCopy } from '@/lib/records';
import {
  entriesFor,
  everyRecord,
  lossesIn,
  recordAt,
  type LibraryState,
  type Revision,
} from '@/services/library';
import type { SyncedRecord } from '@/types/records';
import { SUPPORTER_EDIT } from '@/types/records/merging';

/** What supporters have deleted or replaced. What the communicator deleted is not for them to read. */
export function deletionsIn(tables: LibraryState): DeletedEntry[] {
  const entries = everyRecord(tables).flatMap((tombstone): DeletedEntry[] => {
    if (!tombstone.deleted || isBlank(tombstone) || !tombstone.editId.startsWith(SUPPORTER_EDIT)) return [];
    const { copyOf, ...kept } = tombstone;
    const { id = kept.id, lost = 'deleted', fields = [] } = copyOf ?? {};
    const record = { ...kept, id } as SyncedRecord;
    if (isBlank(recordAt(tables, record) ?? record)) return [];
    return [{ id: kept.id, lost, fields, record, editedAt: kept.updatedAt, removedAt: kept.updatedAt }];
  });
  // A take is kept when it is made, and again when it is replaced.
  const keyOf = ({ id, fields, record }: DeletedEntry) =>
    fields.join() === 'audioKey' ? [record.id, record.audioKey].join() : id;
  entries.sort((a, b) => a.removedAt - b.removedAt);
  return [...new Map(entries.map((entry) => [keyOf(entry), entry])).values()];
}

/** The records of a save. The web platform stores nothing, so what it replaces goes along as tombstones. */
export function withKeptCopies(revisions: readonly Revision[], tables: LibraryState, uuid: () => string) {
  const records = new Map(revisions.map(({ after }) => [after.id, after]));
  const losses = revisions.flatMap(lossesIn);
  if (losses.length === 0) return [...records.values()];

  const { updatedAt, editId } = revisions[0].after;
  const { entries, needless } = entriesFor(losses, deletionsIn(tables), { now: updatedAt, idOf: uuid });
  for (const entry of needless) records.set(entry.id, blankTombstone(keptCopy(entry, { updatedAt, editId })));
  for (const entry of entries) {
    if (entry.lost !== 'deleted') records.set(entry.id, keptCopy(entry, { updatedAt, editId }));
  }
  return [...records.values()];
}
