import { MAX_PUSH_BYTES, MAX_SYNC_RECORDS } from '@/types/api';
import type { SyncedRecord } from '@/types/records';

/** The commas between the records, and the request's other fields. */
const ENVELOPE_BYTES = 1024;

/** Splits records, in order, into pushes that the server accepts. */
export function pushBatches(records: readonly SyncedRecord[]): SyncedRecord[][] {
  const batches: SyncedRecord[][] = [];
  let batch: SyncedRecord[] = [];
  let room = 0;
  for (const record of records) {
    const size = new TextEncoder().encode(JSON.stringify(record)).length;
    if (size > room || batch.length === MAX_SYNC_RECORDS) {
      batch = [];
      batches.push(batch);
      room = MAX_PUSH_BYTES - ENVELOPE_BYTES;
    }
    batch.push(record);
    room -= size;
  }
  return batches;
}
