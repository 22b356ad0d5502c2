import * as z from 'zod';

import { recordSchema, type SyncedRecord } from '../records';

/** The most that one push holds, and one page of a pull that names no `limit`. */
export const MAX_SYNC_RECORDS = 500;
export const MAX_PULL_LIMIT = 6000;
/** 500 ordinary phrases take about 200 KB. */
export const MAX_PUSH_BYTES = 512 * 1024;
/** The most stored records that the server reads at once, for a pull or a push. */
export const MAX_SYNC_BYTES = 2 * 1024 * 1024;
export const MAX_RECORD_BYTES = 128 * 1024;
/** An edit stamped further ahead of the server's clock is refused, or it would win for ever. */
export const MAX_CLOCK_LEAD_MS = 5 * 60_000;
export const TOMBSTONE_DAYS = 30;

const stamp = z.iso.datetime({ offset: true });

/** It echoes the previous reply's `cursor`, `generation` and `floor`. */
export const pullQuerySchema = z.object({
  since: stamp.or(z.literal('')).optional(),
  generation: z.string().max(100).optional(),
  floor: stamp.optional(),
  /** How many records a page may hold. */
  limit: z.coerce.number().int().min(1).max(MAX_PULL_LIMIT).optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export type AnyRecord = { kind: string; id: string; [field: string]: unknown };
/** Not an object schema, which would copy every record only for `sortOut` to copy it again. */
const anyRecords = z.array(
  z.custom<AnyRecord>(
    (record) => typeof Object(record).kind === 'string' && typeof Object(record).id === 'string',
  ),
);

/** A record that only a newer app understands must not hold up the others. */
export function sortOut(received: readonly AnyRecord[]) {
  const records: SyncedRecord[] = [];
  const unreadable: AnyRecord[] = [];
  for (const candidate of received) {
    const { data } = recordSchema.safeParse(candidate);
    if (data) records.push(data);
    else unreadable.push(candidate);
  }
  return { records, unreadable };
}

export const pullReplySchema = z
  .object({
    records: anyRecords,
    more: z.boolean(),
    cursor: stamp,
    /** This page starts from the beginning, so the pass that it opens lists every record. */
    reset: z.boolean(),
    /** The server may have lost writes: drop nothing and push everything. Comes with `reset`. */
    restored: z.boolean(),
    /** The stamp of the newest purged tombstone. */
    floor: stamp,
    generation: z.string(),
    serverTime: stamp,
  })
  .transform((page) => ({ ...page, ...sortOut(page.records) }));
export type PullReply = z.infer<typeof pullReplySchema>;

/** Records are checked one by one, so that a bad one blocks no other. */
export const pushRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_SYNC_RECORDS) });

const MAX_SAVE_PARTS = 1000;

/** A save that is taken whole or not at all. `part` counts its batches from 0. */
const savePartSchema = z.object({ id: z.uuid(), part: z.int().min(0).lt(MAX_SAVE_PARTS) });
export type SavePart = z.infer<typeof savePartSchema>;
export const saveRequestSchema = savePartSchema.extend({
  last: z.boolean(),
  records: pushRequestSchema.shape.records.min(1),
});
export type SaveRequest = z.infer<typeof saveRequestSchema>;

const refusedRecordSchema = z.object({
  /** Its place in the push. */
  index: z.int(),
  reason: z.enum(['invalid', 'tooLarge', 'future', 'recordsFull']),
});
export type RefusedRecord = z.infer<typeof refusedRecordSchema>;

export const pushReplySchema = z
  .object({
    /** The server's copy wherever it differs from what was sent: it won, or has more uses. */
    records: anyRecords,
    refused: z.array(refusedRecordSchema),
    serverTime: stamp,
  })
  .transform((reply) => ({ ...reply, ...sortOut(reply.records) }));
