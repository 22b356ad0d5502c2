import type { SyncedRecord } from '@/types/records';
import { contentFieldsOf, mainFieldOf } from '@/types/records/merging';

import { differ, fieldsIn, fingerprint, mayBeNull } from './fields';
import { editsOf, NEVER, stampOf } from './stamps';
import { hasSay } from './tombstone';

/** Enough of an `editId` to tell a supporter's, and one edit from another. */
const AUTHOR_LENGTH = 15;

/**
 * Release 1.0.0 stamps a whole record, and carries the stamps of its fields along unread. This
 * finds the fields that such an edit changed, and stamps those. A stamped field was changed if it
 * no longer has its fingerprint. Any other was if it is neither what the `other` version has now
 * nor what that began with.
 */
export function stampWholeRecordEdit(record: SyncedRecord, other: SyncedRecord): SyncedRecord {
  const { kind, updatedAt, editId } = record;
  if (record.edits?.upTo === updatedAt) return record;
  const edits = editsOf(record);

  function isChanged(field: string) {
    const own = edits.fields[field];
    if (own) return own.value !== fingerprint(record, field);
    if (updatedAt < editsOf(other).since) return false;
    if (!hasSay(record, field) || !hasSay(other, field) || !differ(record, other, field)) return false;
    return editsOf(other).fields[field]?.first !== fingerprint(record, field);
  }
  const changed = fieldsIn(record).filter(isChanged);

  // What described the old words or recording, and was carried along with the new.
  const outdated = fieldsIn(record).filter(
    (field) =>
      record[field] !== null &&
      changed.includes(mainFieldOf(kind, field)) &&
      !changed.includes(field) &&
      mayBeNull(kind, field),
  );

  // Restoring a record changes nothing in it, while moving one that was deleted elsewhere does.
  const isRestored = other.deleted && changed.length === 0;
  const isWanted = isRestored || contentFieldsOf(kind).some((field) => changed.includes(field));

  const cleared = { ...record, ...Object.fromEntries(outdated.map((field) => [field, null])) };
  const fields = { ...edits.fields };
  for (const field of [...changed, ...outdated, ...(isWanted ? ['deleted'] : [])]) {
    fields[field] = {
      at: updatedAt,
      by: editId.slice(0, AUTHOR_LENGTH),
      over: edits.fields[field]?.at ?? NEVER,
      value: fingerprint(cleared, field),
      first: (edits.fields[field] ?? stampOf(other, field)).first,
    };
  }
  return { ...cleared, edits: { ...edits, upTo: updatedAt, fields } };
}
