import {
  blankTombstone,
  isBlank,
  isLater,
  keptCopy,
  mergeRecords,
  overruledIn,
  withStamp,
} from '@/lib/records';
import { DEFAULT_SETTINGS, type SettingsKind, type SyncedRecord } from '@/types/records';
import { contentFieldsOf, SUPPORTER_EDIT } from '@/types/records/merging';

/** The first settings from a device on 1.0.0 are laid over the defaults, which shows what was chosen. */
const startOf = (sent: SyncedRecord) =>
  !sent.edits && sent.updatedAt > 0 && sent.kind in DEFAULT_SETTINGS
    ? DEFAULT_SETTINGS[sent.kind as SettingsKind]
    : undefined;

/** Only a supporter's tombstone keeps what it held, and nothing is added to it afterwards. */
function tombstoneFor(held: SyncedRecord | undefined, sent: SyncedRecord, merged: SyncedRecord) {
  if (held?.deleted) return held.copyOf && isBlank(sent) ? sent : held;
  return sent.editId.startsWith(SUPPORTER_EDIT) ? merged : blankTombstone(merged);
}

/** What the server holds once `sent` has arrived. It is `held` itself when nothing changes. */
export function recordToStore(held: SyncedRecord | undefined, sent: SyncedRecord): SyncedRecord {
  const merged = mergeRecords(held ?? startOf(sent), sent);
  const record = merged.deleted ? tombstoneFor(held, sent, merged) : merged;
  if (!isLater(sent, record)) return record;
  // A device on 1.0.0 would send its own for ever, rather than take a copy that is older.
  return withStamp(record, record.deleted ? { ...record, updatedAt: sent.updatedAt + 1 } : sent);
}

/** What a supporter wrote that a device has replaced without seeing it, for Recently deleted on the web platform. */
export function copyOfOverruled(
  before: SyncedRecord,
  after: SyncedRecord,
  { id, now }: { id: string; now: number },
) {
  if (after === before || after.deleted || before.deleted || contentFieldsOf(after.kind).length === 0)
    return null;
  const fields = overruledIn(before, after, ({ by }) => by.startsWith(SUPPORTER_EDIT));
  if (fields.length === 0) return null;
  return keptCopy(
    { id, record: before, lost: 'overruled', fields },
    { updatedAt: now, editId: SUPPORTER_EDIT + id },
  );
}
