import { MAX_SYNC_BYTES, MAX_SYNC_RECORDS } from '@/types/api';
import type { SyncedRecord } from '@/types/records';

/** No UTF-16 unit takes more in UTF-8. Field names take less, which leaves room for the envelope. */
const BYTES_PER_UNIT = 3;

/** Splits records, in order, into pushes that the server accepts. */
export function pushBatches(records: readonly SyncedRecord[]): SyncedRecord[][] {
  const batches: SyncedRecord[][] = [];
  let batch: SyncedRecord[] = [];
  let room = 0;
  for (const record of records) {
    const size = JSON.stringify(record).length * BYTES_PER_UNIT;
    if (size > room || batch.length === MAX_SYNC_RECORDS) {
      batch = [];
      batches.push(batch);
      room = MAX_SYNC_BYTES;
    }
    batch.push(record);
    room -= size;
  }
  return batches;
}
