import { blankTombstone, isBlank } from '@/lib/records';
import { recordKey, type SyncedRecord } from '@/types/records';
import { SUPPORTER_EDIT } from '@/types/records/merging';

import type { RecordStore } from '../store/types';

const isDevicesDeletion = (record: SyncedRecord) =>
  isBlank(record) || (record.deleted && !record.editId.startsWith(SUPPORTER_EDIT));

/** Release 1.0.0 stored a device's tombstone with all that it held. */
export const withoutDeletedWords = (held: SyncedRecord) =>
  isDevicesDeletion(held) && !isBlank(held) ? blankTombstone(held) : held;

const originalOf = ({ kind, id, copyOf }: SyncedRecord) => recordKey({ kind, id: copyOf?.id ?? id });

/**
 * Stored records as they may be given out. Nothing is left of what a device has deleted, in its
 * tombstone or in the earlier versions that were kept for supporters.
 */
export async function fitToSend(store: RecordStore, accountId: string, page: readonly string[]) {
  // Only what may be a tombstone is parsed.
  const parsed = page.map((json): SyncedRecord | null =>
    json.includes('"deleted":true') ? JSON.parse(json) : null,
  );
  const originals = parsed.flatMap((record) => (record?.copyOf ? originalOf(record) : []));
  const deleted = originals.length > 0 ? await store.tombstones(accountId, originals) : [];
  const gone = new Set(deleted.filter(isDevicesDeletion).map(recordKey));
  return parsed.map((record, at) => {
    if (!record?.deleted) return page[at];
    const shown = gone.has(originalOf(record)) ? blankTombstone(record) : withoutDeletedWords(record);
    return shown === record ? page[at] : JSON.stringify(shown);
  });
}
