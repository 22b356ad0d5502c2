import { and, eq, gt, gte, inArray, lt, lte, sql } from 'drizzle-orm';

import { MAX_SYNC_BYTES } from '@/types/api';
import { recordKey, type SyncedRecord } from '@/types/records';

import { refusal } from '../refusal';
import { lockAccount, SYNC_POSITION } from './accounts';
import { inTransaction, type Database } from './database';
import { accounts, clockGaps, records, saveParts } from './schema';
import { sizeOfAll } from './size';
import type { RecordStore } from './types';
import { bytesPlus, updateRecords } from './updateRecords';

const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

const BYTES = sql`octet_length(${records.json})`;
const BYTES_BEFORE = sql`sum(${BYTES}) over (order by ${records.changedAt}) - ${BYTES}`;

export const recordStore = (db: Database): RecordStore => ({
  read: (accountId, after, limit) =>
    inTransaction(
      db,
      async (tx) => {
        const [position] = await tx.select(SYNC_POSITION).from(accounts).where(eq(accounts.id, accountId));
        if (!position) throw refusal('signedOut');
        const oldest = tx
          .select({ json: records.json, changedAt: records.changedAt, before: BYTES_BEFORE.as('before') })
          .from(records)
          .where(and(eq(records.accountId, accountId), gt(records.changedAt, after(position))))
          .orderBy(records.changedAt)
          .limit(limit)
          .as('oldest');
        const changes = await tx
          .select({ json: oldest.json, changedAt: oldest.changedAt })
          .from(oldest)
          .where(lte(oldest.before, MAX_SYNC_BYTES))
          .orderBy(oldest.changedAt);
        return { position, changes };
      },
      ONE_SNAPSHOT,
    ),

  async tombstones(accountId, keys) {
    const found = await db
      .select({ json: records.json })
      .from(records)
      .where(and(eq(records.accountId, accountId), inArray(records.key, keys), sql`${records.deleted}`));
    return found.map(({ json }) => JSON.parse(json));
  },

  async tombstonesNaming(accountId, mediaKeys) {
    const naming = sql`${records.deleted} and ${records.mediaKeys} && ${sql.param(mediaKeys)}`;
    const found = await db
      .select({ json: records.json })
      .from(records)
      .where(and(eq(records.accountId, accountId), naming));
    return found.map(({ json }) => json);
  },

  update: (...change) => inTransaction(db, (tx) => updateRecords(tx, ...change)),

  setAside: (accountId, { id, part, records: sent }, receivedAt, quota) =>
    inTransaction(db, async (tx) => {
      if (!(await lockAccount(tx, accountId))) throw refusal('signedOut');
      const [{ waiting }] = await tx
        .select({ waiting: sql`coalesce(sum(octet_length(${saveParts.json})), 0)`.mapWith(Number) })
        .from(saveParts)
        .where(eq(saveParts.accountId, accountId));
      if (waiting >= quota) return false;
      const json = JSON.stringify(sent);
      await tx.insert(saveParts).values({ accountId, id, part, json, receivedAt }).onConflictDoNothing();
      return true;
    }),

  updateWhole: (accountId, last, now, decideOn) =>
    inTransaction(db, async (tx) => {
      const update = (sent: SyncedRecord[]) =>
        updateRecords(tx, accountId, sent.map(recordKey), now, decideOn(sent));
      for (let part = 0; part < last.part; part++) {
        const [found] = await tx
          .select({ json: saveParts.json })
          .from(saveParts)
          .where(
            and(eq(saveParts.accountId, accountId), eq(saveParts.id, last.id), eq(saveParts.part, part)),
          );
        if (!found) throw refusal('notFound');
        await update(JSON.parse(found.json));
      }
      await update(last.records);
    }),

  async purgeSetAside(receivedBefore) {
    await db.delete(saveParts).where(lt(saveParts.receivedAt, receivedBefore));
  },

  async wasSkipped(accountId, stamp) {
    const [gap] = await db
      .select({ startsAt: clockGaps.startsAt })
      .from(clockGaps)
      .where(and(eq(clockGaps.accountId, accountId), gte(clockGaps.endsAt, stamp)))
      .orderBy(clockGaps.endsAt)
      .limit(1);
    return gap !== undefined && gap.startsAt < stamp;
  },

  async purgeClockGaps(endedBefore) {
    await db.delete(clockGaps).where(lt(clockGaps.endsAt, endedBefore));
  },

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
