import { mergeRecords } from '@/lib/mergeRecords';
import { recordKey } from '@/lib/recordKey';
import { MAX_CLOCK_LEAD_MS, MAX_RECORD_BYTES, type RefusedRecord } from '@/types/api';
import { recordSchema, type SyncedRecord } from '@/types/records';

import type { RecordStore } from '../store/types';

/** Fields that we do not know are kept, but not nested so deep that serialising them would overflow the stack. */
const MAX_DEPTH = 16;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

function admit(candidate: unknown, now: number): SyncedRecord | RefusedRecord['reason'] {
  const { data: record } = recordSchema.safeParse(candidate);
  if (!record || isDeeperThan(MAX_DEPTH, record)) return 'invalid';
  if (Buffer.byteLength(JSON.stringify(record)) > MAX_RECORD_BYTES) return 'tooLarge';
  return record.updatedAt > now + MAX_CLOCK_LEAD_MS ? 'future' : record;
}

/** Stores each record that wins. Answers with the refusals, and the JSON of each copy that the sender now lacks. */
export async function push(store: RecordStore, accountId: string, candidates: unknown[], now: number) {
  const refused: RefusedRecord[] = [];
  const sent: SyncedRecord[] = [];
  candidates.forEach((candidate, index) => {
    const verdict = admit(candidate, now);
    if (typeof verdict === 'string') refused.push({ index, reason: verdict });
    else sent.push(verdict);
  });
  if (sent.length === 0) return { records: [], refused };

  const latest = new Map<string, SyncedRecord>();
  await store.update(accountId, sent.map(recordKey), now, (held) => {
    for (const record of [...held, ...sent]) {
      latest.set(recordKey(record), mergeRecords(latest.get(recordKey(record)), record));
    }
    const unchanged = new Set(held);
    return [...latest.values()].filter((record) => !unchanged.has(record));
  });

  const lacking = sent.flatMap((record) => {
    const copy = latest.get(recordKey(record));
    if (copy === record) return [];
    const json = JSON.stringify(copy);
    return json === JSON.stringify(record) ? [] : json;
  });
  return { records: [...new Set(lacking)], refused };
}
