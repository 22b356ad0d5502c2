import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { isBlank, retimed } from '@/lib/records';
import { MAX_CLOCK_LEAD_MS, MAX_RECORD_BYTES, type RefusedRecord } from '@/types/api';
import { recordKey, recordSchema, type SyncedRecord } from '@/types/records';

import type { RecordStore } from '../store/types';
import { fitToSend, withoutDeletedWords } from './deletedWords';
import { copyOfOverruled, recordToStore } from './recordToStore';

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
  // No field may be stamped later than its record, or it could win for ever.
  const { updatedAt } = record;
  return updatedAt > now + MAX_CLOCK_LEAD_MS
    ? 'future'
    : retimed(record, (time) => Math.min(time, updatedAt));
}

/** A deletion may go over the quota, since it is the way to make room. So may the stamps of an edit. */
function quotaFor(before: SyncedRecord | undefined, after: SyncedRecord, quota: number) {
  const contentSize = (record: SyncedRecord) => sizeOf({ ...record, edits: undefined });
  if (before?.deleted !== false) return quota;
  if (isBlank(after)) return Infinity;
  return after.deleted || contentSize(after) <= contentSize(before) ? quota * 2 : quota;
}

/** Lays what was sent over what is held, as far as the quota allows. */
export function merge(
  sent: readonly SyncedRecord[],
  held: readonly SyncedRecord[],
  { heldBytes, quota }: { heldBytes: number; quota: number },
) {
  const latest = new Map(held.map((record) => [recordKey(record), withoutDeletedWords(record)]));
  const unchanged = new Set(latest.values());
  const refusals = new Map<SyncedRecord, 'tooLarge' | 'recordsFull'>();
  let total = heldBytes;
  for (const record of sent) {
    const before = latest.get(recordKey(record));
    const after = recordToStore(before, record);
    const size = sizeOf(after);
    const growth = size - (before ? sizeOf(before) : 0);
    const isFull = growth > 0 && total + growth > quota && total + growth > quotaFor(before, after, quota);
    if (size > MAX_RECORD_BYTES) refusals.set(record, 'tooLarge');
    else if (isFull) refusals.set(record, 'recordsFull');
    else {
      total += growth;
      latest.set(recordKey(record), after);
    }
  }
  return { latest, refusals, changed: [...latest.values()].filter((record) => !unchanged.has(record)) };
}

/** Stores each edit that wins. Answers with the refusals, and the JSON of each copy that the sender now lacks. */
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
  // Each record may overrule a supporter's edit, which is then kept under a key of its own.
  const copies = new Map(
    [...sent.values()].map((record) => [recordKey(record), { kind: record.kind, id: randomUUID() }]),
  );
  const keys = [...copies].flatMap(([key, copy]) => [key, recordKey(copy)]);
  await store.update(accountId, keys, now, (held, heldBytes) => {
    const merged = merge([...sent.values()], held, { heldBytes, quota });
    latest = merged.latest;
    for (const [index, record] of sent) {
      const reason = merged.refusals.get(record);
      if (!reason) continue;
      refused.push({ index, reason });
      sent.delete(index);
    }
    const overruled = (heldBytes < quota ? held : []).flatMap((before) => {
      const key = recordKey(before);
      return copyOfOverruled(before, latest.get(key)!, { id: copies.get(key)!.id, now }) ?? [];
    });
    return [...merged.changed, ...overruled];
  });

  const lacking = [...sent.values()].flatMap((record) => {
    const copy = latest.get(recordKey(record));
    return isDeepStrictEqual(copy, record) ? [] : JSON.stringify(copy);
  });
  return { records: await fitToSend(store, accountId, [...new Set(lacking)]), refused };
}
