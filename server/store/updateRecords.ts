import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import { MAX_SYNC_BYTES } from '@/types/api';
import { mediaKeysOf, recordKey } from '@/types/records';

import { refusal } from '../refusal';
import type { Transaction } from './database';
import { named } from './media';
import { accounts, clockGaps, media, records } from './schema';
import { sizeOfAll } from './size';
import type { Decide } from './types';

export const bytesPlus = (growth: number) => sql`${accounts.recordBytes} + ${growth}`;

/** A small push can name 500 of the largest records. If it does, they stay in the database. */
async function readHeld(tx: Transaction, accountId: string, keys: string[]) {
  const fit = sql`sum(octet_length(${records.json})) over () <= ${MAX_SYNC_BYTES}`;
  const held = await tx
    .select({ key: records.key, json: sql<string>`case when ${fit} then ${records.json} else '' end` })
    .from(records)
    .where(and(eq(records.accountId, accountId), inArray(records.key, keys)));
  if (held.at(0)?.json === '') throw refusal('tooLarge');
  return held;
}

export async function updateRecords(
  tx: Transaction,
  accountId: string,
  keys: string[],
  now: number,
  decide: Decide,
) {
  await tx.execute(sql`
    insert into ${clockGaps}
    select ${accounts.id}, ${accounts.syncClock}, ${new Date(now)} from ${accounts}
    where ${and(eq(accounts.id, accountId), lt(accounts.syncClock, now))} for no key update`);
  // Reserves a millisecond for each record. The row stays locked until the commit, so no reader
  // can pass a stamp that is still to appear, as it could with a sequence or the time of day.
  const [account] = await tx
    .update(accounts)
    .set({
      syncClock: sql`greatest(${accounts.syncClock}, ${new Date(now)}) + ${keys.length} * interval '1 ms'`,
    })
    .where(eq(accounts.id, accountId))
    .returning({ clock: accounts.syncClock, bytes: accounts.recordBytes });
  if (!account) throw refusal('signedOut');

  const held = await readHeld(tx, accountId, keys);
  const changed = decide(
    held.map(({ json }) => JSON.parse(json)),
    account.bytes,
  );
  if (changed.length === 0) return;

  const rows = changed.map((record, index) => ({
    accountId,
    key: recordKey(record),
    json: JSON.stringify(record),
    deleted: record.deleted,
    mediaKeys: mediaKeysOf(record),
    changedAt: account.clock - changed.length + 1 + index,
  }));
  await tx
    .insert(records)
    .values(rows)
    .onConflictDoUpdate({
      target: [records.accountId, records.key],
      set: {
        json: sql`excluded.json`,
        deleted: sql`excluded.deleted`,
        mediaKeys: sql`excluded.media_keys`,
        changedAt: sql`excluded.changed_at`,
      },
    });

  // From here on, the records that name a file decide who may have it.
  const files = rows.flatMap(({ mediaKeys }) => mediaKeys);
  if (files.length > 0)
    await tx
      .update(media)
      .set({ fromSupporter: false })
      .where(and(named(accountId, files), eq(media.fromSupporter, true)));

  const written = new Set(rows.map(({ key }) => key));
  const growth = sizeOfAll(rows) - sizeOfAll(held.filter(({ key }) => written.has(key)));
  await tx
    .update(accounts)
    .set({ recordBytes: bytesPlus(growth) })
    .where(eq(accounts.id, accountId));
}
