import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';

import { recordKey } from '@/lib/recordKey';
import { mediaKeysOf } from '@/types/records';

import { refusal } from '../refusal';
import { lockAccount, SYNC_POSITION } from './accounts';
import { inTransaction, type Database } from './database';
import { accounts, records } from './schema';
import { sizeOfAll } from './size';
import type { RecordStore } from './types';

const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

const bytesPlus = (growth: number) => sql`${accounts.recordBytes} + ${growth}`;

export const recordStore = (db: Database): RecordStore => ({
  read: (accountId, after, limit) =>
    inTransaction(
      db,
      async (tx) => {
        const [position] = await tx.select(SYNC_POSITION).from(accounts).where(eq(accounts.id, accountId));
        if (!position) throw refusal('signedOut');
        const changes = await tx
          .select({ json: records.json, changedAt: records.changedAt })
          .from(records)
          .where(and(eq(records.accountId, accountId), gt(records.changedAt, after(position))))
          .orderBy(records.changedAt)
          .limit(limit);
        return { position, changes };
      },
      ONE_SNAPSHOT,
    ),

  update: (accountId, keys, now, decide) =>
    inTransaction(db, async (tx) => {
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

      const held = await tx
        .select({ key: records.key, json: records.json })
        .from(records)
        .where(and(eq(records.accountId, accountId), inArray(records.key, keys)));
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

      const written = new Set(rows.map(({ key }) => key));
      const growth = sizeOfAll(rows) - sizeOfAll(held.filter(({ key }) => written.has(key)));
      await tx
        .update(accounts)
        .set({ recordBytes: bytesPlus(growth) })
        .where(eq(accounts.id, accountId));
    }),

  async renewGeneration(accountId) {
    await db
      .update(accounts)
      .set({ generation: sql`gen_random_uuid()` })
      .where(accountId === undefined ? undefined : eq(accounts.id, accountId));
  },

  async purgeTombstones(changedBefore) {
    const expired = and(sql`${records.deleted}`, lt(records.changedAt, changedBefore));
    const owners = await db.selectDistinct({ id: records.accountId }).from(records).where(expired);
    for (const { id } of owners) {
      await inTransaction(db, async (tx) => {
        await lockAccount(tx, id);
        const purged = await tx
          .delete(records)
          .where(and(eq(records.accountId, id), expired))
          .returning({ json: records.json, changedAt: records.changedAt });
        const newest = purged.reduce((latest, { changedAt }) => Math.max(latest, changedAt), 0);
        await tx
          .update(accounts)
          .set({
            syncFloor: sql`greatest(${accounts.syncFloor}, ${new Date(newest)})`,
            recordBytes: bytesPlus(-sizeOfAll(purged)),
          })
          .where(eq(accounts.id, id));
      });
    }
  },
});
