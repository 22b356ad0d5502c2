import { mergeRecords } from '@/lib/mergeRecords';
import { MAX_CLOCK_LEAD_MS, MAX_RECORD_BYTES, type RefusedRecord } from '@/types/api';
import { recordKey, recordSchema, type SyncedRecord } from '@/types/records';

import type { RecordStore } from '../store/types';

/** Fields that we do not know are kept, but not nested so deep that serialising them would overflow the stack. */
const MAX_DEPTH = 16;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

const sizeOf = (record: SyncedRecord) => Buffer.byteLength(JSON.stringify(record));

export function admit(candidate: unknown, now: number): SyncedRecord | RefusedRecord['reason'] {
  const { data: record } = recordSchema.safeParse(candidate);
  if (!record || isDeeperThan(MAX_DEPTH, record)) return 'invalid';
  if (sizeOf(record) > MAX_RECORD_BYTES) return 'tooLarge';
  return record.updatedAt > now + MAX_CLOCK_LEAD_MS ? 'future' : record;
}

/** A deletion may go over the quota, since it is the way to make room. */
const quotaFor = (before: SyncedRecord | undefined, after: SyncedRecord, quota: number) =>
  after.deleted && before?.deleted === false ? quota * 2 : quota;

/** Lays what was sent over what is held, as far as the quota allows. */
export function merge(
  sent: readonly SyncedRecord[],
  held: readonly SyncedRecord[],
  { heldBytes, quota }: { heldBytes: number; quota: number },
) {
  const latest = new Map(held.map((record) => [recordKey(record), record]));
  const overQuota = new Set<SyncedRecord>();
  let total = heldBytes;
  for (const record of sent) {
    const before = latest.get(recordKey(record));
    const after = mergeRecords(before, record);
    const growth = sizeOf(after) - (before ? sizeOf(before) : 0);
    if (growth > 0 && total + growth > quotaFor(before, after, quota)) overQuota.add(record);
    else {
      total += growth;
      latest.set(recordKey(record), after);
    }
  }
  const unchanged = new Set(held);
  return { latest, overQuota, changed: [...latest.values()].filter((record) => !unchanged.has(record)) };
}

/** Stores each record that wins. Answers with the refusals, and the JSON of each copy that the sender now lacks. */
export async function push(
  store: RecordStore,
  accountId: string,
  candidates: unknown[],
  { now, quota }: { now: number; quota: number },
) {
  const refused: RefusedRecord[] = [];
  /** By their place in the push. */
  const sent = new Map<number, SyncedRecord>();
  candidates.forEach((candidate, index) => {
    const verdict = admit(candidate, now);
    if (typeof verdict === 'string') refused.push({ index, reason: verdict });
    else sent.set(index, verdict);
  });
  if (sent.size === 0) return { records: [], refused };

  let latest = new Map<string, SyncedRecord>();
  await store.update(accountId, [...sent.values()].map(recordKey), now, (held, heldBytes) => {
    const merged = merge([...sent.values()], held, { heldBytes, quota });
    latest = merged.latest;
    for (const [index, record] of sent) {
      if (!merged.overQuota.has(record)) continue;
      refused.push({ index, reason: 'recordsFull' });
      sent.delete(index);
    }
    return merged.changed;
  });

  const lacking = [...sent.values()].flatMap((record) => {
    const copy = latest.get(recordKey(record));
    if (copy === record) return [];
    const json = JSON.stringify(copy);
    return json === JSON.stringify(record) ? [] : json;
  });
  return { records: [...new Set(lacking)], refused };
}
